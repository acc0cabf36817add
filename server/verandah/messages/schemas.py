from typing import Any

from marshmallow import ValidationError, fields, validate, validates_schema

from verandah.media.schemas import MediaItemSchema
from verandah.models.messages import ConversationKind
from verandah.models.users import Role
from verandah.pagination import DEFAULT_PAGE_SIZE, MAX_PAGE_SIZE
from verandah.schemas import Choice, RequestSchema, ResponseSchema, Text, Timestamp

MAX_BODY_LENGTH = 4000
MAX_SEARCH_LENGTH = 100
# The largest value of a PostgreSQL integer.
MAX_SEQUENCE = 2**31 - 1


class MessagePayloadSchema(RequestSchema):
    conversation_id = fields.UUID(required=True)
    body = Text(MAX_BODY_LENGTH, load_default="")
    media_id = fields.UUID(load_default=None)
    sent_at = Timestamp(required=True)

    @validates_schema
    def validate_content(self, payload: dict[str, Any], **_kwargs: Any) -> None:
        if not payload["body"].strip() and payload["media_id"] is None:
            raise ValidationError("Must not be blank without mediaId.", "body")


class ReadCursorPayloadSchema(RequestSchema):
    conversation_id = fields.UUID(required=True)
    sequence = fields.Integer(required=True, validate=validate.Range(0, MAX_SEQUENCE))


class ConversationSchema(ResponseSchema):
    id = fields.UUID(metadata={"description": "For a team or client, that record's id."})
    kind = Choice(ConversationKind)
    title = fields.String(allow_none=True, metadata={"description": "The team's or client's name."})
    first_user_id = fields.UUID(allow_none=True)
    second_user_id = fields.UUID(allow_none=True)
    last_sequence = fields.Integer()


class MessageSchema(ResponseSchema):
    id = fields.UUID()
    conversation_id = fields.UUID()
    sequence = fields.Integer()
    sender_id = fields.UUID(attribute="author_id")
    body = fields.String()
    media_id = fields.UUID(allow_none=True)
    attachment = fields.Nested(MediaItemSchema, allow_none=True)
    sent_at = Timestamp()
    received_at = Timestamp()


class ReadCursorSchema(ResponseSchema):
    id = fields.UUID()
    conversation_id = fields.UUID()
    user_id = fields.UUID()
    sequence = fields.Integer()
    read_at = Timestamp()


class ParticipantSchema(ResponseSchema):
    id = fields.UUID()
    display_name = fields.String()
    role = Choice(Role)


class ConversationMemberSchema(ParticipantSchema):
    read_sequence = fields.Integer(metadata={"description": "The last message that they read."})


class ConversationMembersSchema(ResponseSchema):
    items = fields.List(fields.Nested(ConversationMemberSchema))


class MessageQuerySchema(RequestSchema):
    before_sequence = fields.Integer(
        load_default=MAX_SEQUENCE, validate=validate.Range(1, MAX_SEQUENCE)
    )
    limit = fields.Integer(
        load_default=DEFAULT_PAGE_SIZE, validate=validate.Range(1, MAX_PAGE_SIZE)
    )


class MessagePageSchema(ResponseSchema):
    items = fields.List(fields.Nested(MessageSchema))
    senders = fields.List(fields.Nested(ParticipantSchema))


class RecipientQuerySchema(RequestSchema):
    search = Text(MAX_SEARCH_LENGTH, load_default="")


class ClientRecipientSchema(ResponseSchema):
    id = fields.UUID()
    full_name = fields.String()


class RecipientsSchema(ResponseSchema):
    staff = fields.List(fields.Nested(ParticipantSchema))
    clients = fields.List(fields.Nested(ClientRecipientSchema))
    is_truncated = fields.Boolean(metadata={"description": "A longer `search` finds the rest."})


class OpenConversationSchema(RequestSchema):
    user_id = fields.UUID()
    client_id = fields.UUID()

    @validates_schema
    def validate_recipient(self, body: dict[str, Any], **_kwargs: Any) -> None:
        if len(body) != 1:
            raise ValidationError("Exactly one of userId and clientId is required.")
