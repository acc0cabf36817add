"""One create-or-update operation for each kind of record."""

from typing import Any

from verandah.errors import InvalidInputError
from verandah.openapi import Blueprint
from verandah.provider.authentication import ProviderCaller, require_api_key
from verandah.provider.batch_schemas import BatchResultSchema, build_batch_schema
from verandah.provider.records.changes import Values, WriteContext, WriteOptions
from verandah.provider.records.client_details import (
    ClientLinkWriter,
    EmergencyContactWriter,
    FundingCategoryWriter,
)
from verandah.provider.records.clients import ClientWriter
from verandah.provider.records.form_templates import FormTemplateWriter
from verandah.provider.records.service import InvalidRecordsError, upsert_records
from verandah.provider.records.shifts import ShiftWriter
from verandah.provider.records.teams import TeamWriter
from verandah.provider.records.users import UserWriter
from verandah.provider.records.writer import RecordWriter
from verandah.schemas import convert_to_camel_case

_WRITERS: dict[str, type[RecordWriter[Any]]] = {
    "teams": TeamWriter,
    "users": UserWriter,
    "clients": ClientWriter,
    "emergency-contacts": EmergencyContactWriter,
    "client-links": ClientLinkWriter,
    "shifts": ShiftWriter,
    "form-templates": FormTemplateWriter,
    "funding-categories": FundingCategoryWriter,
}


def add_batch_routes(blueprint: Blueprint) -> None:
    for kind, writer_class in _WRITERS.items():
        _add_batch_route(blueprint, kind, writer_class)


def _add_batch_route(
    blueprint: Blueprint, kind: str, writer_class: type[RecordWriter[Any]]
) -> None:
    @require_api_key
    @blueprint.arguments(build_batch_schema(writer_class.schema), unknown=None)
    @blueprint.response(200, BatchResultSchema)
    def upsert_batch(caller: ProviderCaller, batch: Values) -> Values:
        """Create or update records by external id. A batch applies whole or not at all."""
        records = dict(enumerate(batch.pop("records")))
        context = WriteContext(caller.organisation, caller.now, WriteOptions(**batch))
        try:
            return upsert_records(writer_class, context, records)
        except InvalidRecordsError as error:
            raise _build_api_error(error) from error

    upsert_batch.__name__ = f"upsert_{kind.replace('-', '_')}"
    blueprint.post(f"/provider/{kind}")(upsert_batch)


def _build_api_error(error: InvalidRecordsError) -> InvalidInputError:
    """Return the errors in the shape that schema validation gives them."""
    messages: dict[int, dict[str, list[str]]] = {}
    for record_error in error.errors:
        field_name = convert_to_camel_case(record_error.field_name)
        record_messages = messages.setdefault(record_error.position, {})
        record_messages.setdefault(field_name, []).append(record_error.message)
    return InvalidInputError("request failed validation", details={"json": {"records": messages}})
