"""A read mark for a hidden record is answered with `ok`, so these check that it is dropped."""

import pytest

from tests.security.expectations import EXPECTATIONS
from verandah.models.documents import DocumentRead
from verandah.models.messages import ReadCursor
from verandah.models.notifications import Notification
from verandah.models.users import Role


@pytest.fixture
def push_hidden_mark(records, other_records):
    """Push as the client about another client's record, and return the hidden ids."""

    def push_mark(entity):
        [expectation] = [item for item in EXPECTATIONS if item.entity == entity]
        values = other_records["same team"].get_values(Role.CLIENT)
        assert expectation.send_request(records.apis[Role.CLIENT], values).status_code == 200
        return values

    return push_mark


def test_hidden_document_gets_no_read_mark(records, push_hidden_mark):
    document_id = push_hidden_mark("document_read")["document_id"]

    user_id = records.users[Role.CLIENT].id
    assert not records.factory.list_records(DocumentRead, user_id=user_id, document_id=document_id)


def test_hidden_conversation_gets_no_read_cursor(records, push_hidden_mark):
    conversation_id = push_hidden_mark("read_cursor")["conversation_id"]

    filters = {"user_id": records.users[Role.CLIENT].id, "conversation_id": conversation_id}
    assert not records.factory.list_records(ReadCursor, **filters)


def test_another_users_notification_stays_unread(records, push_hidden_mark):
    notification_id = push_hidden_mark("notification_read")["notification_id"]

    [notification] = records.factory.list_records(Notification, id=notification_id)
    assert notification.read_at is None
