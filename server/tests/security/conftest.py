import pytest

from tests.factories import Factory
from tests.security.client_records import ClientRecords
from tests.security.transactions import roll_back_requests


@pytest.fixture(scope="module")
def records(app):
    return ClientRecords(Factory(app))


@pytest.fixture(scope="module")
def other_records(app, records):
    """Unrelated clients' records, by their relation to `records`."""
    return {
        "same team": ClientRecords(records.factory, teammate=records),
        "other team": ClientRecords(records.factory),
        "other organisation": ClientRecords(Factory(app)),
    }


@pytest.fixture
def rolled_back_requests():
    with roll_back_requests():
        yield
