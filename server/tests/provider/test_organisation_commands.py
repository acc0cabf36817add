import secrets

import pytest

from tests.api import ApiClient, get_now
from tests.provider.builders import build_client_record
from verandah.extensions import db
from verandah.models.audit import AuditEvent
from verandah.models.organisations import Organisation
from verandah.models.provider import ApiKey
from verandah_dev.demo import add_demo_data
from verandah_dev.demo.context import load_accounts


def create_organisation(app, **overrides):
    options = {
        "code": f"New-{secrets.token_hex(4)}",
        "name": "Waratah Care",
        "timezone": "Australia/Adelaide",
        "state": "sa",
        "contact-email": "office@example.org",
    } | overrides
    arguments = [f"--{name}={value}" for name, value in options.items()]
    return app.test_cli_runner().invoke(args=["organisations", "create", *arguments])


def get_organisation(factory):
    with factory.transaction():
        return db.session.get_one(Organisation, factory.org_id)


def get_batch_status(app, api_key):
    return ApiClient(app, api_key).post("/provider/teams", json={"records": []}).status_code


def test_new_organisation_accepts_a_client_without_a_team(app):
    code = f"new-{secrets.token_hex(4)}"
    create_organisation(app, code=code.upper())
    api_key = app.test_cli_runner().invoke(args=["api-keys", "issue", "--org", code]).stdout.strip()

    response = ApiClient(app, api_key).post(
        "/provider/clients", json={"records": [build_client_record()]}
    )

    assert response.json["changes"][0]["values"]["teamExternalId"] == "main"


@pytest.mark.parametrize(
    ("option", "value"),
    [
        ("code", "two words"),
        ("timezone", "EST"),
        ("timezone", "Australia/Bondi"),
        ("contact-email", "office"),
        ("on-call-phone", "12"),
        ("cancellation-notice-days", "-1"),
    ],
)
def test_invalid_setting_names_the_option_and_value(app, option, value):
    result = create_organisation(app, **{option: value})

    assert result.exit_code == 2
    assert f"--{option}" in result.stderr
    assert value in result.stderr


def test_code_of_another_organisation_is_refused(app, factory):
    result = create_organisation(app, code=factory.organisation.code)

    assert (result.exit_code, "already exists" in result.stderr) == (1, True)


def test_configure_changes_only_the_given_settings(factory, office):
    office.run_command("organisations", "configure", "--on-call-phone", "0491 570 006")

    organisation = get_organisation(factory)
    assert (organisation.on_call_phone, organisation.name) == ("+61491570006", "Test Care")


def test_configure_is_audited_with_the_previous_value(factory, office):
    office.run_command("organisations", "configure", "--cancellation-notice-days", "2")

    [event] = factory.list_records(AuditEvent, entity="organisations")
    assert event.previous_values == {"cancellation_notice_days": 7}


def test_unknown_organisation_is_named(app):
    result = app.test_cli_runner().invoke(args=["api-keys", "list", "--org", "missing"])

    assert "no organisation has code='missing'" in result.stderr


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
