import pytest

from resilience.phone import build_clock_item, build_incident_item, build_note_item
from resilience.provider import COORDINATOR
from resilience.services import RedisServer


@pytest.fixture(scope="module", autouse=True, params=[RedisServer.kill, RedisServer.suspend])
def stop_redis(request, deployment):
    request.param(deployment.redis)
    yield
    deployment.redis.kill()
    deployment.redis.start()
    deployment.wait_until_healthy()


def test_clock_events_sync(phone, shift):
    phone.push(build_clock_item(shift, "clock_in"), build_clock_item(shift, "clock_out"))
    phone.pull()

    assert phone.cache["shifts"][shift["id"]]["status"] == "completed"


def test_note_syncs(phone, shift):
    note = build_note_item(shift)

    phone.push(note)
    phone.pull()

    assert phone.cache["notes"][note["recordId"]]["body"] == note["payload"]["body"]


def test_coordinator_pulls_an_incident_alert(provider, phone, shift):
    incident = build_incident_item(shift)
    coordinator_phone = provider.sign_in(COORDINATOR)

    phone.push(incident)
    coordinator_phone.pull()

    notifications = coordinator_phone.cache["notifications"].values()
    assert incident["recordId"] in [notification["recordId"] for notification in notifications]


def test_readiness_names_the_outage(deployment):
    response = deployment.get_readiness()

    assert response.status_code == 200
    assert response.json() == {"status": "degraded", "cause": "redis_unavailable"}
