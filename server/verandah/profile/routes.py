from typing import Any
from uuid import UUID

from verandah.access.caller import Caller, require_roles
from verandah.auth.accounts import list_active_auth_sessions
from verandah.auth.password_changes import change_password
from verandah.models.users import ALL_ROLES, User
from verandah.openapi import Blueprint
from verandah.profile import service
from verandah.profile.deletion import request_deletion
from verandah.profile.schemas import (
    AuthSessionListSchema,
    OwnContactDetailsSchema,
    PasswordChangeSchema,
    ProfileSchema,
)

blueprint = Blueprint("profile", __name__)


@blueprint.patch("/profile")
@require_roles(ALL_ROLES)
@blueprint.arguments(OwnContactDetailsSchema)
@blueprint.response(200, ProfileSchema)
def update_profile(caller: Caller, body: dict[str, Any]) -> User:
    """Change the caller's own phone number or email address."""
    service.update_contact_details(caller, **body)
    return caller.user


@blueprint.post("/profile/password")
@require_roles(ALL_ROLES)
@blueprint.arguments(PasswordChangeSchema)
@blueprint.response(204)
def change_own_password(caller: Caller, body: dict[str, Any]) -> None:
    """Change the caller's password, and end their other sign-ins."""
    change_password(caller, **body)


@blueprint.get("/profile/auth-sessions")
@require_roles(ALL_ROLES)
@blueprint.response(200, AuthSessionListSchema)
def list_auth_sessions(caller: Caller) -> dict[str, Any]:
    """List the caller's signed-in devices, newest first."""
    return {"current_id": caller.auth_session.id, "items": list_active_auth_sessions(caller.user)}


@blueprint.delete("/profile/auth-sessions/<uuid:auth_session_id>")
@require_roles(ALL_ROLES)
@blueprint.response(204)
def revoke_auth_session(caller: Caller, auth_session_id: UUID) -> None:
    """End one of the caller's sign-ins. That device wipes its cache at its next request."""
    service.revoke_own_auth_session(caller, auth_session_id)


@blueprint.post("/profile/deletion-request")
@require_roles(ALL_ROLES)
@blueprint.response(200, ProfileSchema)
def request_data_deletion(caller: Caller) -> User:
    """Record a deletion request and email the provider. Repeating it changes nothing."""
    request_deletion(caller.organisation, caller.user, caller.now)
    return caller.user
