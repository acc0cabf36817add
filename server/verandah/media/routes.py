from typing import Any
from uuid import UUID

from verandah.access.caller import Caller, require_roles
from verandah.media import service
from verandah.media.downloads import SignedUrl
from verandah.media.schemas import (
    MediaPageSchema,
    MediaQuerySchema,
    MediaUploadSchema,
    MediaUrlQuerySchema,
    SignedUrlSchema,
    UploadedMediaItemSchema,
)
from verandah.media.uploads import UploadBlueprint, accept_upload
from verandah.models.media import MediaItem
from verandah.models.users import ALL_ROLES, STAFF_ROLES
from verandah.pagination import Page

blueprint = UploadBlueprint("media", __name__)


@blueprint.post("/media")
@require_roles(ALL_ROLES)
@accept_upload
@blueprint.arguments(MediaUploadSchema, location="files")
@blueprint.response(201, UploadedMediaItemSchema)
def upload_media(caller: Caller, upload: dict[str, Any]) -> MediaItem:
    """Store a photo or PDF for a client or a conversation. Sending it again is safe."""
    content = upload.pop("file")
    return service.store_media_item(caller, content, upload)


@blueprint.get("/media/<uuid:media_id>/url")
@require_roles(ALL_ROLES)
@blueprint.arguments(MediaUrlQuerySchema, location="query")
@blueprint.response(200, SignedUrlSchema)
def get_media_url(caller: Caller, query: dict[str, Any], media_id: UUID) -> SignedUrl:
    """Create a short-lived URL that downloads a file, or a photo's thumbnail."""
    return service.create_media_url(caller, media_id, query["variant"])


@blueprint.get("/clients/<uuid:client_id>/media")
@require_roles(STAFF_ROLES)
@blueprint.arguments(MediaQuerySchema, location="query")
@blueprint.response(200, MediaPageSchema)
def list_client_media(caller: Caller, query: dict[str, Any], client_id: UUID) -> Page[MediaItem]:
    """List a client's photos and files, newest first."""
    return service.list_client_media(caller, client_id, **query)
