from datetime import datetime, timedelta

import pytest

from tests.api import build_incident_item, get_now, record_queries
from verandah.models.notes import NoteType
from verandah.models.teams import Team
from verandah.models.users import Role
from verandah.notes import search


def list_bodies(api, **query):
    return [item["note"]["body"] for item in api.get("/notes", query_string=query).json["items"]]


def list_all_bodies(api, **query):
    bodies = []
    while True:
        page = api.get("/notes", query_string=query).json
        bodies += [item["note"]["body"] for item in page["items"]]
        if page["nextCursor"] is None:
            return bodies
        query["cursor"] = page["nextCursor"]


def create_history(factory, author, client, bodies):
    """`bodies` are newest first."""
    for age, body in enumerate(bodies):
        factory.create_note(author, client, body=body, submitted_at=get_now() - timedelta(days=age))


def test_worker_pages_through_a_clients_older_notes(
    factory, coordinator, worker_api, shift, client
):
    create_history(factory, coordinator, client, ["a", "b", "c", "d", "e"])

    assert list_all_bodies(worker_api, clientId=client.id, limit=2) == ["a", "b", "c", "d", "e"]


def test_worker_lists_no_notes_of_an_unrostered_client(factory, coordinator, worker_api, client):
    factory.create_note(coordinator, client)

    assert list_bodies(worker_api, clientId=client.id) == []


def test_worker_cannot_read_another_workers_incident(
    factory, coordinator, worker_api, shift, client
):
    incident = factory.create_note(coordinator, client, type=NoteType.INCIDENT)

    assert worker_api.get(f"/notes/{incident.id}").status_code == 404


def test_client_cannot_list_notes(factory, client):
    user = factory.create_user(Role.CLIENT)
    factory.create_link(user, client)

    assert factory.sign_in(user).get("/notes").status_code == 403


def test_coordinator_lists_only_their_teams_notes(factory, worker, coordinator_api, client):
    other_team = factory.create(Team, name="North")
    factory.create_user(Role.COORDINATOR, team=other_team)
    factory.create_note(worker, factory.create_client(team_id=other_team.id), body="north")
    factory.create_note(worker, client, body="own")

    assert list_bodies(coordinator_api) == ["own"]


def test_addendum_id_opens_the_originals_thread(factory, worker, coordinator_api, client):
    note = factory.create_note(worker, client, body="original")
    addendum = factory.create_note(worker, client, body="addendum", parent_note_id=note.id)

    thread = coordinator_api.get(f"/notes/{addendum.id}").json

    assert [thread["note"]["body"], thread["addenda"][0]["body"]] == ["original", "addendum"]


def test_filter_by_author(factory, worker, coordinator, coordinator_api, client):
    factory.create_note(worker, client, body="worker")
    factory.create_note(coordinator, client)

    assert list_bodies(coordinator_api, authorId=worker.id) == ["worker"]


def test_filter_by_shift(factory, worker, coordinator_api, client, shift):
    factory.create_note(worker, client, body="on shift", shift_id=shift.id)
    factory.create_note(worker, client)

    assert list_bodies(coordinator_api, shiftId=shift.id) == ["on shift"]


def test_filter_by_type(factory, worker, coordinator_api, client):
    factory.create_note(worker, client, body="case", type=NoteType.CASE)
    factory.create_note(worker, client)

    assert list_bodies(coordinator_api, type="case") == ["case"]


def test_date_filter_uses_the_organisations_days(factory, worker, coordinator_api, client):
    for local_time in ("01-09T23:59", "01-10T00:00", "01-10T23:59", "01-11T00:00"):
        submitted_at = datetime.fromisoformat(f"2027-{local_time}+11:00")
        factory.create_note(worker, client, body=local_time, submitted_at=submitted_at)

    bodies = list_bodies(coordinator_api, fromDate="2027-01-10", toDate="2027-01-10")

    assert bodies == ["01-10T23:59", "01-10T00:00"]


@pytest.mark.parametrize(
    ("text", "expected_bodies"),
    [("LIBRARY walk", ["Walked to the library"]), ("%", ["Ate 50% of lunch"]), ("walk lunch", [])],
)
def test_search_matches_every_word_as_text(
    factory, worker, coordinator_api, client, text, expected_bodies
):
    create_history(factory, worker, client, ["Walked to the library", "Ate 50% of lunch"])

    assert list_bodies(coordinator_api, search=text) == expected_bodies


def test_search_finds_a_note_by_its_addendum(factory, worker, coordinator_api, client):
    note = factory.create_note(worker, client, body="original")
    factory.create_note(worker, client, body="A bruise appeared", parent_note_id=note.id)

    assert list_bodies(coordinator_api, search="bruise") == ["original"]


def test_search_finds_an_incident_by_its_detail(worker_api, coordinator_api, shift):
    worker_api.push(build_incident_item(shift, witnesses="Bev Morris"))

    assert len(list_bodies(coordinator_api, search="morris")) == 1


def test_search_finds_an_incident_by_an_addendums_detail(worker_api, coordinator_api, shift):
    original = build_incident_item(shift)
    addendum = build_incident_item(shift, witnesses="Bev Morris")
    addendum["payload"]["parentNoteId"] = original["recordId"]
    worker_api.push(original, addendum, build_incident_item(shift))

    items = coordinator_api.get("/notes?search=morris").json["items"]

    assert [item["note"]["id"] for item in items] == [original["recordId"]]


def test_search_continues_past_its_scan_limit(
    factory, worker, coordinator_api, client, monkeypatch
):
    monkeypatch.setattr(search, "SEARCH_SCAN_LIMIT", 2)
    create_history(factory, worker, client, ["x", "hit 1", "x", "x", "hit 2"])

    assert list_all_bodies(coordinator_api, search="hit") == ["hit 1", "hit 2"]


def test_list_query_count_is_constant(factory, worker, coordinator_api, client):
    factory.create_note(worker, client)
    with record_queries() as small_queries:
        list_bodies(coordinator_api)
    for _ in range(5):
        factory.create_note(factory.create_user(Role.WORKER), factory.create_client())

    with record_queries() as large_queries:
        list_bodies(coordinator_api)

    assert len(large_queries) == len(small_queries)


def test_filter_options_name_the_teams_clients_and_staff(worker, coordinator_api, client):
    options = coordinator_api.get("/notes/filter-options").json

    names = [option["name"] for option in options["clients"] + options["authors"]]
    assert names == ["Margaret Chen", "Test Coordinator", "Test Worker"]
