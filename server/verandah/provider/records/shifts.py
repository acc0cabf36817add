from collections.abc import Sequence
from datetime import datetime, time, timedelta
from functools import lru_cache
from typing import Any
from uuid import UUID

from sqlalchemy import ColumnElement, and_, or_, select

from verandah.extensions import db
from verandah.models.change_requests import ChangeRequest
from verandah.models.shifts import Shift, ShiftStatus
from verandah.notifications.hints import send_sync_hint
from verandah.provider.records.bulk import add_rows, update_records
from verandah.provider.records.changes import Change, Values, WriteContext, WriteProgress
from verandah.provider.records.client_details import ClientDetailWriter
from verandah.provider.records.matching import match_by_key
from verandah.provider.records.queries import check_deferred_constraints, match_any
from verandah.provider.records.references import (
    load_form_template_index,
    load_staff_index,
    normalise_name,
)
from verandah.provider.records.schemas import RosterStatus, ShiftRecordSchema
from verandah.provider.records.shift_protection import (
    load_approved_requests,
    protect_approved_requests,
    protect_clock_evidence,
    select_approved_requests,
)
from verandah.shifts.evidence import lock_shifts
from verandah.shifts.roster import (
    RosterChange,
    RosterEntry,
    build_roster_entry,
    notify_roster_changes,
)
from verandah.shifts.status import derive_shift_state, update_shift_states

_NEW_SHIFT_DEFAULTS: Values = {
    "external_id": None,
    "worker_id": None,
    "tasks": [],
    "support_item": None,
    "form_template_ids": [],
    "address": None,
    "site_lat": None,
    "site_lng": None,
}


