from datetime import datetime, timedelta

import pytest

from tests.api import build_incident_item, build_note_item, get_now, record_queries
from verandah.models.audit import AuditEvent
from verandah.models.teams import Team
from verandah.models.users import Role

SIRS_PRIORITY_1 = {"scheme": "sirs", "reportableType": "neglect", "priority": 1}


def classify_incident(api, review_url, body=SIRS_PRIORITY_1):
    return api.post(f"{review_url}/classifications", json=body)


def record_notice(api, review_url, review):
    return api.put(
        f"{review_url}/deadlines/{review['deadlines'][0]['id']}/notice",
        json={"notifiedAt": get_now().isoformat(), "reference": "SIRS-2041"},
    )


def close_incident(api, review_url):
    return api.put(f"{review_url}/closure", json={"outcome": "A rail was fitted."})


def get_due_time(review):
    return datetime.fromisoformat(review["nextDeadline"]["dueAt"])


def list_open_ids(api):
    return [item["id"] for item in api.get("/incidents/open").json["items"]]


def test_author_sees_who_acknowledged(worker_api, coordinator_api, coordinator, review_url):
    coordinator_api.put(f"{review_url}/acknowledgement")

    [receipt] = worker_api.pull()["changed"]["incidentReceipts"]
    assert receipt["acknowledgedById"] == str(coordinator.id)


def test_second_acknowledgement_keeps_the_first(factory, coordinator_api, review_url):
    second_api = factory.sign_in(factory.create_user(Role.COORDINATOR, display_name="Second"))
    coordinator_api.put(f"{review_url}/acknowledgement")

    review = second_api.put(f"{review_url}/acknowledgement").json

    assert review["acknowledgedByName"] == "Test Coordinator"


def test_deadline_counts_from_submission_by_default(coordinator_api, incident, review_url):
    review = classify_incident(coordinator_api, review_url).json

    submitted_at = datetime.fromisoformat(incident["payload"]["submittedAt"])
    assert get_due_time(review) == submitted_at + timedelta(hours=24)


def test_recording_awareness_moves_existing_deadlines(coordinator_api, review_url):
    classify_incident(coordinator_api, review_url)
    aware_at = get_now() - timedelta(hours=5)

    response = coordinator_api.put(
        f"{review_url}/awareness", json={"awareAt": aware_at.isoformat()}
    )

    assert get_due_time(response.json) == aware_at + timedelta(hours=24)


def test_awareness_in_the_future_is_refused(coordinator_api, review_url):
    body = {"awareAt": (get_now() + timedelta(hours=1)).isoformat()}

    response = coordinator_api.put(f"{review_url}/awareness", json=body)

    assert response.json["code"] == "time_in_future"


def test_unclassified_reportable_incident_has_24_hours(worker_api, coordinator_api, shift):
    item = build_incident_item(shift, reportable=True)
    worker_api.push(item)

    review = coordinator_api.get(f"/incidents/{item['recordId']}").json

    submitted_at = datetime.fromisoformat(item["payload"]["submittedAt"])
    assert get_due_time(review) == submitted_at + timedelta(hours=24)


def test_incident_can_fall_under_several_schemes(coordinator_api, review_url):
    classify_incident(coordinator_api, review_url)

    review = classify_incident(coordinator_api, review_url, {"scheme": "cims"}).json

    assert [entry["scheme"] for entry in review["classifications"]] == ["sirs", "cims"]


def test_repeated_classification_is_stored_once(coordinator_api, review_url):
    classify_incident(coordinator_api, review_url)

    assert len(classify_incident(coordinator_api, review_url).json["deadlines"]) == 1


@pytest.mark.parametrize(
    "body",
    [
        {"scheme": "ndis"},
        {"scheme": "ndis", "reportableType": "unexplained_absence"},
        {"scheme": "ndis", "reportableType": "unauthorised_restrictive_practice"},
        {"scheme": "sirs", "reportableType": "neglect"},
        {"scheme": "other", "schemeName": " ", "dueDate": "2027-03-03"},
        {"scheme": "other", "schemeName": "SafeWork"},
    ],
)
def test_incomplete_classification_is_refused(coordinator_api, review_url, body):
    assert classify_incident(coordinator_api, review_url, body).status_code == 422


