from datetime import timedelta

from redis import Redis

from tests.api import build_clock_item, build_note_item, record_queries
from verandah.models.audit import AuditEvent
from verandah.models.users import Role


def get_ids(records):
    return [record["id"] for record in records]


def test_first_pull_sends_the_working_set_as_a_reset(worker_api, shift):
    response = worker_api.pull()

    assert response["reset"] is True
    assert get_ids(response["changed"]["shifts"]) == [str(shift.id)]
    assert get_ids(response["changed"]["clients"]) == [str(shift.client_id)]


def test_pull_without_a_change_sends_nothing(worker_api, shift):
    response = worker_api.pull(worker_api.pull()["cursor"])

    assert response["reset"] is False
    assert not any([*response["changed"].values(), *response["removed"].values()])


def test_pull_sends_only_the_changed_record(factory, worker_api, shift, client):
    cursor = worker_api.pull()["cursor"]
    factory.update(client, preferred_name="Maggie")

    changed = worker_api.pull(cursor)["changed"]

    assert [name for name, records in changed.items() if records] == ["clients"]


def test_newly_assigned_client_arrives_though_unchanged(factory, worker, worker_api, client):
    cursor = worker_api.pull()["cursor"]
    factory.create_shift(worker, client)

    assert get_ids(worker_api.pull(cursor)["changed"]["clients"]) == [str(client.id)]


def test_unassigned_client_is_removed(factory, worker_api, shift):
    cursor = worker_api.pull()["cursor"]
    factory.update_shift(shift, worker_id=None)

    assert worker_api.pull(cursor)["removed"]["clients"] == [str(shift.client_id)]


def test_cursor_works_again_after_a_lost_response(factory, worker, worker_api, client):
    cursor = worker_api.pull()["cursor"]
    shift = factory.create_shift(worker, client)
    worker_api.pull(cursor)

    response = worker_api.pull(cursor)

    assert (response["reset"], get_ids(response["changed"]["shifts"])) == (False, [str(shift.id)])


def test_unknown_cursor_gives_a_reset(worker_api):
    assert worker_api.pull("unknown")["reset"] is True


def test_another_sign_ins_cursor_gives_a_reset(factory, worker, worker_api):
    assert factory.sign_in(worker).pull(worker_api.pull()["cursor"])["reset"] is True


def test_changed_role_gives_a_reset(factory, worker, worker_api):
    cursor = worker_api.pull()["cursor"]
    factory.update(worker, role=Role.COORDINATOR)

    assert worker_api.pull(cursor)["reset"] is True


def test_pull_without_redis_gives_a_reset(app, factory, worker_api, shift, monkeypatch, tmp_path):
    cursor = worker_api.pull()["cursor"]
    factory.update_shift(shift, tasks=["Laundry"])
    stopped_redis = Redis(unix_socket_path=str(tmp_path / "absent"), retry=None)
    monkeypatch.setitem(app.extensions, "redis", stopped_redis)

    assert worker_api.pull(cursor)["reset"] is True


def test_window_is_7_days_either_side_of_today(factory, worker, worker_api, client):
    shifts = {
        days: factory.create_shift(worker, client, starts_in=timedelta(days=days))
        for days in (-9, -6, 6, 9)
    }

    assert worker_api.pull_ids("shifts") == {str(shifts[-6].id), str(shifts[6].id)}


def test_old_shift_stays_while_the_worker_is_clocked_in(factory, worker, worker_api, client):
    shift = factory.create_shift(worker, client, starts_in=timedelta(days=-20))

    worker_api.push(build_clock_item(shift, occurred_at=shift.start_at))

    assert worker_api.pull_ids("shifts") == {str(shift.id)}


def test_another_workers_shift_is_not_sent(factory, worker_api, client):
    factory.create_shift(factory.create_user(Role.WORKER), client)

    assert worker_api.pull_ids("shifts") == set()


def test_note_authors_name_is_sent(factory, worker_api, shift, client):
    author = factory.create_user(Role.WORKER)
    factory.create_note(author, client)

    assert str(author.id) in worker_api.pull_ids("people")


def test_only_the_first_download_of_a_client_is_audited(factory, worker_api, shift, client):
    cursor = worker_api.pull()["cursor"]
    factory.update(client, preferred_name="Maggie")
    worker_api.pull(cursor)

    assert len(factory.list_records(AuditEvent, action="download", client_id=client.id)) == 1


def test_query_count_does_not_grow_with_the_record_count(factory):
    def count_queries(record_count):
        worker = factory.create_user(Role.WORKER)
        shifts = [
            factory.create_shift(worker, factory.create_client()) for _ in range(record_count)
        ]
        api = factory.sign_in(worker)
        api.push(*map(build_note_item, shifts))
        with record_queries() as statements:
            api.pull()
        return len(statements)

    assert count_queries(200) == count_queries(5)
