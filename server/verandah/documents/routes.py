from typing import Any
from uuid import UUID

from verandah.access.caller import Caller, require_roles
from verandah.documents import service
from verandah.documents.schemas import DocumentPageSchema, DocumentSchema
from verandah.media.downloads import SignedUrl
from verandah.media.schemas import SignedUrlSchema
from verandah.models.documents import Document
from verandah.models.users import ALL_ROLES
from verandah.openapi import Blueprint
from verandah.pagination import Page, PageQuerySchema

blueprint = Blueprint("documents", __name__)


@blueprint.get("/clients/<uuid:client_id>/documents")
@require_roles(ALL_ROLES)
@blueprint.arguments(PageQuerySchema, location="query")
@blueprint.response(200, DocumentPageSchema)
def list_client_documents(caller: Caller, query: dict[str, Any], client_id: UUID) -> Page[Document]:
    """List the client's documents that the caller may read, newest first."""
    return service.list_client_documents(caller, client_id, **query)


@blueprint.get("/documents/<uuid:document_id>")
@require_roles(ALL_ROLES)
@blueprint.response(200, DocumentSchema)
def get_document(caller: Caller, document_id: UUID) -> Document:
    """Read one document's metadata."""
    return service.get_document(caller, document_id)


@blueprint.get("/documents/<uuid:document_id>/url")
@require_roles(ALL_ROLES)
@blueprint.response(200, SignedUrlSchema)
def get_document_url(caller: Caller, document_id: UUID) -> SignedUrl:
    """Create a short-lived URL that downloads the document's PDF."""
    return service.create_document_url(caller, document_id)
