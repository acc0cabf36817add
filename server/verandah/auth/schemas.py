from marshmallow import fields

from verandah.models.users import Role
from verandah.schemas import Choice, RequestSchema, ResponseSchema, Text


class LoginRequestSchema(RequestSchema):
    org_code = Text(200, required=True)
    username = Text(200, required=True)
    password = Text(1000, required=True)
    device_name = Text(200, load_default=None)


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
