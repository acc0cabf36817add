from typing import Any
from uuid import UUID

from sqlalchemy.orm import selectinload

from verandah.access.caller import Caller
from verandah.access.clients import check_permission
from verandah.access.feedback import select_visible_feedback
from verandah.access.teams import list_team_coordinators
from verandah.audit import add_record, update_record
from verandah.errors import ConflictError, NotFoundError
from verandah.extensions import db
from verandah.idempotency import find_repeated_record
from verandah.models.feedback import Feedback, FeedbackKind
from verandah.models.notifications import NotificationKind
from verandah.notifications.service import create_notifications
from verandah.pagination import Page, PagePosition, fetch_page


def create_feedback(caller: Caller, values: dict[str, Any]) -> Feedback:
    """`values` is a loaded `NewFeedbackSchema`. A repeated call returns the stored feedback."""
    # No permission is needed: everyone with a link has the right to complain.
    link = check_permission(caller.viewer, values["client_id"], None)
    values = {**values, "author_id": caller.user.id}
    if stored_feedback := find_repeated_record(Feedback, link.org_id, values):
        return stored_feedback

    feedback = Feedback(**values, org_id=link.org_id, created_at=caller.now)
    add_record(feedback)
    db.session.flush()
    create_notifications(
        list_team_coordinators(feedback.org_id, feedback.client.team_id),
        NotificationKind.FEEDBACK_RECEIVED,
        record_id=feedback.id,
        client_id=feedback.client_id,
        send_email=feedback.kind is FeedbackKind.COMPLAINT,
    )
    return feedback


def list_feedback(
    caller: Caller, is_acknowledged: bool | None, cursor: PagePosition | None, limit: int
) -> Page[Feedback]:
    query = select_visible_feedback(caller.viewer).options(
        selectinload(Feedback.client), selectinload(Feedback.author)
    )
    if is_acknowledged is not None:
        has_time = Feedback.acknowledged_at.is_not(None)
        query = query.where(has_time if is_acknowledged else ~has_time)
    return fetch_page(query, Feedback.created_at, cursor=cursor, limit=limit)


def get_feedback(caller: Caller, feedback_id: UUID) -> Feedback:
    feedback = db.session.scalar(
        select_visible_feedback(caller.viewer).where(Feedback.id == feedback_id)
    )
    if feedback is None:
        raise NotFoundError(f"feedback_id={feedback_id} not found")
    return feedback


def acknowledge_feedback(caller: Caller, feedback_id: UUID, reply: str | None) -> Feedback:
    feedback = get_feedback(caller, feedback_id)
    db.session.refresh(feedback, with_for_update=True)
    if feedback.acknowledged_at is not None:
        raise ConflictError(
            f"feedback_id={feedback_id} is already acknowledged", code="feedback_acknowledged"
        )
    update_record(
        feedback,
        acknowledged_at=caller.now,
        acknowledged_by_id=caller.user.id,
        reply=(reply or "").strip() or None,
    )
    create_notifications(
        [feedback.author],
        NotificationKind.FEEDBACK_ANSWERED,
        record_id=feedback.id,
        client_id=feedback.client_id,
    )
    return feedback
