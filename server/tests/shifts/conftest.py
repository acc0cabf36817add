from datetime import timedelta

import pytest

from verandah.models.teams import Team
from verandah.models.users import Role


@pytest.fixture
def past_shift(factory, worker, client):
    """Started 3 hours ago and ended 1 hour ago."""
    return factory.create_shift(worker, client, starts_in=timedelta(hours=-3))


@pytest.fixture
def other_team_api(factory, coordinator):
    """A coordinator of a second team; the first team has its own."""
    team = factory.create(Team, name="Other team")
    return factory.sign_in(factory.create_user(Role.COORDINATOR, team))
