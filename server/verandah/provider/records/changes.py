"""What a batch of the provider's records would change, and what is wrong with it."""

from collections.abc import Callable
from dataclasses import dataclass, field
from datetime import date, datetime
from enum import StrEnum
from typing import Any, Generic, TypeVar
from uuid import UUID, uuid4

from verandah.models.base import TenantModel
from verandah.models.organisations import Organisation

ModelT = TypeVar("ModelT", bound=TenantModel)

Values = dict[str, Any]
# Receives the number of records written, and the number to write.
WriteProgress = Callable[[int, int], None]


@dataclass(frozen=True)
class WriteOptions:
    dry_run: bool = False
    overwrite_app_edits: bool = False
    # Lets a reference be an unambiguous name, and creates a team that is named but missing.
    accept_names: bool = False
    # What a message calls a record's position.
    position_label: str = "Record"
    # The first and last local date whose unstarted shifts are cancelled if the batch lacks them.
    replace_range: tuple[date, date] | None = None


@dataclass(frozen=True)
class WriteContext:
    organisation: Organisation
    now: datetime
    options: WriteOptions


class FieldError(Exception):
    def __init__(self, field_name: str, message: str) -> None:
        super().__init__(message)
        self.field_name = field_name
        self.message = message


@dataclass(frozen=True)
class RecordError:
    # The index in a batch, or the row number in a file.
    position: int
    field_name: str
    message: str


class Action(StrEnum):
    CREATED = "created"
    UPDATED = "updated"
    UNCHANGED = "unchanged"
    # A shift in the replace range that the batch no longer has.
    CANCELLED = "cancelled"


class DifferenceReason(StrEnum):
    CLOCK_EVIDENCE = "clock_evidence"
    APPROVED_CHANGE_REQUEST = "approved_change_request"
    CONTACT_EDIT = "contact_edit"
    DELETION_REQUEST = "deletion_request"


@dataclass(frozen=True)
class Difference:
    """A sent value that contradicts something done in the app."""

    field_name: str
    sent_value: Any
    stored_value: Any
    reason: DifferenceReason
    is_applied: bool


@dataclass(slots=True)
class Change(Generic[ModelT]):
    # None for a stored record that the batch omits.
    position: int | None
    sent_values: Values
    stored: ModelT | None = None
    new_record_id: UUID = field(default_factory=uuid4)
    # The values to write, and those that they replace.
    new_values: Values = field(default_factory=dict)
    previous_values: Values = field(default_factory=dict)
    differences: list[Difference] = field(default_factory=list)

    @property
    def record_id(self) -> UUID:
        return self.new_record_id if self.stored is None else self.stored.id

    @property
    def external_id(self) -> str | None:
        return self.sent_values.get("external_id") or getattr(self.stored, "external_id", None)

    @property
    def action(self) -> Action:
        if self.stored is None:
            return Action.CREATED
        if not self.new_values:
            return Action.UNCHANGED
        return Action.CANCELLED if self.position is None else Action.UPDATED

    def report_differences(
        self, field_names: tuple[str, ...], reason: DifferenceReason, *, is_applied: bool
    ) -> None:
        """Report those of `field_names` that would change; drop them unless `is_applied`."""
        for name in field_names:
            if name not in self.new_values:
                continue
            sent_value, stored_value = self.new_values[name], self.previous_values[name]
            self.differences.append(Difference(name, sent_value, stored_value, reason, is_applied))
            if not is_applied:
                del self.new_values[name], self.previous_values[name]
