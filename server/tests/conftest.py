"""Tests run on a new database built by the migrations, each in an organisation of its own."""

import secrets
from dataclasses import replace

import pytest

from tests.api import ApiClient
from tests.factories import Factory
from verandah.extensions import db
from verandah.models.users import Role
from verandah_dev.app import create_dev_app
from verandah_dev.config import load_dev_config
from verandah_dev.database import drop_test_database, prepare_database


@pytest.fixture(scope="session")
def config():
    config = load_dev_config()
    database_url = config.database_url.set(database=f"verandah_test_{secrets.token_hex(6)}")
    return replace(config, database_url=database_url)


@pytest.fixture(scope="session")
def app(config):
    app = create_dev_app(config)
    prepare_database(app, config)
    yield app
    with app.app_context():
        db.engine.dispose()
    drop_test_database(config)
    redis = app.extensions["redis"]
    if keys := list(redis.scan_iter(f"{config.redis_key_prefix}*", count=10_000)):
        redis.delete(*keys)


@pytest.fixture
def factory(app):
    return Factory(app)


@pytest.fixture
def other_factory(app):
    """A second organisation."""
    return Factory(app)


@pytest.fixture
def anonymous_api(app):
    return ApiClient(app)


@pytest.fixture
def worker(factory):
    return factory.create_user(Role.WORKER)


@pytest.fixture
def coordinator(factory):
    return factory.create_user(Role.COORDINATOR)


@pytest.fixture
def client(factory):
    return factory.create_client()


@pytest.fixture
def shift(factory, worker, client):
    """Starts in 10 minutes and lasts 2 hours."""
    return factory.create_shift(worker, client)


@pytest.fixture
def worker_api(factory, worker):
    return factory.sign_in(worker)


@pytest.fixture
def coordinator_api(factory, coordinator):
    return factory.sign_in(coordinator)


@pytest.fixture
def teammate_api(factory, client):
    """A second worker who is rostered with `client`."""
    teammate = factory.create_user(Role.WORKER)
    factory.create_shift(teammate, client)
    return factory.sign_in(teammate)


@pytest.fixture
def participant(factory, client):
    """The client's own login."""
    user = factory.create_user(Role.CLIENT)
    factory.create_link(user, client)
    return user


@pytest.fixture
def participant_api(factory, participant):
    return factory.sign_in(participant)
