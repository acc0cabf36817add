"""The requests and results of the batch operations."""

from typing import Any

from marshmallow import RAISE, Schema, ValidationError, fields, pre_load

from verandah.provider.records.changes import Action, DifferenceReason
from verandah.provider.records.report import MAX_LISTED_CHANGE_COUNT
from verandah.provider.records.schemas import RecordSchema
from verandah.schemas import RequestSchema, ResponseSchema

MAX_BATCH_SIZE = 1000
# The limits of nested lists multiply, and validating every entry that fits a request takes minutes.
MAX_LIST_ENTRY_COUNT = 100_000


class WriteOptionsSchema(RequestSchema):
    class Meta:
        # A misspelt dryRun must not lead to a write.
        unknown = RAISE

    dry_run = fields.Boolean(
        load_default=False, metadata={"description": "Report the changes without making them."}
    )
    overwrite_app_edits = fields.Boolean(
        load_default=False,
        metadata={"description": "Replace contact edits and approved change requests."},
    )


def _has_too_many_list_entries(body: Any) -> bool:
    entry_count = 0
    pending_values = [body]
    while pending_values and entry_count <= MAX_LIST_ENTRY_COUNT:
        value = pending_values.pop()
        if isinstance(value, dict):
            pending_values += value.values()
        elif isinstance(value, list):
            entry_count += len(value)
            pending_values += value
    return entry_count > MAX_LIST_ENTRY_COUNT


class BatchSchema(WriteOptionsSchema):
    @pre_load
    def check_batch_size(self, body: Any, **_: Any) -> Any:
        records = body.get("records") if isinstance(body, dict) else None
        if isinstance(records, list) and len(records) > MAX_BATCH_SIZE:
            raise ValidationError(f"Must not have more than {MAX_BATCH_SIZE} records.", "records")
        if _has_too_many_list_entries(records):
            raise ValidationError(
                f"Must not have more than {MAX_LIST_ENTRY_COUNT} list entries in all.", "records"
            )
        return body


def build_batch_schema(record_schema: type[RecordSchema]) -> type[Schema]:
    records = fields.List(
        fields.Nested(record_schema), required=True, metadata={"maxItems": MAX_BATCH_SIZE}
    )
    name = record_schema.__name__.replace("Record", "Batch")
    return BatchSchema.from_dict({"records": records}, name=name)


class ChangeCountsSchema(ResponseSchema):
    created = fields.Integer()
    updated = fields.Integer()
    unchanged = fields.Integer()
    cancelled = fields.Integer(metadata={"description": "Shifts that a replace range cancelled."})


class RecordChangeSchema(ResponseSchema):
    index = fields.Integer(attribute="position")
    external_id = fields.String(allow_none=True)
    action = fields.String(metadata={"enum": list(map(str, Action))})
    values = fields.Dict(values=fields.Raw(allow_none=True))
    previous_values = fields.Dict(values=fields.Raw(allow_none=True))


class RecordDifferenceSchema(ResponseSchema):
    index = fields.Integer(attribute="position")
    external_id = fields.String(allow_none=True)
    record_id = fields.UUID()
    field = fields.String()
    sent_value = fields.Raw(allow_none=True)
    stored_value = fields.Raw(allow_none=True)
    reason = fields.String(metadata={"enum": list(map(str, DifferenceReason))})
    applied = fields.Boolean(metadata={"description": "Whether the sent value was stored."})


class BatchResultSchema(ResponseSchema):
    dry_run = fields.Boolean()
    counts = fields.Nested(ChangeCountsSchema)
    changes = fields.List(
        fields.Nested(RecordChangeSchema), metadata={"maxItems": MAX_LISTED_CHANGE_COUNT}
    )
    differences = fields.List(fields.Nested(RecordDifferenceSchema))
