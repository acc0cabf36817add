import re
from datetime import date, timedelta

import pytest

from tests.api import SITE_LAT, build_clock_item, build_incident_item, build_note_item
from tests.portal.builders import create_contact, create_funding, create_request
from verandah.models.clients import Permission
from verandah.models.shifts import ShiftStatus
from verandah.models.users import Role

ENDED = date(2020, 1, 1)


def read_every_route(app, api, record_ids):
    """Return the text of every successful GET, with each of `record_ids` in its path."""
    paths = {
        re.sub("<uuid:.+?>", str(record_id), rule.rule)
        for rule in app.url_map.iter_rules()
        if "GET" in rule.methods
        for record_id in record_ids
    }
    responses = [api.get(path) for path in paths]
    return " ".join(response.text for response in responses if response.status_code == 200)


@pytest.mark.parametrize("role", [Role.CLIENT, Role.NOMINEE])
def test_no_response_holds_staff_information(app, factory, role):
    worker = factory.create_user(Role.WORKER, phone="+61491570157", email="private@example.org")
    client = factory.create_client(alerts=["Staff alert"], entry_instructions="Key safe 4821")
    shift = factory.create_shift(worker, client, starts_in=timedelta(minutes=-5))
    items = [
        build_clock_item(shift, lng=151.21357, reason="Parked far away"),
        build_note_item(shift, body="Note body"),
        build_incident_item(shift, immediateAction="Incident action"),
    ]
    assert factory.sign_in(worker).push_statuses(*items) == ["ok"] * 3
    user = factory.create_user(role)
    factory.create_link(user, client)
    record_ids = [client.id, shift.id, worker.id, *(item["recordId"] for item in items)]

    text = read_every_route(app, factory.sign_in(user), record_ids)

    assert worker.display_name in text
    private_values = [
        *("Note body", "Incident action", "Staff alert", "Key safe", "Parked far away"),
        *(worker.phone, worker.email, worker.username),
        *(str(SITE_LAT), "151.21357", "DistanceM", "locationFlag"),
    ]
    assert [value for value in private_values if value in text] == []


def test_no_response_holds_an_unlinked_client(app, factory, worker, participant_api, visit):
    other_client = factory.create_client(full_name="Unlinked Person")
    other_user = factory.create_user(Role.CLIENT)
    factory.create_link(other_user, other_client)
    other_visit = factory.create_shift(worker, other_client, starts_in=timedelta(days=3))
    request_id = create_request(factory.sign_in(other_user), other_visit).rpartition("/")[2]
    records = [
        other_client,
        other_user,
        other_visit,
        create_funding(factory, other_client),
        create_contact(factory, other_client, "Unlinked Contact", 1),
    ]
    record_ids = [request_id, *(str(record.id) for record in records)]

    text = read_every_route(app, participant_api, record_ids)

    assert str(visit.id) in text
    assert [value for value in ["Unlinked", *record_ids] if value in text] == []


def test_visit_shows_that_the_worker_has_arrived(participant_api, worker_api, shift):
    worker_api.push(build_clock_item(shift))

    assert participant_api.pull()["changed"]["visits"][0]["status"] == "in_progress"


def test_funding_holds_the_providers_amounts(factory, participant_api, client):
    create_funding(factory, client)

    [category] = participant_api.pull()["changed"]["fundingCategories"]

    assert (category["allocatedCents"], category["spentCents"]) == (1_000_000, 1_025_000)


def test_funding_needs_its_permission(factory, sign_in_nominee, client):
    create_funding(factory, client)

    assert sign_in_nominee(Permission.VIEW_FUNDING).pull_ids("fundingCategories") == set()


def test_visits_and_their_requests_need_their_permission(participant_api, sign_in_nominee, visit):
    create_request(participant_api, visit)

    changed = sign_in_nominee(Permission.VIEW_VISITS).pull()["changed"]

    assert changed["visits"] == changed["changeRequests"] == []


def test_past_visits_need_their_permission(sign_in_nominee, client):
    api = sign_in_nominee(Permission.VIEW_VISITS)

    assert api.get(f"/clients/{client.id}/past-visits").status_code == 403


def test_past_visits_page_newest_first(factory, worker, client, participant_api, visit):
    shifts = [factory.create_shift(worker, client, timedelta(days=-days)) for days in (30, 60)]
    path = f"/clients/{client.id}/past-visits?limit=1"

    first_page = participant_api.get(path).json
    second_page = participant_api.get(f"{path}&cursor={first_page['nextCursor']}").json

    items = first_page["items"] + second_page["items"]
    assert [item["visit"]["id"] for item in items] == [str(shift.id) for shift in shifts]


def test_ended_link_replaces_the_cache_without_that_client(factory, client, visit):
    nominee, other_client = factory.create_user(Role.NOMINEE), factory.create_client()
    link = factory.create_link(nominee, client)
    factory.create_link(nominee, other_client)
    api = factory.sign_in(nominee)
    cursor = api.pull()["cursor"]
    factory.update(link, end_date=ENDED)

    response = api.pull(cursor)

    assert response["reset"]
    assert str(other_client.id) in str(response["changed"])
    assert str(client.id) not in str(response["changed"])


def list_ids_with_access(api, client):
    return {person["id"] for person in api.get(f"/clients/{client.id}/access").json["items"]}


def test_access_list_names_exactly_the_people_with_access(
    factory, participant, participant_api, worker, coordinator, client, visit
):
    factory.create_link(factory.create_user(Role.NOMINEE), client, end_date=ENDED)
    factory.create_shift(factory.create_user(Role.WORKER), client, timedelta(days=-30))

    expected_ids = {str(user.id) for user in (participant, worker, coordinator)}
    assert list_ids_with_access(participant_api, client) == expected_ids


def test_access_list_names_a_worker_who_never_clocked_out(factory, participant_api, worker, client):
    factory.create_shift(worker, client, timedelta(days=-30), status=ShiftStatus.IN_PROGRESS)

    assert str(worker.id) in list_ids_with_access(participant_api, client)


def test_access_list_omits_workers_without_the_visits_permission(
    sign_in_nominee, worker, client, visit
):
    api = sign_in_nominee(Permission.VIEW_VISITS)

    assert str(worker.id) not in list_ids_with_access(api, client)
