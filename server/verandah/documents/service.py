from datetime import datetime
from typing import IO
from uuid import UUID

from sqlalchemy import select

from verandah.access.caller import Caller
from verandah.access.documents import select_linked_readers, select_visible_documents
from verandah.audit import add_record, update_record
from verandah.clients.service import get_client
from verandah.errors import NotFoundError
from verandah.extensions import db
from verandah.integrations import get_integrations
from verandah.media.downloads import SignedUrl, create_download_url
from verandah.media.files import PDF_MIME, inspect_file
from verandah.models.clients import Client
from verandah.models.documents import Document, DocumentKind
from verandah.models.notifications import NotificationKind
from verandah.models.organisations import Organisation
from verandah.notifications.service import create_notifications
from verandah.pagination import Page, PagePosition, fetch_page


def publish_document(
    client: Client,
    content: IO[bytes],
    *,
    external_id: str,
    kind: DocumentKind,
    title: str,
    summary: str | None,
    now: datetime,
) -> Document:
    """Publish a PDF under `external_id`. Repeating a call changes nothing.

    Other content, another client or another kind withdraws the current document and publishes a
    new one, so one id always names the same bytes and phones can cache by id.
    """
    properties = inspect_file(content, [PDF_MIME])
    # Serialises concurrent publications for the client.
    db.session.refresh(client, with_for_update={"key_share": True})

    current_document = find_published_document(client.org_id, external_id)
    if current_document is not None:
        identity = current_document.client_id, current_document.kind, current_document.content_hash
        if identity == (client.id, kind, properties.content_hash):
            update_record(current_document, title=title, summary=summary)
            return current_document
        withdraw_document(current_document, now)

    document = Document(
        org_id=client.org_id,
        external_id=external_id,
        client_id=client.id,
        kind=kind,
        title=title,
        summary=summary,
        size_bytes=properties.size_bytes,
        content_hash=properties.content_hash,
        published_at=now,
    )
    document.storage_key = f"{document.org_id}/documents/{document.id}"
    get_integrations().object_store.put_object(document.storage_key, content, PDF_MIME)
    add_record(document)
    _notify_readers(document, now)
    return document


def withdraw_document(document: Document, now: datetime) -> None:
    """Remove the document from every phone. Its row and file are retained."""
    update_record(document, withdrawn_at=document.withdrawn_at or now)


def find_published_document(org_id: UUID, external_id: str) -> Document | None:
    return db.session.scalar(
        select(Document).where(
            Document.org_id == org_id,
            Document.external_id == external_id,
            Document.withdrawn_at.is_(None),
        )
    )


def get_document(caller: Caller, document_id: UUID) -> Document:
    query = select_visible_documents(caller.viewer).where(Document.id == document_id)
    document = db.session.scalar(query)
    if document is None:
        raise NotFoundError(f"document_id={document_id} not found")
    return document


def list_client_documents(
    caller: Caller, client_id: UUID, *, cursor: PagePosition | None, limit: int
) -> Page[Document]:
    client = get_client(caller, client_id)
    query = select_visible_documents(caller.viewer).where(Document.client_id == client.id)
    return fetch_page(query, Document.published_at, cursor=cursor, limit=limit)


def create_document_url(caller: Caller, document_id: UUID) -> SignedUrl:
    document = get_document(caller, document_id)
    return create_download_url(document, document.storage_key, PDF_MIME, caller.now)


def _notify_readers(document: Document, now: datetime) -> None:
    organisation = db.session.get_one(Organisation, document.org_id)
    today = now.astimezone(organisation.zone_info).date()
    create_notifications(
        db.session.scalars(select_linked_readers(document, today)).all(),
        NotificationKind.DOCUMENT_PUBLISHED,
        record_id=document.id,
        client_id=document.client_id,
    )
