from typing import Any
from uuid import UUID

from verandah.access.caller import Caller, require_roles
from verandah.errors import NotFoundError
from verandah.forms import history, templates
from verandah.forms.schemas import (
    MAX_TEMPLATE_VERSION,
    FormResponseDetailSchema,
    FormResponsePageSchema,
    FormResponseQuerySchema,
    FormTemplateVersionSchema,
)
from verandah.models.forms import FormTemplateVersion
from verandah.models.users import STAFF_ROLES
from verandah.openapi import Blueprint
from verandah.pagination import Page

blueprint = Blueprint("forms", __name__)


@blueprint.get("/clients/<uuid:client_id>/form-responses")
@require_roles(STAFF_ROLES)
@blueprint.arguments(FormResponseQuerySchema, location="query")
@blueprint.response(200, FormResponsePageSchema)
def list_client_form_responses(
    caller: Caller, query: dict[str, Any], client_id: UUID
) -> Page[dict[str, Any]]:
    """List a client's responses, newest first: a worker's own, or all for a coordinator."""
    return history.list_form_responses(caller, client_id, **query)


@blueprint.get("/form-responses/<uuid:response_id>")
@require_roles(STAFF_ROLES)
@blueprint.response(200, FormResponseDetailSchema)
def get_form_response(caller: Caller, response_id: UUID) -> dict[str, Any]:
    """Read one response with its template version and addenda."""
    return history.get_form_response_detail(caller, response_id)


@blueprint.get("/form-templates/<uuid:template_id>/versions/<int:version>")
@require_roles(STAFF_ROLES)
@blueprint.response(200, FormTemplateVersionSchema)
def get_form_template_version(
    caller: Caller, template_id: UUID, version: int
) -> FormTemplateVersion:
    """Read any published version of a template."""
    if version > MAX_TEMPLATE_VERSION:
        raise NotFoundError(f"template_id={template_id} version={version} not found")
    return templates.get_template_version(caller.user.org_id, template_id, version)
