"""Timesheets and service logs: a row for each worker who has the shift or recorded work on it."""

from collections import defaultdict
from collections.abc import Iterator, Sequence
from dataclasses import dataclass, field
from datetime import date, datetime
from decimal import Decimal
from typing import Any
from uuid import UUID

from sqlalchemy import select

from verandah.models.clients import Client
from verandah.models.shift_evidence import ShiftConfirmation, TaskOutcome
from verandah.models.shifts import (
    ClockEvent,
    ClockEventKind,
    Shift,
    ShiftCorrection,
    ShiftReview,
    ShiftStatus,
)
from verandah.models.users import User
from verandah.provider.exports.scope import ExportScope, iterate_batches
from verandah.provider.exports.table import Export


@dataclass
class Evidence:
    """One worker's rows for one shift. Of several of a kind, the one that applies."""

    clock_in: Any = None
    clock_out: Any = None
    correction: Any = None
    confirmation: Any = None
    task_outcomes: dict[tuple[str, int], Any] = field(default_factory=dict)


@dataclass(frozen=True)
class WorkRecord:
    shift: Any
    local_date: date
    client: Any
    worker: Any
    review: Any
    evidence: Evidence

    @property
    def status(self) -> str:
        return str(self.shift.status) if self.worker.id == self.shift.worker_id else "reassigned"

    @property
    def start_at(self) -> datetime | None:
        correction, clock_in = self.evidence.correction, self.evidence.clock_in
        recorded_at = clock_in.occurred_at if clock_in else None
        return correction.clock_in_at if correction else recorded_at

    @property
    def end_at(self) -> datetime | None:
        correction, clock_out = self.evidence.correction, self.evidence.clock_out
        recorded_at = clock_out.occurred_at if clock_out else None
        return (correction.clock_out_at or recorded_at) if correction else recorded_at

    @property
    def hours(self) -> Decimal | None:
        return _calculate_hours(self.start_at, self.end_at)

    @property
    def rostered_hours(self) -> Decimal | None:
        return _calculate_hours(self.shift.start_at, self.shift.end_at)

    @property
    def outcome(self) -> str:
        confirmation = self.evidence.confirmation
        return str(confirmation.outcome) if confirmation else self.status

    @property
    def tasks_done(self) -> list[str]:
        return [task.task for task in self.evidence.task_outcomes.values() if task.is_done]

    @property
    def tasks_not_done(self) -> list[str]:
        tasks = self.evidence.task_outcomes.values()
        return [f"{task.task}: {task.reason}" for task in tasks if task.reason and not task.is_done]


def iterate_work_records(scope: ExportScope) -> Iterator[WorkRecord]:
    zone = scope.organisation.zone_info
    query = select(Shift.__table__).where(*scope.build_conditions(Shift, Shift.start_at))
    for shifts in iterate_batches(query.order_by(Shift.start_at, Shift.id)):
        shift_ids = [shift.id for shift in shifts]
        evidence = _find_evidence(scope, shifts)
        reviews = {row.shift_id: row for row in scope.list_rows(ShiftReview, "shift_id", shift_ids)}
        clients = scope.find_rows(Client, [shift.client_id for shift in shifts])
        workers = scope.find_rows(
            User, [key for by_worker in evidence.values() for key in by_worker]
        )
        for shift in shifts:
            for worker_id, worker_evidence in evidence[shift.id].items():
                yield WorkRecord(
                    shift=shift,
                    local_date=shift.start_at.astimezone(zone).date(),
                    client=clients[shift.client_id],
                    worker=workers[worker_id],
                    review=reviews.get(shift.id),
                    evidence=worker_evidence,
                )


def iterate_service_records(scope: ExportScope) -> Iterator[WorkRecord]:
    """Leave out shifts for which nothing has happened yet."""
    for record in iterate_work_records(scope):
        if record.shift.status is not ShiftStatus.SCHEDULED or record.start_at:
            yield record


