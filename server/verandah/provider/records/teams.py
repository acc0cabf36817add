from collections.abc import Sequence
from uuid import UUID

from sqlalchemy import Select, select

from verandah.audit import add_record
from verandah.extensions import db
from verandah.locks import acquire_lock
from verandah.models.teams import Team
from verandah.provider.records.changes import (
    Change,
    FieldError,
    ModelT,
    WriteContext,
    WriteProgress,
)
from verandah.provider.records.references import ReferenceIndex
from verandah.provider.records.schemas import TeamRecordSchema
from verandah.provider.records.writer import RecordWriter

# The team that an organisation starts with.
DEFAULT_TEAM_EXTERNAL_ID = "main"


class TeamWriter(RecordWriter[Team]):
    model = Team
    schema = TeamRecordSchema
    natural_key = ("name",)
    natural_key_field = "name"
    natural_key_description = "name"

    def select_stored(self, changes: Sequence[Change[Team]]) -> Select[Team]:
        return select(Team).where(Team.org_id == self.org_id)


class TeamMemberWriter(RecordWriter[ModelT]):
    """A writer of records that belong to teams."""

    def __init__(self, context: WriteContext) -> None:
        super().__init__(context)
        acquire_lock(self.org_id, Team.__tablename__)
        self._teams = ReferenceIndex(context, "team", Team, [Team.name])
        self._new_teams: list[Team] = []
        teams = db.session.scalars(select(Team).where(Team.org_id == self.org_id)).all()
        self.default_team_id = next(
            (
                team.id
                for team in teams
                if len(teams) == 1 or team.external_id == DEFAULT_TEAM_EXTERNAL_ID
            ),
            None,
        )

    def resolve_team(self, reference: str, field_name: str) -> UUID:
        if not self.context.options.accept_names:
            return self._teams.get_id(reference, field_name)
        if team_id := self._teams.find_id(reference, field_name):
            return team_id
        team = Team(org_id=self.org_id, name=reference)
        self._teams.add_name(reference, team.id)
        self._new_teams.append(team)
        return team.id

    def get_default_team_id(self, field_name: str) -> UUID:
        if self.default_team_id is None:
            raise FieldError(field_name, "A team is required: the organisation has several.")
        return self.default_team_id

    def list_created_teams(self) -> list[Team]:
        return self._new_teams

    def write_changes(self, changes: Sequence[Change[ModelT]], on_progress: WriteProgress) -> None:
        for team in self._new_teams:
            add_record(team)
        super().write_changes(changes, on_progress)
