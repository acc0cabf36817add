"""The provider's data must not undo what was done in the app."""

from datetime import timedelta

import pytest

from tests.api import SITE_LAT, build_clock_item, get_now
from tests.provider.builders import (
    approve_request,
    build_client_record,
    build_contact_record,
    build_shift_record,
    build_user_record,
)
from verandah.models.clients import EmergencyContact
from verandah.models.shifts import Shift, ShiftStatus
from verandah.models.users import UserStatus

EDITED_PHONE = "+61491570159"
DAY = timedelta(days=1)


@pytest.fixture
def record(office, people):
    record = build_shift_record()
    office.upsert("shifts", record)
    return record


@pytest.fixture
def shift(factory, record):
    return factory.list_records(Shift)[0]


@pytest.fixture
def started_shift(factory, people, shift):
    factory.sign_in(people["U1"]).push(build_clock_item(shift))
    return factory.reload(shift)


def summarise_differences(result):
    return {(item["field"], item["reason"], item["applied"]) for item in result["differences"]}


@pytest.mark.parametrize(
    ("field_name", "value"),
    [("workerExternalId", "U2"), ("workerExternalId", None), ("status", "cancelled")],
)
def test_clock_in_survives_a_roster_update(
    factory, office, record, started_shift, field_name, value
):
    result = office.upsert("shifts", record | {field_name: value}, overwriteAppEdits=True)

    shift = factory.reload(started_shift)
    assert (shift.status, shift.clock_in_at) == ("in_progress", started_shift.clock_in_at)
    assert summarise_differences(result) == {(field_name, "clock_evidence", False)}


def test_started_shift_can_be_extended(factory, office, record, started_shift):
    end_at = started_shift.end_at + timedelta(hours=1)

    office.upsert("shifts", record | {"endAt": end_at.isoformat()})

    shift = factory.reload(started_shift)
    assert (shift.end_at, shift.clock_in_at) == (end_at, started_shift.clock_in_at)


def test_stale_times_do_not_undo_an_approved_reschedule(factory, office, record, shift):
    approve_request(factory, shift, moved_by=DAY)

    result = office.upsert("shifts", record | {"tasks": ["Lunch"]})

    stored_shift = factory.reload(shift)
    assert (stored_shift.start_at, stored_shift.tasks) == (shift.start_at + DAY, ["Lunch"])
    assert ("startAt", "approved_change_request", False) in summarise_differences(result)


def test_new_times_replace_an_approved_reschedule_and_are_reported(factory, office, shift):
    approve_request(factory, shift, moved_by=DAY)

    result = office.upsert("shifts", build_shift_record(shift.start_at + 2 * DAY))

    assert factory.reload(shift).start_at == shift.start_at + 2 * DAY
    assert ("startAt", "approved_change_request", True) in summarise_differences(result)


@pytest.mark.parametrize(
    ("overwrite", "status"), [(False, ShiftStatus.CANCELLED), (True, ShiftStatus.SCHEDULED)]
)
def test_approved_cancellation_is_undone_only_on_request(
    factory, office, record, shift, overwrite, status
):
    approve_request(factory, shift)

    result = office.upsert("shifts", record, overwriteAppEdits=overwrite)

    assert factory.reload(shift).status is status
    assert summarise_differences(result) == {("status", "approved_change_request", overwrite)}


def test_clients_own_phone_number_is_kept_and_reported(factory, office, people):
    factory.update(people["C1"], phone=EDITED_PHONE, contact_edited_at=get_now())

    result = office.upsert("clients", build_client_record(phone="0491 570 156", alerts=["Dog"]))

    client = factory.reload(people["C1"])
    assert (client.phone, client.alerts) == (EDITED_PHONE, ["Dog"])
    [difference] = result["differences"]
    assert (difference["sentValue"], difference["storedValue"]) == ("+61491570156", EDITED_PHONE)


def test_overwritten_contact_edit_belongs_to_the_provider_again(factory, office, people):
    factory.update(people["C1"], phone=EDITED_PHONE, contact_edited_at=get_now())
    office.upsert("clients", build_client_record(phone="0491 570 156"), overwriteAppEdits=True)

    office.upsert("clients", build_client_record(phone="0491 570 157"))

    assert factory.reload(people["C1"]).phone == "+61491570157"


def test_blank_coordinates_keep_the_site_that_a_coordinator_set(factory, office, people):
    office.upsert("clients", build_client_record(siteLat=None, siteLng=None))

    assert factory.reload(people["C1"]).site_lat == SITE_LAT


def test_new_address_without_coordinates_clears_the_site(factory, office, people):
    office.upsert("clients", build_client_record(address="3 Ocean Road, Coogee"))

    assert factory.reload(people["C1"]).site_lat is None


def test_users_own_email_is_kept(factory, office, worker):
    factory.update(worker, contact_edited_at=get_now())

    office.upsert("users", build_user_record(username=worker.username, email="old@example.org"))

    assert factory.reload(worker).email == worker.email


@pytest.mark.usefixtures("people")
def test_contact_that_the_client_deleted_is_not_restored(factory, office):
    office.upsert("emergency-contacts", build_contact_record())
    [contact] = factory.list_records(EmergencyContact)
    factory.update(contact, deleted_at=get_now(), contact_edited_at=get_now())

    result = office.upsert("emergency-contacts", build_contact_record())

    assert factory.reload(contact).deleted_at is not None
    assert summarise_differences(result) == {("removed", "contact_edit", False)}


def test_deleted_account_is_not_restored(factory, office, people):
    user = people["U1"]
    factory.update(user, email=None, status=UserStatus.DISABLED, deletion_fulfilled_at=get_now())
    record = build_user_record(externalId="U1", email=user.email, status="active")

    result = office.upsert("users", record, overwriteAppEdits=True)

    stored_user = factory.reload(user)
    assert (stored_user.email, stored_user.status) == (None, UserStatus.DISABLED)
    assert ("email", "deletion_request", False) in summarise_differences(result)
