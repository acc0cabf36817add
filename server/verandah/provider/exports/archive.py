"""One client's whole record with its files, as a ZIP archive."""

import json
import shutil
from collections.abc import Sequence
from contextlib import closing
from typing import IO, Any
from uuid import UUID
from zipfile import ZIP_DEFLATED, ZipFile

from sqlalchemy import or_, select
from werkzeug.utils import secure_filename

from verandah.access.notes import is_retracted
from verandah.clients.schemas import ClientSchema
from verandah.extensions import db
from verandah.integrations import get_integrations
from verandah.models.clients import Client, ClientLink
from verandah.models.documents import Document
from verandah.models.forms import FormResponse, FormTemplateVersion
from verandah.models.funding import FundingCategory
from verandah.models.incidents import IncidentReview
from verandah.models.media import MediaItem
from verandah.models.messages import Message
from verandah.models.notes import Note, NoteRetraction
from verandah.models.organisations import Organisation
from verandah.models.shifts import Shift
from verandah.models.users import User
from verandah.provider.exports.audit_events import ACCESS_LOG
from verandah.provider.exports.forms import FORM_RESPONSES
from verandah.provider.exports.notes import INCIDENTS, NOTES
from verandah.provider.exports.record_types import RECORD_TYPES, RecordType
from verandah.provider.exports.scope import ExportScope
from verandah.provider.exports.shifts import SERVICE_LOGS
from verandah.provider.exports.table import iterate_csv

_TABLES = {
    "service-log.csv": SERVICE_LOGS,
    "notes.csv": NOTES,
    "incidents.csv": INCIDENTS,
    "form-responses.csv": FORM_RESPONSES,
    "access-log.csv": ACCESS_LOG,
}

_RECORD_TYPES = [
    *(item for item in RECORD_TYPES if item.model not in (Client, User, NoteRetraction)),
    RecordType("client_link", ClientLink, "user_id permissions end_date"),
    RecordType("document", Document, "kind title summary published_at withdrawn_at"),
    RecordType(
        "funding_category",
        FundingCategory,
        "name period_start period_end allocated_cents spent_cents updated_at",
    ),
    RecordType("message", Message, "author_id sequence body media_id sent_at"),
    RecordType("form_template_version", FormTemplateVersion, "template_id version name schema"),
]


def write_archive(organisation: Organisation, client: Client, file: IO[bytes]) -> None:
    scope = ExportScope(organisation, client_id=client.id)
    records = {item.model: _list_records(item.model, client) for item in _RECORD_TYPES}
    content: dict[str, Any] = {
        item.name: item.schema.dump(records[item.model], many=True) for item in _RECORD_TYPES
    }
    content["people"] = _find_names(scope, records)
    content["client"] = ClientSchema().dump(client)

    with ZipFile(file, "w", ZIP_DEFLATED) as archive:
        archive.writestr("record.json", json.dumps(content, indent=2, ensure_ascii=False))
        for name, export in _TABLES.items():
            with archive.open(name, "w", force_zip64=True) as entry:
                entry.writelines(iterate_csv(export.iterate_rows(scope)))
        for document in records[Document]:
            _add_file(archive, "documents", document, f"{document.title}.pdf")
        for item in records[MediaItem]:
            _add_file(archive, "media", item, item.file_name)


def _list_records(model: Any, client: Client) -> Sequence[Any]:
    query = select(model).where(model.org_id == client.org_id, _belongs_to_client(model, client))
    return db.session.scalars(query).all()


def _belongs_to_client(model: Any, client: Client) -> Any:
    """A retracted note is about someone else, so it and its dependent rows are omitted."""

    def select_own(column: Any) -> Any:
        owner = column.class_
        return select(column).where(owner.org_id == client.org_id, owner.client_id == client.id)

    note_ids = select_own(Note.id).where(~is_retracted()).correlate(None)
    if model in (Note, IncidentReview):
        return (model.client_id == client.id) & model.id.in_(note_ids)
    if model is MediaItem:
        is_kept = or_(MediaItem.note_id.is_(None), MediaItem.note_id.in_(note_ids))
        return or_((MediaItem.client_id == client.id) & is_kept, model.conversation_id == client.id)
    if model is Message:
        return Message.conversation_id == client.id
    if model is FormTemplateVersion:
        return FormTemplateVersion.template_id.in_(select_own(FormResponse.template_id))
    if hasattr(model, "client_id"):
        return model.client_id == client.id
    if hasattr(model, "review_id"):
        return model.review_id.in_(note_ids)
    return model.shift_id.in_(select_own(Shift.id))


def _find_names(scope: ExportScope, records: dict[Any, Sequence[Any]]) -> dict[str, str]:
    """Return the name of each user whom a record refers to."""
    user_ids: set[UUID | None] = set()
    for model, rows in records.items():
        for key in model.__table__.foreign_keys:
            if key.column is User.__table__.c.id:
                user_ids.update(getattr(row, key.parent.name) for row in rows)
    return {str(user.id): user.display_name for user in scope.list_rows(User, "id", user_ids)}


def _add_file(archive: ZipFile, directory: str, record: Any, file_name: str) -> None:
    # Applied to a name without ASCII letters alone, `secure_filename` drops the extension's dot.
    safe_name = secure_filename(f"{record.id}-{file_name}")
    path = f"{directory}/{safe_name}"
    with (
        closing(get_integrations().object_store.open_object(record.storage_key)) as source,
        archive.open(path, "w") as entry,
    ):
        shutil.copyfileobj(source, entry)
