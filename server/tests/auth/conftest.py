import secrets
from ipaddress import IPv6Address

import pytest

from tests.api import ApiClient
from tests.factories import PASSWORD


@pytest.fixture
def create_phone(app):
    """Each phone has an address of its own, so that tests do not share a throttle."""

    def create_api():
        api = ApiClient(app)
        api.environ_base["REMOTE_ADDR"] = str(IPv6Address(b"\xfd" + secrets.token_bytes(15)))
        return api

    return create_api


@pytest.fixture
def phone(create_phone):
    return create_phone()


@pytest.fixture
def account(factory, worker):
    return {"orgCode": factory.organisation.code, "username": worker.username}


@pytest.fixture
def log_in(phone, account):
    def post_login(api=phone, **overrides):
        return api.post("/auth/login", json=account | {"password": PASSWORD} | overrides)

    return post_login


@pytest.fixture
def request_code(phone, account):
    def post_code_request(api=phone, **overrides):
        return api.post("/auth/password-codes", json=account | overrides)

    return post_code_request


@pytest.fixture
def set_password(phone, account):
    def post_password(code, password="lantern orchard pebble", **overrides):
        body = account | {"code": code, "password": password}
        return phone.post("/auth/password", json=body | overrides)

    return post_password


@pytest.fixture
def fast_hashing(monkeypatch):
    """Makes every password but PASSWORD wrong without the 90 ms of a real hash."""
    monkeypatch.setattr(
        "verandah.auth.passwords.check_password_hash", lambda _, password: password == PASSWORD
    )
