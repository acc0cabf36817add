from marshmallow import fields

from verandah.models.clients import Permission
from verandah.models.shifts import ShiftStatus
from verandah.schemas import Choice, ResponseSchema, Timestamp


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


class ClientLinkSchema(ResponseSchema):
    id = fields.UUID()
    client_id = fields.UUID()
    permissions = fields.List(Choice(Permission), attribute="granted_permissions")
    end_date = fields.Date(allow_none=True)
