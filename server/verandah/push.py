"""The interface through which a feature stores one kind of outbox item."""

from collections.abc import Callable, Collection, Sequence
from dataclasses import dataclass
from datetime import datetime
from typing import Any
from uuid import UUID

from marshmallow import Schema

from verandah.access.caller import Caller
from verandah.errors import ApiError
from verandah.models.base import SubmittedRecord
from verandah.models.users import Role


@dataclass(frozen=True)
class PushContext:
    caller: Caller
    device_sent_at: datetime


@dataclass(frozen=True)
class PushItem:
    record_id: UUID
    payload: dict[str, Any]
    payload_hash: str

    def build_record_values(self, caller: Caller) -> dict[str, Any]:
        """Return the columns that every `SubmittedRecord` has."""
        return {
            "org_id": caller.user.org_id,
            "id": self.record_id,
            "author_id": caller.user.id,
            "payload_hash": self.payload_hash,
            "received_at": caller.now,
        }


# The reason for each refused item, by record id.
Rejections = dict[UUID, ApiError]


@dataclass(frozen=True)
class PushHandler:
    """`apply` receives the valid items that are not yet stored, oldest first.

    It stores those that it accepts, with a query count that is independent of the item count.
    `model` is None for an entity that is idempotent by itself, such as a read cursor.
    """

    entity: str
    roles: Collection[Role]
    payload_schema: Schema
    model: type[SubmittedRecord] | None
    apply: Callable[[PushContext, Sequence[PushItem]], Rejections]
    # Extra result fields by record id, for every accepted item including repeated ones.
    get_result_fields: Callable[[Caller, Sequence[PushItem]], dict[UUID, dict[str, Any]]] | None = (
        None
    )
