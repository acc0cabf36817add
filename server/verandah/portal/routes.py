from typing import Any
from uuid import UUID

from verandah.access.caller import Caller, require_roles
from verandah.clients.schemas import ClientProfileSchema, EmergencyContactSchema
from verandah.models.clients import Client, EmergencyContact
from verandah.models.feedback import Feedback
from verandah.models.users import COORDINATOR_ROLES, PORTAL_ROLES
from verandah.openapi import Blueprint
from verandah.pagination import Page, PageQuerySchema
from verandah.portal import access_list, contacts, feedback, visits
from verandah.portal.schemas import (
    AccessListSchema,
    ClientContactDetailsSchema,
    EmergencyContactListSchema,
    EmergencyContactOrderSchema,
    EmergencyContactValuesSchema,
    FeedbackAcknowledgementSchema,
    FeedbackPageSchema,
    FeedbackQuerySchema,
    FeedbackSchema,
    NewFeedbackSchema,
    PastVisitPageSchema,
)

blueprint = Blueprint("portal", __name__)


@blueprint.get("/clients/<uuid:client_id>/past-visits")
@require_roles(PORTAL_ROLES)
@blueprint.arguments(PageQuerySchema, location="query")
@blueprint.response(200, PastVisitPageSchema)
def list_past_visits(
    caller: Caller, query: dict[str, Any], client_id: UUID
) -> Page[visits.PastVisit]:
    """List the visits that have started, newest first."""
    return visits.list_past_visits(caller, client_id, **query)


@blueprint.get("/clients/<uuid:client_id>/access")
@require_roles(PORTAL_ROLES)
@blueprint.response(200, AccessListSchema)
def list_people_with_access(caller: Caller, client_id: UUID) -> dict[str, Any]:
    """List the people who can currently read the client's information in the app."""
    return {"items": access_list.list_people_with_access(caller, client_id)}


@blueprint.patch("/clients/<uuid:client_id>/contact-details")
@require_roles(PORTAL_ROLES)
@blueprint.arguments(ClientContactDetailsSchema)
@blueprint.response(200, ClientProfileSchema)
def update_client_contact_details(caller: Caller, body: dict[str, Any], client_id: UUID) -> Client:
    """Change the phone number or email address that staff use to reach the client."""
    return contacts.update_contact_details(caller, client_id, body)


@blueprint.put("/clients/<uuid:client_id>/emergency-contacts/<uuid:contact_id>")
@require_roles(PORTAL_ROLES)
@blueprint.arguments(EmergencyContactValuesSchema)
@blueprint.response(200, EmergencyContactSchema)
def save_emergency_contact(
    caller: Caller, body: dict[str, str], client_id: UUID, contact_id: UUID
) -> EmergencyContact:
    """Add or change an emergency contact. The phone makes the id of a new one."""
    return contacts.save_emergency_contact(caller, client_id, contact_id, body)


@blueprint.delete("/clients/<uuid:client_id>/emergency-contacts/<uuid:contact_id>")
@require_roles(PORTAL_ROLES)
@blueprint.response(204)
def delete_emergency_contact(caller: Caller, client_id: UUID, contact_id: UUID) -> None:
    """Delete an emergency contact."""
    contacts.delete_emergency_contact(caller, client_id, contact_id)


@blueprint.put("/clients/<uuid:client_id>/emergency-contact-order")
@require_roles(PORTAL_ROLES)
@blueprint.arguments(EmergencyContactOrderSchema)
@blueprint.response(200, EmergencyContactListSchema)
def order_emergency_contacts(
    caller: Caller, body: dict[str, Any], client_id: UUID
) -> dict[str, Any]:
    """Set the order in which emergency contacts are called."""
    return {"items": contacts.order_emergency_contacts(caller, client_id, body["contact_ids"])}


@blueprint.post("/feedback")
@require_roles(PORTAL_ROLES)
@blueprint.arguments(NewFeedbackSchema)
@blueprint.response(201, FeedbackSchema)
def create_feedback(caller: Caller, body: dict[str, Any]) -> Feedback:
    """Send feedback or a complaint to the provider."""
    return feedback.create_feedback(caller, body)


@blueprint.get("/feedback")
@require_roles(PORTAL_ROLES | COORDINATOR_ROLES)
@blueprint.arguments(FeedbackQuerySchema, location="query")
@blueprint.response(200, FeedbackPageSchema)
def list_feedback(caller: Caller, query: dict[str, Any]) -> Page[Feedback]:
    """List a coordinator's teams' feedback, or the caller's own, newest first."""
    return feedback.list_feedback(caller, **query)


@blueprint.get("/feedback/<uuid:feedback_id>")
@require_roles(PORTAL_ROLES | COORDINATOR_ROLES)
@blueprint.response(200, FeedbackSchema)
def get_feedback(caller: Caller, feedback_id: UUID) -> Feedback:
    """Read one item of feedback."""
    return feedback.get_feedback(caller, feedback_id)


@blueprint.post("/feedback/<uuid:feedback_id>/acknowledge")
@require_roles(COORDINATOR_ROLES)
@blueprint.arguments(FeedbackAcknowledgementSchema)
@blueprint.response(200, FeedbackSchema)
def acknowledge_feedback(caller: Caller, body: dict[str, Any], feedback_id: UUID) -> Feedback:
    """Record that a coordinator has read the feedback, with any reply to its author."""
    return feedback.acknowledge_feedback(caller, feedback_id, body["reply"])
