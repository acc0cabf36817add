from marshmallow import fields

from verandah.schemas import ResponseSchema, Timestamp


class FundingCategorySchema(ResponseSchema):
    id = fields.UUID()
    client_id = fields.UUID()
    name = fields.String()
    period_start = fields.Date()
    period_end = fields.Date()
    allocated_cents = fields.Integer()
    spent_cents = fields.Integer()
    updated_at = Timestamp()
