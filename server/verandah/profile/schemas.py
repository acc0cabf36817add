from marshmallow import fields

from verandah.auth.schemas import MAX_PASSWORD_LENGTH, NewPassword
from verandah.phone_numbers import PhoneNumber
from verandah.schemas import EmailAddress, RequestSchema, ResponseSchema, Text


class ProfileSchema(ResponseSchema):
    id = fields.UUID()
    username = fields.String()
    display_name = fields.String()
    phone = fields.String(allow_none=True)
    email = fields.String(allow_none=True)
    deletion_requested_at = fields.AwareDateTime(allow_none=True)


class OwnContactDetailsSchema(RequestSchema):
    """An omitted field keeps its value, and null removes it."""

    phone = PhoneNumber(allow_none=True)
    email = EmailAddress(allow_none=True)
    current_password = Text(
        MAX_PASSWORD_LENGTH, metadata={"description": "Required when `email` changes."}
    )


class PasswordChangeSchema(RequestSchema):
    current_password = Text(MAX_PASSWORD_LENGTH, required=True)
    new_password = NewPassword()


class AuthSessionSchema(ResponseSchema):
    id = fields.UUID()
    device_name = fields.String(allow_none=True)
    created_at = fields.AwareDateTime()
    last_sync_at = fields.AwareDateTime(allow_none=True)


class AuthSessionListSchema(ResponseSchema):
    current_id = fields.UUID()
    items = fields.List(fields.Nested(AuthSessionSchema))
