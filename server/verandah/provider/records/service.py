"""Applies a batch of the provider's records whole, or not at all."""

from collections.abc import Mapping, Sequence
from typing import Any

from verandah.provider.records.changes import RecordError, Values, WriteContext, WriteProgress
from verandah.provider.records.report import ReportBuilder
from verandah.provider.records.writer import RecordWriter


class InvalidRecordsError(Exception):
    def __init__(self, errors: Sequence[RecordError]) -> None:
        super().__init__(f"{len(errors)} records are invalid")
        self.errors = sorted(errors, key=lambda error: error.position)


def upsert_records(
    writer_class: type[RecordWriter[Any]],
    context: WriteContext,
    records: Mapping[int, Values],
    *,
    earlier_errors: Sequence[RecordError] = (),
    on_progress: WriteProgress = lambda _written_count, _total_count: None,
) -> Values:
    """Create or update `records`, which the writer's schema has loaded, and return the report.

    With `earlier_errors` nothing is written, but `records` are checked, so that the caller learns
    of every error at once.
    """
    writer = writer_class(context)
    changes = writer.plan_changes(records)
    if errors := [*earlier_errors, *writer.errors]:
        raise InvalidRecordsError(errors)
    if not context.options.dry_run:
        writer.write_changes(changes, on_progress)
    return ReportBuilder(context, writer.list_created_teams()).build_report(changes)
