from enum import StrEnum
from typing import Any

from marshmallow import EXCLUDE, Schema, fields, pre_load, validate

from verandah.errors import PayloadTooLargeError
from verandah.models.shifts import ShiftStatus
from verandah.schemas import Choice, RequestSchema, ResponseSchema, Text, Timestamp
from verandah.sync.registry import COLLECTIONS, PUSH_HANDLERS

MAX_PUSH_ITEM_COUNT = 200


class PullQuerySchema(RequestSchema):
    since = Text(200, load_default=None, metadata={"description": "The last pull's `cursor`."})


ChangedRecordsSchema = Schema.from_dict(
    {collection.name: fields.List(fields.Nested(collection.schema)) for collection in COLLECTIONS},
    name="ChangedRecords",
)

# Documents the payload of each entity; the app derives its outbox types from it.
PushPayloadsSchema = Schema.from_dict(
    {
        handler.entity: fields.Nested(handler.payload_schema, required=True)
        for handler in PUSH_HANDLERS
    },
    name="PushPayloads",
)


class PullResponseSchema(ResponseSchema):
    cursor = fields.String()
    reset = fields.Boolean(metadata={"description": "`changed` replaces the whole cache."})
    server_time = Timestamp()
    changed = fields.Nested(ChangedRecordsSchema)
    removed = fields.Dict(keys=fields.String(), values=fields.List(fields.UUID()))


class PushItemSchema(RequestSchema):
    entity = Text(100, required=True)
    op = fields.String(required=True, validate=validate.OneOf(["create", "update"]))
    record_id = fields.UUID(required=True)
    payload = fields.Dict(required=True)


class UncheckedPushItemSchema(Schema):
    """Requires only the id, so that an otherwise invalid item is rejected alone."""

    class Meta:
        unknown = EXCLUDE

    id = Text(200, required=True)
    entity = fields.Raw(allow_none=True, metadata={"description": "A key of `PushPayloads`."})
    op = fields.Raw(allow_none=True, metadata={"description": "`create` or `update`."})
    recordId = fields.Raw(  # noqa: N815
        allow_none=True, metadata={"description": "The record's UUID, made on the phone."}
    )
    payload = fields.Raw(allow_none=True, metadata={"description": "See `PushPayloads`."})


class PushRequestSchema(RequestSchema):
    device_sent_at = Timestamp(
        required=True, metadata={"description": "The phone's own clock, without its offset."}
    )
    items = fields.List(
        fields.Nested(UncheckedPushItemSchema),
        required=True,
        metadata={"maxItems": MAX_PUSH_ITEM_COUNT},
    )

    @pre_load
    def check_item_count(self, body: Any, **_kwargs: Any) -> Any:
        items = body.get("items") if isinstance(body, dict) else None
        if isinstance(items, list) and len(items) > MAX_PUSH_ITEM_COUNT:
            raise PayloadTooLargeError(
                f"items has {len(items)} entries; the limit is {MAX_PUSH_ITEM_COUNT}"
            )
        return body


class PushStatus(StrEnum):
    OK = "ok"
    CONFLICT = "conflict"
    REJECTED = "rejected"


class PushResultSchema(RequestSchema):
    id = fields.String(required=True)
    status = Choice(PushStatus, required=True)
    code = fields.String()
    message = fields.String()
    shift_status = Choice(ShiftStatus)


class PushResponseSchema(ResponseSchema):
    results = fields.List(fields.Nested(PushResultSchema))
