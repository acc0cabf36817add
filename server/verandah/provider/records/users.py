from collections import defaultdict
from collections.abc import Sequence
from typing import Any
from uuid import UUID

from sqlalchemy import select

from verandah.audit import add_record, record_audit_event
from verandah.auth.accounts import delete_password_codes, disable_user
from verandah.extensions import db
from verandah.models.teams import TeamMembership
from verandah.models.users import STAFF_ROLES, User, UserStatus, normalise_identifier
from verandah.provider.records.changes import Change, DifferenceReason, FieldError, Values
from verandah.provider.records.queries import match_any
from verandah.provider.records.schemas import UserRecordSchema
from verandah.provider.records.teams import TeamMemberWriter


class UserWriter(TeamMemberWriter[User]):
    model = User
    schema = UserRecordSchema
    natural_key = ("username",)
    natural_key_field = "username"
    natural_key_description = "username"
    is_natural_key_unique = True

    def resolve_values(self, values: Values) -> Values:
        values["username"] = normalise_identifier(values["username"])
        references = values.pop("team_external_ids", None)
        # A client or nominee reaches a team through a linked client.
        if references is not None and values["role"] in STAFF_ROLES:
            team_ids = {self.resolve_team(name, "team_external_ids") for name in references}
            values["team_ids"] = sorted(team_ids)
        return values

    def load_stored(self, changes: Sequence[Change[User]]) -> Sequence[User]:
        users = super().load_stored(changes)
        self._memberships: dict[UUID, dict[UUID, TeamMembership]] = defaultdict(dict)
        for membership in db.session.scalars(
            select(TeamMembership).where(
                TeamMembership.org_id == self.org_id,
                match_any(TeamMembership.user_id, (user.id for user in users)),
            )
        ):
            self._memberships[membership.user_id][membership.team_id] = membership
        return users

    def get_stored_value(self, record: User, name: str) -> Any:
        return sorted(self._memberships[record.id]) if name == "team_ids" else getattr(record, name)

    def protect_app_edits(self, change: Change[User], record: User) -> None:
        if record.deletion_fulfilled_at is not None:
            field_names = tuple(change.new_values)
            reason = DifferenceReason.DELETION_REQUEST
            change.report_differences(field_names, reason, is_applied=False)
        elif record.contact_edited_at is not None:
            self.protect_contact_edit(change, ("phone", "email"))

    def check_change(self, change: Change[User]) -> None:
        is_staff = change.sent_values["role"] in STAFF_ROLES
        if change.stored is None:
            if is_staff and self.default_team_id is not None:
                change.new_values.setdefault("team_ids", [self.default_team_id])
        elif is_staff != (change.stored.role in STAFF_ROLES):
            # The account would keep the shifts, links and conversations of its previous role.
            raise FieldError(
                "role",
                f"The stored role is {change.stored.role}, and an account cannot change between "
                "staff and client or nominee; create a separate account.",
            )

    def write_record(self, change: Change[User], values: Values) -> User:
        team_ids = values.pop("team_ids", None)
        if change.stored is not None:
            if values.get("status") is UserStatus.DISABLED:
                disable_user(change.stored, self.context.now)
            if change.previous_values.get("email"):
                # A code that went to the previous address must stop working.
                delete_password_codes(change.stored)
        user = super().write_record(change, values)
        if team_ids is not None:
            self._set_teams(user, team_ids)
        return user

    def _set_teams(self, user: User, team_ids: Sequence[UUID]) -> None:
        memberships = self._memberships[user.id]
        for team_id in team_ids:
            if team_id not in memberships:
                add_record(TeamMembership(org_id=self.org_id, team_id=team_id, user_id=user.id))
        for team_id, membership in memberships.items():
            if team_id not in team_ids:
                previous_values = {"team_id": team_id, "user_id": user.id}
                record_audit_event("delete", membership, previous_values=previous_values)
                db.session.delete(membership)
