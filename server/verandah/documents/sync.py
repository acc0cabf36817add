from sqlalchemy import Select, select

from verandah.access.clients import select_working_set_client_ids
from verandah.access.documents import select_visible_documents
from verandah.access.viewer import Viewer
from verandah.documents.reads import store_document_reads
from verandah.documents.schemas import DocumentReadPayloadSchema, DocumentReadSchema, DocumentSchema
from verandah.models.documents import Document, DocumentRead
from verandah.models.users import ALL_ROLES, Role
from verandah.push import PushHandler
from verandah.working_set import SyncedCollection


def select_documents(viewer: Viewer) -> Select[Document]:
    documents = select_visible_documents(viewer)
    if viewer.role is Role.COORDINATOR:
        # The documents of the rest of the team's clients are paged over REST.
        return documents.where(Document.client_id.in_(select_working_set_client_ids(viewer)))
    return documents


def select_document_reads(viewer: Viewer) -> Select[DocumentRead]:
    return select(DocumentRead).where(
        DocumentRead.org_id == viewer.org_id,
        DocumentRead.user_id == viewer.user_id,
        DocumentRead.document_id.in_(select_documents(viewer).with_only_columns(Document.id)),
    )


COLLECTIONS = [
    SyncedCollection("documents", ALL_ROLES, Document, DocumentSchema(), select_documents),
    SyncedCollection(
        "documentReads", ALL_ROLES, DocumentRead, DocumentReadSchema(), select_document_reads
    ),
]

PUSH_HANDLERS = [
    PushHandler("document_read", ALL_ROLES, DocumentReadPayloadSchema(), None, store_document_reads)
]
