"""Loads the records that are attached to shifts."""

from collections import defaultdict
from collections.abc import Collection
from datetime import datetime
from typing import TypeVar
from uuid import UUID

from sqlalchemy import select
from sqlalchemy.orm import InstrumentedAttribute

from verandah.extensions import db
from verandah.models.shift_evidence import ShiftConfirmation, TaskOutcome, TimeCorrectionRequest
from verandah.models.shifts import ClockEvent, ShiftCorrection

RecordT = TypeVar(
    "RecordT", ClockEvent, ShiftCorrection, TaskOutcome, ShiftConfirmation, TimeCorrectionRequest
)


def group_by_shift(
    model: type[RecordT],
    time_column: InstrumentedAttribute[datetime],
    org_id: UUID,
    shift_ids: Collection[UUID],
) -> dict[UUID, list[RecordT]]:
    """Return each shift's rows of `model`, oldest first."""
    records: dict[UUID, list[RecordT]] = defaultdict(list)
    for record in db.session.scalars(
        select(model)
        .where(model.org_id == org_id, model.shift_id.in_(shift_ids))
        .order_by(time_column)
    ):
        records[record.shift_id].append(record)
    return records
