from datetime import timedelta

from marshmallow import fields, validate

from verandah.models.shifts import (
    ClockEventKind,
    LocationFlag,
    ReviewReason,
    ReviewStatus,
    ShiftStatus,
)
from verandah.schemas import Choice, RequestSchema, ResponseSchema, Text, Timestamp

MAX_REASON_LENGTH = 2000

MAX_SHIFT_DURATION = timedelta(days=7)


class ShiftSchema(ResponseSchema):
    id = fields.UUID()
    client_id = fields.UUID()
    worker_id = fields.UUID(allow_none=True)
    start_at = Timestamp()
    end_at = Timestamp()
    tasks = fields.List(fields.String())
    support_item = fields.String(allow_none=True)
    form_template_ids = fields.List(fields.UUID())
    address = fields.String(allow_none=True)
    site_lat = fields.Float(allow_none=True)
    site_lng = fields.Float(allow_none=True)
    status = Choice(ShiftStatus)
    clock_in_at = Timestamp(allow_none=True)
    clock_out_at = Timestamp(allow_none=True)
    clock_in_lat = fields.Float(allow_none=True)
    clock_in_lng = fields.Float(allow_none=True)
    clock_in_distance_m = fields.Integer(allow_none=True)
    clock_out_distance_m = fields.Integer(allow_none=True)
    location_flag = Choice(LocationFlag, allow_none=True)


class ClockEventPayloadSchema(RequestSchema):
    shift_id = fields.UUID(required=True)
    kind = Choice(ClockEventKind, required=True)
    occurred_at = Timestamp(required=True)
    device_time = Timestamp(required=True)
    clock_changed = fields.Boolean(
        load_default=False,
        metadata={"description": "The phone saw its clock set backwards since the last sync."},
    )
    lat = fields.Float(load_default=None, validate=validate.Range(-90, 90))
    lng = fields.Float(load_default=None, validate=validate.Range(-180, 180))
    accuracy_m = fields.Float(load_default=None, validate=validate.Range(min=0))
    reason = Text(MAX_REASON_LENGTH, load_default=None)


class ShiftReviewSchema(ResponseSchema):
    id = fields.UUID()
    shift_id = fields.UUID()
    status = Choice(ReviewStatus)
    pending_reasons = fields.List(
        Choice(ReviewReason),
        attribute="pending_reasons_by_urgency",
        metadata={"description": "Most urgent first."},
    )
    opened_at = Timestamp()
    version = fields.Integer(
        attribute="row_version",
        metadata={"description": "A decision names it, so that it covers only what was read."},
    )
