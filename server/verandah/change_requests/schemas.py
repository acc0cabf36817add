from marshmallow import fields

from verandah.models.change_requests import ChangeRequestKind, ChangeRequestStatus
from verandah.schemas import Choice, ResponseSchema, Timestamp


class ChangeRequestSchema(ResponseSchema):
    id = fields.UUID()
    shift_id = fields.UUID()
    client_id = fields.UUID()
    requester_id = fields.UUID()
    kind = Choice(ChangeRequestKind)
    original_start = Timestamp()
    original_end = Timestamp()
    proposed_start = Timestamp(allow_none=True)
    proposed_end = Timestamp(allow_none=True)
    reason = fields.String()
    status = Choice(ChangeRequestStatus)
    response_note = fields.String(allow_none=True)
    created_at = Timestamp()
    closed_at = Timestamp(allow_none=True)
