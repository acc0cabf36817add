"""Conversation membership, which follows teams and client links."""

from collections.abc import Collection
from datetime import date
from uuid import UUID

from sqlalchemy import ColumnElement, CompoundSelect, Select, exists, or_, select, union_all
from sqlalchemy.orm import aliased

from verandah.access.clients import (
    select_coordinated_client_ids,
    select_linked_client_ids,
    select_permitted_user_ids,
)
from verandah.access.teams import (
    has_active_coordinator,
    select_coordinated_team_ids,
    select_member_team_ids,
)
from verandah.access.viewer import Viewer
from verandah.extensions import db
from verandah.models.clients import Client, Permission
from verandah.models.messages import Conversation, ConversationKind
from verandah.models.teams import Team, TeamMembership
from verandah.models.users import PORTAL_ROLES, STAFF_ROLES, Role, User, UserStatus


def select_direct_conversation_ids(viewer: Viewer) -> Select[UUID]:
    direct = aliased(Conversation)
    return select(direct.id).where(
        direct.org_id == viewer.org_id,
        or_(direct.first_user_id == viewer.user_id, direct.second_user_id == viewer.user_id),
    )


def select_visible_conversation_ids(viewer: Viewer) -> Select[UUID] | CompoundSelect[UUID]:
    """A team's or client's conversation has the id of that team or client."""
    if viewer.role in PORTAL_ROLES:
        return select_linked_client_ids(viewer, Permission.SEND_MESSAGES)
    if viewer.role is Role.COORDINATOR:
        return union_all(
            select_direct_conversation_ids(viewer),
            select_coordinated_team_ids(viewer),
            select_coordinated_client_ids(viewer),
        )
    return union_all(select_direct_conversation_ids(viewer), select_member_team_ids(viewer))


def select_visible_conversations(viewer: Viewer) -> Select[Conversation]:
    """Select the conversations that the viewer may read and write."""
    return select(Conversation).where(
        Conversation.org_id == viewer.org_id,
        Conversation.id.in_(select_visible_conversation_ids(viewer)),
    )


def find_visible_conversation_ids(viewer: Viewer, conversation_ids: Collection[UUID]) -> set[UUID]:
    visible_ids = select_visible_conversations(viewer).with_only_columns(Conversation.id)
    return set(db.session.scalars(visible_ids.where(Conversation.id.in_(conversation_ids))))


def select_members(conversation: Conversation, today: date | ColumnElement[date]) -> Select[User]:
    """Select the active users who can see `conversation`: the inverse of the rules above."""
    org_id = conversation.org_id
    if conversation.kind is ConversationKind.DIRECT:
        user_ids = [conversation.first_user_id, conversation.second_user_id]
        is_member = User.role.in_(STAFF_ROLES) & User.id.in_(user_ids)
    elif conversation.kind is ConversationKind.TEAM:
        is_team_staff = User.role.in_(STAFF_ROLES) & _is_in_team(org_id, conversation.id)
        is_member = is_team_staff | _is_coordinator_of(org_id, conversation.id)
    else:
        team_id = select(Client.team_id).filter_by(org_id=org_id, id=conversation.id)
        linked_user_ids = select_permitted_user_ids(
            org_id, conversation.id, Permission.SEND_MESSAGES, today
        )
        is_linked = User.role.in_(PORTAL_ROLES) & User.id.in_(linked_user_ids)
        is_member = is_linked | _is_coordinator_of(org_id, team_id.scalar_subquery())
    return select(User).where(User.org_id == org_id, User.status == UserStatus.ACTIVE, is_member)


def select_direct_recipients(viewer: Viewer) -> Select[User]:
    """Select the staff with whom the viewer may start a conversation.

    A worker may write to teammates and coordinators, so a coordinator may write to all staff.
    """
    staff = select(User).where(
        User.org_id == viewer.org_id,
        User.id != viewer.user_id,
        User.role.in_(STAFF_ROLES),
        User.status == UserStatus.ACTIVE,
    )
    if viewer.role is Role.COORDINATOR:
        return staff
    teammate = aliased(TeamMembership)
    teammate_ids = select(teammate.user_id).where(
        teammate.org_id == viewer.org_id, teammate.team_id.in_(select_member_team_ids(viewer))
    )
    return staff.where(or_(User.role == Role.COORDINATOR, User.id.in_(teammate_ids)))


def _is_in_team(org_id: UUID, team_id: UUID | ColumnElement[UUID]) -> ColumnElement[bool]:
    return User.id.in_(select(TeamMembership.user_id).filter_by(org_id=org_id, team_id=team_id))


def _is_coordinator_of(org_id: UUID, team_id: UUID | ColumnElement[UUID]) -> ColumnElement[bool]:
    has_no_coordinator = exists().where(
        Team.org_id == org_id, Team.id == team_id, ~has_active_coordinator()
    )
    return (User.role == Role.COORDINATOR) & (_is_in_team(org_id, team_id) | has_no_coordinator)