def _find_evidence(scope: ExportScope, shifts: Sequence[Any]) -> dict[UUID, dict[UUID, Evidence]]:
    """Return evidence by shift id, then by worker id."""
    shift_ids = [shift.id for shift in shifts]
    evidence: dict[UUID, dict[UUID, Evidence]] = {
        shift.id: defaultdict(Evidence, {shift.worker_id: Evidence()} if shift.worker_id else {})
        for shift in shifts
    }

    def list_in_order(model: Any, time_column: str) -> list[Any]:
        rows = scope.list_rows(model, "shift_id", shift_ids)
        return sorted(rows, key=lambda row: getattr(row, time_column))

    # The earliest counted event applies; one that was not counted stands in if there is none.
    events = list_in_order(ClockEvent, "occurred_at")
    for event in sorted(events, key=lambda event: not event.is_counted):
        entry = evidence[event.shift_id][event.author_id]
        if event.kind is ClockEventKind.CLOCK_IN:
            entry.clock_in = entry.clock_in or event
        else:
            entry.clock_out = entry.clock_out or event
    for correction in list_in_order(ShiftCorrection, "created_at"):
        evidence[correction.shift_id][correction.worker_id].correction = correction
    for confirmation in list_in_order(ShiftConfirmation, "recorded_at"):
        evidence[confirmation.shift_id][confirmation.author_id].confirmation = confirmation
    for task in list_in_order(TaskOutcome, "recorded_at"):
        evidence[task.shift_id][task.author_id].task_outcomes[task.task, task.occurrence] = task
    return evidence


def _calculate_hours(start_at: datetime | None, end_at: datetime | None) -> Decimal | None:
    if start_at is None or end_at is None or end_at < start_at:
        return None
    return round(Decimal((end_at - start_at).total_seconds()) / 3600, 2)


TIMESHEETS = Export(
    iterate_work_records,
    {
        "date": "local_date",
        "worker_name": "worker.display_name",
        "worker_external_id": "worker.external_id",
        "client_name": "client.full_name",
        "shift_external_id": "shift.external_id",
        "status": "status",
        "rostered_start": "shift.start_at",
        "rostered_end": "shift.end_at",
        "recorded_start": "evidence.clock_in.occurred_at",
        "recorded_end": "evidence.clock_out.occurred_at",
        "corrected_start": "evidence.correction.clock_in_at",
        "corrected_end": "evidence.correction.clock_out_at",
        "correction_reason": "evidence.correction.reason",
        "rostered_hours": "rostered_hours",
        "hours": "hours",
        "km_to_client": "evidence.confirmation.travel_to_client_km",
        "km_with_client": "evidence.confirmation.travel_with_client_km",
        "clock_in_flag": "evidence.clock_in.location_flag",
        "clock_in_distance_m": "evidence.clock_in.distance_m",
        "clock_in_reason": "evidence.clock_in.reason",
        "clock_out_flag": "evidence.clock_out.location_flag",
        "clock_out_distance_m": "evidence.clock_out.distance_m",
        "clock_out_reason": "evidence.clock_out.reason",
        "review_status": "review.status",
        "review_reasons": "review.reasons",
        "shift_id": "shift.id",
    },
)

SERVICE_LOGS = Export(
    iterate_service_records,
    {
        "date": "local_date",
        "client_name": "client.full_name",
        "client_external_id": "client.external_id",
        "ndis_number": "client.ndis_number",
        "support_item": "shift.support_item",
        "worker_name": "worker.display_name",
        "shift_external_id": "shift.external_id",
        "status": "status",
        "start": "start_at",
        "end": "end_at",
        "hours": "hours",
        "rostered_hours": "rostered_hours",
        "km_to_client": "evidence.confirmation.travel_to_client_km",
        "km_with_client": "evidence.confirmation.travel_with_client_km",
        "outcome": "outcome",
        "tasks_done": "tasks_done",
        "tasks_not_done": "tasks_not_done",
        "confirmation": "evidence.confirmation.method",
        "confirmed_by": "evidence.confirmation.confirmer_name",
        "confirmer_role": "evidence.confirmation.confirmer_role",
        "confirmation_reason": "evidence.confirmation.reason",
        "cancelled_at": "shift.cancelled_at",
        "review_status": "review.status",
        "shift_id": "shift.id",
    },
)
