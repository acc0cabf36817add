"""The values that access rules depend on."""

from collections.abc import Callable
from dataclasses import dataclass
from datetime import date, datetime, time, timedelta
from functools import wraps
from typing import Any
from uuid import UUID

from sqlalchemy import CTE, BindParameter, Date, DateTime, Select, Uuid, bindparam, select

from verandah.models.organisations import Organisation
from verandah.models.users import Role, User

WORKING_SET_DAYS = 7


@dataclass(frozen=True)
class Viewer:
    """Holds values, or bind parameters in a statement that is built once for all users."""

    role: Role
    org_id: UUID | BindParameter[UUID]
    user_id: UUID | BindParameter[UUID]
    # The date in the organisation's time zone.
    today: date | BindParameter[date]
    window_start: datetime | BindParameter[datetime]
    window_end: datetime | BindParameter[datetime]
    # The common table expressions of the one statement that a parameter viewer builds.
    shared_queries: dict[str, CTE] | None = None

    def get_parameter_values(self) -> dict[str, Any]:
        """Return the values for a statement that was built with `build_parameter_viewer`."""
        return {f"viewer_{name}": value for name, value in vars(self).items()}


def build_viewer(user: User, organisation: Organisation, now: datetime) -> Viewer:
    today = now.astimezone(organisation.zone_info).date()
    midnight = datetime.combine(today, time(), organisation.zone_info)
    return Viewer(
        role=user.role,
        org_id=user.org_id,
        user_id=user.id,
        today=today,
        window_start=midnight - timedelta(days=WORKING_SET_DAYS),
        window_end=midnight + timedelta(days=WORKING_SET_DAYS + 1),
    )


def build_parameter_viewer(role: Role) -> Viewer:
    return Viewer(
        role=role,
        org_id=bindparam("viewer_org_id", type_=Uuid()),
        user_id=bindparam("viewer_user_id", type_=Uuid()),
        today=bindparam("viewer_today", type_=Date()),
        window_start=bindparam("viewer_window_start", type_=DateTime(timezone=True)),
        window_end=bindparam("viewer_window_end", type_=DateTime(timezone=True)),
        shared_queries={},
    )


def share_in_manifest(
    select_ids: Callable[[Viewer], Select[UUID]],
) -> Callable[[Viewer], Select[UUID]]:
    """Evaluate `select_ids` once in the manifest query, however many collections use it."""

    @wraps(select_ids)
    def select_shared_ids(viewer: Viewer) -> Select[UUID]:
        if viewer.shared_queries is None:
            return select_ids(viewer)
        name = select_ids.__name__.removeprefix("select_")
        if name not in viewer.shared_queries:
            viewer.shared_queries[name] = select_ids(viewer).cte(name)
        return select(viewer.shared_queries[name].c[0]).correlate(None)

    return select_shared_ids
