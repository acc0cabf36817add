from tests.api import ApiClient, get_now
from verandah.provider.api_keys import issue_api_key


def create_provider_api(factory):
    """Return an HTTP client that holds a new API key of the factory's organisation."""
    with factory.transaction():
        api_key = issue_api_key(factory.org_id, "Test", get_now())
    return ApiClient(factory.app, api_key)
