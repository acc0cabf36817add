from collections.abc import Sequence
from typing import Any
from uuid import UUID

from verandah.access.caller import Caller, require_roles
from verandah.audit import record_audit_event
from verandah.clients import service
from verandah.clients.schemas import ClientProfileSchema, ClientSchema, EmergencyContactSchema
from verandah.models.clients import EmergencyContact
from verandah.models.users import ALL_ROLES, STAFF_ROLES
from verandah.openapi import Blueprint

blueprint = Blueprint("clients", __name__)


@blueprint.get("/clients/<uuid:client_id>")
@require_roles(ALL_ROLES)
@blueprint.alt_response(200, schema={"anyOf": [ClientSchema, ClientProfileSchema]}, success=True)
def get_client(caller: Caller, client_id: UUID) -> Any:
    """Read one client. Clients and nominees receive the profile without staff fields."""
    client = service.get_client(caller, client_id)
    record_audit_event("read", client)
    schema = ClientSchema() if caller.user.role in STAFF_ROLES else ClientProfileSchema()
    return schema.dump(client)


@blueprint.get("/clients/<uuid:client_id>/emergency-contacts")
@require_roles(ALL_ROLES)
@blueprint.response(200, EmergencyContactSchema(many=True))
def list_emergency_contacts(caller: Caller, client_id: UUID) -> Sequence[EmergencyContact]:
    """List a client's emergency contacts, first to call first."""
    return service.list_emergency_contacts(service.get_client(caller, client_id))
