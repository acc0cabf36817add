"""Opens a review for each incident that a phone sends, and applies its addenda."""

from collections.abc import Sequence
from uuid import UUID

from sqlalchemy import select

from verandah.access.caller import Caller
from verandah.audit import add_record, update_record
from verandah.extensions import db
from verandah.incidents.alerts import send_alerts
from verandah.models.incidents import IncidentReview
from verandah.models.notes import IncidentDetail, IncidentSeverity, Note, NoteType
from verandah.models.users import Role
from verandah.notes.service import store_notes
from verandah.push import PushContext, PushItem, Rejections

_ALERT_LEVELS = {IncidentSeverity.HIGH: 1, IncidentSeverity.CRITICAL: 2}


def receive_notes(context: PushContext, items: Sequence[PushItem]) -> Rejections:
    caller = context.caller
    stored_notes, rejections = store_notes(caller, items)
    incidents = [stored for stored in stored_notes if stored.note.type is NoteType.INCIDENT]
    reviews = _lock_reviews(
        caller, {stored.note.parent_note_id for stored in incidents if stored.note.parent_note_id}
    )

    alerted_reviews: dict[UUID, IncidentReview] = {}
    for stored in incidents:
        note, detail = stored.note, stored.incident
        if note.parent_note_id is not None:
            review = reviews[note.parent_note_id]
            needs_alert = detail is not None and _is_more_serious(detail, review)
            _apply_addendum(caller, review, detail, needs_alert=needs_alert)
        else:
            assert detail is not None, "the payload schema requires an original's detail"
            review = reviews[note.id] = _open_review(caller, note, detail)
            needs_alert = detail.reportable or detail.severity in _ALERT_LEVELS
        if needs_alert:
            alerted_reviews[review.id] = review

    send_alerts(caller.user.org_id, list(alerted_reviews.values()), caller.now)
    return rejections


def _lock_reviews(caller: Caller, note_ids: set[UUID]) -> dict[UUID, IncidentReview]:
    if not note_ids:
        return {}
    reviews = db.session.scalars(
        select(IncidentReview)
        .where(IncidentReview.org_id == caller.user.org_id, IncidentReview.id.in_(note_ids))
        .order_by(IncidentReview.id)
        .with_for_update(key_share=True)
    )
    return {review.id: review for review in reviews}


def _open_review(caller: Caller, note: Note, detail: IncidentDetail) -> IncidentReview:
    handover_summary = _get_handover_summary(detail)
    review = IncidentReview(
        org_id=note.org_id,
        id=note.id,
        client_id=note.client_id,
        author_id=note.author_id,
        # A phone whose clock runs fast must not postpone a deadline.
        submitted_at=min(note.submitted_at, caller.now),
        category=detail.category,
        severity=detail.severity,
        reportable=detail.reportable,
        handover_summary=handover_summary,
        handover_changed_at=caller.now if handover_summary else None,
    )
    add_record(review)
    return review


def _is_more_serious(detail: IncidentDetail, review: IncidentReview) -> bool:
    has_become_reportable = detail.reportable and not review.reportable
    is_more_severe = _ALERT_LEVELS.get(detail.severity, 0) > _ALERT_LEVELS.get(review.severity, 0)
    return has_become_reportable or is_more_severe


def _apply_addendum(
    caller: Caller, review: IncidentReview, detail: IncidentDetail | None, *, needs_alert: bool
) -> None:
    # New facts from a worker need a coordinator's attention, even after closure.
    if needs_alert or caller.user.role is Role.WORKER:
        update_record(review, closed_at=None, closed_by_id=None)
    if detail is None:
        return
    update_record(
        review, category=detail.category, severity=detail.severity, reportable=detail.reportable
    )
    if update_record(review, handover_summary=_get_handover_summary(detail)):
        update_record(review, handover_changed_at=caller.now)


def _get_handover_summary(detail: IncidentDetail) -> str | None:
    return (detail.handover_summary or "").strip() or None
