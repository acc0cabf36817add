"""The provider's records. The API and the file import both validate with these schemas.

An omitted optional field keeps its stored value, and null clears it.
"""

from datetime import timedelta
from enum import StrEnum
from typing import Any

from marshmallow import RAISE, ValidationError, fields, validate, validates_schema

from verandah.forms.template_schema import FormTemplateContentSchema
from verandah.models.clients import Permission
from verandah.models.users import Role, UserStatus
from verandah.phone_numbers import PhoneNumber
from verandah.schemas import DATE_RANGE, Choice, EmailAddress, RequestSchema, Text, Timestamp
from verandah.shifts.schemas import MAX_SHIFT_DURATION

MAX_NAME_LENGTH = 200
MAX_ITEM_LENGTH = 500
MAX_PARAGRAPH_LENGTH = 20_000
MAX_LIST_LENGTH = 100
MAX_AMOUNT_CENTS = 10**12


class RosterStatus(StrEnum):
    """The statuses that a provider sets. The others follow from clock events and the time."""

    SCHEDULED = "scheduled"
    CANCELLED = "cancelled"


def build_name_field(**kwargs: Any) -> Text:
    return Text(MAX_NAME_LENGTH, **kwargs)


def _build_list_field(max_item_length: int = MAX_ITEM_LENGTH) -> fields.List[str]:
    item = Text(max_item_length, required=True)
    return fields.List(item, validate=validate.Length(max=MAX_LIST_LENGTH))


class RecordSchema(RequestSchema):
    class Meta:
        # A misspelt field would otherwise be dropped without notice.
        unknown = RAISE

    external_id = build_name_field(required=True)


class SiteRecordSchema(RecordSchema):
    site_lat = fields.Float(allow_none=True, validate=validate.Range(-90, 90))
    site_lng = fields.Float(allow_none=True, validate=validate.Range(-180, 180))

    @validates_schema
    def validate_coordinates(self, values: dict[str, Any], **_: Any) -> None:
        for name, other_name in (("site_lat", "site_lng"), ("site_lng", "site_lat")):
            is_omitted = name not in values and other_name in values
            is_null = values.get(name) is None and values.get(other_name) is not None
            if is_omitted or is_null:
                raise ValidationError("Latitude and longitude must be given together.", name)


class TeamRecordSchema(RecordSchema):
    name = build_name_field(required=True)


class UserRecordSchema(RecordSchema):
    username = build_name_field(required=True)
    display_name = build_name_field(required=True)
    role = Choice(Role, required=True)
    status = Choice(UserStatus)
    email = EmailAddress(allow_none=True)
    phone = PhoneNumber(allow_none=True)
    team_external_ids = _build_list_field(MAX_NAME_LENGTH)


class ClientRecordSchema(SiteRecordSchema):
    full_name = build_name_field(required=True)
    preferred_name = build_name_field(allow_none=True)
    dob = fields.Date(required=True, validate=DATE_RANGE)
    address = Text(MAX_ITEM_LENGTH, required=True)
    ndis_number = fields.String(
        allow_none=True, validate=validate.Regexp(r"^[0-9]{9}$(?!\n)", error="Must be 9 digits.")
    )
    phone = PhoneNumber(allow_none=True)
    email = EmailAddress(allow_none=True)
    team_external_id = build_name_field()
    alerts = _build_list_field()
    key_needs = _build_list_field()
    goals = _build_list_field()
    entry_instructions = Text(MAX_PARAGRAPH_LENGTH, allow_none=True)
    care_plan_summary = Text(MAX_PARAGRAPH_LENGTH, allow_none=True)


class EmergencyContactRecordSchema(RecordSchema):
    client_external_id = build_name_field(required=True)
    name = build_name_field(required=True)
    relationship = build_name_field(required=True)
    phone = PhoneNumber(required=True)
    priority = fields.Integer(strict=True, validate=validate.Range(1, 99))
    removed = fields.Boolean(load_default=False)


class ClientLinkRecordSchema(RecordSchema):
    user_external_id = build_name_field(required=True)
    client_external_id = build_name_field(required=True)
    permissions = fields.List(Choice(Permission), validate=validate.Length(max=MAX_LIST_LENGTH))
    end_date = fields.Date(allow_none=True, validate=DATE_RANGE)


class ShiftRecordSchema(SiteRecordSchema):
    client_external_id = build_name_field(required=True)
    worker_external_id = build_name_field(allow_none=True)
    start_at = Timestamp(required=True)
    end_at = Timestamp(required=True)
    status = Choice(RosterStatus, load_default=RosterStatus.SCHEDULED)
    tasks = _build_list_field()
    support_item = build_name_field(allow_none=True)
    form_template_external_ids = _build_list_field(MAX_NAME_LENGTH)
    address = Text(MAX_ITEM_LENGTH, allow_none=True)

    @validates_schema
    def validate_duration(self, values: dict[str, Any], **_: Any) -> None:
        duration = values["end_at"] - values["start_at"]
        if duration <= timedelta(0):
            raise ValidationError("The end must be after the start.", "end_at")
        if duration > MAX_SHIFT_DURATION:
            message = f"A shift must not be longer than {MAX_SHIFT_DURATION.days} days."
            raise ValidationError(message, "end_at")


class FundingCategoryRecordSchema(RecordSchema):
    client_external_id = build_name_field(required=True)
    name = build_name_field(required=True)
    period_start = fields.Date(required=True, validate=DATE_RANGE)
    period_end = fields.Date(required=True, validate=DATE_RANGE)
    allocated_cents = fields.Integer(
        required=True,
        strict=True,
        validate=validate.Range(0, MAX_AMOUNT_CENTS, error="Must be from $0 to $10 billion."),
    )
    spent_cents = fields.Integer(
        required=True,
        strict=True,
        validate=validate.Range(0, MAX_AMOUNT_CENTS, error="Must be from $0 to $10 billion."),
    )

    @validates_schema
    def validate_period(self, values: dict[str, Any], **_: Any) -> None:
        if values["period_end"] < values["period_start"]:
            raise ValidationError("The period must not end before it starts.", "period_end")


class FormTemplateRecordSchema(RecordSchema, FormTemplateContentSchema):
    is_archived = fields.Boolean(load_default=False)
