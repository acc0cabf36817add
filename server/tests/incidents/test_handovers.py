import json

from tests.api import build_incident_item
from verandah.models.users import Role


def pull_summaries(api):
    return [handover["summary"] for handover in api.pull()["changed"]["incidentHandovers"]]


def test_next_worker_receives_the_summary(worker_api, teammate_api, shift):
    worker_api.push(build_incident_item(shift, handoverSummary="Check the dressing."))

    assert pull_summaries(teammate_api) == ["Check the dressing."]


def test_next_worker_receives_none_of_the_report(worker_api, teammate_api, shift):
    worker_api.push(build_incident_item(shift, handoverSummary="Check it.", harm="Private detail"))

    assert "Private detail" not in json.dumps(teammate_api.pull())


def test_blank_summary_is_no_handover(worker_api, teammate_api, shift):
    worker_api.push(build_incident_item(shift, handoverSummary=" "))

    assert pull_summaries(teammate_api) == []


def test_addendum_replaces_the_summary(worker_api, teammate_api, shift):
    incident = build_incident_item(shift, handoverSummary="Left knee.")
    addendum = build_incident_item(shift, handoverSummary="Right knee.")
    addendum["payload"]["parentNoteId"] = incident["recordId"]

    worker_api.push(incident, addendum)

    assert pull_summaries(teammate_api) == ["Right knee."]


def test_worker_of_another_client_receives_no_summary(factory, worker_api, shift):
    other_worker = factory.create_user(Role.WORKER)
    factory.create_shift(other_worker, factory.create_client())

    worker_api.push(build_incident_item(shift, handoverSummary="Check the dressing."))

    assert pull_summaries(factory.sign_in(other_worker)) == []


def test_retracted_incident_has_no_summary(worker_api, teammate_api, coordinator_api, shift):
    incident = build_incident_item(shift, handoverSummary="Check the dressing.")
    worker_api.push(incident)
    note_id = incident["recordId"]

    coordinator_api.put(f"/incidents/{note_id}/closure", json={"outcome": "Filed again for Tom."})
    coordinator_api.put(f"/notes/{note_id}/retraction", json={"reason": "Wrong client."})

    assert pull_summaries(teammate_api) == []
