from datetime import timedelta

import pytest

from verandah.models.clients import Permission
from verandah.models.users import Role


@pytest.fixture
def sign_in_nominee(factory, client):
    def sign_in_without(*denied_permissions):
        nominee = factory.create_user(Role.NOMINEE)
        factory.create_link(nominee, client, set(Permission).difference(denied_permissions))
        return factory.sign_in(nominee)

    return sign_in_without


@pytest.fixture
def visit(factory, worker, client):
    """Starts in 3 days and lasts 2 hours."""
    return factory.create_shift(worker, client, starts_in=timedelta(days=3))
