from collections.abc import Sequence

from sqlalchemy import Select, select, update
from sqlalchemy.orm import aliased

from verandah.access.viewer import Viewer
from verandah.extensions import db
from verandah.models.notifications import Notification
from verandah.models.users import ALL_ROLES
from verandah.notifications.schemas import NotificationReadPayloadSchema, NotificationSchema
from verandah.push import PushContext, PushHandler, PushItem, Rejections
from verandah.working_set import SyncedCollection

RECENT_NOTIFICATION_COUNT = 100


def select_notifications(viewer: Viewer) -> Select[Notification]:
    recent = aliased(Notification)
    recent_ids = (
        select(recent.id)
        .where(recent.org_id == viewer.org_id, recent.user_id == viewer.user_id)
        .order_by(recent.created_at.desc(), recent.id)
        .limit(RECENT_NOTIFICATION_COUNT)
    )
    return select(Notification).where(
        Notification.org_id == viewer.org_id, Notification.id.in_(recent_ids)
    )


def mark_notifications_read(context: PushContext, items: Sequence[PushItem]) -> Rejections:
    """Ignore ids that are not the caller's, because an old notification may have been deleted."""
    caller = context.caller
    notification_ids = {id_ for item in items for id_ in item.payload["notification_ids"]}
    db.session.execute(
        update(Notification)
        .where(
            Notification.org_id == caller.user.org_id,
            Notification.user_id == caller.user.id,
            Notification.id.in_(notification_ids),
            Notification.read_at.is_(None),
        )
        .values(read_at=caller.now)
    )
    return {}


COLLECTIONS = [
    SyncedCollection(
        "notifications", ALL_ROLES, Notification, NotificationSchema(), select_notifications
    ),
]

PUSH_HANDLERS = [
    PushHandler(
        "notification_read",
        ALL_ROLES,
        NotificationReadPayloadSchema(),
        None,
        mark_notifications_read,
    ),
]
