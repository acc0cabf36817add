from collections.abc import Iterator
from contextlib import contextmanager
from datetime import date
from pathlib import Path
from tempfile import NamedTemporaryFile
from typing import IO

import click

from verandah.cli.context import with_organisation
from verandah.cli.parameters import DATE, NAME
from verandah.models.organisations import Organisation
from verandah.provider.exports import service
from verandah.provider.exports.table import iterate_csv, write_xlsx

OUTPUT_PATH = click.Path(dir_okay=False, writable=True, path_type=Path)


@contextmanager
def open_output(path: Path) -> Iterator[IO[bytes]]:
    """Give `path` its content only on success, and let only its owner read it."""
    try:
        with NamedTemporaryFile(dir=path.parent, delete=False) as file:
            try:
                yield file
                file.flush()
                Path(file.name).replace(path)
            finally:
                Path(file.name).unlink(missing_ok=True)
    except OSError as error:
        raise click.FileError(str(path), error.strerror) from error
    click.echo(f"Wrote {path}")


@click.command("export")
@click.argument("kind", type=click.Choice(list(service.EXPORTS)))
@click.argument("output", type=OUTPUT_PATH)
@click.option("--from", "from_date", type=DATE, required=True, help="The first local date.")
@click.option("--to", "to_date", type=DATE, required=True, help="The last local date.")
@click.option(
    "--client", "client_reference", type=NAME, help="Only this client, by external id or name."
)
@with_organisation
def run_export(
    organisation: Organisation,
    kind: str,
    output: Path,
    from_date: date,
    to_date: date,
    client_reference: str | None,
) -> None:
    """Write a report to OUTPUT, whose name ends in .csv or .xlsx."""
    suffix = output.suffix.lower()
    if suffix not in (".csv", ".xlsx"):
        raise click.BadParameter(f"{output} must end in .csv or .xlsx", param_hint="OUTPUT")
    rows = service.start_export(organisation, kind, from_date, to_date, client_reference)
    with open_output(output) as file:
        if suffix == ".xlsx":
            write_xlsx(rows, file)
        else:
            file.writelines(iterate_csv(rows))


@click.command("export-client")
@click.argument("client_reference", metavar="CLIENT", type=NAME)
@click.argument("output", type=OUTPUT_PATH)
@with_organisation
def run_client_export(organisation: Organisation, client_reference: str, output: Path) -> None:
    """Write the whole record of CLIENT, an external id or name, to the ZIP archive OUTPUT."""
    with open_output(output) as file:
        service.export_client(organisation, client_reference, file)


COMMANDS: list[click.Command] = [run_export, run_client_export]
