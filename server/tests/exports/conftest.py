import csv
import io

import pytest

from tests.provider_api import create_provider_api

ALL_DATES = {"from": "2020-01-01", "to": "2040-01-01"}


@pytest.fixture
def provider_api(factory):
    return create_provider_api(factory)


@pytest.fixture
def download(provider_api):
    def get_export(kind, **query):
        response = provider_api.get(f"/provider/exports/{kind}", query_string=ALL_DATES | query)
        assert response.status_code == 200, response.json
        return response.data

    return get_export


@pytest.fixture
def export_rows(download):
    return lambda kind, **query: list(
        csv.DictReader(io.StringIO(download(kind, **query).decode("utf-8-sig"), newline=""))
    )
