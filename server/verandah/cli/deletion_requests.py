from datetime import UTC, datetime

import click

from verandah.auth.administration import get_user
from verandah.cli.context import echo_after_commit, with_organisation
from verandah.cli.parameters import NAME
from verandah.extensions import db
from verandah.models.organisations import Organisation
from verandah.models.users import PORTAL_ROLES
from verandah.profile import deletion


@click.group("deletion-requests")
def deletion_requests() -> None:
    """List and fulfil users' requests to delete their data."""


@deletion_requests.command("list")
@click.option("--all", "include_fulfilled", is_flag=True, help="Include fulfilled requests.")
@with_organisation
def list_requests(organisation: Organisation, include_fulfilled: bool) -> None:
    """Print each request's username, name, role, time and status, oldest first."""
    users = deletion.list_deletion_requests(organisation, include_fulfilled=include_fulfilled)
    for user in users:
        assert user.deletion_requested_at is not None
        requested_at = user.deletion_requested_at.astimezone(organisation.zone_info)
        status = "requested" if user.deletion_fulfilled_at is None else "fulfilled"
        time = requested_at.isoformat(timespec="seconds")
        click.echo(f"{user.username}\t{user.display_name}\t{user.role}\t{time}\t{status}")
    if not users:
        click.echo("No deletion requests.")


@deletion_requests.command("record")
@click.argument("username", type=NAME)
@with_organisation
def record_request(organisation: Organisation, username: str) -> None:
    """Record a request that the person made to the provider instead of in the app."""
    user = get_user(organisation, username)
    deletion.request_deletion(organisation, user, datetime.now(UTC))
    echo_after_commit(f"{user.username} has a deletion request.")


@deletion_requests.command("fulfil")
@click.argument("username", type=NAME)
@click.option("--yes", "is_confirmed", is_flag=True, help="Do not ask for confirmation.")
@with_organisation
def fulfil_request(organisation: Organisation, username: str, is_confirmed: bool) -> None:
    """Remove the login and the user's own contact details, and print what is kept."""
    user = get_user(organisation, username)
    deletion.check_deletion_requested(user)
    if not is_confirmed:
        click.confirm(f"Permanently remove the login of {user.display_name}?", abort=True)
    deletion.fulfil_deletion_request(user, datetime.now(UTC))
    db.session.commit()

    click.echo("Removed: username, password, phone number, email address and device names.")
    click.echo("Kept, because care records and their history must be retained:")
    click.echo(f"  the name {user.display_name}, shown on those records")
    if user.role in PORTAL_ROLES:
        click.echo("  each linked client's care record, with its contact and emergency details")
    for table_name, row_count in deletion.count_retained_records(user).items():
        click.echo(f"  {table_name.replace('_', ' ')}: {row_count}")
    click.echo("Audit events hold the earlier values of any contact detail that was edited.")


COMMANDS: list[click.Command] = [deletion_requests]
