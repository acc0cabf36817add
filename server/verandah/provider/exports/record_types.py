"""The JSON form of each record that a provider can read back."""

from dataclasses import dataclass
from functools import cached_property
from typing import Any

import sqlalchemy as sa
from marshmallow import Schema, fields

from verandah.models.base import TenantModel
from verandah.models.change_requests import ChangeRequest
from verandah.models.clients import Client, EmergencyContact
from verandah.models.feedback import Feedback
from verandah.models.forms import FormAddendum, FormResponse
from verandah.models.incidents import IncidentClassification, IncidentDeadline, IncidentReview
from verandah.models.media import MediaItem
from verandah.models.notes import Note, NoteRetraction
from verandah.models.shift_evidence import ShiftConfirmation, TaskOutcome, TimeCorrectionRequest
from verandah.models.shifts import ClockEvent, Shift, ShiftCorrection, ShiftReview
from verandah.models.users import User
from verandah.notes.schemas import IncidentDetailSchema
from verandah.schemas import Choice, ResponseSchema, Timestamp

_FIELD_CLASSES: list[tuple[type[Any], type[fields.Field[Any]]]] = [
    (sa.Uuid, fields.UUID),
    (sa.DateTime, Timestamp),
    (sa.Date, fields.Date),
    (sa.Boolean, fields.Boolean),
    (sa.Integer, fields.Integer),
    (sa.Float, fields.Float),
    (sa.Numeric, fields.Float),
    (sa.String, fields.String),
    (sa.JSON, fields.Dict),
]


@dataclass(frozen=True)
class RecordType:
    name: str
    model: type[TenantModel]
    # Listed one by one, so that a new column is not published by accident.
    column_names: str

    @cached_property
    def schema(self) -> Schema:
        columns = self.model.__table__.c
        schema_fields = {
            name: _build_field(columns[name].type, allow_none=bool(columns[name].nullable))
            for name in ["id", *self.column_names.split()]
        }
        if self.model is Note:
            schema_fields["incident"] = fields.Nested(IncidentDetailSchema, allow_none=True)
        schema_name = f"Provider{self.model.__name__}Record"
        return ResponseSchema.from_dict(schema_fields, name=schema_name)()


def _build_field(column_type: Any, *, allow_none: bool = False) -> fields.Field[Any]:
    if isinstance(column_type, sa.Enum):
        enum_class: Any = column_type.enum_class
        return Choice(enum_class, allow_none=allow_none)
    if isinstance(column_type, sa.ARRAY):
        return fields.List(_build_field(column_type.item_type), allow_none=allow_none)
    field_class = next(field for kind, field in _FIELD_CLASSES if isinstance(column_type, kind))
    return field_class(allow_none=allow_none)


_EVIDENCE = "shift_id author_id recorded_at received_at"

SHIFT = RecordType(
    "shift",
    Shift,
    "external_id client_id worker_id start_at end_at status cancelled_at clock_in_at clock_out_at"
    " clock_in_distance_m clock_out_distance_m location_flag",
)

# Records that only the app writes.
APP_RECORD_TYPES = [
    RecordType(
        "clock_event",
        ClockEvent,
        "shift_id author_id kind occurred_at device_time received_at lat lng accuracy_m"
        " distance_m location_flag reason is_counted",
    ),
    RecordType("task_outcome", TaskOutcome, f"{_EVIDENCE} task occurrence is_done reason"),
    RecordType(
        "shift_confirmation",
        ShiftConfirmation,
        f"{_EVIDENCE} outcome travel_to_client_km travel_with_client_km method confirmer_role"
        " confirmer_name signature reason",
    ),
    RecordType(
        "time_correction_request",
        TimeCorrectionRequest,
        f"{_EVIDENCE} clock_in_at clock_out_at reason",
    ),
    RecordType(
        "shift_correction",
        ShiftCorrection,
        "shift_id worker_id coordinator_id clock_in_at clock_out_at reason created_at",
    ),
    RecordType(
        "shift_review", ShiftReview, "shift_id reasons status opened_at resolved_at resolved_by_id"
    ),
    RecordType(
        "note",
        Note,
        "client_id shift_id author_id type body goals parent_note_id submitted_at received_at",
    ),
    RecordType("note_retraction", NoteRetraction, "note_id coordinator_id reason created_at"),
    RecordType(
        "incident_review",
        IncidentReview,
        "client_id author_id category severity reportable acknowledged_at acknowledged_by_id"
        " aware_at outcome closed_at closed_by_id",
    ),
    RecordType(
        "incident_classification",
        IncidentClassification,
        "review_id coordinator_id created_at scheme reportable_type caused_harm priority"
        " scheme_name due_date",
    ),
    RecordType(
        "incident_deadline",
        IncidentDeadline,
        "review_id classification_id kind due_at notified_at reference",
    ),
    RecordType(
        "form_response",
        FormResponse,
        "client_id shift_id author_id template_id template_version answers submitted_at",
    ),
    RecordType("form_addendum", FormAddendum, "response_id client_id author_id body submitted_at"),
    RecordType(
        "media_item",
        MediaItem,
        "client_id note_id form_response_id uploader_id kind file_name mime size_bytes caption"
        " created_at",
    ),
    RecordType(
        "change_request",
        ChangeRequest,
        "shift_id client_id requester_id kind original_start original_end proposed_start"
        " proposed_end reason status response_note created_at closed_at decided_by_id",
    ),
    RecordType(
        "feedback",
        Feedback,
        "client_id author_id kind body created_at acknowledged_at acknowledged_by_id reply",
    ),
]

# Records that the provider supplies, and that a user can edit in the app.
EDITABLE_RECORD_TYPES = [
    RecordType("client", Client, "external_id phone email site_lat site_lng contact_edited_at"),
    RecordType(
        "emergency_contact",
        EmergencyContact,
        "external_id client_id name relationship phone priority contact_edited_at deleted_at",
    ),
    RecordType(
        "user",
        User,
        "external_id phone email contact_edited_at deletion_requested_at deletion_fulfilled_at",
    ),
]

RECORD_TYPES = [SHIFT, *APP_RECORD_TYPES, *EDITABLE_RECORD_TYPES]
