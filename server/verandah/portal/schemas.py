from marshmallow import fields, validate

from verandah.clients.schemas import EmergencyContactSchema
from verandah.models.clients import Permission
from verandah.models.feedback import FeedbackKind
from verandah.models.shifts import ShiftStatus
from verandah.models.users import Role
from verandah.pagination import PageQuerySchema, PageSchema
from verandah.phone_numbers import PhoneNumber
from verandah.schemas import Choice, EmailAddress, RequestSchema, ResponseSchema, Text, Timestamp

MAX_NAME_LENGTH = 200
MAX_FEEDBACK_LENGTH = 4000
# Above the limit for adding a contact, because a provider can load more.
MAX_ORDERED_CONTACT_COUNT = 1000


class VisitSchema(ResponseSchema):
    """A shift as a client or nominee sees it: no coordinates, distances or location flag."""

    id = fields.UUID()
    client_id = fields.UUID()
    worker_id = fields.UUID(allow_none=True)
    start_at = Timestamp()
    end_at = Timestamp()
    tasks = fields.List(fields.String())
    address = fields.String(allow_none=True, metadata={"description": "Null for a visit at home."})
    status = Choice(ShiftStatus)
    clock_in_at = Timestamp(allow_none=True)
    clock_out_at = Timestamp(allow_none=True)


class PastVisitSchema(ResponseSchema):
    visit = fields.Nested(VisitSchema)
    worker_name = fields.String(allow_none=True)


class PastVisitPageSchema(PageSchema):
    items = fields.List(fields.Nested(PastVisitSchema))


class ClientLinkSchema(ResponseSchema):
    id = fields.UUID()
    client_id = fields.UUID()
    permissions = fields.List(Choice(Permission), attribute="granted_permissions")
    end_date = fields.Date(allow_none=True)


class PersonWithAccessSchema(ResponseSchema):
    id = fields.UUID()
    display_name = fields.String()
    role = Choice(Role)
    permissions = fields.List(Choice(Permission), metadata={"description": "Empty for staff."})
    end_date = fields.Date(allow_none=True)


class AccessListSchema(ResponseSchema):
    items = fields.List(fields.Nested(PersonWithAccessSchema))


class ClientContactDetailsSchema(RequestSchema):
    """An omitted field keeps its value, and null clears it."""

    phone = PhoneNumber(allow_none=True)
    email = EmailAddress(allow_none=True)


class EmergencyContactValuesSchema(RequestSchema):
    name = Text(MAX_NAME_LENGTH, required=True)
    relationship = Text(MAX_NAME_LENGTH, required=True)
    phone = PhoneNumber(required=True)


class EmergencyContactOrderSchema(RequestSchema):
    contact_ids = fields.List(
        fields.UUID(),
        required=True,
        validate=validate.Length(max=MAX_ORDERED_CONTACT_COUNT),
        metadata={"description": "Every contact, first to call first."},
    )


class EmergencyContactListSchema(ResponseSchema):
    items = fields.List(fields.Nested(EmergencyContactSchema))


class NewFeedbackSchema(RequestSchema):
    id = fields.UUID(
        required=True, metadata={"description": "Made on the phone, so that a retry is safe."}
    )
    client_id = fields.UUID(required=True)
    kind = Choice(FeedbackKind, required=True)
    body = Text(MAX_FEEDBACK_LENGTH, required=True)


class FeedbackSchema(ResponseSchema):
    id = fields.UUID()
    client_id = fields.UUID()
    client_name = fields.String(attribute="client.full_name")
    author_name = fields.String(attribute="author.display_name")
    kind = Choice(FeedbackKind)
    body = fields.String()
    created_at = Timestamp()
    acknowledged_at = Timestamp(allow_none=True)
    reply = fields.String(allow_none=True)


class FeedbackAcknowledgementSchema(RequestSchema):
    reply = Text(MAX_FEEDBACK_LENGTH, load_default=None)


class FeedbackQuerySchema(PageQuerySchema):
    is_acknowledged = fields.Boolean(load_default=None)


class FeedbackPageSchema(PageSchema):
    items = fields.List(fields.Nested(FeedbackSchema))
