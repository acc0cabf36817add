from marshmallow import fields, validate

from verandah.models.shifts import ClockEventKind, LocationFlag
from verandah.pagination import MAX_PAGE_SIZE, PageQuerySchema, PageSchema
from verandah.schemas import DATE_RANGE, Choice, RequestSchema, ResponseSchema, Timestamp
from verandah.shifts.evidence_schemas import (
    ShiftConfirmationSchema,
    ShiftCorrectionSchema,
    TaskOutcomeSchema,
    TimeCorrectionRequestSchema,
    WorkedTimesSchema,
)
from verandah.shifts.schemas import ShiftReviewSchema, ShiftSchema
from verandah.shifts.team.day import ShiftProgress


class StaffContactSchema(ResponseSchema):
    id = fields.UUID()
    display_name = fields.String()
    phone = fields.String(allow_none=True)
    last_sync_at = Timestamp(allow_none=True)


class ClockEventSchema(ResponseSchema):
    id = fields.UUID()
    author_id = fields.UUID()
    kind = Choice(ClockEventKind)
    occurred_at = Timestamp()
    received_at = Timestamp()
    accuracy_m = fields.Float(allow_none=True)
    distance_m = fields.Integer(allow_none=True)
    location_flag = Choice(LocationFlag)
    reason = fields.String(allow_none=True)


class ProposedTimesSchema(ResponseSchema):
    """The times that accepting the review records."""

    worker_id = fields.UUID()
    clock_in_at = Timestamp()
    clock_out_at = Timestamp(allow_none=True)
    reason = fields.String()


class ShiftSummarySchema(ResponseSchema):
    shift = fields.Nested(ShiftSchema)
    client_name = fields.String()
    worker = fields.Nested(StaffContactSchema, allow_none=True)


class TeamDayQuerySchema(PageQuerySchema):
    day = fields.Date(
        required=True,
        validate=DATE_RANGE,
        metadata={"description": "In the organisation's time zone."},
    )
    progress = Choice(ShiftProgress, load_default=None)


class ProgressCountsSchema(ResponseSchema):
    not_started = fields.Integer()
    late = fields.Integer()
    in_progress = fields.Integer()
    done = fields.Integer()


class TeamDaySchema(PageSchema):
    counts = fields.Nested(ProgressCountsSchema)
    late_before = Timestamp(
        metadata={"description": "A scheduled shift that starts before this time is late."}
    )
    items = fields.List(fields.Nested(ShiftSummarySchema))


class ShiftReviewSummarySchema(ShiftSummarySchema):
    review = fields.Nested(ShiftReviewSchema)
    evidence_author = fields.Nested(StaffContactSchema, allow_none=True)
    flagged_event = fields.Nested(ClockEventSchema, allow_none=True)
    proposed_times = fields.Nested(ProposedTimesSchema, allow_none=True)


class ShiftReviewPageSchema(PageSchema):
    total_count = fields.Integer()
    items = fields.List(fields.Nested(ShiftReviewSummarySchema))


class SignedConfirmationSchema(ShiftConfirmationSchema):
    signature = fields.String(allow_none=True)


class TeamShiftDetailSchema(ShiftSummarySchema):
    address = fields.String()
    review = fields.Nested(ShiftReviewSchema, allow_none=True)
    proposed_times = fields.Nested(ProposedTimesSchema, allow_none=True)
    site_event_id = fields.UUID(
        allow_none=True,
        metadata={"description": "A clock-in that can supply the client's missing coordinates."},
    )
    staff = fields.List(fields.Nested(StaffContactSchema))
    clock_events = fields.List(fields.Nested(ClockEventSchema))
    corrections = fields.List(fields.Nested(ShiftCorrectionSchema))
    time_correction_requests = fields.List(fields.Nested(TimeCorrectionRequestSchema))
    task_outcomes = fields.List(fields.Nested(TaskOutcomeSchema))
    confirmations = fields.List(fields.Nested(SignedConfirmationSchema))


class ReviewVersionSchema(RequestSchema):
    shift_id = fields.UUID(required=True)
    version = fields.Integer(required=True)


class AcceptReviewsSchema(RequestSchema):
    reviews = fields.List(
        fields.Nested(ReviewVersionSchema),
        required=True,
        validate=validate.Length(1, MAX_PAGE_SIZE),
    )


class CorrectTimesSchema(WorkedTimesSchema):
    worker_id = fields.UUID(required=True)
    review_version = fields.Integer(
        load_default=None, metadata={"description": "The open review that this correction closes."}
    )


class SetSiteSchema(RequestSchema):
    clock_event_id = fields.UUID(required=True)
