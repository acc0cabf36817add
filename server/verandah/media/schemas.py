from enum import StrEnum
from typing import Any

from marshmallow import ValidationError, fields, validates_schema

from verandah.media.uploads import FileContent
from verandah.models.media import MediaKind
from verandah.pagination import PageQuerySchema, PageSchema
from verandah.schemas import Choice, RequestSchema, ResponseSchema, Text, Timestamp

MAX_CAPTION_LENGTH = 500
MAX_FILE_NAME_LENGTH = 255


class MediaVariant(StrEnum):
    ORIGINAL = "original"
    THUMBNAIL = "thumbnail"


class MediaUploadSchema(RequestSchema):
    id = fields.UUID(required=True, metadata={"description": "Made on the phone."})
    file = FileContent(required=True, metadata={"description": "JPEG, PNG or PDF, at most 25 MB."})
    client_id = fields.UUID(load_default=None)
    note_id = fields.UUID(load_default=None)
    form_response_id = fields.UUID(load_default=None)
    conversation_id = fields.UUID(load_default=None)
    file_name = Text(MAX_FILE_NAME_LENGTH, load_default=None)
    caption = Text(MAX_CAPTION_LENGTH, load_default=None)
    created_at = Timestamp(load_default=None)

    @validates_schema
    def validate_parent(self, upload: dict[str, Any], **_kwargs: Any) -> None:
        if (upload["client_id"] is None) == (upload["conversation_id"] is None):
            raise ValidationError("Exactly one of clientId and conversationId is required.")
        parent_names = ("note_id", "form_response_id", "conversation_id")
        if sum(upload[name] is not None for name in parent_names) > 1:
            raise ValidationError("noteId, formResponseId and conversationId exclude each other.")


class MediaItemSchema(ResponseSchema):
    id = fields.UUID()
    client_id = fields.UUID(allow_none=True)
    note_id = fields.UUID(allow_none=True)
    form_response_id = fields.UUID(allow_none=True)
    conversation_id = fields.UUID(allow_none=True)
    uploader_id = fields.UUID()
    kind = Choice(MediaKind)
    file_name = fields.String()
    mime = fields.String()
    size_bytes = fields.Integer()
    caption = fields.String(allow_none=True)
    created_at = Timestamp()


class UploadedMediaItemSchema(MediaItemSchema):
    storage_key = fields.String()


class MediaQuerySchema(PageQuerySchema):
    note_id = fields.UUID(load_default=None)
    form_response_id = fields.UUID(load_default=None)


class MediaPageSchema(PageSchema):
    items = fields.List(fields.Nested(MediaItemSchema))


class MediaUrlQuerySchema(RequestSchema):
    variant = Choice(MediaVariant, load_default=MediaVariant.ORIGINAL)


class SignedUrlSchema(ResponseSchema):
    url = fields.String()
    expires_at = Timestamp()
