from datetime import timedelta
from uuid import uuid4

import pytest

from tests.api import get_now, record_queries
from tests.provider.builders import (
    Office,
    build_client_record,
    build_contact_record,
    build_shift_record,
    build_user_record,
    get_changed_counts,
)
from verandah.models.audit import AuditEvent
from verandah.models.clients import Client, ClientLink, EmergencyContact, Permission
from verandah.models.forms import FormTemplateVersion
from verandah.models.notifications import Notification, SocketConnection
from verandah.models.provider import ApiKey
from verandah.models.shifts import Shift, ShiftStatus
from verandah.models.teams import TeamMembership
from verandah.models.users import Role, User
from verandah.notifications import hints

LINK = {"externalId": "L1", "userExternalId": "N1", "clientExternalId": "C1"}
FUNDING = {
    "externalId": "F1",
    "clientExternalId": "C1",
    "name": "Transport",
    "periodStart": "2027-01-01",
    "periodEnd": "2027-03-31",
    "allocatedCents": 1_000_000,
    "spentCents": 1_025_000,
}


def build_template_record(label="Is the kettle off?"):
    field = {"id": "kettle", "type": "text", "label": label}
    schema = {"sections": [{"id": "home", "title": "Home", "fields": [field]}]}
    return {"externalId": "T1", "name": "Home check", "kind": "checklist", "schema": schema}


RECORDS = {
    "teams": {"externalId": "T1", "name": "North"},
    "users": build_user_record(phone="0491 570 156"),
    "clients": build_client_record(externalId="C2", fullName="Art Bell", alerts=["Falls risk"]),
    "emergency-contacts": build_contact_record(),
    "client-links": LINK | {"permissions": ["view_funding", "view_visits"]},
    "shifts": build_shift_record(tasks=["Lunch"]),
    "form-templates": build_template_record(),
    "funding-categories": FUNDING,
}


@pytest.fixture
def nominee(factory):
    return factory.create_user(Role.NOMINEE, external_id="N1")


@pytest.mark.usefixtures("people", "nominee")
@pytest.mark.parametrize("kind", RECORDS)
def test_sending_a_record_again_changes_nothing(factory, office, kind):
    first_result = office.upsert(kind, RECORDS[kind])
    event_count = len(factory.list_records(AuditEvent))

    second_result = office.upsert(kind, RECORDS[kind])

    assert get_changed_counts(first_result) == {"created": 1}
    assert get_changed_counts(second_result) == {"unchanged": 1}
    assert len(factory.list_records(AuditEvent)) == event_count


def test_omitted_field_keeps_its_value_and_null_clears_it(factory, office):
    office.upsert("clients", build_client_record(preferredName="Maggie", ndisNumber="430000001"))

    office.upsert("clients", build_client_record(preferredName=None))

    [client] = factory.list_records(Client)
    assert (client.preferred_name, client.ndis_number) == (None, "430000001")


@pytest.mark.usefixtures("people")
def test_one_unknown_reference_stops_the_batch(factory, office):
    invalid_record = build_shift_record(externalId="S2", workerExternalId="Priya Nair")

    errors = office.get_batch_errors("shifts", build_shift_record(), invalid_record)

    message = "No worker or coordinator has the external id 'Priya Nair'."
    assert errors == {"1": {"workerExternalId": [message]}}
    assert factory.list_records(Shift) == []


@pytest.mark.usefixtures("people")
def test_another_organisations_client_is_unknown(other_factory):
    errors = Office(other_factory).get_batch_errors("funding-categories", FUNDING)

    assert list(errors["0"]) == ["clientExternalId"]


@pytest.mark.parametrize(
    ("kind", "overrides", "field_name"),
    [
        ("clients", {"alert": ["Falls risk"]}, "alert"),
        ("clients", {"siteLat": -33.9}, "siteLng"),
        ("clients", {"ndisNumber": "43000001"}, "ndisNumber"),
        ("clients", {"dob": "2999-01-01"}, "dob"),
        ("shifts", {"endAt": RECORDS["shifts"]["startAt"]}, "endAt"),
        ("shifts", {"startAt": "2027-03-08T09:00:00"}, "startAt"),
        ("funding-categories", {"periodEnd": "2026-12-31"}, "periodEnd"),
        ("funding-categories", {"spentCents": 10.5}, "spentCents"),
    ],
)
def test_invalid_value_names_its_field(office, kind, overrides, field_name):
    errors = office.get_batch_errors(kind, RECORDS[kind] | overrides)

    assert list(errors["0"]) == [field_name]


