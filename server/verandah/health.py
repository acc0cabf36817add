from marshmallow import fields
from redis import RedisError
from sqlalchemy import select

from verandah.extensions import db, get_redis
from verandah.openapi import Blueprint
from verandah.schemas import ResponseSchema

blueprint = Blueprint("health", __name__)


class HealthSchema(ResponseSchema):
    status = fields.String(metadata={"enum": ["ok", "degraded"]})


@blueprint.get("/health")
@blueprint.doc(security=[])
@blueprint.response(200, HealthSchema)
def check_liveness() -> dict[str, str]:
    """Report that the process is running."""
    return {"status": "ok"}


@blueprint.get("/health/ready")
@blueprint.doc(security=[])
@blueprint.response(200, HealthSchema)
def check_readiness() -> dict[str, str]:
    """Answer 503 without PostgreSQL. Without Redis, sync still works and status is `degraded`."""
    db.session.execute(select(1))
    try:
        get_redis().ping()
    except RedisError:
        return {"status": "degraded"}
    return {"status": "ok"}
