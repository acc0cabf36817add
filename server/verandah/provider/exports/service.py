"""What the command and the HTTP routes share: choosing, auditing and writing an export."""

from collections.abc import Iterator
from datetime import date, datetime
from enum import StrEnum
from typing import IO
from uuid import UUID

from sqlalchemy import func, select

from verandah.audit import record_audit_event, record_export_event
from verandah.errors import InvalidInputError, NotFoundError
from verandah.extensions import db
from verandah.media.downloads import create_download_url
from verandah.models.clients import Client
from verandah.models.media import MediaItem
from verandah.models.organisations import Organisation
from verandah.provider.exports.archive import write_archive
from verandah.provider.exports.audit_events import AUDIT_EVENTS
from verandah.provider.exports.forms import FORM_RESPONSES
from verandah.provider.exports.notes import INCIDENTS, NOTES
from verandah.provider.exports.scope import ExportScope
from verandah.provider.exports.shifts import SERVICE_LOGS, TIMESHEETS
from verandah.provider.exports.table import Cell

EXPORTS = {
    "timesheets": TIMESHEETS,
    "service-logs": SERVICE_LOGS,
    "notes": NOTES,
    "incidents": INCIDENTS,
    "form-responses": FORM_RESPONSES,
    "audit-events": AUDIT_EVENTS,
}


class ExportFormat(StrEnum):
    CSV = "csv"
    XLSX = "xlsx"


def start_export(
    organisation: Organisation,
    kind: str,
    from_date: date,
    to_date: date,
    client_reference: str | None,
) -> Iterator[list[Cell]]:
    """Audit the export, and return its rows, which are read as they are consumed."""
    if kind not in EXPORTS:
        raise NotFoundError(f"kind={kind!r} is not one of {', '.join(EXPORTS)}")
    if to_date < from_date:
        raise InvalidInputError(f"to={to_date} is before from={from_date}")
    client_id = (
        _get_client(organisation, client_reference).id if client_reference is not None else None
    )
    record_export_event(
        organisation.id, client_id, {"kind": kind, "from": from_date, "to": to_date}
    )
    # The audit event is stored before any data leaves.
    db.session.commit()
    return EXPORTS[kind].iterate_rows(ExportScope(organisation, from_date, to_date, client_id))


def export_client(organisation: Organisation, client_reference: str, file: IO[bytes]) -> None:
    client = _get_client(organisation, client_reference)
    record_audit_event("export", client)
    db.session.commit()
    write_archive(organisation, client, file)


def _get_client(organisation: Organisation, reference: str) -> Client:
    """`reference` is an external id or else a name, because an imported client can lack an id."""
    query = select(Client).where(Client.org_id == organisation.id)
    clients = (
        db.session.scalars(query.where(Client.external_id == reference)).all()
        or db.session.scalars(
            query.where(func.lower(Client.full_name) == func.lower(reference))
        ).all()
    )
    if not clients:
        raise NotFoundError(f"no client has the external id or name {reference!r}")
    if len(clients) > 1:
        raise InvalidInputError(
            f"{reference!r} matches {len(clients)} clients; use the external id"
        )
    return clients[0]


def create_media_url(organisation: Organisation, media_id: UUID, now: datetime) -> str:
    item = db.session.get(MediaItem, (organisation.id, media_id))
    if item is None or item.conversation_id is not None:
        raise NotFoundError(f"media_id={media_id} not found")
    return create_download_url(item, item.storage_key, item.mime, now).url
