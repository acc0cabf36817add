import pytest

from tests.mail import receive_emails
from verandah.models.audit import AuditEvent
from verandah.models.notes import Note


@pytest.fixture
def run_command(app, factory):
    def invoke(*arguments, **options):
        arguments = ["deletion-requests", *arguments, "--org", factory.organisation.code]
        return app.test_cli_runner().invoke(args=arguments, **options)

    return invoke


@pytest.fixture
def requester(worker, worker_api):
    worker_api.post("/profile/deletion-request")
    return worker


def test_request_reaches_the_users_phones(requester, worker_api):
    [profile] = worker_api.pull()["changed"]["profiles"]

    assert profile["deletionRequestedAt"] is not None


def test_repeated_request_emails_the_organisation_once(requester, worker_api, factory):
    worker_api.post("/profile/deletion-request")

    [email] = receive_emails(factory, factory.organisation.contact_email)

    assert requester.username in email.body


def test_list_shows_only_those_who_asked(run_command, requester, coordinator):
    [line] = run_command("list").output.splitlines()

    assert line.startswith(requester.username)


def test_request_made_to_the_provider_can_be_recorded(run_command, factory, worker):
    run_command("record", worker.username)

    assert factory.reload(worker).deletion_requested_at is not None


def test_fulfilment_removes_the_login_and_contact_details(run_command, requester, factory):
    factory.update(requester, phone="+61491570006")

    run_command("fulfil", requester.username, "--yes")

    user = factory.reload(requester)
    assert (user.password_hash, user.phone, user.email) == (None, None, None)
    assert user.username != requester.username


def test_fulfilment_ends_access(run_command, requester, worker_api):
    run_command("fulfil", requester.username, "--yes")

    assert worker_api.get("/sync/pull").json["code"] == "account_disabled"


def test_fulfilment_keeps_care_records_and_says_so(run_command, requester, factory, client):
    factory.create_note(requester, client)

    result = run_command("fulfil", requester.username, "--yes")

    assert "  notes: 1\n" in result.output
    assert len(factory.list_records(Note)) == 1


def test_fulfilment_copies_no_removed_value_into_the_audit_log(run_command, requester, factory):
    run_command("fulfil", requester.username, "--yes")

    values = [event.previous_values for event in factory.list_records(AuditEvent)]
    assert requester.username not in str(values)


def test_fulfilled_request_leaves_the_open_list(run_command, requester):
    run_command("fulfil", requester.username, "--yes")

    assert run_command("list").output == "No deletion requests.\n"
    assert run_command("list", "--all").output.endswith("fulfilled\n")


def test_declined_confirmation_removes_nothing(run_command, requester, factory):
    run_command("fulfil", requester.username, input="n\n")

    assert factory.reload(requester).email == requester.email


def test_account_without_a_request_cannot_be_erased(run_command, worker):
    assert "has no deletion request" in run_command("fulfil", worker.username, "--yes").output
