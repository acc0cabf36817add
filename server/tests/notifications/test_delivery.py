from datetime import timedelta
from threading import Event

import pytest
from redis import ConnectionError as RedisConnectionError

from tests.api import build_item, get_now
from tests.mail import get_mailer
from verandah.models.notifications import Notification, NotificationKind, QueuedEmail
from verandah.models.users import Role, UserStatus
from verandah.notifications.emails import build_notification_email
from verandah.notifications.service import create_notifications
from verandah.notifications.tasks import (
    delete_old_notifications,
    deliver_notifications,
    deliver_pending,
)


@pytest.fixture
def mailer(app):
    return get_mailer(app)


@pytest.fixture
def delivery_task(app):
    return app.extensions["celery"].tasks[deliver_pending.name]


def notify_user(factory, user, count=1):
    with factory.transaction():
        for _ in range(count):
            create_notifications([user], NotificationKind.SHIFT_MOVED, send_email=True)


def raise_error(error):
    def raise_on_call(*_arguments):
        raise error

    return raise_on_call


def test_notification_reaches_only_its_recipient(factory, worker, worker_api, coordinator_api):
    notify_user(factory, worker)

    assert [n["kind"] for n in worker_api.pull()["changed"]["notifications"]] == ["shift_moved"]
    assert coordinator_api.pull_ids("notifications") == set()


def test_disabled_user_is_not_notified(factory):
    notify_user(factory, factory.create_user(Role.WORKER, status=UserStatus.DISABLED))

    assert factory.list_records(Notification) == []


def test_commit_does_not_wait_for_redis(factory, worker, delivery_task, monkeypatch):
    is_committed, is_call_finished = Event(), Event()

    def wait_for_commit(_org_id):
        is_committed.wait(timeout=5)
        is_call_finished.set()

    monkeypatch.setattr(delivery_task, "delay", wait_for_commit)

    notify_user(factory, worker)

    assert not is_call_finished.is_set()
    is_committed.set()


def test_periodic_job_delivers_what_was_stored_while_redis_was_down(
    factory, worker, mailer, delivery_task, monkeypatch
):
    monkeypatch.setattr(delivery_task, "delay", raise_error(RedisConnectionError()))
    notify_user(factory, worker)

    factory.run_job(deliver_notifications)

    assert factory.list_records(Notification, delivered_at=None) == []
    assert len(mailer.list_emails(worker.email)) == 1


def test_second_run_sends_no_second_email(factory, worker, mailer):
    notify_user(factory, worker)

    factory.run_job(deliver_notifications)
    factory.run_job(deliver_notifications)

    assert len(mailer.list_emails(worker.email)) == 1


def test_transaction_queues_one_copy_of_an_email(factory, worker):
    notify_user(factory, worker, count=3)

    assert len(factory.list_records(QueuedEmail)) == 1


def test_failed_email_is_sent_30_seconds_later(factory, worker, mailer, monkeypatch):
    notify_user(factory, worker)
    now = get_now()
    with monkeypatch.context() as patch:
        patch.setattr(mailer, "send", raise_error(OSError()))
        factory.run_job(deliver_notifications, now)

    factory.run_job(deliver_notifications, now + timedelta(seconds=29))
    early_count = len(mailer.list_emails(worker.email))
    factory.run_job(deliver_notifications, now + timedelta(seconds=30))

    assert (early_count, len(mailer.list_emails(worker.email))) == (0, 1)


def test_email_is_discarded_after_7_days(factory, worker, mailer):
    notify_user(factory, worker)

    factory.run_job(deliver_notifications, get_now() + timedelta(days=7))

    assert (mailer.list_emails(worker.email), factory.list_records(QueuedEmail)) == ([], [])


def test_every_kind_has_its_own_email_subject():
    subjects = {
        build_notification_email("a@example.org", kind).subject for kind in NotificationKind
    }

    assert len(subjects) == len(NotificationKind)


@pytest.mark.parametrize(
    ("api_name", "is_read"), [("worker_api", True), ("coordinator_api", False)]
)
def test_only_the_recipient_can_mark_a_notification_read(
    request, factory, worker, api_name, is_read
):
    notify_user(factory, worker)
    [notification] = factory.list_records(Notification)
    item = build_item("notification_read", {"notificationIds": [str(notification.id)]})

    request.getfixturevalue(api_name).push(item)

    assert (factory.reload(notification).read_at is not None) is is_read


@pytest.mark.parametrize(("age_days", "expected_count"), [(89, 1), (91, 0)])
def test_notification_is_kept_for_90_days(factory, worker, age_days, expected_count):
    notify_user(factory, worker)

    factory.run_job(delete_old_notifications, get_now() + timedelta(days=age_days))

    assert len(factory.list_records(Notification)) == expected_count