def test_harm_answer_cannot_postpone_another_ndis_type(coordinator_api, review_url):
    body = {"scheme": "ndis", "reportableType": "abuse_or_neglect", "causedHarm": False}

    review = classify_incident(coordinator_api, review_url, body).json

    assert get_due_time(review) <= get_now() + timedelta(hours=24)


def test_removed_classification_stays_in_the_audit_log(factory, coordinator_api, review_url):
    [classification] = classify_incident(coordinator_api, review_url).json["classifications"]

    coordinator_api.delete(f"{review_url}/classifications/{classification['id']}")

    [event] = factory.list_records(AuditEvent, action="delete", entity="incident_classifications")
    assert event.previous_values["reportable_type"] == "neglect"


def test_classification_with_a_notice_cannot_be_removed(coordinator_api, review_url):
    review = classify_incident(coordinator_api, review_url).json
    record_notice(coordinator_api, review_url, review)

    response = coordinator_api.delete(
        f"{review_url}/classifications/{review['classifications'][0]['id']}"
    )

    assert response.json["code"] == "notice_recorded"


def test_notice_stops_the_countdown(coordinator_api, review_url):
    review = classify_incident(coordinator_api, review_url).json

    review = record_notice(coordinator_api, review_url, review).json

    assert (review["nextDeadline"], review["deadlines"][0]["reference"]) == (None, "SIRS-2041")


def test_incident_with_an_outstanding_notice_cannot_be_closed(coordinator_api, review_url):
    classify_incident(coordinator_api, review_url)

    assert close_incident(coordinator_api, review_url).json["code"] == "notice_outstanding"


def test_closed_incident_leaves_the_open_list(coordinator_api, review_url):
    close_incident(coordinator_api, review_url)

    assert list_open_ids(coordinator_api) == []


def test_closed_incident_cannot_be_classified(coordinator_api, review_url):
    close_incident(coordinator_api, review_url)

    assert classify_incident(coordinator_api, review_url).json["code"] == "incident_closed"


def test_coordinator_can_reopen_an_incident(coordinator_api, incident, review_url):
    close_incident(coordinator_api, review_url)

    coordinator_api.delete(f"{review_url}/closure")

    assert list_open_ids(coordinator_api) == [incident["recordId"]]


def test_workers_addendum_reopens_a_closed_incident(
    worker_api, coordinator_api, shift, incident, review_url
):
    close_incident(coordinator_api, review_url)

    worker_api.push(build_note_item(shift, parentNoteId=incident["recordId"]))

    assert list_open_ids(coordinator_api) == [incident["recordId"]]


def test_review_leaves_the_workers_report_unchanged(coordinator_api, review_url):
    thread = coordinator_api.get(review_url).json["thread"]
    record_notice(coordinator_api, review_url, classify_incident(coordinator_api, review_url).json)

    assert close_incident(coordinator_api, review_url).json["thread"] == thread


def test_open_list_is_most_urgent_first(worker_api, coordinator_api, shift):
    low, with_deadline, unacknowledged = items = [
        build_incident_item(shift, severity=severity) for severity in ("low", "low", "high")
    ]
    worker_api.push(*items)
    classify_incident(coordinator_api, f"/incidents/{with_deadline['recordId']}")

    expected_ids = [item["recordId"] for item in (unacknowledged, with_deadline, low)]
    assert list_open_ids(coordinator_api) == expected_ids


def test_open_list_query_count_is_constant(worker_api, coordinator_api, shift, incident):
    with record_queries() as small_queries:
        list_open_ids(coordinator_api)
    worker_api.push(*(build_incident_item(shift) for _ in range(10)))

    with record_queries() as large_queries:
        list_open_ids(coordinator_api)

    assert len(large_queries) == len(small_queries)


def test_worker_cannot_read_a_review(worker_api, review_url):
    assert worker_api.get(review_url).status_code == 403


def test_another_teams_coordinator_finds_no_review(factory, review_url):
    coordinator = factory.create_user(Role.COORDINATOR, team=factory.create(Team, name="North"))

    assert factory.sign_in(coordinator).get(review_url).status_code == 404


def test_another_organisations_coordinator_finds_no_review(other_factory, review_url):
    api = other_factory.sign_in(other_factory.create_user(Role.COORDINATOR))

    assert api.put(f"{review_url}/acknowledgement").status_code == 404
