from datetime import timedelta

import pytest

from tests.api import get_now
from tests.incidents.builders import build_addendum_item, classify_as_priority_1, list_recipient_ids
from tests.media.builders import upload
from verandah.incidents.tasks import escalate_unacknowledged_incidents, remind_of_incident_deadlines
from verandah.models.incidents import IncidentReview
from verandah.models.notifications import QueuedEmail
from verandah.models.users import Role


def run_escalation(factory, delay=timedelta(minutes=30)):
    [review] = factory.list_records(IncidentReview)
    factory.run_job(escalate_unacknowledged_incidents, review.alerted_at + delay)


@pytest.fixture
def other_team_api(factory, other_team_coordinator, incident):
    """A coordinator who sees `incident` only because it has been escalated."""
    run_escalation(factory)
    return factory.sign_in(other_team_coordinator)


def test_no_escalation_before_30_minutes(factory, incident):
    run_escalation(factory, timedelta(minutes=29, seconds=59))

    assert list_recipient_ids(factory, "incident_escalated") == []


def test_escalation_emails_coordinators_of_other_teams(factory, other_team_coordinator, incident):
    run_escalation(factory)

    assert len(factory.list_records(QueuedEmail, recipient=other_team_coordinator.email)) == 1


def test_escalation_happens_once(factory, coordinator, incident):
    run_escalation(factory)
    run_escalation(factory)

    assert list_recipient_ids(factory, "incident_escalated") == [coordinator.id]


def test_acknowledged_incident_is_not_escalated(factory, coordinator_api, review_url):
    coordinator_api.put(f"{review_url}/acknowledgement")

    run_escalation(factory)

    assert list_recipient_ids(factory, "incident_escalated") == []


def test_any_coordinator_can_acknowledge_an_escalation(other_team_api, review_url):
    assert other_team_api.put(f"{review_url}/acknowledgement").status_code == 200


def test_new_alert_keeps_an_escalated_incident_visible(
    worker_api, other_team_api, shift, incident, review_url
):
    other_team_api.put(f"{review_url}/acknowledgement")

    worker_api.push(build_addendum_item(shift, incident, severity="critical"))

    assert other_team_api.get(review_url).status_code == 200


def test_new_alert_of_an_escalated_incident_reaches_every_coordinator(
    factory, worker_api, other_team_coordinator, shift, incident
):
    run_escalation(factory)

    worker_api.push(build_addendum_item(shift, incident, severity="critical"))

    assert other_team_coordinator.id in list_recipient_ids(factory, "incident_reported")


def test_unacknowledged_new_alert_is_escalated_again(
    factory, coordinator, worker_api, shift, incident
):
    run_escalation(factory)
    [review] = factory.list_records(IncidentReview)
    factory.update(review, escalated_at=get_now())
    worker_api.push(build_addendum_item(shift, incident, severity="critical"))

    run_escalation(factory)

    assert list_recipient_ids(factory, "incident_escalated") == [coordinator.id] * 2


def test_deadline_reminder_of_an_escalated_incident_reaches_every_coordinator(
    factory, other_team_coordinator, other_team_api, review_url
):
    classify_as_priority_1(other_team_api, review_url)

    factory.run_job(remind_of_incident_deadlines, get_now() + timedelta(hours=18))

    assert other_team_coordinator.id in list_recipient_ids(factory, "incident_deadline")


def test_escalation_lists_the_reports_photos(worker_api, other_team_api, client, incident):
    note_id = incident["recordId"]
    photo = upload(worker_api, clientId=client.id, noteId=note_id).json

    page = other_team_api.get(f"/clients/{client.id}/media?noteId={note_id}").json

    assert [item["id"] for item in page["items"]] == [photo["id"]]


def test_escalation_allows_downloading_the_reports_photos(
    worker_api, other_team_api, client, incident
):
    photo = upload(worker_api, clientId=client.id, noteId=incident["recordId"]).json

    assert other_team_api.get(f"/media/{photo['id']}/url").status_code == 200


def test_escalation_reveals_nothing_else_about_the_client(worker_api, other_team_api, client):
    photo = upload(worker_api, clientId=client.id).json
    paths = [f"/clients/{client.id}", f"/clients/{client.id}/media", f"/media/{photo['id']}/url"]

    assert [other_team_api.get(path).status_code for path in paths] == [404, 404, 404]


def test_escalation_reveals_no_photo_to_a_worker(factory, worker_api, client, incident):
    photo = upload(worker_api, clientId=client.id, noteId=incident["recordId"]).json
    run_escalation(factory)

    other_worker_api = factory.sign_in(factory.create_user(Role.WORKER))

    assert other_worker_api.get(f"/media/{photo['id']}/url").status_code == 404


def test_closure_ends_the_access_of_other_teams(coordinator_api, other_team_api, review_url):
    coordinator_api.put(f"{review_url}/closure", json={"outcome": "A rail was fitted."})

    assert other_team_api.get(review_url).status_code == 404


def test_other_teams_coordinator_can_repeat_their_closure(other_team_api, review_url):
    body = {"outcome": "A rail was fitted."}
    other_team_api.put(f"{review_url}/closure", json=body)

    assert other_team_api.put(f"{review_url}/closure", json=body).status_code == 200
