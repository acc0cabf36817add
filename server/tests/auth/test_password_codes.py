from datetime import timedelta
from queue import SimpleQueue
from threading import get_ident

import pytest
import time_machine

from tests.api import ApiClient, get_now
from tests.mail import find_code, get_mailer, receive_emails
from verandah.auth.tasks import delete_expired_codes, send_organisation_code_emails
from verandah.models.audit import AuditEvent
from verandah.models.credentials import PasswordCode
from verandah.models.users import Role, UserStatus

WRONG_CODE = "wrong"


@pytest.fixture
def code(request_code, factory, worker):
    request_code()
    return find_code(receive_emails(factory, worker.email)[-1].body)


def test_emailed_code_sets_the_password(code, set_password, log_in):
    set_password(code, "a new lantern orchard")

    assert log_in(password="a new lantern orchard").status_code == 200


def test_setting_a_password_signs_in(app, code, set_password):
    token = set_password(code.replace(" ", "")).json["accessToken"]

    assert ApiClient(app, token).get("/sync/pull").status_code == 200


def test_setting_a_password_ends_other_sign_ins(code, set_password, worker_api):
    set_password(code)

    assert worker_api.get("/sync/pull").json["code"] == "session_revoked"


def test_database_key_survives_a_password_reset(code, set_password, worker):
    assert set_password(code).json["databaseKey"] == worker.database_key


def test_requesting_a_code_leaves_the_password_working(code, log_in):
    assert log_in().status_code == 200


def test_code_request_does_not_wait_for_the_task_queue(request_code, monkeypatch):
    thread_ids = SimpleQueue()

    def record_thread(_org_id):
        thread_ids.put(get_ident())

    monkeypatch.setattr(send_organisation_code_emails, "delay", record_thread)

    request_code()

    assert thread_ids.get(timeout=10) != get_ident()


def test_code_works_once(code, set_password):
    set_password(code)

    assert set_password(code).json["code"] == "invalid_code"


def test_requested_code_expires_after_10_minutes(code, set_password):
    with time_machine.travel(get_now() + timedelta(minutes=10)):
        assert set_password(code).json["code"] == "invalid_code"


@pytest.mark.parametrize(("guess_count", "expected_status"), [(4, 200), (5, 401)])
def test_code_allows_five_guesses(code, set_password, guess_count, expected_status):
    for _ in range(guess_count):
        set_password(WRONG_CODE)

    assert set_password(code).status_code == expected_status


def test_new_code_replaces_the_previous_one(code, request_code, set_password):
    request_code()

    assert set_password(code).status_code == 401


def test_code_does_not_open_another_account(code, set_password, coordinator):
    assert set_password(code, username=coordinator.username).status_code == 401


def test_code_is_not_stored(code, factory):
    [password_code] = factory.list_records(PasswordCode)

    assert code.replace(" ", "") not in password_code.code_hash


def test_password_hash_is_not_copied_into_the_audit_log(code, set_password, factory):
    set_password(code)

    [event] = factory.list_records(AuditEvent, action="password_change")
    assert (event.previous_values, event.new_values) == (None, None)


@pytest.mark.parametrize(
    ("password", "expected_code"),
    [
        ("kq7#vz2!xp9", "validation_failed"),
        ("password1234", "weak_password"),
        ("qwertyuiop123", "weak_password"),
        ("aaaaaaaaaaaaaaaa", "weak_password"),
    ],
)
def test_short_or_guessable_password_is_refused(set_password, password, expected_code):
    assert set_password(WRONG_CODE, password).json["code"] == expected_code


def test_refused_password_does_not_use_up_the_code(code, set_password):
    set_password(code, "password1234")

    assert set_password(code).status_code == 200


@pytest.mark.parametrize("overrides", [{}, {"orgCode": "unknown"}, {"username": "unknown"}])
def test_code_request_does_not_reveal_whether_the_account_exists(request_code, overrides):
    response = request_code(**overrides)

    assert (response.status_code, response.data) == (204, b"")


@pytest.mark.parametrize("field", ["orgCode", "username"])
def test_wrong_code_does_not_reveal_whether_the_account_exists(code, set_password, field):
    assert set_password(code, **{field: "unknown"}).json == set_password(WRONG_CODE).json


def test_disabled_account_receives_no_code(request_code, factory, worker):
    factory.update(worker, status=UserStatus.DISABLED)

    request_code()

    assert receive_emails(factory, worker.email) == []


def test_celery_task_sends_the_code_once(app, request_code, factory, worker):
    request_code()

    with app.app_context():
        send_organisation_code_emails.run(factory.org_id)
        send_organisation_code_emails.run(factory.org_id)

    assert len(get_mailer(app).list_emails(worker.email)) == 1


def test_code_is_sent_after_a_mail_outage(app, monkeypatch, request_code, factory, worker):
    def refuse_connection(_email):
        raise ConnectionRefusedError

    request_code()
    with monkeypatch.context() as outage:
        outage.setattr(get_mailer(app), "send", refuse_connection)
        receive_emails(factory, worker.email)

    assert len(receive_emails(factory, worker.email)) == 1


def test_expired_codes_are_deleted(code, factory):
    factory.run_job(delete_expired_codes, get_now() + timedelta(minutes=10))

    assert factory.list_records(PasswordCode) == []


def test_malformed_address_does_not_block_other_codes(
    app, monkeypatch, request_code, factory, worker
):
    other_user = factory.create_user(Role.WORKER, email="josé@example.org")
    mailer = get_mailer(app)
    send_email = mailer.send

    def encode_and_send(email):
        email.recipient.encode("ascii")
        send_email(email)

    monkeypatch.setattr(mailer, "send", encode_and_send)
    request_code(username=other_user.username)
    request_code()

    assert len(receive_emails(factory, worker.email)) == 1
