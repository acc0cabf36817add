from typing import Any
from uuid import UUID

from marshmallow import ValidationError

from verandah.errors import InvalidInputError
from verandah.media.uploads import UploadBlueprint, accept_upload
from verandah.models.imports import ImportJob, ImportKind
from verandah.provider.authentication import ProviderCaller, require_api_key
from verandah.provider.imports import jobs
from verandah.provider.imports.schemas import (
    ImportJobSchema,
    ImportOptionsSchema,
    ImportUploadSchema,
    load_import_options,
)

blueprint = UploadBlueprint("imports", __name__)

_KINDS = ", ".join(repr(kind.value) for kind in ImportKind)


@blueprint.post(f"/provider/imports/<any({_KINDS}):kind>")
@require_api_key
@accept_upload
@blueprint.arguments(ImportUploadSchema, location="files", unknown=None)
@blueprint.response(202, ImportJobSchema)
def start_import(caller: ProviderCaller, upload: dict[str, Any], kind: str) -> ImportJob:
    """Queue a CSV or XLSX file for import."""
    options = ImportOptionsSchema().dump(upload)
    try:
        load_import_options(ImportKind(kind), options)
    except ValidationError as error:
        details = {"files": error.messages}
        raise InvalidInputError("request failed validation", details=details) from error
    return jobs.create_import_job(caller, ImportKind(kind), upload["file"], options)


@blueprint.get("/provider/imports/<uuid:import_id>")
@require_api_key
@blueprint.response(200, ImportJobSchema)
def get_import(caller: ProviderCaller, import_id: UUID) -> ImportJob:
    """Read an import's status, progress, counts and errors."""
    return jobs.get_import_job(caller.organisation.id, import_id)
