import pytest

from tests.api import build_incident_item


@pytest.fixture
def incident(worker_api, shift, coordinator):
    """The outbox item of a stored high-severity incident."""
    item = build_incident_item(shift)
    worker_api.push(item)
    return item


@pytest.fixture
def review_url(incident):
    return f"/incidents/{incident['recordId']}"
