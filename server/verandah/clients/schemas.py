from marshmallow import fields

from verandah.schemas import ResponseSchema, Timestamp


class ClientProfileSchema(ResponseSchema):
    """What a client or nominee may read."""

    id = fields.UUID()
    full_name = fields.String()
    preferred_name = fields.String(allow_none=True)
    dob = fields.Date()
    address = fields.String()
    phone = fields.String(allow_none=True)
    email = fields.String(allow_none=True)


class ClientSchema(ClientProfileSchema):
    site_lat = fields.Float(allow_none=True)
    site_lng = fields.Float(allow_none=True)
    ndis_number = fields.String(allow_none=True)
    alerts = fields.List(fields.String())
    alerts_changed_at = Timestamp(allow_none=True)
    key_needs = fields.List(fields.String())
    entry_instructions = fields.String(allow_none=True)
    care_plan_summary = fields.String(allow_none=True)
    goals = fields.List(fields.String())


class EmergencyContactSchema(ResponseSchema):
    id = fields.UUID()
    client_id = fields.UUID()
    name = fields.String()
    relationship = fields.String()
    phone = fields.String()
    priority = fields.Integer()
