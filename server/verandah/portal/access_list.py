"""The people who can currently read a client's information in the app."""

from collections.abc import Sequence
from dataclasses import dataclass
from datetime import date
from uuid import UUID

from sqlalchemy import Select, select, union_all

from verandah.access.caller import Caller
from verandah.access.clients import check_permission, is_link_active
from verandah.access.teams import list_team_coordinators
from verandah.database import build_enum_literal
from verandah.extensions import db
from verandah.models.clients import Client, ClientLink, Permission
from verandah.models.shifts import Shift, ShiftStatus
from verandah.models.users import Role, User, UserStatus
from verandah.shifts.schemas import MAX_SHIFT_DURATION


@dataclass(frozen=True)
class PersonWithAccess:
    id: UUID
    display_name: str
    role: Role
    permissions: Sequence[Permission] = ()
    end_date: date | None = None


def list_people_with_access(caller: Caller, client_id: UUID) -> list[PersonWithAccess]:
    """Workers are listed only to someone who may see the visits that give them access."""
    own_link = check_permission(caller.viewer, client_id, None)
    client = db.session.get_one(Client, (caller.user.org_id, client_id))
    staff = set(list_team_coordinators(client.org_id, client.team_id))
    if Permission.VIEW_VISITS in own_link.permissions:
        staff.update(db.session.scalars(_select_rostered_staff(caller, client)))
    people = _list_linked_people(caller, client)
    people += [PersonWithAccess(user.id, user.display_name, user.role) for user in staff]
    return sorted(people, key=lambda person: person.display_name)


def _list_linked_people(caller: Caller, client: Client) -> list[PersonWithAccess]:
    rows = db.session.execute(
        select(User, ClientLink)
        .join_from(ClientLink, User)
        .where(
            ClientLink.org_id == client.org_id,
            ClientLink.client_id == client.id,
            is_link_active(caller.viewer.today),
            User.status == UserStatus.ACTIVE,
        )
    )
    return [
        PersonWithAccess(
            user.id, user.display_name, user.role, link.granted_permissions, link.end_date
        )
        for user, link in rows
    ]


def _select_rostered_staff(caller: Caller, client: Client) -> Select[User]:
    viewer = caller.viewer
    workers = select(Shift.worker_id).filter_by(org_id=client.org_id, client_id=client.id)
    # With OR in place of the union, PostgreSQL would read the client's whole history.
    worker_ids = union_all(
        workers.where(
            Shift.start_at > viewer.window_start - MAX_SHIFT_DURATION,
            Shift.start_at < viewer.window_end,
            Shift.end_at > viewer.window_start,
        ),
        workers.where(Shift.status == build_enum_literal(ShiftStatus.IN_PROGRESS)),
    )
    return select(User).where(
        User.org_id == client.org_id, User.id.in_(worker_ids), User.status == UserStatus.ACTIVE
    )
