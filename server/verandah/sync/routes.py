from typing import Any

from flask import Response, jsonify

from verandah.access.caller import Caller, authenticate_request, require_roles
from verandah.models.users import ALL_ROLES
from verandah.openapi import Blueprint
from verandah.push import PushContext
from verandah.sync import pull, push
from verandah.sync.schemas import (
    PullQuerySchema,
    PullResponseSchema,
    PushRequestSchema,
    PushResponseSchema,
)

blueprint = Blueprint("sync", __name__)


@blueprint.get("/sync/pull")
@blueprint.arguments(PullQuerySchema, location="query")
@blueprint.response(200, PullResponseSchema)
def pull_changes(query: dict[str, Any]) -> Response:
    """Read what changed in the caller's working set since an earlier pull."""
    # The isolation level can only be set before the first query, which is the authentication.
    pull.begin_snapshot()
    return jsonify(pull.pull_changes(authenticate_request(ALL_ROLES), query["since"]))


@blueprint.post("/sync/push")
@require_roles(ALL_ROLES)
@blueprint.arguments(PushRequestSchema)
@blueprint.response(200, PushResponseSchema)
def push_items(caller: Caller, body: dict[str, Any]) -> dict[str, Any]:
    """Store outbox items. Sending an item again is safe."""
    return {"results": push.push_items(PushContext(caller, body["device_sent_at"]), body["items"])}
