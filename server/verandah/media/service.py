import json
from collections.abc import Mapping
from hashlib import sha256
from typing import IO, Any
from uuid import UUID

from verandah.access.caller import Caller
from verandah.access.incidents import select_escalated_reviews
from verandah.access.media import can_attach_media, select_visible_media
from verandah.audit import add_record
from verandah.clients.service import get_client
from verandah.errors import ConflictError, NotFoundError
from verandah.extensions import db
from verandah.integrations import get_integrations
from verandah.locks import acquire_lock
from verandah.media.downloads import SignedUrl, create_download_url
from verandah.media.files import JPEG_MIME, PDF_MIME, PNG_MIME, inspect_file
from verandah.media.schemas import MediaVariant
from verandah.media.thumbnails import create_thumbnail
from verandah.models.media import MediaItem, MediaKind
from verandah.pagination import Page, PagePosition, fetch_page

_DEFAULT_FILE_NAMES = {JPEG_MIME: "photo.jpg", PNG_MIME: "photo.png", PDF_MIME: "document.pdf"}


def store_media_item(caller: Caller, content: IO[bytes], values: Mapping[str, Any]) -> MediaItem:
    """Store an upload once. The same id, uploader, values and content return the stored item."""
    item = _build_media_item(caller, content, values)
    # Concurrent uploads of one id would otherwise overwrite each other's object.
    acquire_lock(item.org_id, f"media_items/{item.id}")

    stored_item = db.session.get(MediaItem, (item.org_id, item.id))
    if stored_item is not None:
        if (stored_item.uploader_id, stored_item.payload_hash) != (
            item.uploader_id,
            item.payload_hash,
        ):
            raise ConflictError(
                f"media_id={item.id} exists with another uploader or content",
                code="record_conflict",
            )
        return stored_item

    if not can_attach_media(caller.viewer, item):
        raise NotFoundError(f"parent record of media_id={item.id} not found")
    put_media_objects(item, content)
    add_record(item)
    return item


def put_media_objects(item: MediaItem, content: IO[bytes]) -> None:
    """Call it before the row commits, so that no row names a missing object."""
    object_store = get_integrations().object_store
    if item.kind is MediaKind.PHOTO:
        object_store.put_object(item.thumbnail_key, create_thumbnail(content), JPEG_MIME)
    object_store.put_object(item.storage_key, content, item.mime)


def list_client_media(
    caller: Caller,
    client_id: UUID,
    *,
    note_id: UUID | None,
    form_response_id: UUID | None,
    cursor: PagePosition | None,
    limit: int,
) -> Page[MediaItem]:
    # An escalation opens one incident's files to coordinators who cannot see its client.
    escalation = select_escalated_reviews(caller.viewer).filter_by(id=note_id, client_id=client_id)
    if note_id is None or db.session.scalar(escalation) is None:
        get_client(caller, client_id)
    query = select_visible_media(caller.viewer).where(MediaItem.client_id == client_id)
    if note_id is not None:
        query = query.where(MediaItem.note_id == note_id)
    if form_response_id is not None:
        query = query.where(MediaItem.form_response_id == form_response_id)
    return fetch_page(query, MediaItem.created_at, cursor=cursor, limit=limit)


def create_media_url(caller: Caller, media_id: UUID, variant: MediaVariant) -> SignedUrl:
    item = db.session.scalar(select_visible_media(caller.viewer).where(MediaItem.id == media_id))
    if item is None:
        raise NotFoundError(f"media_id={media_id} not found")
    if variant is MediaVariant.ORIGINAL:
        return create_download_url(item, item.storage_key, item.mime, caller.now)
    if item.kind is not MediaKind.PHOTO:
        raise NotFoundError(f"media_id={media_id} has no thumbnail")
    return create_download_url(item, item.thumbnail_key, JPEG_MIME, caller.now)


def _build_media_item(caller: Caller, content: IO[bytes], values: Mapping[str, Any]) -> MediaItem:
    properties = inspect_file(content, _DEFAULT_FILE_NAMES.keys())
    payload = json.dumps([values, properties.content_hash], sort_keys=True, default=str)
    defaulted_values = {
        "file_name": values["file_name"] or _DEFAULT_FILE_NAMES[properties.mime],
        "created_at": values["created_at"] or caller.now,
    }
    return MediaItem(
        **{**values, **defaulted_values},
        org_id=caller.user.org_id,
        uploader_id=caller.user.id,
        kind=MediaKind.DOCUMENT if properties.mime == PDF_MIME else MediaKind.PHOTO,
        mime=properties.mime,
        size_bytes=properties.size_bytes,
        storage_key=f"{caller.user.org_id}/media/{values['id']}",
        payload_hash=sha256(payload.encode()).hexdigest(),
        received_at=caller.now,
    )
