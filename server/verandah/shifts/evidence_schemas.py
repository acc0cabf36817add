"""Task outcomes, confirmations and time correction requests, as pushed and as pulled."""

from datetime import datetime, timedelta
from typing import Any

from marshmallow import ValidationError, fields, validate, validates_schema

from verandah.models.shift_evidence import ConfirmationMethod, ConfirmerRole, ShiftOutcome
from verandah.schemas import Choice, RequestSchema, ResponseSchema, Text, Timestamp
from verandah.shifts.schemas import MAX_REASON_LENGTH

MAX_TASK_LENGTH = 4000
MAX_TASK_OCCURRENCE = 1000
MAX_NAME_LENGTH = 200
MAX_SIGNATURE_LENGTH = 20_000
MAX_TRAVEL_KM = 2000
MAX_WORKED_DURATION = timedelta(days=7)

# The optional fields that each confirmation method requires. It allows no other of the three.
_CONFIRMER_FIELDS = {
    ConfirmationMethod.SIGNATURE: {"confirmer_role", "confirmer_name", "signature"},
    ConfirmationMethod.TYPED_NAME: {"confirmer_role", "confirmer_name"},
    ConfirmationMethod.NOT_CONFIRMED: set(),
}


def _build_travel_field() -> fields.Float:
    return fields.Float(load_default=0, validate=validate.Range(0, MAX_TRAVEL_KM))


class WorkedTimesSchema(RequestSchema):
    clock_in_at = Timestamp(required=True)
    clock_out_at = Timestamp(load_default=None)
    reason = Text(MAX_REASON_LENGTH, required=True)

    @validates_schema
    def validate_duration(self, values: dict[str, Any], **_kwargs: Any) -> None:
        clock_out_at: datetime | None = values["clock_out_at"]
        if clock_out_at is None:
            return
        if not timedelta(0) < clock_out_at - values["clock_in_at"] <= MAX_WORKED_DURATION:
            raise ValidationError(
                f"Must be after clockInAt, by at most {MAX_WORKED_DURATION.days} days.",
                "clock_out_at",
            )


class EvidencePayloadSchema(RequestSchema):
    shift_id = fields.UUID(required=True)
    recorded_at = Timestamp(required=True)


class TaskOutcomePayloadSchema(EvidencePayloadSchema):
    task = Text(MAX_TASK_LENGTH, required=True)
    occurrence = fields.Integer(
        load_default=0,
        validate=validate.Range(0, MAX_TASK_OCCURRENCE),
        metadata={"description": "The count of earlier tasks in the shift with the same text."},
    )
    is_done = fields.Boolean(required=True)
    reason = Text(MAX_REASON_LENGTH, load_default=None)


class ShiftConfirmationPayloadSchema(EvidencePayloadSchema):
    outcome = Choice(ShiftOutcome, required=True)
    travel_to_client_km = _build_travel_field()
    travel_with_client_km = _build_travel_field()
    method = Choice(ConfirmationMethod, required=True)
    confirmer_role = Choice(ConfirmerRole, load_default=None)
    confirmer_name = Text(MAX_NAME_LENGTH, load_default=None)
    signature = Text(
        MAX_SIGNATURE_LENGTH,
        load_default=None,
        validate=validate.Regexp(r"M[ML0-9 ]+\Z", error="Must be SVG path data."),
    )
    reason = Text(MAX_REASON_LENGTH, load_default=None)

    @validates_schema
    def validate_method(self, payload: dict[str, Any], **_kwargs: Any) -> None:
        method = payload["method"]
        is_confirmed = method is not ConfirmationMethod.NOT_CONFIRMED
        if payload["outcome"] is ShiftOutcome.CLIENT_ABSENT and is_confirmed:
            raise ValidationError("Must be not_confirmed when outcome is client_absent.", "method")
        if not is_confirmed and not _has_text(payload["reason"]):
            raise ValidationError(f"Required when method is {method}.", "reason")
        for name in ("confirmer_role", "confirmer_name", "signature"):
            is_required = name in _CONFIRMER_FIELDS[method]
            if _has_text(payload[name]) != is_required:
                rule = "Required" if is_required else "Not allowed"
                raise ValidationError(f"{rule} when method is {method}.", name)


class TimeCorrectionRequestPayloadSchema(EvidencePayloadSchema, WorkedTimesSchema):
    pass


class EvidenceSchema(ResponseSchema):
    id = fields.UUID()
    shift_id = fields.UUID()
    author_id = fields.UUID()
    recorded_at = Timestamp()


class TaskOutcomeSchema(EvidenceSchema):
    task = fields.String()
    occurrence = fields.Integer()
    is_done = fields.Boolean()
    reason = fields.String(allow_none=True)


class ShiftConfirmationSchema(EvidenceSchema):
    """Omits the signature, which a worker's phone has no use for once it is sent."""

    outcome = Choice(ShiftOutcome)
    travel_to_client_km = fields.Float()
    travel_with_client_km = fields.Float()
    method = Choice(ConfirmationMethod)
    confirmer_role = Choice(ConfirmerRole, allow_none=True)
    confirmer_name = fields.String(allow_none=True)
    reason = fields.String(allow_none=True)


class TimeCorrectionRequestSchema(EvidenceSchema):
    clock_in_at = Timestamp()
    clock_out_at = Timestamp(allow_none=True)
    reason = fields.String()


class ShiftCorrectionSchema(ResponseSchema):
    id = fields.UUID()
    shift_id = fields.UUID()
    worker_id = fields.UUID()
    coordinator_id = fields.UUID()
    clock_in_at = Timestamp()
    clock_out_at = Timestamp(allow_none=True)
    reason = fields.String()
    created_at = Timestamp()


def _has_text(value: str | None) -> bool:
    return bool(value and value.strip())