def test_external_id_cannot_appear_twice(office):
    errors = office.get_batch_errors("users", build_user_record(), build_user_record(username="b"))

    assert errors == {"1": {"externalId": ["Record 0 has the same external id."]}}


def test_dry_run_writes_nothing(factory, office):
    result = office.upsert("clients", build_client_record(), dryRun=True)

    assert get_changed_counts(result) == {"created": 1}
    assert factory.list_records(Client) == []


def test_misspelt_dry_run_writes_nothing(factory, office):
    response = office.post_batch("clients", build_client_record(), dry_run=True)

    assert (response.status_code, factory.list_records(Client)) == (422, [])


def test_dry_run_in_the_query_writes_nothing(factory, office):
    response = office.post_batch("clients?dryRun=true", build_client_record())

    assert (response.status_code, factory.list_records(Client)) == (422, [])


@pytest.mark.usefixtures("people")
@pytest.mark.parametrize(
    ("address", "site_lat"), [("Pool", -33.8), ("Library", None), (None, None)]
)
def test_outing_keeps_its_coordinates_only_with_its_address(factory, office, address, site_lat):
    record = build_shift_record()
    office.upsert("shifts", record | {"address": "Pool", "siteLat": -33.8, "siteLng": 151.1})

    office.upsert("shifts", record | {"address": address})

    assert factory.list_records(Shift)[0].site_lat == site_lat


def test_new_shift_reaches_its_workers_phone(factory, office, people):
    office.upsert("shifts", build_shift_record(tasks=["Phở", "عشاء", "🌳"]))

    [shift] = factory.sign_in(people["U1"]).pull()["changed"]["shifts"]

    assert shift["tasks"] == ["Phở", "عشاء", "🌳"]


def test_new_shift_is_audited_with_its_key_and_client(factory, office, people):
    office.upsert("shifts", build_shift_record())

    [event] = factory.list_records(AuditEvent, entity="shifts")
    [api_key] = factory.list_records(ApiKey)
    assert (event.api_key_id, event.client_id) == (api_key.id, people["C1"].id)


@pytest.mark.usefixtures("people")
def test_shift_update_is_audited_with_previous_and_new_values(factory, office):
    record = build_shift_record(tasks=["Lunch"])
    office.upsert("shifts", record)

    office.upsert("shifts", record | {"tasks": ["Walk"]})

    [event] = factory.list_records(AuditEvent, entity="shifts", action="update")
    assert (event.previous_values, event.new_values) == ({"tasks": ["Lunch"]}, {"tasks": ["Walk"]})


@pytest.mark.usefixtures("people")
def test_shifts_of_one_batch_keep_the_fields_that_only_others_change(factory, office):
    first = build_shift_record(tasks=["Lunch"], supportItem="01")
    second = first | {"externalId": "S2"}
    office.upsert("shifts", first, second)

    office.upsert("shifts", first | {"tasks": []}, second | {"supportItem": None})

    values = {s.external_id: (s.tasks, s.support_item) for s in factory.list_records(Shift)}
    assert values == {"S1": ([], "01"), "S2": (["Lunch"], None)}


@pytest.fixture
def hinted_user_ids(factory, people, monkeypatch):
    """Connects both workers, and collects those whom a commit tells to pull."""
    for user in (people["U1"], people["U2"]):
        values = {"auth_session_id": uuid4(), "sid": str(user.id), "connected_at": get_now()}
        factory.create(SocketConnection, user_id=user.id, **values)
    user_ids = set()
    monkeypatch.setattr(hints, "emit_after_commit", lambda _org_id, ids, *_: user_ids.update(ids))
    return user_ids


def test_new_shift_tells_its_workers_phone_to_pull(office, people, hinted_user_ids):
    office.upsert("shifts", build_shift_record())

    assert hinted_user_ids == {people["U1"].id}


def test_reassignment_tells_both_phones_to_pull(office, people, hinted_user_ids):
    office.upsert("shifts", build_shift_record())
    hinted_user_ids.clear()

    office.upsert("shifts", build_shift_record(workerExternalId="U2"))

    assert hinted_user_ids == {people["U1"].id, people["U2"].id}


def test_reassignment_notifies_both_workers(factory, office, people):
    record = build_shift_record()
    office.upsert("shifts", record)

    office.upsert("shifts", record | {"workerExternalId": "U2"})

    kinds = {(item.user_id, item.kind) for item in factory.list_records(Notification)}
    assert kinds == {
        (people["U1"].id, "shift_assigned"),
        (people["U1"].id, "shift_unassigned"),
        (people["U2"].id, "shift_assigned"),
    }


