"""Looks up the names of people whom the caller has already been allowed to see."""

from collections.abc import Collection
from uuid import UUID

from sqlalchemy import select

from verandah.extensions import db
from verandah.models.clients import Client
from verandah.models.users import User


def find_client_names(org_id: UUID, client_ids: Collection[UUID]) -> dict[UUID, str]:
    rows = db.session.execute(
        select(Client.id, Client.full_name).where(
            Client.org_id == org_id, Client.id.in_(client_ids)
        )
    )
    return {row.id: row.full_name for row in rows}


def find_user_names(org_id: UUID, user_ids: Collection[UUID]) -> dict[UUID, str]:
    rows = db.session.execute(
        select(User.id, User.display_name).where(User.org_id == org_id, User.id.in_(user_ids))
    )
    return {row.id: row.display_name for row in rows}


def find_user_name(org_id: UUID, user_id: UUID | None) -> str | None:
    return None if user_id is None else find_user_names(org_id, [user_id])[user_id]
