import pytest

from tests.provider.builders import Office
from verandah.models.users import Role


@pytest.fixture
def office(factory):
    return Office(factory)


@pytest.fixture
def people(factory):
    """Two workers (U1, U2) and a client (C1) that the provider's platform knows."""
    return {
        "U1": factory.create_user(Role.WORKER, external_id="U1", display_name="Priya Nair"),
        "U2": factory.create_user(Role.WORKER, external_id="U2", display_name="Sam Taylor"),
        "C1": factory.create_client(external_id="C1"),
    }
