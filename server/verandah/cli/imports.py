import json
import re
import time
from datetime import UTC, datetime
from typing import IO, Any

import click
from marshmallow import ValidationError

from verandah.cli.context import with_organisation
from verandah.extensions import db
from verandah.models.imports import ImportKind
from verandah.models.organisations import Organisation
from verandah.provider.imports.csv_reader import CODECS
from verandah.provider.imports.errors import InvalidFileError, RowError
from verandah.provider.imports.schemas import load_import_options
from verandah.provider.imports.service import ImportOptions, Stage, import_file
from verandah.provider.imports.table import MAX_FILE_BYTES
from verandah.provider.records.changes import Values
from verandah.schemas import convert_to_camel_case

PROGRESS_INTERVAL_SECONDS = 2


class ProgressPrinter:
    def __init__(self) -> None:
        self._printed_at = time.monotonic()

    def print_progress(self, stage: Stage, row_count: int, total_row_count: int) -> None:
        if time.monotonic() - self._printed_at < PROGRESS_INTERVAL_SECONDS:
            return
        self._printed_at = time.monotonic()
        click.echo(f"{stage.title()}: {row_count:,} of {total_row_count:,} rows", err=True)


@click.command("import")
@click.argument("kind", type=click.Choice([kind.value for kind in ImportKind]))
@click.argument("file", type=click.File("rb"))
@click.option("--dry-run", is_flag=True, help="List the changes without making them.")
@click.option(
    "--replace-from",
    metavar="DATE",
    help="Cancel the unstarted shifts from this date to --replace-to that the file lacks.",
)
@click.option("--replace-to", metavar="DATE", help="The last date of the replace range.")
@click.option(
    "--overwrite-app-edits",
    is_flag=True,
    help="Replace contact edits and approved change requests with the file's values.",
)
@click.option(
    "--encoding",
    type=click.Choice(list(CODECS)),
    help="The encoding of a CSV file.  [default: utf-8]",
)
@click.option("--sheet", help="The workbook's sheet, if several have the columns.")
@with_organisation
def run_import(organisation: Organisation, kind: str, file: IO[bytes], **options: Any) -> None:
    """Create or update records from a CSV or XLSX file, which applies whole or not at all."""
    import_options = _load_options(ImportKind(kind), options)
    try:
        report = import_file(
            organisation,
            ImportKind(kind),
            file.read(MAX_FILE_BYTES + 1),
            import_options,
            datetime.now(UTC),
            ProgressPrinter().print_progress,
        )
    except InvalidFileError as error:
        for row_error in error.errors:
            click.echo(_format_error(row_error), err=True)
        noun = "error" if error.error_count == 1 else "errors"
        raise click.ClickException(f"{error.error_count} {noun}; nothing changed.") from error
    db.session.commit()
    _print_report(report)


def _load_options(kind: ImportKind, options: dict[str, Any]) -> ImportOptions:
    body = {
        convert_to_camel_case(name): value for name, value in options.items() if value is not None
    }
    try:
        return load_import_options(kind, body)
    except ValidationError as error:
        name, messages = next(iter(error.messages_dict.items()))
        option = "--" + re.sub("(?=[A-Z])", "-", name).lower()
        raise click.BadParameter(" ".join(messages), param_hint=option) from error


def _format_error(error: RowError) -> str:
    parts = [
        error.row and f"Row {error.row}",
        error.column and f"column {error.column!r}",
        error.value is not None and f"value {error.value!r}",
    ]
    location = ", ".join(part for part in parts if isinstance(part, str))
    return f"{location}: {error.message}" if location else error.message


def _print_report(report: Values) -> None:
    counts = report["counts"]
    # A replace range cancels shifts that no row shows, so those are always listed.
    changes = [c for c in report["changes"] if report["dry_run"] or c["position"] is None]
    for change in changes:
        click.echo(f"{_format_record(change)}: {change['action']}: {_format_values(change)}")
    change_count = counts["cancelled"]
    if report["dry_run"]:
        change_count += counts["created"] + counts["updated"]
    if change_count > len(changes):
        click.echo(f"{change_count - len(changes)} more changes are not listed.")
    for difference in report["differences"]:
        click.echo(f"{_format_record(difference)}: {_format_difference(difference)}")
    if report["created_teams"]:
        click.echo(f"New teams: {', '.join(report['created_teams'])}")
    if report["ignored_columns"]:
        click.echo(f"Ignored columns: {', '.join(report['ignored_columns'])}")
    summary = ", ".join(f"{count} {action}" for action, count in counts.items())
    click.echo(f"Dry run, nothing changed: {summary}." if report["dry_run"] else f"{summary}.")


def _format_record(entry: Values) -> str:
    position = "Not in the file" if entry["position"] is None else f"Row {entry['position']}"
    identifier = entry["external_id"] or entry.get("record_id")
    return f"{position} ({identifier})" if identifier else position


def _format_value(value: object) -> str:
    return json.dumps(value, ensure_ascii=False)


def _format_values(change: Values) -> str:
    previous_values = change["previous_values"]
    return ", ".join(
        f"{name} {_format_value(value)}"
        + (f" (was {_format_value(previous_values[name])})" if name in previous_values else "")
        for name, value in sorted(change["values"].items())
    )


def _format_difference(difference: Values) -> str:
    stored, sent = (_format_value(difference[name]) for name in ("stored_value", "sent_value"))
    reason = difference["reason"].replace("_", " ")
    if difference["applied"]:
        return f"{difference['field']} {sent} replaces {stored} ({reason})"
    return f"{difference['field']} stays {stored}, not {sent} ({reason})"


COMMANDS: list[click.Command] = [run_import]
