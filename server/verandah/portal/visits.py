from dataclasses import dataclass
from uuid import UUID

from sqlalchemy import select

from verandah.access.caller import Caller
from verandah.access.clients import check_permission
from verandah.access.visits import select_visible_visits
from verandah.extensions import db
from verandah.models.clients import Permission
from verandah.models.shifts import Shift
from verandah.models.users import User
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
    workers = db.session.execute(
        select(User.id, User.display_name).where(
            User.org_id == caller.user.org_id,
            User.id.in_({shift.worker_id for shift in page.items}),
        )
    )
    names: dict[UUID | None, str] = {worker.id: worker.display_name for worker in workers}
    items = [PastVisit(shift, names.get(shift.worker_id)) for shift in page.items]
    return Page(items, page.next_cursor)
