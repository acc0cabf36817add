from datetime import timedelta

import pytest
import time_machine

from tests.api import ApiClient, get_now
from verandah.models.audit import AuditEvent
from verandah.models.users import UserStatus


@pytest.fixture
def refresh(anonymous_api):
    return lambda tokens: anonymous_api.post(
        "/auth/refresh", json={"refreshToken": tokens["refreshToken"]}
    )


def test_login_returns_a_working_access_token(app, log_in):
    token = log_in().json["accessToken"]

    assert ApiClient(app, token).get("/sync/pull").status_code == 200


def test_login_ignores_case_and_outer_spaces(log_in, factory, worker):
    response = log_in(
        orgCode=f" {factory.organisation.code.upper()} ", username=f"{worker.username.upper()} "
    )

    assert response.json["user"]["id"] == str(worker.id)


@pytest.mark.parametrize("field", ["orgCode", "username", "password"])
def test_any_wrong_credential_gets_the_same_answer(log_in, field):
    response = log_in(**{field: "wrong"})

    assert response.status_code == 401
    assert response.json == {
        "code": "invalid_credentials",
        "message": "orgCode, username or password is incorrect",
    }


def test_disabled_account_is_forbidden_after_a_correct_password(log_in, factory, worker):
    factory.update(worker, status=UserStatus.DISABLED)

    response = log_in()

    assert (response.status_code, response.json["code"]) == (403, "account_disabled")


def test_wrong_password_does_not_reveal_a_disabled_account(log_in, factory, worker):
    factory.update(worker, status=UserStatus.DISABLED)

    assert log_in(password="wrong").status_code == 401


def test_database_key_is_the_same_at_every_login(log_in):
    assert log_in().json["databaseKey"] == log_in().json["databaseKey"]


def test_login_is_audited(log_in, factory, worker):
    log_in()

    [event] = factory.list_records(AuditEvent, action="sign_in")
    assert event.user_id == worker.id


def test_access_token_expires_after_15_minutes(worker_api):
    with time_machine.travel(get_now() + timedelta(minutes=15, seconds=1)):
        response = worker_api.get("/sync/pull")

    assert (response.status_code, response.json["code"]) == (401, "token_expired")


def test_refresh_can_be_repeated_20_minutes_after_a_lost_response(log_in, refresh):
    tokens = log_in().json
    refresh(tokens)

    with time_machine.travel(get_now() + timedelta(minutes=20)):
        assert refresh(tokens).status_code == 200


def test_refresh_token_stops_working_once_its_successor_is_used(log_in, refresh):
    tokens = log_in().json
    refresh(refresh(tokens).json)

    assert refresh(tokens).status_code == 401


@pytest.mark.parametrize("token_name", ["refreshToken", "revocationToken"])
def test_other_tokens_are_not_access_tokens(app, log_in, token_name):
    assert ApiClient(app, log_in().json[token_name]).get("/sync/pull").status_code == 401


@pytest.mark.parametrize("token_name", ["accessToken", "revocationToken"])
def test_logout_ends_the_sign_in_at_once(app, log_in, token_name):
    tokens = log_in().json

    ApiClient(app, tokens[token_name]).post("/auth/logout")

    assert ApiClient(app, tokens["accessToken"]).get("/sync/pull").json["code"] == "session_revoked"


def test_disabling_an_account_ends_access_at_once(factory, worker, worker_api):
    factory.update(worker, status=UserStatus.DISABLED)

    response = worker_api.get("/sync/pull")

    assert (response.status_code, response.json["code"]) == (401, "account_disabled")


def test_malformed_token_is_unauthorized(app):
    assert ApiClient(app, "not-a-token").get("/sync/pull").status_code == 401
