from uuid import UUID

from sqlalchemy import Select, select, tuple_, union

from verandah.access.clients import select_visible_client_ids
from verandah.access.viewer import Viewer
from verandah.forms.schemas import (
    FormAddendumPayloadSchema,
    FormAddendumSchema,
    FormResponsePayloadSchema,
    FormResponseSchema,
    FormTemplateSchema,
    FormTemplateVersionSchema,
)
from verandah.forms.service import store_form_addenda, store_form_responses
from verandah.models.forms import FormAddendum, FormResponse, FormTemplate, FormTemplateVersion
from verandah.models.users import STAFF_ROLES
from verandah.push import PushHandler
from verandah.working_set import SyncedCollection


def select_templates(viewer: Viewer) -> Select[FormTemplate]:
    return select(FormTemplate).where(
        FormTemplate.org_id == viewer.org_id, ~FormTemplate.is_archived
    )


def select_responses(viewer: Viewer) -> Select[FormResponse]:
    """Select the viewer's own responses since the start of the window."""
    return select(FormResponse).where(
        FormResponse.org_id == viewer.org_id,
        FormResponse.author_id == viewer.user_id,
        FormResponse.submitted_at >= viewer.window_start,
        FormResponse.client_id.in_(select_visible_client_ids(viewer)),
    )


def select_template_versions(viewer: Viewer) -> Select[FormTemplateVersion]:
    """Select each template's latest version, and those that the cached responses pin."""
    version_keys = union(
        select_templates(viewer).with_only_columns(FormTemplate.id, FormTemplate.version),
        select_responses(viewer).with_only_columns(
            FormResponse.template_id, FormResponse.template_version
        ),
    )
    return select(FormTemplateVersion).where(
        FormTemplateVersion.org_id == viewer.org_id,
        tuple_(FormTemplateVersion.template_id, FormTemplateVersion.version).in_(version_keys),
    )


def select_addenda(viewer: Viewer) -> Select[FormAddendum]:
    response_ids: Select[UUID] = select_responses(viewer).with_only_columns(FormResponse.id)
    return select(FormAddendum).where(
        FormAddendum.org_id == viewer.org_id, FormAddendum.response_id.in_(response_ids)
    )


COLLECTIONS = [
    SyncedCollection(
        "formTemplates", STAFF_ROLES, FormTemplate, FormTemplateSchema(), select_templates
    ),
    SyncedCollection(
        "formTemplateVersions",
        STAFF_ROLES,
        FormTemplateVersion,
        FormTemplateVersionSchema(),
        select_template_versions,
    ),
    SyncedCollection(
        "formResponses", STAFF_ROLES, FormResponse, FormResponseSchema(), select_responses
    ),
    SyncedCollection(
        "formAddenda",
        STAFF_ROLES,
        FormAddendum,
        FormAddendumSchema(),
        select_addenda,
        person_id_column=FormAddendum.author_id,
    ),
]

PUSH_HANDLERS = [
    PushHandler(
        "form_response",
        STAFF_ROLES,
        FormResponsePayloadSchema(),
        FormResponse,
        store_form_responses,
    ),
    PushHandler(
        "form_addendum", STAFF_ROLES, FormAddendumPayloadSchema(), FormAddendum, store_form_addenda
    ),
]
