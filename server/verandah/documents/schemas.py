from marshmallow import fields

from verandah.models.documents import DocumentKind
from verandah.pagination import PageSchema
from verandah.schemas import Choice, RequestSchema, ResponseSchema, Timestamp


class DocumentSchema(ResponseSchema):
    id = fields.UUID()
    client_id = fields.UUID()
    kind = Choice(DocumentKind)
    title = fields.String()
    summary = fields.String(allow_none=True)
    size_bytes = fields.Integer()
    published_at = Timestamp()


class DocumentPageSchema(PageSchema):
    items = fields.List(fields.Nested(DocumentSchema))


class DocumentReadSchema(ResponseSchema):
    id = fields.UUID()
    document_id = fields.UUID()
    read_at = Timestamp()


class DocumentReadPayloadSchema(RequestSchema):
    document_id = fields.UUID(required=True)
    read_at = Timestamp(required=True)
