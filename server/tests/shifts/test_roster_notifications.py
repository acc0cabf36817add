from dataclasses import replace
from datetime import timedelta
from uuid import uuid4

import pytest

from tests.api import get_now
from tests.shifts.builders import HOUR
from verandah.models.notifications import Notification, QueuedEmail
from verandah.models.users import Role
from verandah.shifts.roster import RosterChange, RosterEntry, notify_roster_changes

NOW = get_now()


def build_entry(worker, starts_in=72 * HOUR):
    return RosterEntry(uuid4(), worker.id, NOW + starts_in, NOW + starts_in + HOUR, False, uuid4())


def move_entry(entry, offset):
    return replace(entry, start_at=entry.start_at + offset, end_at=entry.end_at + offset)


@pytest.fixture
def notify(factory):
    def notify_changes(*entry_pairs):
        with factory.transaction():
            changes = [RosterChange(*pair) for pair in entry_pairs]
            notify_roster_changes(factory.organisation, changes, NOW)

    return notify_changes


def list_kinds(factory, user):
    return [record.kind for record in factory.list_records(Notification, user_id=user.id)]


def list_email_recipients(factory):
    return [email.recipient for email in factory.list_records(QueuedEmail)]


def test_new_shift_notifies_its_worker(factory, worker, notify):
    notify((None, build_entry(worker)))

    assert list_kinds(factory, worker) == ["shift_assigned"]


def test_moved_shift_notifies_its_worker(factory, worker, notify):
    entry = build_entry(worker)

    notify((entry, move_entry(entry, HOUR)))

    assert list_kinds(factory, worker) == ["shift_moved"]


def test_cancelled_shift_notifies_its_worker(factory, worker, notify):
    entry = build_entry(worker)

    notify((entry, replace(entry, is_cancelled=True)))

    assert list_kinds(factory, worker) == ["shift_cancelled"]


def test_restored_shift_counts_as_new(factory, worker, notify):
    entry = build_entry(worker)

    notify((replace(entry, is_cancelled=True), entry))

    assert list_kinds(factory, worker) == ["shift_assigned"]


def test_reassignment_notifies_both_workers(factory, worker, notify):
    entry, next_worker = build_entry(worker), factory.create_user(Role.WORKER)

    notify((entry, replace(entry, worker_id=next_worker.id)))

    assert list_kinds(factory, worker) == ["shift_unassigned"]
    assert list_kinds(factory, next_worker) == ["shift_assigned"]


def test_change_of_client_notifies_the_worker(factory, worker, notify):
    entry = build_entry(worker)

    notify((entry, replace(entry, client_id=uuid4())))

    assert list_kinds(factory, worker) == ["shift_assigned"]


def test_move_from_the_future_into_the_past_notifies_the_worker(factory, worker, notify):
    entry = build_entry(worker, 2 * HOUR)

    notify((entry, move_entry(entry, -24 * HOUR)))

    assert list_kinds(factory, worker) == ["shift_moved"]


def test_unchanged_shift_notifies_nobody(factory, worker, notify):
    entry = build_entry(worker)

    notify((entry, entry))

    assert list_kinds(factory, worker) == []


def test_shift_that_has_ended_notifies_nobody(factory, worker, notify):
    notify((None, build_entry(worker, -2 * HOUR)))

    assert list_kinds(factory, worker) == []


def test_many_changes_make_one_notification(factory, worker, notify):
    notify(*((None, build_entry(worker)) for _ in range(4)))

    assert list_kinds(factory, worker) == ["roster_changed"]


def test_change_48_hours_ahead_is_emailed(factory, worker, notify):
    notify((None, build_entry(worker, 48 * HOUR)))

    assert list_email_recipients(factory) == [worker.email]


def test_change_a_second_later_is_not_emailed(factory, worker, notify):
    notify((None, build_entry(worker, 48 * HOUR + timedelta(seconds=1))))

    assert list_email_recipients(factory) == []


def test_move_from_tomorrow_to_next_week_is_emailed(factory, worker, notify):
    entry = build_entry(worker, 24 * HOUR)

    notify((entry, move_entry(entry, timedelta(days=7))))

    assert list_email_recipients(factory) == [worker.email]
