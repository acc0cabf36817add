"""Describes changes in the provider's terms: its field names, external ids and local times."""

from collections import Counter
from collections.abc import Sequence
from datetime import date, datetime
from typing import Any
from uuid import UUID

from verandah.extensions import db
from verandah.models.clients import Client
from verandah.models.forms import FormTemplate
from verandah.models.teams import Team
from verandah.models.users import User
from verandah.provider.records.changes import Action, Change, Difference, Values, WriteContext
from verandah.provider.records.matching import get_external_id
from verandah.schemas import convert_to_camel_case

MAX_LISTED_CHANGE_COUNT = 1000

# By stored name: the provider's field, the model, and the column shown without an external id.
_REFERENCES: dict[str, tuple[str, type[Client | User | Team | FormTemplate], str]] = {
    "client_id": ("client_external_id", Client, "full_name"),
    "worker_id": ("worker_external_id", User, "username"),
    "user_id": ("user_external_id", User, "username"),
    "team_id": ("team_external_id", Team, "name"),
    "team_ids": ("team_external_ids", Team, "name"),
    "form_template_ids": ("form_template_external_ids", FormTemplate, "name"),
}


class ReportBuilder:
    def __init__(self, context: WriteContext, created_teams: Sequence[Team]) -> None:
        self._context = context
        self._created_teams = created_teams
        self._labels = {team.id: team.name for team in created_teams}

    def build_report(self, changes: Sequence[Change[Any]]) -> Values:
        """Return a JSON-serialisable result in the shape of `BatchResultSchema`."""
        counts = Counter(change.action for change in changes)
        listed_changes = [change for change in changes if change.new_values]
        # Cancellations are implicit, so they are the changes that most need to be seen.
        listed_changes.sort(key=lambda change: change.action is not Action.CANCELLED)
        return {
            "dry_run": self._context.options.dry_run,
            "counts": {action.value: counts[action] for action in Action},
            "created_teams": [team.name for team in self._created_teams],
            "changes": [
                self._describe_change(change) for change in listed_changes[:MAX_LISTED_CHANGE_COUNT]
            ],
            "differences": [
                self._describe_difference(change, difference)
                for change in changes
                for difference in change.differences
            ],
        }

    def _describe_change(self, change: Change[Any]) -> Values:
        values = change.new_values
        if change.action is Action.CANCELLED:
            # The provider sent no row, so the report has to say which shift this is.
            values = self._identify_omitted(change) | values
        return {
            "position": change.position,
            "external_id": change.external_id,
            "action": change.action.value,
            "values": self._describe_values(values),
            "previous_values": self._describe_values(change.previous_values),
        }

    def _identify_omitted(self, change: Change[Any]) -> Values:
        names = ("client_id", "worker_id", "start_at")
        return {name: getattr(change.stored, name) for name in names}

    def _describe_difference(self, change: Change[Any], difference: Difference) -> Values:
        name = difference.field_name
        return {
            "position": change.position,
            "external_id": change.external_id,
            "record_id": str(change.record_id),
            "field": self._get_field_name(name),
            "sent_value": self._describe_value(name, difference.sent_value),
            "stored_value": self._describe_value(name, difference.stored_value),
            "reason": difference.reason.value,
            "applied": difference.is_applied,
        }

    def _describe_values(self, values: Values) -> Values:
        return {
            self._get_field_name(name): self._describe_value(name, value)
            for name, value in values.items()
        }

    def _get_field_name(self, name: str) -> str:
        return convert_to_camel_case(_REFERENCES[name][0] if name in _REFERENCES else name)

    def _describe_value(self, name: str, value: Any) -> Any:
        if isinstance(value, dict):
            return self._describe_values(value)
        if isinstance(value, list):
            return [self._describe_value(name, item) for item in value]
        if isinstance(value, UUID):
            return self._get_label(name, value)
        if isinstance(value, datetime):
            return value.astimezone(self._context.organisation.zone_info).isoformat()
        return value.isoformat() if isinstance(value, date) else value

    def _get_label(self, name: str, record_id: UUID) -> str:
        if record_id not in self._labels:
            _, model, name_column = _REFERENCES[name]
            record = db.session.get_one(model, (self._context.organisation.id, record_id))
            self._labels[record_id] = get_external_id(record) or getattr(record, name_column)
        return self._labels[record_id]
