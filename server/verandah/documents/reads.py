from collections.abc import Sequence

from sqlalchemy import exists

from verandah.access.documents import select_visible_documents
from verandah.audit import add_record
from verandah.extensions import db
from verandah.models.documents import Document, DocumentRead
from verandah.push import PushContext, PushItem, Rejections


def store_document_reads(context: PushContext, items: Sequence[PushItem]) -> Rejections:
    """Keep the first read of each document.

    A read of a document that was withdrawn meanwhile is dropped and not rejected, because a
    rejection would ask the user to act on it.
    """
    user = context.caller.user
    read_times = {item.payload["document_id"]: item.payload["read_at"] for item in reversed(items)}
    is_read = exists().where(
        DocumentRead.org_id == user.org_id,
        DocumentRead.user_id == user.id,
        DocumentRead.document_id == Document.id,
    )
    unread_documents = db.session.scalars(
        select_visible_documents(context.caller.viewer).where(Document.id.in_(read_times), ~is_read)
    )
    for document in unread_documents.all():
        read = DocumentRead(
            org_id=user.org_id,
            user_id=user.id,
            document_id=document.id,
            read_at=read_times[document.id],
        )
        add_record(read, client_id=document.client_id)
    return {}
