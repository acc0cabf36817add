"""Describes changes in the provider's terms: its field names, external ids and local times."""

from collections import Counter, defaultdict
from collections.abc import Iterable, Iterator, Sequence
from datetime import date, datetime
from itertools import chain
from typing import Any
from uuid import UUID

from sqlalchemy import select

from verandah.extensions import db
from verandah.models.clients import Client
from verandah.models.forms import FormTemplate
from verandah.models.teams import Team
from verandah.models.users import User
from verandah.provider.records.changes import Action, Change, Difference, Values, WriteContext
from verandah.provider.records.queries import match_any
from verandah.schemas import convert_to_camel_case

MAX_LISTED_CHANGE_COUNT = 1000

_ReferencedModel = type[Client | User | Team | FormTemplate]

# By stored name: the provider's field, and the model that it refers to.
_REFERENCES: dict[str, tuple[str, _ReferencedModel]] = {
    "client_id": ("client_external_id", Client),
    "worker_id": ("worker_external_id", User),
    "user_id": ("user_external_id", User),
    "team_id": ("team_external_id", Team),
    "team_ids": ("team_external_ids", Team),
    "form_template_ids": ("form_template_external_ids", FormTemplate),
}
# What stands for a record that has no external id.
_NAME_COLUMNS = {
    Client: Client.full_name,
    User: User.username,
    Team: Team.name,
    FormTemplate: FormTemplate.name,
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
        del listed_changes[MAX_LISTED_CHANGE_COUNT:]
        self._load_labels(_list_reported_values(listed_changes, changes))
        return {
            "dry_run": self._context.options.dry_run,
            "counts": {action.value: counts[action] for action in Action},
            "created_teams": [team.name for team in self._created_teams],
            "changes": [self._describe_change(change) for change in listed_changes],
            "differences": [
                self._describe_difference(change, difference)
                for change in changes
                for difference in change.differences
            ],
        }

    def _describe_change(self, change: Change[Any]) -> Values:
        return {
            "position": change.position,
            "external_id": change.external_id,
            "action": change.action.value,
            "values": self._describe_values(_get_listed_values(change)),
            "previous_values": self._describe_values(change.previous_values),
        }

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
            return self._labels[value]
        if isinstance(value, datetime):
            return value.astimezone(self._context.organisation.zone_info).isoformat()
        return value.isoformat() if isinstance(value, date) else value

    def _load_labels(self, values: Iterable[Values]) -> None:
        """Find the external id of every record that `values` refer to, in one query a model."""
        record_ids: dict[_ReferencedModel, set[UUID]] = defaultdict(set)
        for name, value in chain.from_iterable(item.items() for item in values):
            if name in _REFERENCES and value:
                record_ids[_REFERENCES[name][1]].update(
                    value if isinstance(value, list) else [value]
                )
        for model, model_ids in record_ids.items():
            rows = db.session.execute(
                select(model.id, model.external_id, _NAME_COLUMNS[model]).where(
                    model.org_id == self._context.organisation.id, match_any(model.id, model_ids)
                )
            )
            for record_id, external_id, name in rows:
                self._labels[record_id] = external_id or name


def _get_listed_values(change: Change[Any]) -> Values:
    if change.action is not Action.CANCELLED:
        return change.new_values
    # The provider sent no row, so the report has to say which shift this is.
    names = ("client_id", "worker_id", "start_at")
    return {name: getattr(change.stored, name) for name in names} | change.new_values


def _list_reported_values(
    listed_changes: Sequence[Change[Any]], changes: Sequence[Change[Any]]
) -> Iterator[Values]:
    for change in listed_changes:
        yield _get_listed_values(change)
        yield change.previous_values
    for change in changes:
        for difference in change.differences:
            yield {difference.field_name: difference.sent_value}
            yield {difference.field_name: difference.stored_value}
