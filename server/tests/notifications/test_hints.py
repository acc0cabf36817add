import pytest

from tests.api import build_clock_item, build_note_item
from verandah.audit import update_record
from verandah.extensions import db
from verandah.models.teams import Team
from verandah.models.users import Role
from verandah.notifications import hints


@pytest.fixture
def users(factory, client, worker, coordinator, shift):
    """Connected users, one for each relation to the client."""
    users = {
        "worker": worker,
        "coordinator": coordinator,
        "unrostered_worker": factory.create_user(Role.WORKER),
        "other_coordinator": factory.create_user(Role.COORDINATOR, factory.create(Team, name="B")),
        "nominee": factory.create_user(Role.NOMINEE),
    }
    factory.create_link(users["nominee"], client)
    for user in users.values():
        factory.create_socket_connection(user)
    return users


@pytest.fixture
def hinted_names(users, monkeypatch):
    names = set()

    def record_recipients(_org_id, user_ids, *_event):
        names.update(name for name, user in users.items() if user.id in user_ids)

    monkeypatch.setattr(hints, "emit_after_commit", record_recipients)
    return names


def test_note_hints_no_client_or_nominee(shift, worker_api, hinted_names):
    worker_api.push(build_note_item(shift))

    assert hinted_names == {"coordinator"}


def test_clock_in_hints_the_nominee_too(shift, worker_api, hinted_names):
    worker_api.push(build_clock_item(shift))

    assert hinted_names == {"coordinator", "nominee"}


def test_reassignment_hints_both_workers(factory, shift, users, hinted_names):
    with factory.transaction():
        update_record(db.session.merge(shift), worker_id=users["unrostered_worker"].id)

    assert hinted_names == {"worker", "unrostered_worker", "coordinator", "nominee"}


def test_team_change_hints_everyone(factory, users, hinted_names):
    with factory.transaction():
        update_record(db.session.merge(factory.team), name="Inner West")

    assert hinted_names == set(users)


def test_pull_hints_nobody(worker_api, hinted_names):
    worker_api.pull()

    assert hinted_names == set()
