import pytest

from tests.forms.builders import build_field, build_response_item, publish
from verandah.models.users import Role


@pytest.fixture
def template(factory):
    """Version 1, with one required text field named `comment`."""
    return publish(factory, build_field(required=True)).template


@pytest.fixture
def stored_item(worker_api, shift, template):
    item = build_response_item(shift, template)
    assert worker_api.push_statuses(item) == ["ok"]
    return item


@pytest.fixture
def teammate_api(factory, client):
    teammate = factory.create_user(Role.WORKER)
    factory.create_shift(teammate, client)
    return factory.sign_in(teammate)
