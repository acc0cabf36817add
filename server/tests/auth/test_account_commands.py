import shlex
from datetime import timedelta

import pytest
import time_machine

from tests.api import get_now
from tests.mail import find_code, receive_emails
from verandah.models.clients import ClientLink, Permission
from verandah.models.teams import Team, TeamMembership
from verandah.models.users import Role, User


@pytest.fixture
def run_command(app, factory):
    def invoke(command):
        arguments = ["accounts", *shlex.split(command), "--org", factory.organisation.code]
        return app.test_cli_runner().invoke(args=arguments)

    return invoke


def test_person_without_email_sets_a_password_with_the_printed_code(run_command, set_password):
    result = run_command("issue Lee.Tran --name 'Lee Tran' --role worker")

    login = set_password(find_code(result.output), username="lee.tran").json

    assert (login["user"]["displayName"], login["user"]["role"]) == ("Lee Tran", "worker")


def test_person_with_email_sets_a_password_with_the_emailed_code(
    run_command, set_password, factory
):
    address = f"lee-{factory.org_id}@example.org"
    run_command(f"issue lee --name Lee --role worker --email {address}")

    [email] = receive_emails(factory, address)

    assert set_password(find_code(email.body), username="lee").status_code == 200


def test_staff_join_the_only_team(run_command, factory):
    run_command("issue lee --name Lee --role coordinator")

    [membership] = factory.list_records(TeamMembership)
    assert membership.team_id == factory.team.id


def test_team_must_be_named_when_there_are_several(run_command, factory):
    factory.create(Team, name="North")

    result = run_command("issue lee --name Lee --role worker")

    assert "'Main team', 'North'" in result.output
    assert factory.list_records(User) == []


@pytest.mark.parametrize(
    ("options", "expected_permissions"),
    [
        ("--role client", list(Permission)),
        ("--role nominee --permission view_visits", ["view_visits"]),
    ],
)
def test_portal_account_is_linked_to_its_client(
    run_command, factory, options, expected_permissions
):
    client = factory.create_client(external_id="C1")

    run_command(f"issue lee --name Lee --client C1 {options}")

    [link] = factory.list_records(ClientLink, client_id=client.id)
    assert link.permissions == expected_permissions


@pytest.mark.parametrize(
    ("options", "expected_message"),
    [
        ("--role client", "--client is required"),
        ("--role client --client C9", "external_id='C9'"),
        ("--role nominee --client C9", "--permission is required"),
        ("--role worker --email lee", "Not a valid email address"),
        ("--role worker --phone 1234", "Not a valid phone number"),
    ],
)
def test_invalid_account_is_refused_with_its_cause(run_command, factory, options, expected_message):
    result = run_command(f"issue lee --name Lee {options}")

    assert expected_message in result.output
    assert factory.list_records(User) == []


def test_taken_username_is_refused(run_command, worker):
    result = run_command(f"issue {worker.username.upper()} --name Lee --role worker")

    assert f"username='{worker.username}' already exists" in result.output


def test_invite_issues_one_code_to_each_account_without_a_password(run_command, factory, worker):
    imported_user = factory.create_user(Role.WORKER, password_hash=None)

    run_command("invite")
    receive_emails(factory, imported_user.email)
    run_command("invite")

    assert len(receive_emails(factory, imported_user.email)) == 1
    assert receive_emails(factory, worker.email) == []


def test_reset_ends_every_sign_in(run_command, worker, worker_api):
    run_command(f"reset {worker.username}")

    assert worker_api.get("/sync/pull").json["code"] == "session_revoked"


def test_reset_removes_the_password(run_command, worker, log_in):
    run_command(f"reset {worker.username}")

    assert log_in().status_code == 401


@pytest.fixture
def issued_code(run_command, worker):
    return find_code(run_command(f"reset {worker.username} --print-code").output)


@pytest.mark.parametrize(("day_count", "expected_status"), [(6, 200), (7, 401)])
def test_issued_code_lasts_seven_days(issued_code, set_password, day_count, expected_status):
    with time_machine.travel(get_now() + timedelta(days=day_count)):
        assert set_password(issued_code).status_code == expected_status


def test_strangers_code_request_does_not_void_an_issued_code(
    issued_code, request_code, set_password
):
    request_code()

    assert set_password(issued_code).status_code == 200


def test_disable_ends_access_at_once(run_command, worker, worker_api):
    run_command(f"disable {worker.username}")

    assert worker_api.get("/sync/pull").json["code"] == "account_disabled"


def test_enable_allows_sign_in_with_the_same_password(run_command, worker, log_in):
    run_command(f"disable {worker.username}")
    run_command(f"enable {worker.username}")

    assert log_in().status_code == 200


def test_enable_does_not_restore_earlier_sign_ins(run_command, worker, worker_api):
    run_command(f"disable {worker.username}")
    run_command(f"enable {worker.username}")

    assert worker_api.get("/sync/pull").json["code"] == "session_revoked"


def test_disabled_account_cannot_be_reset(run_command, worker):
    run_command(f"disable {worker.username}")

    assert "is disabled" in run_command(f"reset {worker.username}").output


def test_another_organisations_account_is_not_found(run_command, other_factory):
    user = other_factory.create_user(Role.WORKER)

    assert "not found" in run_command(f"disable {user.username}").output


def test_list_shows_who_has_no_password(run_command, factory):
    factory.create_user(Role.WORKER, username="lee", password_hash=None)

    assert run_command("list").output == "lee\tworker\tno password\tTest Worker\n"
