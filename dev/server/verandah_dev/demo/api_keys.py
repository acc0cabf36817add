from verandah.models.provider import ApiKey
from verandah.provider.api_keys import hash_secret
from verandah_dev.demo.context import Demo


def add_api_keys(demo: Demo) -> None:
    _, _, secret = demo.accounts["apiKey"].partition(".")
    demo.add(ApiKey, "demo", name="Demo", secret_hash=hash_secret(secret), created_at=demo.now)
