from concurrent.futures import ThreadPoolExecutor
from datetime import timedelta

import pytest

from tests.api import build_incident_item, build_note_item, get_now, record_queries
from tests.incidents.builders import build_addendum_item, classify_as_priority_1, list_recipient_ids
from verandah.incidents.tasks import (
    remind_of_incident_deadlines,
    remind_of_unclassified_incidents,
)
from verandah.models.notes import Note
from verandah.models.notifications import QueuedEmail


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
