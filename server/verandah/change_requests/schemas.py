from datetime import timedelta
from typing import Any

from marshmallow import ValidationError, fields, validate, validates_schema

from verandah.change_requests.rules import ApprovalBlocker
from verandah.models.change_requests import ChangeRequestKind, ChangeRequestStatus
from verandah.pagination import PageQuerySchema, PageSchema
from verandah.schemas import Choice, RequestSchema, ResponseSchema, Text, Timestamp
from verandah.shifts.schemas import MAX_SHIFT_DURATION

MAX_TEXT_LENGTH = 2000
MAX_CLASH_COUNT = 1000


class NewChangeRequestSchema(RequestSchema):
    id = fields.UUID(
        required=True, metadata={"description": "Made on the phone, so that a retry is safe."}
    )
    shift_id = fields.UUID(required=True)
    original_start = Timestamp(
        required=True, metadata={"description": "The visit's start as the requester saw it."}
    )
    kind = Choice(ChangeRequestKind, required=True)
    proposed_start = Timestamp(load_default=None)
    proposed_end = Timestamp(load_default=None)
    reason = Text(MAX_TEXT_LENGTH, required=True)

    @validates_schema
    def check_proposed_times(self, values: dict[str, Any], **_kwargs: Any) -> None:
        start, end = values["proposed_start"], values["proposed_end"]
        if values["kind"] is not ChangeRequestKind.RESCHEDULE:
            if start or end:
                raise ValidationError("Allowed only when kind is reschedule.", "proposedStart")
        elif start is None or end is None:
            raise ValidationError("A reschedule needs both proposed times.", "proposedStart")
        elif not timedelta() < end - start <= MAX_SHIFT_DURATION:
            raise ValidationError(
                f"Must be after proposedStart, by at most {MAX_SHIFT_DURATION.days} days.",
                "proposedEnd",
            )


class ChangeRequestSchema(ResponseSchema):
    id = fields.UUID()
    shift_id = fields.UUID()
    client_id = fields.UUID()
    requester_id = fields.UUID()
    kind = Choice(ChangeRequestKind)
    original_start = Timestamp()
    original_end = Timestamp()
    proposed_start = Timestamp(allow_none=True)
    proposed_end = Timestamp(allow_none=True)
    reason = fields.String()
    status = Choice(ChangeRequestStatus)
    response_note = fields.String(allow_none=True)
    created_at = Timestamp()
    closed_at = Timestamp(allow_none=True)


class TeamChangeRequestSchema(ChangeRequestSchema):
    client_name = fields.String(attribute="client.full_name")
    requester_name = fields.String(attribute="requester.display_name")


class ChangeRequestQuerySchema(PageQuerySchema):
    status = Choice(ChangeRequestStatus, load_default=None)


class ChangeRequestPageSchema(PageSchema):
    items = fields.List(fields.Nested(TeamChangeRequestSchema))


class RosterClashSchema(ResponseSchema):
    """Names no client, because the shift can belong to another coordinator's team."""

    id = fields.UUID()
    start_at = Timestamp()
    end_at = Timestamp()


class ChangeRequestReviewSchema(ResponseSchema):
    change_request = fields.Nested(TeamChangeRequestSchema)
    worker_name = fields.String(allow_none=True)
    approval_blocker = Choice(ApprovalBlocker, allow_none=True)
    clashes = fields.List(fields.Nested(RosterClashSchema))


class ApprovalSchema(RequestSchema):
    note = Text(MAX_TEXT_LENGTH, load_default=None)
    accepted_clash_ids = fields.List(
        fields.UUID(),
        load_default=list,
        validate=validate.Length(max=MAX_CLASH_COUNT),
        metadata={"description": "The clashing shifts that the coordinator has seen."},
    )


class RefusalSchema(RequestSchema):
    note = Text(MAX_TEXT_LENGTH, required=True)
