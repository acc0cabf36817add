from uuid import UUID

from verandah.access.caller import Caller
from verandah.audit import update_record
from verandah.auth.accounts import delete_password_codes, revoke_auth_session
from verandah.auth.emails import build_change_email
from verandah.auth.password_changes import confirm_password
from verandah.errors import NotFoundError
from verandah.extensions import db
from verandah.models.users import AuthSession
from verandah.notifications.service import queue_email


def update_contact_details(
    caller: Caller, *, current_password: str = "", **values: str | None
) -> None:
    user, previous_email = caller.user, caller.user.email
    # Codes go to this address, so whoever changes it can take over the account.
    if values.get("email", previous_email) != previous_email:
        confirm_password(caller, current_password)
        delete_password_codes(user)
        if previous_email is not None:
            email = build_change_email(previous_email, caller.organisation, user, "email address")
            queue_email(user.org_id, email)
    if any(getattr(user, name) != value for name, value in values.items()):
        update_record(user, **values, contact_edited_at=caller.now)


def revoke_own_auth_session(caller: Caller, auth_session_id: UUID) -> None:
    auth_session = db.session.get(AuthSession, (caller.user.org_id, auth_session_id))
    if auth_session is None or auth_session.user_id != caller.user.id:
        raise NotFoundError(f"auth_session_id={auth_session_id} not found")
    if auth_session.revoked_at is None:
        revoke_auth_session(auth_session, caller.now)
