import json
from dataclasses import dataclass, field
from datetime import date, datetime, time, timedelta
from functools import cache
from typing import Any, TypeVar
from uuid import UUID, uuid5

from verandah.auth.passwords import hash_password
from verandah.extensions import db
from verandah.models.base import TenantModel
from verandah.models.clients import Client
from verandah.models.organisations import Organisation
from verandah.models.shifts import Shift
from verandah.models.teams import Team
from verandah.models.users import Role, User
from verandah_dev.config import DEV_DIRECTORY

ModelT = TypeVar("ModelT", bound=TenantModel)

_hash_password_once = cache(hash_password)


def load_accounts(code: str) -> dict[str, Any]:
    """Return one organisation's entry in accounts.json."""
    organisations: list[dict[str, Any]] = json.loads((DEV_DIRECTORY / "accounts.json").read_text())[
        "organisations"
    ]
    return next(entry for entry in organisations if entry["code"] == code)


@dataclass
class Demo:
    """One demo organisation. Adding its data again keeps what exists."""

    organisation: Organisation
    accounts: dict[str, Any]
    now: datetime
    is_new: bool
    teams: dict[str, Team] = field(default_factory=dict)
    users: dict[str, User] = field(default_factory=dict)
    clients: dict[str, Client] = field(default_factory=dict)
    shifts: dict[str, Shift] = field(default_factory=dict)

    @property
    def today(self) -> date:
        return self.now.astimezone(self.organisation.zone_info).date()

    def get_local_time(self, day_offset: int, time_of_day: time) -> datetime:
        day = self.today + timedelta(days=day_offset)
        return datetime.combine(day, time_of_day, self.organisation.zone_info)

    def get_id(self, model: type[TenantModel], key: str) -> UUID:
        return uuid5(self.organisation.id, f"{model.__tablename__}/{key}")

    def add(self, model: type[ModelT], key: str, **values: Any) -> ModelT:
        """Return the record named `key`, adding it with `values` if it is missing."""
        org_id, record_id = self.organisation.id, self.get_id(model, key)
        record = None if self.is_new else db.session.get(model, (org_id, record_id))
        if record is None:
            record = model(org_id=org_id, id=record_id, **values)
            db.session.add(record)
        return record

    def add_user(self, username: str, display_name: str, phone: str) -> User:
        account = next(entry for entry in self.accounts["users"] if entry["username"] == username)
        self.users[username] = self.add(
            User,
            username,
            external_id=username,
            username=username,
            role=Role(account["role"]),
            password_hash=_hash_password_once(account["password"]),
            display_name=display_name,
            phone=phone,
            email=f"{username}@{self.organisation.code}.example",
        )
        return self.users[username]