@pytest.mark.usefixtures("people")
def test_cancelled_shift_can_be_scheduled_again(factory, office):
    record = build_shift_record()
    office.upsert("shifts", record | {"status": "cancelled"})
    [shift] = factory.list_records(Shift)

    office.upsert("shifts", record)

    assert (shift.status, factory.reload(shift).status) == ("cancelled", "scheduled")


@pytest.mark.usefixtures("people")
def test_past_shift_without_a_clock_in_is_missed(factory, office):
    office.upsert("shifts", build_shift_record(get_now() - timedelta(days=30)))

    assert factory.list_records(Shift)[0].status is ShiftStatus.MISSED


@pytest.mark.usefixtures("people")
def test_query_count_does_not_grow_with_new_shifts(office):
    def count_queries(prefix, shift_count):
        records = [build_shift_record(externalId=f"{prefix}{n}") for n in range(shift_count)]
        with record_queries() as statements:
            office.upsert("shifts", *records)
        return len(statements)

    assert count_queries("A", 20) == count_queries("B", 200)


def test_changed_template_makes_a_version(factory, office):
    office.upsert("form-templates", build_template_record())

    office.upsert("form-templates", build_template_record("Is the stove off?"))

    assert {item.version for item in factory.list_records(FormTemplateVersion)} == {1, 2}


@pytest.mark.usefixtures("people")
def test_shift_names_its_forms(factory, office):
    office.upsert("form-templates", build_template_record())

    office.upsert("shifts", build_shift_record(formTemplateExternalIds=["T1"]))

    [version], [shift] = factory.list_records(FormTemplateVersion), factory.list_records(Shift)
    assert shift.form_template_ids == [version.template_id]


def test_account_without_an_external_id_is_matched_by_username(factory, office, worker):
    office.upsert("users", build_user_record(username=worker.username))

    assert factory.reload(worker).external_id == "U9"


def test_username_of_another_external_id_is_refused(office, people):
    errors = office.get_batch_errors("users", build_user_record(username=people["U1"].username))

    assert list(errors["0"]) == ["username"]


def test_new_users_have_different_database_keys(factory, office):
    office.upsert("users", build_user_record(), build_user_record(externalId="U8", username="b"))

    assert len({user.database_key for user in factory.list_records(User)}) == 2


def test_disabling_a_user_ends_their_sign_in(office, worker, worker_api):
    office.upsert("users", build_user_record(username=worker.username, status="disabled"))

    assert worker_api.get("/sync/pull").json["code"] == "account_disabled"


def test_staff_account_cannot_become_a_nominee(office, worker):
    record = build_user_record(username=worker.username, role="nominee")

    assert list(office.get_batch_errors("users", record)["0"]) == ["role"]


def test_sent_teams_replace_a_users_memberships(factory, office, worker):
    office.upsert("teams", RECORDS["teams"])

    office.upsert("users", build_user_record(username=worker.username, teamExternalIds=["T1"]))

    [membership] = factory.list_records(TeamMembership, user_id=worker.id)
    assert membership.team_id != factory.team.id


def test_new_client_needs_a_team_if_there_is_no_default(office):
    office.upsert("teams", RECORDS["teams"])

    assert list(office.get_batch_errors("clients", build_client_record())["0"]) == [
        "teamExternalId"
    ]


@pytest.mark.usefixtures("people")
@pytest.mark.parametrize(("role", "permissions"), [("client", set(Permission)), ("nominee", set())])
def test_default_permissions_follow_the_role(factory, office, role, permissions):
    factory.create_user(Role(role), external_id="N1")

    office.upsert("client-links", LINK)

    assert set(factory.list_records(ClientLink)[0].permissions) == permissions


@pytest.mark.usefixtures("people")
def test_worker_cannot_be_linked_to_a_client(office):
    errors = office.get_batch_errors("client-links", LINK | {"userExternalId": "U1"})

    assert list(errors["0"]) == ["userExternalId"]


@pytest.mark.usefixtures("people")
def test_removed_contact_is_retained(factory, office):
    office.upsert("emergency-contacts", build_contact_record())

    office.upsert("emergency-contacts", build_contact_record(removed=True))

    assert factory.list_records(EmergencyContact)[0].deleted_at is not None
