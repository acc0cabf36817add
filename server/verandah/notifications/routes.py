from verandah.access.caller import Caller, require_roles
from verandah.access.tokens import TokenPurpose, create_token
from verandah.models.users import ALL_ROLES
from verandah.notifications.schemas import SocketTokenSchema
from verandah.openapi import Blueprint

blueprint = Blueprint("notifications", __name__)


@blueprint.post("/socket-tokens")
@require_roles(ALL_ROLES)
@blueprint.response(200, SocketTokenSchema)
def create_socket_token(caller: Caller) -> dict[str, str]:
    """Get a token for Socket.IO at `/ws?token=`. It lasts 30 seconds and opens nothing else."""
    return {"token": create_token(caller.auth_session, TokenPurpose.SOCKET)}
