import csv
import socket
from contextlib import contextmanager

import pytest
import socketio
from socketio.exceptions import ConnectionError as SocketConnectionError

from resilience.phone import build_clock_item, build_incident_item, build_note_item
from resilience.processes import LOOPBACK, wait_until
from resilience.provider import COORDINATOR
from resilience.socket_client import connect_socket, record_socket_events
from tests.release_entry import TIMEOUT_SECONDS

CELERY_CONCURRENCY = 4


@contextmanager
def stop_postgres(deployment):
    deployment.postgres.kill()
    try:
        yield
    finally:
        deployment.postgres.start()


def test_worked_shift_reaches_the_timesheet(provider, phone, shift):
    phone.push(build_clock_item(shift, "clock_in"))
    phone.push(build_note_item(shift))
    phone.push(build_clock_item(shift, "clock_out"))

    rows = csv.DictReader(provider.download_timesheets().splitlines())

    client_name = phone.cache["clients"][shift["clientId"]]["fullName"]
    assert [row["status"] for row in rows if client_name in row.values()] == ["completed"]


def test_open_socket_receives_an_alert_after_a_redis_restart(deployment, provider, phone, shift):
    with record_socket_events(deployment, provider.sign_in(COORDINATOR)) as event_names:
        deployment.redis.kill()
        deployment.redis.start()
        deployment.wait_until_healthy()
        event_names.clear()

        phone.push(build_incident_item(shift))

        wait_until(lambda: "notification.new" in event_names, "the socket receives the alert")


def test_periodic_jobs_resume_after_beat_fails_to_reach_redis(deployment):
    beat_log_path = deployment.celery_beat.log_path
    previous_log_size = beat_log_path.stat().st_size
    deployment.redis.kill()
    wait_until(lambda: beat_log_path.stat().st_size > previous_log_size, "beat logs the outage")

    deployment.redis.start()

    deployment.wait_until_healthy()


def test_celery_worker_survives_losing_redis_with_a_prefetched_task(deployment, phone, shift):
    """With spare prefetch capacity, the worker is also polling Redis when it stops."""
    with deployment.smtp.stall_senders():
        for _ in range(CELERY_CONCURRENCY + 2):
            phone.push(build_incident_item(shift))
        deployment.smtp.wait_for_stalled_senders(CELERY_CONCURRENCY)
        deployment.redis.kill()

    deployment.redis.start()

    deployment.wait_until_healthy()


def test_readiness_is_503_without_postgres(deployment):
    with stop_postgres(deployment):
        response = deployment.get_readiness()

    assert response.status_code == 503


def test_socket_is_refused_without_postgres(deployment, phone):
    token = phone.send_request("POST", "/socket-tokens").json()["token"]
    error_codes = []
    client = socketio.Client(reconnection=False)
    client.on("connect_error", lambda error: error_codes.append(error["data"]["code"]))

    with stop_postgres(deployment), pytest.raises(SocketConnectionError):
        connect_socket(client, deployment, token)

    assert error_codes == ["service_unavailable"]


def test_malformed_request_is_logged_without_its_query_string(deployment):
    with socket.create_connection((LOOPBACK, deployment.api_port), TIMEOUT_SECONDS) as connection:
        connection.sendall(b"GET /notes?search=Margaret\r\n\r\n")
        connection.recv(1)

    log = deployment.api.log_path.read_text()
    assert "Invalid request" in log
    assert "Margaret" not in log
