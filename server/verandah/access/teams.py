from uuid import UUID

from sqlalchemy import ColumnElement, Select, exists, or_, select
from sqlalchemy.orm import aliased

from verandah.access.viewer import Viewer, share_in_manifest
from verandah.extensions import db
from verandah.models.teams import Team, TeamMembership
from verandah.models.users import Role, User, UserStatus


def select_member_team_ids(viewer: Viewer) -> Select[UUID]:
    return select(TeamMembership.team_id).where(
        TeamMembership.org_id == viewer.org_id, TeamMembership.user_id == viewer.user_id
    )


def has_active_coordinator() -> ColumnElement[bool]:
    """Return a condition on the enclosing query's `Team`."""
    membership, coordinator = aliased(TeamMembership), aliased(User)
    return (
        exists()
        .where(
            membership.org_id == Team.org_id,
            membership.team_id == Team.id,
            coordinator.org_id == membership.org_id,
            coordinator.id == membership.user_id,
            coordinator.role == Role.COORDINATOR,
            coordinator.status == UserStatus.ACTIVE,
        )
        .correlate(Team)
    )


@share_in_manifest
def select_coordinated_team_ids(viewer: Viewer) -> Select[UUID]:
    """Select a coordinator's own teams, and every team without an active coordinator."""
    return select(Team.id).where(
        Team.org_id == viewer.org_id,
        or_(Team.id.in_(select_member_team_ids(viewer)), ~has_active_coordinator()),
    )


def select_active_coordinators(org_id: UUID) -> Select[User]:
    return select(User).where(
        User.org_id == org_id, User.role == Role.COORDINATOR, User.status == UserStatus.ACTIVE
    )


def list_team_coordinators(org_id: UUID, team_id: UUID) -> list[User]:
    """Return the team's active coordinators, or all of them if the team has none."""
    member_ids = select(TeamMembership.user_id).where(
        TeamMembership.org_id == org_id, TeamMembership.team_id == team_id
    )
    coordinators = select_active_coordinators(org_id)
    team_coordinators = list(db.session.scalars(coordinators.where(User.id.in_(member_ids))))
    return team_coordinators or list(db.session.scalars(coordinators))
