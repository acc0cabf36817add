import pytest

from tests.forms.builders import build_field, build_response_item, publish


@pytest.fixture
def template(factory):
    """Version 1, with one required text field named `comment`."""
    return publish(factory, build_field(required=True)).template


@pytest.fixture
def stored_item(worker_api, shift, template):
    item = build_response_item(shift, template)
    assert worker_api.push_statuses(item) == ["ok"]
    return item