class ShiftWriter(ClientDetailWriter[Shift]):
    """Plans without row locks and locks only shifts that change, so that clock-ins do not wait."""

    model = Shift
    schema = ShiftRecordSchema
    natural_key = ("start_at", "client_id", "worker_id")
    natural_key_field = "start_at"
    natural_key_description = "client, worker and start"

    def __init__(self, context: WriteContext) -> None:
        super().__init__(context)
        self._staff = load_staff_index(context)
        self._form_templates = load_form_template_index(context)
        self._approved_requests: dict[UUID, list[ChangeRequest]] = {}
        self._roster_changes: list[RosterChange] = []

    def resolve_values(self, values: Values) -> Values:
        values = super().resolve_values(values)
        if "worker_external_id" in values:
            reference = values.pop("worker_external_id")
            values["worker_id"] = (
                None if reference is None else self._staff.get_id(reference, "worker_external_id")
            )
        if "form_template_external_ids" in values:
            template_ids = (
                self._form_templates.get_id(reference, "form_template_external_ids")
                for reference in values.pop("form_template_external_ids")
            )
            values["form_template_ids"] = list(dict.fromkeys(template_ids))
        return values

    def load_stored(self, changes: Sequence[Change[Shift]]) -> Sequence[Shift]:
        starts = {change.sent_values["start_at"] for change in changes}
        moved_shift_ids = db.session.scalars(
            select_approved_requests(self.org_id)
            .where(match_any(ChangeRequest.original_start, starts))
            .with_only_columns(ChangeRequest.shift_id)
        )
        key_conditions = [
            match_any(Shift.start_at, starts),
            match_any(Shift.client_id, (change.sent_values["client_id"] for change in changes)),
        ]
        if all(change.external_id for change in changes):
            key_conditions.append(Shift.external_id.is_(None))
        conditions = [
            match_any(Shift.external_id, (change.external_id for change in changes)),
            and_(*key_conditions),
            match_any(Shift.id, moved_shift_ids),
            *self._build_replace_range_conditions(),
        ]
        shifts = db.session.scalars(
            select(Shift).where(Shift.org_id == self.org_id, or_(*conditions))
        ).all()
        self._approved_requests = load_approved_requests(self.org_id, (s.id for s in shifts))
        return shifts

    def match_records(self, changes: Sequence[Change[Shift]], stored: Sequence[Shift]) -> None:
        super().match_records(changes, stored)
        # A roster without ids can still hold the start that a shift had before a change request.
        keyed_shifts = (
            ((request.original_start, shift.client_id, shift.worker_id), shift)
            for shift in stored
            for request in self._approved_requests.get(shift.id, [])
        )
        match_by_key(changes, keyed_shifts, self.get_sent_key, self.choose_record)

    def choose_record(self, change: Change[Shift], candidates: list[Shift]) -> Shift:
        """Choose the most similar shift: a client can have two vacant shifts at one time."""

        def count_differences(shift: Shift) -> int:
            sent_items = change.sent_values.items()
            return sum(self.get_stored_value(shift, name) != value for name, value in sent_items)

        return candidates[0] if len(candidates) == 1 else min(candidates, key=count_differences)

    def can_share_natural_key(self, change: Change[Shift]) -> bool:
        return (
            super().can_share_natural_key(change)
            or change.sent_values.get("worker_id") is None
            or change.sent_values["status"] is RosterStatus.CANCELLED
        )

    def list_omitted(
        self, changes: Sequence[Change[Shift]], stored: Sequence[Shift]
    ) -> list[Change[Shift]]:
        replace_range = self._get_replace_range()
        if replace_range is None:
            return []
        start, end = replace_range
        sent_ids = {change.record_id for change in changes}
        return [
            Change(None, {"status": RosterStatus.CANCELLED}, shift)
            for shift in sorted(stored, key=lambda shift: shift.start_at)
            if shift.id not in sent_ids
            and start <= shift.start_at <= end
            and not shift.cancelled_at
        ]

    def get_stored_value(self, record: Shift, name: str) -> Any:
        if name == "status":
            return RosterStatus.CANCELLED if record.cancelled_at else RosterStatus.SCHEDULED
        return getattr(record, name)

    def compare_values(self, change: Change[Shift]) -> None:
        values = change.sent_values
        if change.stored is not None and "address" in values and "site_lat" not in values:
            address, stored_address = values["address"] or "", change.stored.address or ""
            if normalise_name(address) != normalise_name(stored_address):
                # The previous outing's coordinates would flag a clock-in at the new address.
                values.update(site_lat=None, site_lng=None)
        super().compare_values(change)

    def protect_app_edits(self, change: Change[Shift], record: Shift) -> None:
        protect_clock_evidence(change, record)
        protect_approved_requests(
            change,
            record,
            self._approved_requests.get(record.id, []),
            overwrite=self.context.options.overwrite_app_edits,
        )

    def write_changes(self, changes: Sequence[Change[Shift]], on_progress: WriteProgress) -> None:
        # Locks last until the commit, so the shifts that workers are clocking go last.
        def get_distance_from_now(change: Change[Shift]) -> timedelta:
            if change.stored is None:
                return timedelta.max
            return abs(change.stored.start_at - self.context.now)

        super().write_changes(sorted(changes, key=get_distance_from_now, reverse=True), on_progress)
        notify_roster_changes(self.context.organisation, self._roster_changes, self.context.now)

    def write_chunk(self, changes: Sequence[Change[Shift]]) -> None:
        if creations := [change for change in changes if change.stored is None]:
            self._create_shifts(creations)
        if updates := [change for change in changes if change.stored is not None]:
            self._update_shifts(updates)
        check_deferred_constraints()

    def _create_shifts(self, changes: Sequence[Change[Shift]]) -> None:
        # Building an ORM object for each row would double the time that writing takes.
        rows: list[Values] = []
        for change in changes:
            row = _NEW_SHIFT_DEFAULTS | self._build_column_values(change)
            status = _derive_new_status(row["start_at"], row["cancelled_at"], self.context.now)
            rows.append(row | {"org_id": self.org_id, "id": change.record_id, "status": status})
            entry = RosterEntry(
                shift_id=change.record_id,
                worker_id=row["worker_id"],
                client_id=row["client_id"],
                start_at=row["start_at"],
                end_at=row["end_at"],
                is_cancelled=status is ShiftStatus.CANCELLED,
            )
            self._roster_changes.append(RosterChange(None, entry))
        add_rows(Shift, rows)
        self._send_sync_hint([(row["worker_id"], row["client_id"]) for row in rows])

    def _update_shifts(self, changes: Sequence[Change[Shift]]) -> None:
        locked_shifts = lock_shifts(self.org_id, [change.record_id for change in changes])
        self._approved_requests = load_approved_requests(self.org_id, locked_shifts)
        # A worker may have clocked in, or a request been approved, since the plan was made.
        for change in changes:
            self.compare_values(change)
        updates = [
            (locked_shifts[change.record_id], self._build_column_values(change))
            for change in changes
            if change.new_values
        ]
        if not updates:
            return
        shifts = [shift for shift, _ in updates]
        previous_entries = [build_roster_entry(shift) for shift in shifts]
        # A reassigned shift concerns its previous worker and client as well as the new ones.
        assignments = [(shift.worker_id, shift.client_id) for shift in shifts]
        update_records(updates)
        self._send_sync_hint(assignments + [(shift.worker_id, shift.client_id) for shift in shifts])
        update_shift_states(self.org_id, shifts, self.context.now)
        self._roster_changes += map(RosterChange, previous_entries, map(build_roster_entry, shifts))

    def _send_sync_hint(self, assignments: Sequence[tuple[UUID | None, UUID]]) -> None:
        send_sync_hint(
            self.org_id,
            user_ids=[worker_id for worker_id, _ in assignments if worker_id],
            client_ids=[client_id for _, client_id in assignments],
        )

    def _build_column_values(self, change: Change[Shift]) -> Values:
        values = dict(change.new_values)
        if status := values.pop("status", None):
            values["cancelled_at"] = self.context.now if status is RosterStatus.CANCELLED else None
        return values

    def _get_replace_range(self) -> tuple[datetime, datetime] | None:
        if self.context.options.replace_range is None:
            return None
        first_date, last_date = self.context.options.replace_range
        zone_info = self.context.organisation.zone_info
        return (
            datetime.combine(first_date, time.min, zone_info),
            datetime.combine(last_date, time.max, zone_info),
        )

    def _build_replace_range_conditions(self) -> list[ColumnElement[bool]]:
        replace_range = self._get_replace_range()
        return [Shift.start_at.between(*replace_range)] if replace_range else []


@lru_cache(maxsize=4096)
def _derive_new_status(
    start_at: datetime, cancelled_at: datetime | None, now: datetime
) -> ShiftStatus:
    shift = Shift(start_at=start_at, cancelled_at=cancelled_at)
    return ShiftStatus(derive_shift_state(shift, [], [], now)["status"])
