from marshmallow import fields, validate

from verandah.auth.passwords import MIN_PASSWORD_LENGTH
from verandah.models.users import Role
from verandah.schemas import Choice, RequestSchema, ResponseSchema, Text

MAX_PASSWORD_LENGTH = 1000


class NewPassword(Text):
    def __init__(self) -> None:
        super().__init__(
            MAX_PASSWORD_LENGTH, required=True, validate=validate.Length(min=MIN_PASSWORD_LENGTH)
        )


class PasswordCodeRequestSchema(RequestSchema):
    org_code = Text(200, required=True)
    username = Text(200, required=True)


class LoginRequestSchema(PasswordCodeRequestSchema):
    password = Text(MAX_PASSWORD_LENGTH, required=True)
    device_name = Text(200, load_default=None)


class PasswordResetSchema(LoginRequestSchema):
    code = Text(20, required=True)
    password = NewPassword()


class RefreshRequestSchema(RequestSchema):
    refresh_token = Text(2000, required=True)


class SignedInUserSchema(ResponseSchema):
    id = fields.UUID()
    org_id = fields.UUID()
    username = fields.String()
    role = Choice(Role)
    display_name = fields.String()


class TokenPairSchema(ResponseSchema):
    access_token = fields.String()
    refresh_token = fields.String()


class LoginResponseSchema(TokenPairSchema):
    revocation_token = fields.String(metadata={"description": "Accepted only by /auth/logout."})
    user = fields.Nested(SignedInUserSchema)
    database_key = fields.String(metadata={"description": "AES-256 key in base64."})
