from collections.abc import Collection
from dataclasses import dataclass
from datetime import datetime
from typing import Any
from uuid import UUID

from sqlalchemy import select, tuple_

from verandah.audit import add_record, update_record
from verandah.errors import NotFoundError
from verandah.extensions import db
from verandah.models.forms import FormKind, FormTemplate, FormTemplateVersion

# A template's id and a version number.
VersionKey = tuple[UUID, int]


@dataclass(frozen=True)
class PublishResult:
    template: FormTemplate
    is_created: bool
    # False when the template already had this content and archive state.
    is_changed: bool


def publish_template(
    org_id: UUID,
    now: datetime,
    *,
    external_id: str,
    name: str,
    kind: FormKind,
    schema: dict[str, Any],
    is_archived: bool = False,
) -> PublishResult:
    """Create the template, or add a version if `name`, `kind` or `schema` differs from its latest.

    Those three must have been loaded by `FormTemplateContentSchema`.
    """
    template = db.session.scalar(
        select(FormTemplate)
        .where(FormTemplate.org_id == org_id, FormTemplate.external_id == external_id)
        .with_for_update(key_share=True)
        .execution_options(populate_existing=True)
    )
    values = {"name": name, "kind": kind, "is_archived": is_archived}
    if template is None:
        template = FormTemplate(org_id=org_id, external_id=external_id, version=1, **values)
        add_record(template)
        _add_version(template, schema, now)
        return PublishResult(template, is_created=True, is_changed=True)

    latest = get_template_version(org_id, template.id, template.version)
    if (latest.name, latest.kind, latest.schema) == (name, kind, schema):
        is_changed = update_record(template, is_archived=is_archived)
        return PublishResult(template, is_created=False, is_changed=is_changed)
    update_record(template, version=template.version + 1, **values)
    _add_version(template, schema, now)
    return PublishResult(template, is_created=False, is_changed=True)


def find_template_versions(
    org_id: UUID, version_keys: Collection[VersionKey]
) -> dict[VersionKey, FormTemplateVersion]:
    versions = db.session.scalars(
        select(FormTemplateVersion).where(
            FormTemplateVersion.org_id == org_id,
            tuple_(FormTemplateVersion.template_id, FormTemplateVersion.version).in_(version_keys),
        )
    )
    return {(version.template_id, version.version): version for version in versions}


def get_template_version(org_id: UUID, template_id: UUID, version: int) -> FormTemplateVersion:
    versions = find_template_versions(org_id, [(template_id, version)])
    if not versions:
        raise NotFoundError(f"template_id={template_id} version={version} not found")
    return versions[template_id, version]


def _add_version(template: FormTemplate, schema: dict[str, Any], now: datetime) -> None:
    add_record(
        FormTemplateVersion(
            org_id=template.org_id,
            template_id=template.id,
            version=template.version,
            name=template.name,
            kind=template.kind,
            schema=schema,
            published_at=now,
        )
    )
