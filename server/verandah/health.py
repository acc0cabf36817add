from enum import StrEnum
from typing import Any

from redis import RedisError
from sqlalchemy import select

from verandah.extensions import db
from verandah.jobs import has_recent_heartbeat
from verandah.openapi import Blueprint
from verandah.schemas import Choice, ResponseSchema

blueprint = Blueprint("health", __name__)


class HealthStatus(StrEnum):
    OK = "ok"
    DEGRADED = "degraded"


class DegradationCause(StrEnum):
    REDIS_UNAVAILABLE = "redis_unavailable"
    JOBS_STOPPED = "jobs_stopped"


class HealthSchema(ResponseSchema):
    status = Choice(HealthStatus)


class ReadinessSchema(HealthSchema):
    cause = Choice(DegradationCause, allow_none=True)


@blueprint.get("/health")
@blueprint.doc(security=[])
@blueprint.response(200, HealthSchema)
def check_liveness() -> dict[str, Any]:
    """Report that the process is running."""
    return {"status": HealthStatus.OK}


@blueprint.get("/health/ready")
@blueprint.doc(security=[])
@blueprint.response(200, ReadinessSchema)
def check_readiness() -> dict[str, Any]:
    """Answer 503 without PostgreSQL. Sync works without Redis or Celery, which is `degraded`."""
    db.session.execute(select(1))
    cause = _find_degradation_cause()
    return {"status": HealthStatus.DEGRADED if cause else HealthStatus.OK, "cause": cause}


def _find_degradation_cause() -> DegradationCause | None:
    try:
        return None if has_recent_heartbeat() else DegradationCause.JOBS_STOPPED
    except RedisError:
        return DegradationCause.REDIS_UNAVAILABLE
