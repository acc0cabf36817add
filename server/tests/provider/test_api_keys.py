import pytest

from tests.api import ApiClient, get_now
from verandah.models.provider import ApiKey
from verandah_dev.demo import add_demo_data
from verandah_dev.demo.context import load_accounts


def get_batch_status(app, api_key):
    return ApiClient(app, api_key).post("/provider/teams", json={"records": []}).status_code


def test_key_needs_a_name(office):
    assert "Must not be blank" in office.run_command("api-keys", "issue", "--name", " ").stderr


def test_secret_of_a_key_is_not_stored(factory, office):
    _, _, secret = office.api.token.partition(".")

    [api_key] = factory.list_records(ApiKey)
    assert secret not in repr(vars(api_key))


def test_revoked_key_is_refused(app, office):
    [api_key_id, *_] = office.run_command("api-keys", "list").stdout.split()

    office.run_command("api-keys", "revoke", api_key_id)

    assert get_batch_status(app, office.api.token) == 401


def test_secret_does_not_open_another_organisation(app, office, other_factory):
    _, _, secret = office.api.token.partition(".")

    assert get_batch_status(app, f"{other_factory.org_id}.{secret}") == 401


@pytest.mark.parametrize("api_key", [None, "not-a-key"])
def test_missing_or_malformed_key_is_refused(app, api_key):
    assert get_batch_status(app, api_key) == 401


def test_access_token_is_not_an_api_key(app, coordinator_api):
    assert get_batch_status(app, coordinator_api.token) == 401


def test_api_key_is_not_an_access_token(office):
    assert office.api.get("/sync/pull").status_code == 401


def test_demo_keys_work(app):
    with app.app_context():
        add_demo_data(get_now())

    api_keys = [load_accounts(code)["apiKey"] for code in ("banksia", "jacaranda")]
    assert [get_batch_status(app, api_key) for api_key in api_keys] == [200, 200]
