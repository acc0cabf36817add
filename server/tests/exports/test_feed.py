import time
from datetime import timedelta

import pytest
from sqlalchemy import NullPool, create_engine, text

from tests.api import build_clock_item, build_incident_item, build_note_item
from verandah.shifts.tasks import mark_missed_shifts

SETTLE_TIMEOUT_SECONDS = 180


@pytest.fixture
def connection(config):
    with create_engine(config.database_url, poolclass=NullPool).connect() as connection:
        yield connection


@pytest.fixture
def read_feed(provider_api, config):
    """Wait for other tests' transactions, which hold the feed back, and then read a page."""
    engine = create_engine(config.database_url, poolclass=NullPool, isolation_level="AUTOCOMMIT")

    def read_page(**query):
        deadline = time.monotonic() + SETTLE_TIMEOUT_SECONDS
        with engine.connect() as connection:
            last_id = connection.scalar(text("SELECT pg_current_xact_id()::text"))
            is_settled = text("SELECT pg_snapshot_xmin(pg_current_snapshot()) > CAST(:id AS xid8)")
            while not connection.scalar(is_settled, {"id": last_id}):
                assert time.monotonic() < deadline
                time.sleep(0.01)
        return provider_api.get("/provider/changes", query_string=query).json

    return read_page


def list_records(page, record_type):
    return [item["record"] for item in page["items"] if item["type"] == record_type]


def test_clock_in_reports_the_event_and_the_shifts_result(worker_api, shift, read_feed):
    worker_api.push(build_clock_item(shift))

    page = read_feed()

    assert list_records(page, "clock_event")[0]["distanceM"] == 120
    assert list_records(page, "shift")[0]["status"] == "in_progress"


def test_missed_shift_is_reported(factory, shift, read_feed):
    factory.run_job(mark_missed_shifts, shift.start_at + timedelta(hours=1))

    assert list_records(read_feed(), "shift")[0]["status"] == "missed"


def test_incident_is_reported_with_its_detail(worker_api, shift, read_feed):
    worker_api.push(build_incident_item(shift))

    assert list_records(read_feed(), "note")[0]["incident"]["severity"] == "high"


def test_page_maps_ids_to_the_providers_own(factory, client, worker_api, shift, read_feed):
    factory.update(client, external_id="C1")
    worker_api.push(build_note_item(shift))

    assert read_feed()["externalIds"] == {str(client.id): "C1"}


def test_deletion_request_is_reported_without_secrets(worker_api, read_feed):
    worker_api.post("/profile/deletion-request")

    [record] = list_records(read_feed(), "user")

    assert record["deletionRequestedAt"] is not None
    assert not {"passwordHash", "databaseKey"} & set(record)


def test_pages_cover_every_note_once(worker_api, shift, read_feed):
    items = [build_note_item(shift) for _ in range(5)]
    worker_api.push(*items)

    pages = [read_feed(limit=2)]
    while pages[-1]["hasMore"]:
        pages.append(read_feed(limit=2, cursor=pages[-1]["nextCursor"]))

    note_ids = [note["id"] for page in pages for note in list_records(page, "note")]
    assert sorted(note_ids) == sorted(item["recordId"] for item in items)


def test_late_commit_is_not_skipped(
    factory, worker, client, worker_api, shift, provider_api, read_feed, connection
):
    late_note = factory.create_note(worker, client, body="Late")
    connection.execute(
        text(
            "INSERT INTO audit_events (org_id, id, action, entity, record_id)"
            " VALUES (:org_id, gen_random_uuid(), 'create', 'notes', :id)"
        ),
        {"org_id": factory.org_id, "id": late_note.id},
    )
    worker_api.push(build_note_item(shift, body="Early"))
    cursor = provider_api.get("/provider/changes").json["nextCursor"]

    connection.commit()

    bodies = [note["body"] for note in list_records(read_feed(cursor=cursor), "note")]
    assert bodies == ["Late", "Early"]


def test_cursor_from_before_a_restore_is_refused(provider_api):
    cursor = "9000000000000_00000000-0000-0000-0000-000000000000"

    assert provider_api.get(f"/provider/changes?cursor={cursor}").json["code"] == "cursor_expired"
