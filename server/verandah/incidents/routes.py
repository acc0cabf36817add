"""Every action answers with the whole review."""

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
from verandah.models.users import COORDINATOR_ROLES
from verandah.openapi import Blueprint

blueprint = Blueprint("incidents", __name__)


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
@blueprint.response(200, IncidentReviewSchema)
def acknowledge_incident(caller: Caller, note_id: UUID) -> dict[str, Any]:
    """Tell the author that the incident was seen, and stop its escalation."""
    review = get_review(caller, note_id, lock=True)
    service.acknowledge_incident(caller, review)
    return describe_review(review)


@blueprint.put("/incidents/<uuid:note_id>/awareness")
@require_roles(COORDINATOR_ROLES)
@blueprint.arguments(AwarenessRequestSchema)
@blueprint.response(200, IncidentReviewSchema)
def record_incident_awareness(
    caller: Caller, body: dict[str, Any], note_id: UUID
) -> dict[str, Any]:
    """Record when the provider became aware. Deadlines count from this time."""
    review = get_review(caller, note_id, lock=True)
    service.record_awareness(caller, review, body["aware_at"])
    return describe_review(review)


@blueprint.post("/incidents/<uuid:note_id>/classifications")
@require_roles(COORDINATOR_ROLES)
@blueprint.arguments(ClassificationRequestSchema)
@blueprint.response(200, IncidentReviewSchema)
def add_incident_classification(
    caller: Caller, body: dict[str, Any], note_id: UUID
) -> dict[str, Any]:
    """Classify the incident under a reporting scheme. Sending it again is safe."""
    review = get_review(caller, note_id, lock=True)
    service.add_classification(caller, review, body)
    return describe_review(review)


@blueprint.delete("/incidents/<uuid:note_id>/classifications/<uuid:classification_id>")
@require_roles(COORDINATOR_ROLES)
@blueprint.response(200, IncidentReviewSchema)
def remove_incident_classification(
    caller: Caller, note_id: UUID, classification_id: UUID
) -> dict[str, Any]:
    """Remove a classification for which no notice is recorded."""
    review = get_review(caller, note_id, lock=True)
    service.remove_classification(review, classification_id)
    return describe_review(review)


@blueprint.put("/incidents/<uuid:note_id>/deadlines/<uuid:deadline_id>/notice")
@require_roles(COORDINATOR_ROLES)
@blueprint.arguments(RegulatorNoticeRequestSchema)
@blueprint.response(200, IncidentReviewSchema)
def record_regulator_notice(
    caller: Caller, body: dict[str, Any], note_id: UUID, deadline_id: UUID
) -> dict[str, Any]:
    """Record that the provider notified the regulator. Verandah itself notifies none."""
    review = get_review(caller, note_id, lock=True)
    service.record_notice(caller, review, deadline_id, body["notified_at"], body["reference"])
    return describe_review(review)


@blueprint.put("/incidents/<uuid:note_id>/closure")
@require_roles(COORDINATOR_ROLES)
@blueprint.arguments(ClosureRequestSchema)
@blueprint.response(200, IncidentReviewSchema)
def close_incident(caller: Caller, body: dict[str, Any], note_id: UUID) -> dict[str, Any]:
    """Close the review with an outcome. Every deadline must have a recorded notice."""
    review = get_review(caller, note_id, lock=True)
    service.close_incident(caller, review, body["outcome"])
    return describe_review(review)


@blueprint.delete("/incidents/<uuid:note_id>/closure")
@require_roles(COORDINATOR_ROLES)
@blueprint.response(200, IncidentReviewSchema)
def reopen_incident(caller: Caller, note_id: UUID) -> dict[str, Any]:
    """Open a closed review again."""
    review = get_review(caller, note_id, lock=True)
    service.reopen_incident(review)
    return describe_review(review)
