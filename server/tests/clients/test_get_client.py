from datetime import date, timedelta
from uuid import uuid4

from verandah.models.audit import AuditEvent
from verandah.models.teams import Team
from verandah.models.users import Role


def test_worker_reads_a_rostered_client(worker_api, shift):
    assert worker_api.get(f"/clients/{shift.client_id}").json["dob"] == "1950-03-01"


def test_another_organisations_client_is_not_found(coordinator_api, other_factory):
    assert coordinator_api.get(f"/clients/{other_factory.create_client().id}").status_code == 404


def test_unrostered_client_answers_like_one_that_does_not_exist(worker_api, client):
    unknown_id = uuid4()

    hidden = worker_api.get(f"/clients/{client.id}").text.replace(str(client.id), "id")
    missing = worker_api.get(f"/clients/{unknown_id}").text.replace(str(unknown_id), "id")

    assert hidden == missing


def test_worker_loses_a_client_once_the_last_shift_leaves_the_window(
    factory, worker, worker_api, client
):
    factory.create_shift(worker, client, starts_in=timedelta(days=-9))

    assert worker_api.get(f"/clients/{client.id}").status_code == 404


def test_coordinator_reads_a_client_of_their_team(coordinator_api, client):
    assert coordinator_api.get(f"/clients/{client.id}").status_code == 200


def test_coordinator_cannot_read_another_coordinators_client(factory, coordinator_api):
    team = factory.create(Team, name="Other team")
    factory.create_user(Role.COORDINATOR, team=team)
    client = factory.create_client(team_id=team.id)

    assert coordinator_api.get(f"/clients/{client.id}").status_code == 404


def test_team_without_a_coordinator_falls_to_all_coordinators(factory, coordinator_api):
    client = factory.create_client(team_id=factory.create(Team, name="Other team").id)

    assert coordinator_api.get(f"/clients/{client.id}").status_code == 200


def test_nominee_receives_no_staff_alerts(factory):
    client = factory.create_client(alerts=["Falls risk"])
    nominee = factory.create_user(Role.NOMINEE)
    factory.create_link(nominee, client)

    body = factory.sign_in(nominee).get(f"/clients/{client.id}").json

    assert set(body) == {"id", "fullName", "preferredName", "dob", "address", "phone", "email"}


def test_ended_link_hides_the_client(factory, client):
    nominee = factory.create_user(Role.NOMINEE)
    factory.create_link(nominee, client, end_date=date(2020, 1, 1))

    assert factory.sign_in(nominee).get(f"/clients/{client.id}").status_code == 404


def test_reading_a_client_is_audited(factory, worker, worker_api, shift):
    worker_api.get(f"/clients/{shift.client_id}")

    [event] = factory.list_records(AuditEvent, action="read")
    assert (event.user_id, event.client_id) == (worker.id, shift.client_id)
