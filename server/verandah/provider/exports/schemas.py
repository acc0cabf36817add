from typing import Any
from uuid import UUID

from marshmallow import RAISE, Schema, ValidationError, fields, validate

from verandah.provider.exports.record_types import RECORD_TYPES
from verandah.provider.exports.service import ExportFormat
from verandah.provider.records.schemas import build_name_field
from verandah.schemas import DATE_RANGE, Choice, RequestSchema, ResponseSchema, Text, Timestamp

MAX_FEED_PAGE_SIZE = 1000
_MAX_TRANSACTION_ID = 2**63 - 1


def _build_client_field(**kwargs: Any) -> Text:
    return build_name_field(
        data_key="clientExternalId",
        validate=validate.Length(min=1),
        metadata={"description": "The external id, or a full name that only one client has."},
        **kwargs,
    )


class ExportQuerySchema(RequestSchema):
    class Meta:
        # A misspelt client filter would otherwise export every client.
        unknown = RAISE

    from_date = fields.Date(required=True, data_key="from", validate=DATE_RANGE)
    to_date = fields.Date(required=True, data_key="to", validate=DATE_RANGE)
    format = Choice(ExportFormat, load_default=ExportFormat.CSV)
    client_reference = _build_client_field(load_default=None)


class ArchiveQuerySchema(RequestSchema):
    client_reference = _build_client_field(required=True)


class FeedCursor(fields.String):
    def _deserialize(self, value: Any, attr: str | None, data: Any, **kwargs: Any) -> Any:
        transaction_id, _, event_id = super()._deserialize(value, attr, data).partition("_")
        try:
            return min(abs(int(transaction_id)), _MAX_TRANSACTION_ID), UUID(event_id)
        except ValueError as error:
            raise ValidationError("Not a nextCursor from an earlier page.") from error


class FeedQuerySchema(RequestSchema):
    cursor = FeedCursor(load_default=None)
    limit = fields.Integer(load_default=200, validate=validate.Range(1, MAX_FEED_PAGE_SIZE))


# Documents the `record` of each `type`.
ProviderRecordsSchema = Schema.from_dict(
    {record_type.name: fields.Nested(record_type.schema) for record_type in RECORD_TYPES},
    name="ProviderRecords",
)


class FeedItemSchema(ResponseSchema):
    type = fields.String(metadata={"enum": [record_type.name for record_type in RECORD_TYPES]})
    id = fields.UUID()
    changed_at = Timestamp()
    record = fields.Dict(
        allow_none=True, metadata={"description": "See `ProviderRecords`. Null once deleted."}
    )


class FeedPageSchema(ResponseSchema):
    items = fields.List(fields.Nested(FeedItemSchema))
    external_ids = fields.Dict(
        keys=fields.String(),
        values=fields.String(),
        metadata={"description": "The provider's own id for each id that the records refer to."},
    )
    next_cursor = fields.String()
    has_more = fields.Boolean()


class ProviderMediaUrlSchema(ResponseSchema):
    url = fields.String()
