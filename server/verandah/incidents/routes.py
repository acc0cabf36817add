from collections.abc import Callable
from functools import wraps
from typing import Any
from uuid import UUID

from verandah.access.caller import Caller, require_roles
from verandah.incidents import service
from verandah.incidents.queries import describe_review, get_review, list_open_incidents
from verandah.incidents.schemas import (
    AwarenessRequestSchema,
    ClassificationRequestSchema,
    ClosureRequestSchema,
    IncidentReviewSchema,
    OpenIncidentsSchema,
    RegulatorNoticeRequestSchema,
)
from verandah.models.incidents import IncidentReview
from verandah.models.users import COORDINATOR_ROLES
from verandah.openapi import Blueprint

blueprint = Blueprint("incidents", __name__)


def _apply_to_review(action: Callable[..., None]) -> Any:
    """Pass the locked review of `note_id` to `action`, and answer with the whole review."""

    @blueprint.response(200, IncidentReviewSchema)
    @wraps(action)
    def call_action(caller: Caller, *args: Any, note_id: UUID, **kwargs: Any) -> dict[str, Any]:
        review = get_review(caller, note_id, lock=True)
        action(caller, review, *args, **kwargs)
        return describe_review(review)

    return call_action


@blueprint.get("/incidents/open")
@require_roles(COORDINATOR_ROLES)
@blueprint.response(200, OpenIncidentsSchema)
def list_open_incident_reviews(caller: Caller) -> dict[str, Any]:
    """List the 200 most urgent open incidents of the caller's teams."""
    return list_open_incidents(caller)


@blueprint.get("/incidents/<uuid:note_id>")
@require_roles(COORDINATOR_ROLES)
@blueprint.response(200, IncidentReviewSchema)
def get_incident_review(caller: Caller, note_id: UUID) -> dict[str, Any]:
    """Read an incident's report, classifications and deadlines."""
    return describe_review(get_review(caller, note_id))


@blueprint.put("/incidents/<uuid:note_id>/acknowledgement")
@require_roles(COORDINATOR_ROLES)
@_apply_to_review
def acknowledge_incident(caller: Caller, review: IncidentReview) -> None:
    """Tell the author that the incident was seen, and stop its escalation."""
    service.acknowledge_incident(caller, review)


@blueprint.put("/incidents/<uuid:note_id>/awareness")
@require_roles(COORDINATOR_ROLES)
@blueprint.arguments(AwarenessRequestSchema)
@_apply_to_review
def record_incident_awareness(caller: Caller, review: IncidentReview, body: dict[str, Any]) -> None:
    """Record when the provider became aware. Deadlines count from this time."""
    service.record_awareness(caller, review, body["aware_at"])


@blueprint.post("/incidents/<uuid:note_id>/classifications")
@require_roles(COORDINATOR_ROLES)
@blueprint.arguments(ClassificationRequestSchema)
@_apply_to_review
def add_incident_classification(
    caller: Caller, review: IncidentReview, body: dict[str, Any]
) -> None:
    """Classify the incident under a reporting scheme. Sending it again is safe."""
    service.add_classification(caller, review, body)


@blueprint.delete("/incidents/<uuid:note_id>/classifications/<uuid:classification_id>")
@require_roles(COORDINATOR_ROLES)
@_apply_to_review
def remove_incident_classification(
    caller: Caller, review: IncidentReview, classification_id: UUID
) -> None:
    """Remove a classification for which no notice is recorded."""
    service.remove_classification(review, classification_id)


@blueprint.put("/incidents/<uuid:note_id>/deadlines/<uuid:deadline_id>/notice")
@require_roles(COORDINATOR_ROLES)
@blueprint.arguments(RegulatorNoticeRequestSchema)
@_apply_to_review
def record_regulator_notice(
    caller: Caller, review: IncidentReview, body: dict[str, Any], deadline_id: UUID
) -> None:
    """Record that the provider notified the regulator. Verandah itself notifies none."""
    service.record_notice(caller, review, deadline_id, body["notified_at"], body["reference"])


@blueprint.put("/incidents/<uuid:note_id>/closure")
@require_roles(COORDINATOR_ROLES)
@blueprint.arguments(ClosureRequestSchema)
@_apply_to_review
def close_incident(caller: Caller, review: IncidentReview, body: dict[str, Any]) -> None:
    """Close the review with an outcome. Every deadline must have a recorded notice."""
    service.close_incident(caller, review, body["outcome"])


@blueprint.delete("/incidents/<uuid:note_id>/closure")
@require_roles(COORDINATOR_ROLES)
@_apply_to_review
def reopen_incident(caller: Caller, review: IncidentReview) -> None:
    """Open a closed review again."""
    service.reopen_incident(review)
