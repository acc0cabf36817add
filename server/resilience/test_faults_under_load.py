"""Each fault happens once under load, and every test then examines what was acknowledged."""

import os
import signal
from collections import Counter

import pytest

from resilience.load import run_load
from resilience.processes import wait_until
from resilience.provider import WORKERS

ALERT_SUBJECT = "Urgent: an incident needs your review"


def kill_api_workers(deployment, load):
    """Kill each in turn, because one gevent worker can be serving every phone."""
    for process_id in deployment.api.list_child_ids():
        os.kill(process_id, signal.SIGKILL)
        load.wait_for_rounds()


def kill_celery_worker(deployment, load):
    """Kill it while it sends an alert, which the mail server has not accepted."""
    with deployment.smtp.stall_senders():
        deployment.smtp.wait_for_stalled_senders(1)
        deployment.celery_worker.kill()
    load.wait_for_rounds()
    deployment.celery_worker.start()


def restart_postgres(deployment, load):
    deployment.postgres.kill()
    load.wait_for_failures()
    deployment.postgres.start()


def restart_redis(deployment, load):
    """Kill it while the Celery worker has both running and prefetched tasks."""
    with deployment.smtp.stall_senders():
        load.wait_for_rounds()
        deployment.redis.kill()
        load.wait_for_rounds()
    deployment.redis.start()


def restart_object_store(deployment, load):
    deployment.s3.kill()
    load.wait_for_failures()
    deployment.s3.start()


FAULTS = [
    kill_api_workers,
    kill_celery_worker,
    restart_postgres,
    restart_redis,
    restart_object_store,
]


def wait_for_queued_emails(deployment):
    sql = "SELECT id FROM queued_emails"
    wait_until(lambda: not deployment.query_rows(sql), "no email is queued")


@pytest.fixture(scope="module", params=FAULTS)
def load(request, deployment, provider):
    phones = [provider.sign_in(username) for username in WORKERS]
    shifts_by_phone = {phone: provider.roster_shift(phone) for phone in phones}
    wait_for_queued_emails(deployment)
    deployment.smtp.subjects.clear()
    with run_load(shifts_by_phone) as load:
        request.param(deployment, load)
    return load


def test_acknowledged_records_are_stored_unchanged(load, provider):
    feed = provider.read_feed()

    for item in load.acknowledged_items:
        record = feed[item["entity"], item["recordId"]]
        field_name = "body" if item["entity"] == "note" else "kind"
        assert record[field_name] == item["payload"][field_name]


def test_acknowledged_files_download_unchanged(load, provider):
    files = {media_id: provider.download_media(media_id) for media_id in load.acknowledged_files}

    assert files == load.acknowledged_files


def test_each_incident_notifies_the_coordinator_once(load, deployment):
    rows = deployment.query_rows(
        "SELECT record_id::text FROM notifications"
        " WHERE kind = 'incident_reported' AND record_id::text = ANY(%s)",
        load.incident_ids,
    )

    assert Counter(record_id for (record_id,) in rows) == Counter(load.incident_ids)


def test_each_incident_is_emailed(load, deployment):
    wait_for_queued_emails(deployment)

    # An email that was accepted just before a crash is sent again.
    assert deployment.smtp.subjects.count(ALERT_SUBJECT) >= len(load.incident_ids)


def test_no_request_fails_with_an_internal_error(load):
    assert set(load.failure_statuses) <= {None, 503}
