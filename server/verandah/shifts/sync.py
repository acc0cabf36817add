from functools import partial
from typing import Any

from marshmallow import Schema
from sqlalchemy import Select, select

from verandah.access.shifts import select_working_set_shift_ids, select_working_set_shifts
from verandah.access.team_shifts import select_open_shift_reviews
from verandah.access.viewer import Viewer
from verandah.models.shift_evidence import (
    ShiftConfirmation,
    ShiftEvidence,
    TaskOutcome,
    TimeCorrectionRequest,
)
from verandah.models.shifts import ClockEvent, Shift, ShiftCorrection, ShiftReview
from verandah.models.users import COORDINATOR_ROLES, STAFF_ROLES
from verandah.push import PushHandler
from verandah.shifts.clock_events import get_shift_statuses, store_clock_events
from verandah.shifts.evidence_schemas import (
    ShiftConfirmationPayloadSchema,
    ShiftConfirmationSchema,
    ShiftCorrectionSchema,
    TaskOutcomePayloadSchema,
    TaskOutcomeSchema,
    TimeCorrectionRequestPayloadSchema,
    TimeCorrectionRequestSchema,
)
from verandah.shifts.outcomes import store_shift_evidence
from verandah.shifts.schemas import ClockEventPayloadSchema, ShiftReviewSchema, ShiftSchema
from verandah.working_set import SyncedCollection

# The Team tab's badge counts the synced reviews, and shows "99+" above 99.
SYNCED_REVIEW_COUNT = 100


def select_own_evidence(model: type[ShiftEvidence], viewer: Viewer) -> Select[Any]:
    return select(model).where(
        model.org_id == viewer.org_id,
        model.shift_id.in_(select_working_set_shift_ids(viewer)),
        model.author_id == viewer.user_id,
    )


def select_own_corrections(viewer: Viewer) -> Select[ShiftCorrection]:
    return select(ShiftCorrection).where(
        ShiftCorrection.org_id == viewer.org_id,
        ShiftCorrection.shift_id.in_(select_working_set_shift_ids(viewer)),
        ShiftCorrection.worker_id == viewer.user_id,
    )


def select_latest_open_reviews(viewer: Viewer) -> Select[ShiftReview]:
    return (
        select_open_shift_reviews(viewer)
        .order_by(ShiftReview.opened_at.desc(), ShiftReview.id.desc())
        .limit(SYNCED_REVIEW_COUNT)
    )


def _build_evidence_collection(
    name: str, model: type[ShiftEvidence], schema: Schema
) -> SyncedCollection:
    return SyncedCollection(name, STAFF_ROLES, model, schema, partial(select_own_evidence, model))


def _build_evidence_handler(entity: str, model: type[ShiftEvidence], schema: Schema) -> PushHandler:
    return PushHandler(entity, STAFF_ROLES, schema, model, partial(store_shift_evidence, model))


COLLECTIONS = [
    SyncedCollection("shifts", STAFF_ROLES, Shift, ShiftSchema(), select_working_set_shifts),
    _build_evidence_collection("taskOutcomes", TaskOutcome, TaskOutcomeSchema()),
    _build_evidence_collection("shiftConfirmations", ShiftConfirmation, ShiftConfirmationSchema()),
    _build_evidence_collection(
        "timeCorrectionRequests", TimeCorrectionRequest, TimeCorrectionRequestSchema()
    ),
    SyncedCollection(
        "shiftCorrections",
        STAFF_ROLES,
        ShiftCorrection,
        ShiftCorrectionSchema(),
        select_own_corrections,
        person_id_column=ShiftCorrection.coordinator_id,
    ),
    SyncedCollection(
        "shiftReviews",
        COORDINATOR_ROLES,
        ShiftReview,
        ShiftReviewSchema(),
        select_latest_open_reviews,
    ),
]

PUSH_HANDLERS = [
    PushHandler(
        "clock_event",
        STAFF_ROLES,
        ClockEventPayloadSchema(),
        ClockEvent,
        store_clock_events,
        get_shift_statuses,
    ),
    _build_evidence_handler("task_outcome", TaskOutcome, TaskOutcomePayloadSchema()),
    _build_evidence_handler(
        "shift_confirmation", ShiftConfirmation, ShiftConfirmationPayloadSchema()
    ),
    _build_evidence_handler(
        "time_correction_request", TimeCorrectionRequest, TimeCorrectionRequestPayloadSchema()
    ),
]
