"""The users whose phones or screens can hold a client's records."""

from collections.abc import Collection
from datetime import datetime, timedelta
from uuid import UUID

from sqlalchemy import CompoundSelect, Select, exists, or_, select, union_all

from verandah.access.teams import has_active_coordinator, select_active_coordinators
from verandah.access.viewer import WORKING_SET_DAYS
from verandah.models.clients import Client, ClientLink
from verandah.models.shifts import Shift
from verandah.models.teams import Team, TeamMembership
from verandah.models.users import User

# The working set is bounded by local midnights, so one more day covers it in any time zone.
_SHIFT_RANGE = timedelta(days=WORKING_SET_DAYS + 1)


def select_client_staff_ids(
    org_id: UUID, client_ids: Collection[UUID], now: datetime
) -> CompoundSelect[UUID | None]:
    """Select the workers rostered with the clients around `now`, and the teams' coordinators."""
    team_ids = select(Client.team_id).where(Client.org_id == org_id, Client.id.in_(client_ids))
    member_ids = select(TeamMembership.user_id).where(
        TeamMembership.org_id == org_id, TeamMembership.team_id.in_(team_ids)
    )
    has_uncoordinated_team = exists().where(
        Team.org_id == org_id, Team.id.in_(team_ids), ~has_active_coordinator()
    )
    return union_all(
        select(Shift.worker_id).where(
            Shift.org_id == org_id,
            Shift.client_id.in_(client_ids),
            Shift.start_at.between(now - _SHIFT_RANGE, now + _SHIFT_RANGE),
        ),
        select_active_coordinators(org_id)
        .with_only_columns(User.id)
        .where(or_(User.id.in_(member_ids), has_uncoordinated_team)),
    )


def select_linked_user_ids(org_id: UUID, client_ids: Collection[UUID]) -> Select[UUID]:
    return select(ClientLink.user_id).where(
        ClientLink.org_id == org_id, ClientLink.client_id.in_(client_ids)
    )
