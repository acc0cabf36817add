from typing import Any

from sqlalchemy import Select, select, true

from verandah.access.clients import select_working_set_client_ids
from verandah.access.media import has_readable_parent
from verandah.access.viewer import Viewer
from verandah.media.schemas import MediaItemSchema
from verandah.models.media import MediaItem
from verandah.models.users import STAFF_ROLES
from verandah.working_set import SyncedCollection

RECENT_MEDIA_COUNT = 30


def select_recent_media(viewer: Viewer) -> Select[Any]:
    clients = select_working_set_client_ids(viewer).distinct().subquery()
    latest_items = (
        select(MediaItem.id, MediaItem.row_version, MediaItem.uploader_id)
        .where(
            MediaItem.org_id == viewer.org_id,
            MediaItem.client_id == clients.c.client_id,
            has_readable_parent(viewer),
        )
        .order_by(MediaItem.created_at.desc(), MediaItem.id.desc())
        .limit(RECENT_MEDIA_COUNT)
        .correlate(clients)
        .lateral()
    )
    return select(latest_items).select_from(clients).join(latest_items, true())


COLLECTIONS = [
    SyncedCollection(
        "mediaItems",
        STAFF_ROLES,
        MediaItem,
        MediaItemSchema(),
        select_recent_media,
        person_id_column=MediaItem.uploader_id,
    ),
]
