from marshmallow import fields, validate

from verandah.models.notifications import NotificationKind
from verandah.schemas import Choice, RequestSchema, ResponseSchema, Timestamp

MAX_READ_NOTIFICATION_COUNT = 200


class NotificationSchema(ResponseSchema):
    id = fields.UUID()
    kind = Choice(NotificationKind)
    record_id = fields.UUID(allow_none=True)
    client_id = fields.UUID(allow_none=True)
    event_at = Timestamp(allow_none=True)
    created_at = Timestamp()
    read_at = Timestamp(allow_none=True)


class NotificationReadPayloadSchema(RequestSchema):
    notification_ids = fields.List(
        fields.UUID(), required=True, validate=validate.Length(max=MAX_READ_NOTIFICATION_COUNT)
    )


class SocketTokenSchema(ResponseSchema):
    token = fields.String()
