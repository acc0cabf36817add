from typing import Any

from verandah.media.uploads import UploadBlueprint, accept_upload
from verandah.models.documents import Document
from verandah.provider import documents
from verandah.provider.authentication import ProviderCaller, require_api_key
from verandah.provider.batch_routes import add_batch_routes

blueprint = UploadBlueprint("provider", __name__)
add_batch_routes(blueprint)


@blueprint.post("/provider/documents")
@require_api_key
@accept_upload
@blueprint.arguments(documents.DocumentUploadSchema, location="files", unknown=None)
@blueprint.response(200, documents.ProviderDocumentSchema)
def upload_document(caller: ProviderCaller, upload: dict[str, Any]) -> Document:
    """Publish a PDF for a client. Other content under the same external id replaces it."""
    return documents.publish_provider_document(caller.organisation.id, caller.now, **upload)


@blueprint.post("/provider/documents/withdraw")
@require_api_key
@blueprint.arguments(documents.DocumentReferenceSchema, unknown=None)
@blueprint.response(200, documents.ProviderDocumentSchema)
def withdraw_document(caller: ProviderCaller, withdrawal: dict[str, Any]) -> Document:
    """Remove a document from every phone. The server retains it."""
    external_id = withdrawal["external_id"]
    return documents.withdraw_provider_document(caller.organisation.id, external_id, caller.now)
