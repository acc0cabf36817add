"""Lists the notes that a staff member may read, newest first."""

from dataclasses import dataclass, replace
from datetime import date, datetime, time, timedelta
from uuid import UUID

from sqlalchemy import ColumnElement, Select, func, or_, select
from sqlalchemy.orm import aliased, lazyload

from verandah.access.caller import Caller
from verandah.access.clients import select_visible_client_ids, select_visible_clients
from verandah.access.notes import select_visible_notes
from verandah.access.teams import select_coordinated_team_ids
from verandah.extensions import db
from verandah.models.clients import Client
from verandah.models.notes import IncidentDetail, Note, NoteType
from verandah.models.teams import TeamMembership
from verandah.models.users import Role, User
from verandah.notes.threads import Name, NoteThread, load_threads
from verandah.pagination import PagePosition, fetch_page, format_cursor

# Under row-level security PostgreSQL uses no text index, because text operators are not
# leakproof. One request therefore reads at most this many notes, and the next one continues.
SEARCH_SCAN_LIMIT = 20_000


@dataclass(frozen=True)
class NoteQuery:
    client_id: UUID | None
    shift_id: UUID | None
    author_id: UUID | None
    type: NoteType | None
    from_date: date | None
    to_date: date | None
    search: str
    cursor: PagePosition | None
    limit: int


@dataclass(frozen=True)
class NoteThreadPage:
    items: list[NoteThread]
    next_cursor: str | None
    searched_until: datetime | None


def list_threads(caller: Caller, query: NoteQuery) -> NoteThreadPage:
    notes = _filter_notes(select_visible_notes(caller.viewer), caller, query)
    if caller.user.role is Role.WORKER and query.client_id is None:
        # Without their ids, PostgreSQL reads through every client's notes to find a worker's few.
        client_ids = db.session.scalars(select_visible_client_ids(caller.viewer)).all()
        notes = notes.where(Note.client_id.in_(set(client_ids)))
    words = query.search.split()
    scan_end = _fetch_scan_end(caller, query) if words else None
    if scan_end is not None:
        notes = notes.where(Note.submitted_at >= scan_end)
    notes = notes.where(*(_has_word(word) for word in words))

    page = fetch_page(notes, Note.submitted_at, cursor=query.cursor, limit=query.limit)
    threads = load_threads(caller.user.org_id, page.items)
    if page.next_cursor is None and scan_end is not None:
        return NoteThreadPage(threads, format_cursor((scan_end, UUID(int=0))), scan_end)
    return NoteThreadPage(threads, page.next_cursor, searched_until=None)


def list_filter_options(caller: Caller) -> dict[str, list[Name]]:
    """Return a coordinator's clients, and the staff of their teams."""
    viewer = caller.viewer
    clients = select_visible_clients(viewer).with_only_columns(Client.id, Client.full_name)
    member_ids = select(TeamMembership.user_id).where(
        TeamMembership.org_id == viewer.org_id,
        TeamMembership.team_id.in_(select_coordinated_team_ids(viewer)),
    )
    authors = select(User.id, User.display_name).where(
        User.org_id == viewer.org_id, User.id.in_(member_ids)
    )
    return {
        "clients": [Name(*row) for row in db.session.execute(clients.order_by(Client.full_name))],
        "authors": [Name(*row) for row in db.session.execute(authors.order_by(User.display_name))],
    }


def _filter_notes(notes: Select[Note], caller: Caller, query: NoteQuery) -> Select[Note]:
    notes = notes.where(Note.parent_note_id.is_(None))
    zone_info = caller.organisation.zone_info
    if query.client_id is not None:
        notes = notes.where(Note.client_id == query.client_id)
    if query.shift_id is not None:
        notes = notes.where(Note.shift_id == query.shift_id)
    if query.author_id is not None:
        notes = notes.where(Note.author_id == query.author_id)
    if query.type is not None:
        notes = notes.where(Note.type == query.type)
    if query.from_date is not None:
        start_at = datetime.combine(query.from_date, time(), zone_info)
        notes = notes.where(Note.submitted_at >= start_at)
    if query.to_date is not None:
        end_at = datetime.combine(query.to_date + timedelta(days=1), time(), zone_info)
        notes = notes.where(Note.submitted_at < end_at)
    return notes


def _fetch_scan_end(caller: Caller, query: NoteQuery) -> datetime | None:
    """Return the time of the oldest note to search, or None if no older note follows it."""
    if query.client_id is not None:
        notes = _filter_notes(select_visible_notes(caller.viewer), caller, query)
    else:
        # The scan passes over other teams' notes too, so they count towards its limit.
        all_notes = select(Note).where(Note.org_id == caller.user.org_id)
        notes = _filter_notes(all_notes, caller, replace(query, author_id=None, type=None))
    page = fetch_page(
        notes.options(lazyload(Note.incident)).offset(SEARCH_SCAN_LIMIT - 1),
        Note.submitted_at,
        cursor=query.cursor,
        limit=1,
    )
    return page.items[0].submitted_at if page.next_cursor else None


def _has_word(word: str) -> ColumnElement[bool]:
    """Return a condition on `Note`: it or one of its addenda contains `word`."""
    addendum = aliased(Note)
    # PostgreSQL would answer EXISTS by searching every note of the organisation once.
    is_in_addendum = (
        select(func.bool_or(_has_word_in_own_text(addendum, word)))
        .select_from(addendum)
        .where(addendum.org_id == Note.org_id, addendum.parent_note_id == Note.id)
        .scalar_subquery()
    )
    return or_(_has_word_in_own_text(Note, word), is_in_addendum)


def _has_word_in_own_text(note: type[Note], word: str) -> ColumnElement[bool]:
    """Return a condition on `note`: its body or incident detail contains `word`."""
    detail = aliased(IncidentDetail)
    detail_text = func.concat_ws(
        " ",
        detail.category,
        detail.people_involved,
        detail.immediate_action,
        detail.location,
        detail.witnesses,
        detail.harm,
        detail.handover_summary,
    )
    is_in_detail = (
        select(detail_text.icontains(word, autoescape=True))
        .where(detail.org_id == note.org_id, detail.note_id == note.id)
        .correlate(note)
        .scalar_subquery()
    )
    return or_(
        note.body.icontains(word, autoescape=True), (note.type == NoteType.INCIDENT) & is_in_detail
    )
