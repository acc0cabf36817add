"""The tests share one deployment. Each leaves it running, and uses clients of its own."""

import pytest

from resilience.deployment import run_deployment
from resilience.provider import WORKERS, Provider


@pytest.fixture(scope="session")
def deployment(tmp_path_factory):
    log_directory = tmp_path_factory.mktemp("logs")
    print(f"Process logs: {log_directory}")
    with run_deployment(log_directory) as deployment:
        yield deployment


@pytest.fixture(scope="session")
def provider(deployment):
    return Provider(deployment)


@pytest.fixture
def phone(provider):
    return provider.sign_in(WORKERS[0])


@pytest.fixture
def shift(provider, phone):
    return provider.roster_shift(phone)
