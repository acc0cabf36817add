import os
import secrets
import subprocess
import sys

import pytest

from tests.api import ApiClient
from tests.provider.builders import build_client_record
from verandah.extensions import db
from verandah.models.audit import AuditEvent
from verandah.models.organisations import Organisation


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


def test_code_that_is_not_valid_text_is_unknown(app):
    result = app.test_cli_runner().invoke(args=["api-keys", "list", "--org", "caf\udce9"])

    assert "no organisation has code=" in result.stderr


@pytest.mark.parametrize(
    ("database", "cause"), [("verandah_test_missing", "does not exist"), ("postgres", "db upgrade")]
)
@pytest.mark.usefixtures("app")
def test_unusable_database_is_reported_without_a_traceback(config, database, cause):
    url = config.database_url.set(database=database).render_as_string(hide_password=False)

    result = subprocess.run(
        [sys.executable, "-m", "flask", "--app", "verandah_dev.wsgi", "organisations", "list"],
        env=os.environ | {"DATABASE_URL": url, "PYTHONPATH": os.pathsep.join(sys.path)},
        capture_output=True,
        text=True,
    )

    [line] = result.stderr.splitlines()
    assert cause in line
