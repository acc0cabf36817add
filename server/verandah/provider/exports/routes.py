from collections.abc import Iterator
from tempfile import TemporaryFile
from typing import Any
from uuid import UUID

from flask import Response, send_file, stream_with_context

from verandah.database import set_organisation
from verandah.openapi import Blueprint
from verandah.provider.authentication import ProviderCaller, require_api_key
from verandah.provider.exports import feed, service
from verandah.provider.exports.schemas import (
    ArchiveQuerySchema,
    ExportQuerySchema,
    FeedPageSchema,
    FeedQuerySchema,
    ProviderMediaUrlSchema,
)
from verandah.provider.exports.scope import ExportScope
from verandah.provider.exports.table import iterate_csv, write_xlsx

XLSX_MIME = "application/vnd.openxmlformats-officedocument.spreadsheetml.sheet"
ZIP_MIME = "application/zip"

blueprint = Blueprint("exports", __name__)


def describe_download(*mimes: str) -> dict[str, Any]:
    content = {mime: {"schema": {"type": "string", "format": "binary"}} for mime in mimes}
    return {"200": {"description": "The file.", "content": content}}


@blueprint.get("/provider/changes")
@require_api_key
@blueprint.arguments(FeedQuerySchema, location="query")
@blueprint.response(200, FeedPageSchema)
def read_changes(caller: ProviderCaller, query: dict[str, Any]) -> dict[str, Any]:
    """Read what the app produced since `cursor`. Keep `nextCursor` for the next call."""
    return feed.read_changes(ExportScope(caller.organisation), **query)


@blueprint.get("/provider/media/<uuid:media_id>/url")
@require_api_key
@blueprint.response(200, ProviderMediaUrlSchema)
def create_provider_media_url(caller: ProviderCaller, media_id: UUID) -> dict[str, str]:
    """Get a short-lived download address for a `media_item` of the feed."""
    return {"url": service.create_media_url(caller.organisation, media_id, caller.now)}


@blueprint.get(
    "/provider/exports/<kind>",
    parameters=[{"name": "kind", "in": "path", "schema": {"enum": list(service.EXPORTS)}}],
)
@require_api_key
@blueprint.arguments(ExportQuerySchema, location="query", unknown=None)
@blueprint.doc(responses=describe_download("text/csv", XLSX_MIME))
def download_export(caller: ProviderCaller, query: dict[str, Any], kind: str) -> Response:
    """Download a report for a range of local dates, both inclusive."""
    export_format = query.pop("format")
    rows = service.start_export(caller.organisation, kind, **query)
    file_name = f"{kind}-{query['from_date']}-to-{query['to_date']}.{export_format}"
    if export_format is service.ExportFormat.XLSX:
        file = TemporaryFile()  # noqa: SIM115 (the response closes it)
        write_xlsx(rows, file)
        file.seek(0)
        return send_file(file, XLSX_MIME, as_attachment=True, download_name=file_name)

    def stream_csv() -> Iterator[bytes]:
        # The request's session has ended by the time that the body is sent.
        set_organisation(caller.organisation.id)
        yield from iterate_csv(rows)

    response = Response(stream_with_context(stream_csv()), mimetype="text/csv")
    response.headers.set("Content-Disposition", "attachment", filename=file_name)
    return response


@blueprint.get("/provider/client-archive")
@require_api_key
@blueprint.arguments(ArchiveQuerySchema, location="query")
@blueprint.doc(responses=describe_download(ZIP_MIME))
def download_client_archive(caller: ProviderCaller, query: dict[str, Any]) -> Response:
    """Download one client's whole record with its files."""
    file = TemporaryFile()  # noqa: SIM115 (the response closes it)
    service.export_client(caller.organisation, query["client_reference"], file)
    file.seek(0)
    return send_file(file, ZIP_MIME, as_attachment=True, download_name="client-record.zip")
