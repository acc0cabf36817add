from concurrent.futures import ThreadPoolExecutor
from datetime import timedelta

import pytest

from tests.api import build_incident_item, build_note_item, get_now, record_queries
from verandah.incidents.tasks import (
    escalate_unacknowledged_incidents,
    remind_of_incident_deadlines,
    remind_of_unclassified_incidents,
)
from verandah.models.incidents import IncidentReview
from verandah.models.notes import Note
from verandah.models.notifications import Notification, QueuedEmail
from verandah.models.teams import Team
from verandah.models.users import Role


@pytest.fixture
def other_team_coordinator(factory):
    return factory.create_user(Role.COORDINATOR, team=factory.create(Team, name="North"))


def list_recipient_ids(factory, kind):
    return sorted(entry.user_id for entry in factory.list_records(Notification, kind=kind))


def build_addendum_item(shift, incident, **incident_overrides):
    item = build_incident_item(shift, **incident_overrides)
    item["payload"]["parentNoteId"] = incident["recordId"]
    return item


def run_escalation(factory, delay=timedelta(minutes=30)):
    [review] = factory.list_records(IncidentReview)
    factory.run_job(escalate_unacknowledged_incidents, review.alerted_at + delay)


def classify_as_priority_1(api, review_url):
    body = {"scheme": "sirs", "reportableType": "neglect", "priority": 1}
    return api.post(f"{review_url}/classifications", json=body).json


@pytest.mark.parametrize(
    ("severity", "reportable", "alert_count"),
    [
        ("low", False, 0),
        ("medium", False, 0),
        ("high", False, 1),
        ("critical", False, 1),
        ("low", True, 1),
    ],
)
def test_only_high_critical_or_reportable_incidents_alert(
    factory, coordinator, worker_api, shift, severity, reportable, alert_count
):
    worker_api.push(build_incident_item(shift, severity=severity, reportable=reportable))

    assert list_recipient_ids(factory, "incident_reported") == [coordinator.id] * alert_count


def test_alert_skips_other_teams(factory, coordinator, other_team_coordinator, incident):
    assert list_recipient_ids(factory, "incident_reported") == [coordinator.id]


def test_alert_email_goes_to_the_coordinator(factory, coordinator, incident):
    assert [email.recipient for email in factory.list_records(QueuedEmail)] == [coordinator.email]


def test_alert_email_names_no_client(factory, client, incident):
    [email] = factory.list_records(QueuedEmail)

    assert "Margaret" not in email.subject + email.body


def test_incident_on_two_connections_at_once_alerts_once(factory, worker, coordinator, shift):
    item = build_incident_item(shift)
    apis = [factory.sign_in(worker), factory.sign_in(worker)]

    with ThreadPoolExecutor() as executor:
        statuses = list(executor.map(lambda api: api.push_statuses(item), apis))

    assert statuses == [["ok"], ["ok"]]
    assert len(factory.list_records(Note)) == 1
    assert list_recipient_ids(factory, "incident_reported") == [coordinator.id]


@pytest.mark.parametrize(
    ("original_severity", "revision", "alert_count"),
    [
        ("low", {"severity": "medium"}, 0),
        ("low", {"severity": "high"}, 1),
        ("low", {"severity": "low", "reportable": True}, 1),
        ("high", {"severity": "high"}, 1),
        ("high", {"severity": "critical"}, 2),
    ],
)
def test_addendum_alerts_if_it_makes_the_incident_more_serious(
    factory, coordinator, worker_api, shift, original_severity, revision, alert_count
):
    incident = build_incident_item(shift, severity=original_severity)
    worker_api.push(incident)

    worker_api.push(build_addendum_item(shift, incident, **revision))

    assert len(list_recipient_ids(factory, "incident_reported")) == alert_count


def test_new_alert_needs_a_new_acknowledgement(
    worker_api, coordinator_api, shift, incident, review_url
):
    coordinator_api.put(f"{review_url}/acknowledgement")

    worker_api.push(build_addendum_item(shift, incident, severity="critical"))

    assert coordinator_api.get(review_url).json["acknowledgedAt"] is None


def test_push_query_count_is_constant(worker_api, shift, incident):
    def count_queries(incident_count):
        items = [build_incident_item(shift) for _ in range(incident_count)]
        addenda = [build_note_item(shift, parentNoteId=item["recordId"]) for item in items]
        with record_queries() as queries:
            worker_api.push(*items, *addenda)
        return len(queries)

    assert count_queries(20) == count_queries(2)


def test_acknowledgement_notifies_the_author(factory, worker, coordinator_api, review_url):
    coordinator_api.put(f"{review_url}/acknowledgement")

    assert list_recipient_ids(factory, "incident_acknowledged") == [worker.id]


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


def test_any_coordinator_can_acknowledge_an_escalation(factory, other_team_coordinator, review_url):
    run_escalation(factory)

    response = factory.sign_in(other_team_coordinator).put(f"{review_url}/acknowledgement")

    assert response.status_code == 200


@pytest.mark.parametrize(("elapsed_hours", "reminder_count"), [(17, 0), (18, 1)])
def test_one_reminder_comes_6_hours_before_a_24_hour_deadline(
    factory, coordinator_api, review_url, elapsed_hours, reminder_count
):
    classify_as_priority_1(coordinator_api, review_url)

    for _ in range(2):
        factory.run_job(remind_of_incident_deadlines, get_now() + timedelta(hours=elapsed_hours))

    assert len(list_recipient_ids(factory, "incident_deadline")) == reminder_count


def test_no_reminder_after_the_regulator_was_notified(factory, coordinator_api, review_url):
    [deadline] = classify_as_priority_1(coordinator_api, review_url)["deadlines"]
    coordinator_api.put(
        f"{review_url}/deadlines/{deadline['id']}/notice",
        json={"notifiedAt": get_now().isoformat()},
    )

    factory.run_job(remind_of_incident_deadlines, get_now() + timedelta(hours=23))

    assert list_recipient_ids(factory, "incident_deadline") == []


def test_unclassified_reportable_incident_gets_one_reminder(
    factory, coordinator, worker_api, shift
):
    worker_api.push(build_incident_item(shift, reportable=True))

    for _ in range(2):
        factory.run_job(remind_of_unclassified_incidents, get_now() + timedelta(hours=18))

    assert list_recipient_ids(factory, "incident_deadline") == [coordinator.id]
