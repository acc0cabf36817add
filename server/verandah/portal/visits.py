from dataclasses import dataclass
from uuid import UUID

from verandah.access.caller import Caller
from verandah.access.clients import check_permission
from verandah.access.visits import select_visible_visits
from verandah.models.clients import Permission
from verandah.models.shifts import Shift
from verandah.names import find_user_names
from verandah.pagination import Page, PagePosition, fetch_page


@dataclass(frozen=True)
class PastVisit:
    visit: Shift
    worker_name: str | None


def list_past_visits(
    caller: Caller, client_id: UUID, cursor: PagePosition | None, limit: int
) -> Page[PastVisit]:
    check_permission(caller.viewer, client_id, Permission.VIEW_VISITS)
    query = select_visible_visits(caller.viewer).where(
        Shift.client_id == client_id, Shift.start_at < caller.now
    )
    page = fetch_page(query, Shift.start_at, cursor=cursor, limit=limit)
    worker_ids = {shift.worker_id for shift in page.items if shift.worker_id}
    names = find_user_names(caller.user.org_id, worker_ids)
    items = [
        PastVisit(shift, names[shift.worker_id] if shift.worker_id else None)
        for shift in page.items
    ]
    return Page(items, page.next_cursor)
