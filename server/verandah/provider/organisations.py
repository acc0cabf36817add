"""Creates and configures an organisation."""

from typing import Any
from uuid import uuid4
from zoneinfo import available_timezones

from marshmallow import Schema, ValidationError, fields, pre_load, validate, validates
from sqlalchemy import select

from verandah.audit import add_record
from verandah.database import set_organisation
from verandah.errors import ConflictError
from verandah.extensions import db
from verandah.models.audit import AuditEvent
from verandah.models.organisations import AustralianState, Organisation
from verandah.models.teams import Team
from verandah.models.users import normalise_identifier
from verandah.notifications.hints import send_organisation_sync_hint
from verandah.phone_numbers import PhoneNumber
from verandah.provider.records.teams import DEFAULT_TEAM_EXTERNAL_ID
from verandah.schemas import Choice, EmailAddress, Text

DEFAULT_TEAM_NAME = "Main team"


class OrganisationSettingsSchema(Schema):
    code = fields.String(
        required=True,
        validate=validate.Regexp(
            r"[a-z0-9][a-z0-9-]{1,39}\Z", error="Must be 2 to 40 letters, digits or hyphens."
        ),
    )
    name = Text(200, required=True)
    timezone = fields.String(required=True)
    state = Choice(AustralianState, required=True)
    contact_email = EmailAddress(required=True)
    on_call_phone = PhoneNumber(allow_none=True)
    cancellation_notice_days = fields.Integer(validate=validate.Range(0, 90))

    @pre_load
    def normalise_settings(self, settings: dict[str, Any], **_: Any) -> dict[str, Any]:
        if "code" in settings:
            settings["code"] = normalise_identifier(settings["code"])
        if settings.get("on_call_phone") == "":
            settings["on_call_phone"] = None
        return settings

    @validates("timezone")
    def validate_timezone(self, timezone: str, **_: Any) -> None:
        # Abbreviations such as EST are valid zones, but name other countries' times.
        if "/" not in timezone or timezone not in available_timezones():
            raise ValidationError("Must be an IANA time zone, such as Australia/Sydney.")


def create_organisation(settings: dict[str, Any]) -> Organisation:
    """Store an organisation with its first team, and limit the session to it."""
    _check_code_is_free(settings["code"])
    organisation = Organisation(id=uuid4(), **settings)
    set_organisation(organisation.id)
    db.session.add(organisation)
    db.session.flush()
    _record_event(organisation, "create", new_values=settings)
    add_record(
        Team(org_id=organisation.id, external_id=DEFAULT_TEAM_EXTERNAL_ID, name=DEFAULT_TEAM_NAME)
    )
    return organisation


def configure_organisation(organisation: Organisation, settings: dict[str, Any]) -> None:
    new_values = {
        name: value for name, value in settings.items() if getattr(organisation, name) != value
    }
    if not new_values:
        return
    if "code" in new_values:
        _check_code_is_free(new_values["code"])
    previous_values = {name: getattr(organisation, name) for name in new_values}
    for name, value in new_values.items():
        setattr(organisation, name, value)
    _record_event(organisation, "update", previous_values=previous_values, new_values=new_values)
    send_organisation_sync_hint(organisation.id)


def _check_code_is_free(code: str) -> None:
    if db.session.scalar(select(Organisation.id).where(Organisation.code == code)):
        raise ConflictError(f"an organisation with code={code!r} already exists")


def _record_event(organisation: Organisation, action: str, **values: Any) -> None:
    # `audit.record_audit_event` takes only rows that belong to an organisation.
    db.session.add(
        AuditEvent(
            org_id=organisation.id,
            action=action,
            entity=Organisation.__tablename__,
            record_id=organisation.id,
            **values,
        )
    )
