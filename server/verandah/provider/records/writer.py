"""The steps that every kind of record takes: resolve, match, compare, write."""

from collections.abc import Mapping, Sequence
from typing import Any, ClassVar, Generic

from sqlalchemy import Select, or_, select

from verandah.audit import add_record, update_record
from verandah.extensions import db
from verandah.locks import acquire_lock
from verandah.models.teams import Team
from verandah.provider.records.changes import (
    Change,
    DifferenceReason,
    FieldError,
    ModelT,
    RecordError,
    Values,
    WriteContext,
    WriteProgress,
)
from verandah.provider.records.matching import Key, build_key, match_by_external_id, match_by_key
from verandah.provider.records.queries import match_any
from verandah.provider.records.schemas import RecordSchema

WRITE_CHUNK_SIZE = 1000


class RecordWriter(Generic[ModelT]):
    """Creates or updates one kind of record. `plan_changes` only reads."""

    model: type[ModelT]
    schema: ClassVar[type[RecordSchema]]
    # The columns that identify a record without an external id. The first one is compared exactly.
    natural_key: ClassVar[tuple[str, ...]]
    # The sent field that an error about the natural key is reported on.
    natural_key_field: ClassVar[str]
    natural_key_description: ClassVar[str]
    is_natural_key_unique: ClassVar[bool] = False

    def __init__(self, context: WriteContext) -> None:
        self.context = context
        self.org_id = context.organisation.id
        self.errors: list[RecordError] = []
        # Two batches of one kind could otherwise both create the same record.
        acquire_lock(self.org_id, self.model.__tablename__)

    def plan_changes(self, records: Mapping[int, Values]) -> list[Change[ModelT]]:
        """Compare `records`, which are keyed by position, with the database. Fills `errors`."""
        changes: list[Change[ModelT]] = []
        for position, values in records.items():
            try:
                changes.append(Change(position, self.resolve_values(values)))
            except FieldError as error:
                self.errors.append(RecordError(position, error.field_name, error.message))
        stored = self.load_stored(changes)
        self.match_records(changes, stored)
        self._check_duplicates(changes, stored)
        changes += self.list_omitted(changes, stored)
        for change in changes:
            self.compare_values(change)
            try:
                self.check_change(change)
            except FieldError as error:
                self.add_error(change, error.field_name, error.message)
        return changes

    def write_changes(self, changes: Sequence[Change[ModelT]], on_progress: WriteProgress) -> None:
        pending = [change for change in changes if change.new_values]
        for start in range(0, len(pending), WRITE_CHUNK_SIZE):
            chunk = pending[start : start + WRITE_CHUNK_SIZE]
            self.write_chunk(chunk)
            db.session.flush()
            on_progress(start + len(chunk), len(pending))

    def resolve_values(self, values: Values) -> Values:
        """Return `values` with references replaced by ids, or raise `FieldError`."""
        return values

    def select_stored(self, changes: Sequence[Change[ModelT]]) -> Select[ModelT]:
        """Select every stored record that one of `changes` could match."""
        conditions = [
            match_any(getattr(self.model, name), (c.sent_values.get(name) for c in changes))
            for name in ("external_id", self.natural_key[0])
        ]
        return select(self.model).where(self.model.org_id == self.org_id, or_(*conditions))

    def load_stored(self, changes: Sequence[Change[ModelT]]) -> Sequence[ModelT]:
        """Lock the records, so that no edit in the app falls between comparing and writing."""
        query = self.select_stored(changes).order_by(self.model.id)
        return db.session.scalars(query.with_for_update(key_share=True)).all()

    def match_records(self, changes: Sequence[Change[ModelT]], stored: Sequence[ModelT]) -> None:
        match_by_external_id(changes, stored)
        keyed_records = ((self.get_stored_key(record), record) for record in stored)
        match_by_key(changes, keyed_records, self.get_sent_key, self.choose_record)

    def choose_record(self, change: Change[ModelT], candidates: list[ModelT]) -> ModelT | None:
        if len(candidates) == 1:
            return candidates[0]
        if change.external_id is None:
            self.add_error(
                change,
                self.natural_key_field,
                f"{len(candidates)} stored records have this {self.natural_key_description}; "
                "give the external id.",
            )
        return None

    def can_share_natural_key(self, change: Change[ModelT]) -> bool:
        """Return whether another record of the batch may have the same natural key."""
        return not self.is_natural_key_unique and "external_id" in change.sent_values

    def list_omitted(
        self, changes: Sequence[Change[ModelT]], stored: Sequence[ModelT]
    ) -> list[Change[ModelT]]:
        """Return changes to stored records that the batch does not mention."""
        return []

    def get_stored_value(self, record: ModelT, name: str) -> Any:
        return getattr(record, name)

    def compare_values(self, change: Change[ModelT]) -> None:
        if change.stored is None:
            change.new_values = change.sent_values
            return
        change.new_values, change.previous_values, change.differences = {}, {}, []
        for name, value in change.sent_values.items():
            stored_value = self.get_stored_value(change.stored, name)
            if value != stored_value:
                change.new_values[name] = value
                change.previous_values[name] = stored_value
        if change.new_values:
            self.protect_app_edits(change, change.stored)

    def protect_app_edits(self, change: Change[ModelT], record: ModelT) -> None:
        """Report, and by default drop, new values that would undo something done in the app."""

    def protect_contact_edit(self, change: Change[ModelT], field_names: tuple[str, ...]) -> None:
        change.report_differences(
            field_names,
            DifferenceReason.CONTACT_EDIT,
            is_applied=self.context.options.overwrite_app_edits,
        )

    def check_change(self, change: Change[ModelT]) -> None:
        """Add defaults to a new record, and raise `FieldError` if the change is not allowed."""

    def write_chunk(self, changes: Sequence[Change[ModelT]]) -> None:
        for change in changes:
            self.write_record(change, dict(change.new_values))

    def write_record(self, change: Change[ModelT], values: Values) -> ModelT:
        if change.stored is None:
            record = self.model(org_id=self.org_id, id=change.record_id, **values)
            add_record(record)
            return record
        if any(
            difference.reason is DifferenceReason.CONTACT_EDIT and difference.is_applied
            for difference in change.differences
        ):
            values["contact_edited_at"] = None
        update_record(change.stored, **values)
        return change.stored

    def list_created_teams(self) -> list[Team]:
        return []

    def get_sent_key(self, change: Change[ModelT]) -> Key:
        return build_key(change.sent_values.get(name) for name in self.natural_key)

    def get_stored_key(self, record: ModelT) -> Key:
        return build_key(getattr(record, name) for name in self.natural_key)

    def add_error(self, change: Change[ModelT], field_name: str, message: str) -> None:
        assert change.position is not None
        self.errors.append(RecordError(change.position, field_name, message))

    def _check_duplicates(
        self, changes: Sequence[Change[ModelT]], stored: Sequence[ModelT]
    ) -> None:
        description, label = self.natural_key_description, self.context.options.position_label
        unique_records = stored if self.is_natural_key_unique else []
        stored_by_key = {self.get_stored_key(record): record for record in unique_records}
        positions: dict[str | Key, int | None] = {}
        for change in changes:
            if external_id := change.sent_values.get("external_id"):
                position = positions.setdefault(external_id, change.position)
                if position != change.position:
                    message = f"{label} {position} has the same external id."
                    self.add_error(change, "external_id", message)
                    continue
            if self.can_share_natural_key(change):
                continue
            key = self.get_sent_key(change)
            position = positions.setdefault(key, change.position)
            if position != change.position:
                message = f"{label} {position} has the same {description}."
                self.add_error(change, self.natural_key_field, message)
            elif stored_by_key.get(key, change.stored) is not change.stored:
                message = f"A stored record with another external id has this {description}."
                self.add_error(change, self.natural_key_field, message)
