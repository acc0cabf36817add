from datetime import date

from sqlalchemy import ColumnElement, Select, and_, or_, select

from verandah.access.clients import (
    select_coordinated_client_ids,
    select_linked_client_ids,
    select_permitted_user_ids,
    select_working_set_client_ids,
)
from verandah.access.viewer import Viewer
from verandah.models.clients import Permission
from verandah.models.documents import Document, DocumentKind
from verandah.models.users import PORTAL_ROLES, Role, User

# The other kinds hold financial information.
CARE_DOCUMENT_KINDS = (DocumentKind.CARE_PLAN, DocumentKind.OTHER)


def select_visible_documents(viewer: Viewer) -> Select[Document]:
    return select(Document).where(
        Document.org_id == viewer.org_id, Document.withdrawn_at.is_(None), _is_readable(viewer)
    )


def select_linked_readers(document: Document, today: date) -> Select[User]:
    """Select the clients and nominees who may read `document`."""
    permission = _get_required_permission(document.kind)
    user_ids = select_permitted_user_ids(document.org_id, document.client_id, permission, today)
    return select(User).where(User.org_id == document.org_id, User.id.in_(user_ids))


def _is_readable(viewer: Viewer) -> ColumnElement[bool]:
    if viewer.role in PORTAL_ROLES:
        return and_(
            # Implied by the next condition, which alone cannot use the index on client_id.
            Document.client_id.in_(select_linked_client_ids(viewer)),
            or_(*(_is_permitted_kind(viewer, kind) for kind in DocumentKind)),
        )
    is_rostered_care_document = and_(
        Document.client_id.in_(select_working_set_client_ids(viewer)),
        Document.kind.in_(CARE_DOCUMENT_KINDS),
    )
    if viewer.role is Role.COORDINATOR:
        return is_rostered_care_document | Document.client_id.in_(
            select_coordinated_client_ids(viewer)
        )
    return is_rostered_care_document


def _is_permitted_kind(viewer: Viewer, kind: DocumentKind) -> ColumnElement[bool]:
    client_ids = select_linked_client_ids(viewer, _get_required_permission(kind))
    return and_(Document.kind == kind, Document.client_id.in_(client_ids))


def _get_required_permission(kind: DocumentKind) -> Permission:
    """Return the permission that a client or nominee needs to read a document of `kind`."""
    return Permission.VIEW_FUNDING if kind is DocumentKind.STATEMENT else Permission.VIEW_DOCUMENTS
