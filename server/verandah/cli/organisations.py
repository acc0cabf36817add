from collections.abc import Callable
from datetime import UTC, datetime
from typing import Any
from uuid import UUID

import click
from flask.cli import AppGroup
from marshmallow import ValidationError
from sqlalchemy import select

from verandah.cli.context import command_transaction, echo_after_commit, with_organisation
from verandah.cli.parameters import NAME
from verandah.database import run_after_commit
from verandah.extensions import db
from verandah.models.organisations import AustralianState, Organisation
from verandah.provider import api_keys, organisations

organisation_commands = AppGroup("organisations", help="Create and configure organisations.")
api_key_commands = AppGroup("api-keys", help="Issue and revoke keys for the Provider API.")


def _add_setting_options(*, required: bool) -> Callable[[Callable[..., None]], Callable[..., None]]:
    states = click.Choice([state.value for state in AustralianState], case_sensitive=False)
    options = [
        click.option("--code", required=required, help="What users type at sign-in."),
        click.option("--name", required=required),
        click.option("--timezone", required=required, help="For example Australia/Sydney."),
        click.option("--state", type=states, required=required, help="Selects public holidays."),
        click.option("--contact-email", required=required, help="Receives deletion requests."),
        click.option("--on-call-phone", help="Shown in the app. An empty value removes it."),
        click.option("--cancellation-notice-days", type=int, help="7 in a new organisation."),
    ]

    def decorate_command(command: Callable[..., None]) -> Callable[..., None]:
        for option in reversed(options):
            command = option(command)
        return command

    return decorate_command


def _load_settings(options: dict[str, Any]) -> dict[str, Any]:
    given_options = {name: value for name, value in options.items() if value is not None}
    try:
        settings: dict[str, Any] = organisations.OrganisationSettingsSchema().load(
            given_options, partial=True
        )
    except ValidationError as error:
        name, messages = next(iter(error.messages_dict.items()))
        raise click.BadParameter(
            f"{options[name]!r}: {' '.join(messages)}", param_hint=f"--{name.replace('_', '-')}"
        ) from error
    return settings


def _echo_settings(organisation: Organisation) -> None:
    for name in organisations.OrganisationSettingsSchema().fields:
        value = getattr(organisation, name)
        click.echo(f"{name.replace('_', '-')}: {'' if value is None else value}")


@organisation_commands.command("create")
@_add_setting_options(required=True)
def create_organisation(**options: Any) -> None:
    """Create an organisation with one team."""
    with command_transaction():
        organisation = organisations.create_organisation(_load_settings(options))
    _echo_settings(organisation)


@organisation_commands.command("configure")
@_add_setting_options(required=False)
@with_organisation
def configure_organisation(organisation: Organisation, **options: Any) -> None:
    """Change the given settings, and print all of them."""
    organisations.configure_organisation(organisation, _load_settings(options))
    run_after_commit(lambda: _echo_settings(organisation))


@organisation_commands.command("list")
def list_organisations() -> None:
    """Print each organisation's code, time zone and name, separated by tabs."""
    with command_transaction():
        for organisation in db.session.scalars(select(Organisation).order_by(Organisation.code)):
            click.echo(f"{organisation.code}\t{organisation.timezone}\t{organisation.name}")


@api_key_commands.command("issue")
@click.option(
    "--name", type=NAME, default="Provider platform", show_default=True, help="Who uses the key."
)
@with_organisation
def issue_api_key(organisation: Organisation, name: str) -> None:
    """Print a new key. It cannot be shown again."""
    api_key = api_keys.issue_api_key(organisation.id, name, datetime.now(UTC))
    echo_after_commit(api_key)


@api_key_commands.command("list")
@with_organisation
def list_api_keys(organisation: Organisation) -> None:
    """Print each key's id, status, date of issue and name, separated by tabs."""
    for api_key in api_keys.list_api_keys(organisation.id):
        status = "revoked" if api_key.revoked_at else "active"
        issue_date = api_key.created_at.astimezone(organisation.zone_info).date()
        click.echo(f"{api_key.id}\t{status}\t{issue_date}\t{api_key.name}")


@api_key_commands.command("revoke")
@click.argument("api_key_id", metavar="ID", type=click.UUID)
@with_organisation
def revoke_api_key(organisation: Organisation, api_key_id: UUID) -> None:
    """Revoke the key whose ID `api-keys list` prints."""
    api_keys.revoke_api_key(organisation.id, api_key_id, datetime.now(UTC))
    echo_after_commit(f"Key {api_key_id} is revoked.")


COMMANDS: list[click.Command] = [organisation_commands, api_key_commands]
