"""Recognises a repeated request to create a record under an id that the phone made."""

from collections.abc import Mapping
from typing import Any, TypeVar
from uuid import UUID

from verandah.errors import ConflictError
from verandah.extensions import db
from verandah.locks import acquire_lock
from verandah.models.base import TenantModel

RecordT = TypeVar("RecordT", bound=TenantModel)


def find_repeated_record(
    model: type[RecordT], org_id: UUID, values: Mapping[str, Any]
) -> RecordT | None:
    """Return the stored record, which must have `values`, or None if their `id` is new.

    The id stays locked, so a concurrent repeat waits and then finds the caller's record.
    """
    record_id = values["id"]
    acquire_lock(org_id, f"{model.__tablename__}/{record_id}")
    record = db.session.get(model, (org_id, record_id))
    if record is None:
        return None
    if any(getattr(record, name) != value for name, value in values.items()):
        raise ConflictError(f"id={record_id} is stored with other values")
    return record
