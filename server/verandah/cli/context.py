"""The transaction and the `--org` option that commands share."""

from collections.abc import Callable, Iterator
from contextlib import contextmanager
from functools import wraps
from typing import Any

import click
from flask.cli import with_appcontext
from psycopg.errors import UndefinedTable
from sqlalchemy import select
from sqlalchemy.exc import OperationalError, ProgrammingError

from verandah.cli.parameters import NAME
from verandah.database import run_after_commit, set_organisation
from verandah.errors import ApiError
from verandah.extensions import db
from verandah.models.organisations import Organisation
from verandah.models.users import normalise_identifier


@contextmanager
def command_transaction() -> Iterator[None]:
    """Commit on success, and report an `ApiError` or an unusable database in one line."""
    try:
        yield
        db.session.commit()
    except ApiError as error:
        raise click.ClickException(error.message) from error
    except OperationalError as error:
        cause = str(error.orig).splitlines()[0]
        raise click.ClickException(f"PostgreSQL at DATABASE_URL failed: {cause}") from error
    except ProgrammingError as error:
        if isinstance(error.orig, UndefinedTable):
            raise click.ClickException("a table is missing; run `flask db upgrade`") from error
        raise
    finally:
        db.session.close()


def echo_after_commit(message: str) -> None:
    run_after_commit(lambda: click.echo(message))


def with_organisation(command: Callable[..., None]) -> Callable[..., None]:
    """Add `--org CODE`, and pass that `Organisation` as the command's first argument.

    The command runs in one transaction that is limited to the organisation. Place this decorator
    directly above the function.
    """

    @click.option(
        "--org", "org_code", type=NAME, required=True, metavar="CODE", help="Organisation code."
    )
    @with_appcontext
    @wraps(command)
    def run_command(org_code: str, **options: Any) -> None:
        with command_transaction():
            organisation = db.session.scalar(
                select(Organisation).where(Organisation.code == normalise_identifier(org_code))
            )
            if organisation is None:
                raise click.BadParameter(
                    f"no organisation has code={org_code!r}", param_hint="--org"
                )
            set_organisation(organisation.id)
            command(organisation, **options)

    return run_command
