from typing import Any
from uuid import UUID

from verandah.access.caller import Caller, require_roles
from verandah.audit import record_audit_event
from verandah.models.users import COORDINATOR_ROLES
from verandah.openapi import Blueprint
from verandah.pagination import PriorityPageQuerySchema
from verandah.shifts.team import day, decisions, detail, review_list, schemas
from verandah.shifts.team.proposals import WorkedTimes

blueprint = Blueprint("shifts", __name__)


@blueprint.get("/team/shifts")
@require_roles(COORDINATOR_ROLES)
@blueprint.arguments(schemas.TeamDayQuerySchema, location="query")
@blueprint.response(200, schemas.TeamDaySchema)
def get_team_day(caller: Caller, query: dict[str, Any]) -> day.TeamDay:
    """List the shifts that overlap one day, by start time. Cancelled shifts are omitted."""
    return day.get_team_day(caller, **query)


@blueprint.get("/team/shifts/<uuid:shift_id>")
@require_roles(COORDINATOR_ROLES)
@blueprint.response(200, schemas.TeamShiftDetailSchema)
def get_team_shift(caller: Caller, shift_id: UUID) -> detail.TeamShiftDetail:
    """Read a shift with its review and every worker's evidence."""
    shift = detail.get_team_shift(caller, shift_id)
    record_audit_event("read", shift)
    return detail.describe_shift(shift)


@blueprint.post("/team/shifts/<uuid:shift_id>/corrections")
@require_roles(COORDINATOR_ROLES)
@blueprint.arguments(schemas.CorrectTimesSchema)
@blueprint.response(204)
def correct_shift_times(caller: Caller, body: dict[str, Any], shift_id: UUID) -> None:
    """Correct a worker's times. The original clock events are kept."""
    review_version = body.pop("review_version")
    decisions.correct_times(caller, shift_id, WorkedTimes(**body), review_version)


@blueprint.post("/team/shifts/<uuid:shift_id>/site")
@require_roles(COORDINATOR_ROLES)
@blueprint.arguments(schemas.SetSiteSchema)
@blueprint.response(204)
def set_client_site(caller: Caller, body: dict[str, Any], shift_id: UUID) -> None:
    """Set a client's missing site coordinates from one of the shift's clock-ins."""
    decisions.set_site_from_clock_in(caller, shift_id, body["clock_event_id"])


@blueprint.get("/team/shift-reviews")
@require_roles(COORDINATOR_ROLES)
@blueprint.arguments(PriorityPageQuerySchema, location="query")
@blueprint.response(200, schemas.ShiftReviewPageSchema)
def list_shift_reviews(caller: Caller, query: dict[str, Any]) -> review_list.ShiftReviewPage:
    """List the open reviews, one per shift: most urgent first, then newest first."""
    return review_list.list_open_reviews(caller, **query)


@blueprint.post("/team/shift-reviews/accept")
@require_roles(COORDINATOR_ROLES)
@blueprint.arguments(schemas.AcceptReviewsSchema)
@blueprint.response(204)
def accept_shift_reviews(caller: Caller, body: dict[str, Any]) -> None:
    """Accept reviews. If any has changed since it was read, none is accepted."""
    versions_by_shift = {review["shift_id"]: review["version"] for review in body["reviews"]}
    decisions.accept_reviews(caller, versions_by_shift)
