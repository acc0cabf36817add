import pytest

from tests.api import build_incident_item
from verandah.models.teams import Team
from verandah.models.users import Role


@pytest.fixture
def incident(worker_api, shift, coordinator):
    """The outbox item of a stored high-severity incident."""
    item = build_incident_item(shift)
    worker_api.push(item)
    return item


@pytest.fixture
def review_url(incident):
    return f"/incidents/{incident['recordId']}"


@pytest.fixture
def other_team_coordinator(factory):
    return factory.create_user(Role.COORDINATOR, team=factory.create(Team, name="North"))
