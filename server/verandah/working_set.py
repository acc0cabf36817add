"""The interface through which a feature adds records to a phone's working set."""

from collections.abc import Callable, Collection
from dataclasses import dataclass
from typing import Any

from marshmallow import Schema
from sqlalchemy import Select

from verandah.access.viewer import Viewer
from verandah.models.users import Role


@dataclass(frozen=True)
class SyncedCollection:
    """One key of a pull's `changed` and `removed`.

    `select_records` is called once per role with a `Viewer` of bind parameters, so it must not
    run a query or branch on anything but `viewer.role`. Only its `id`, `row_version` and person
    id columns are read. `schema` may read only the record's own row and immutable rows, because
    no other change alters `row_version`.
    """

    name: str
    roles: Collection[Role]
    model: type[Any]
    schema: Schema
    select_records: Callable[[Viewer], Select[Any]]
    # The user whose display name the app shows with each record.
    person_id_column: Any = None
    # Any change in the collection changes the user's permissions, so the cache is replaced.
    resets_cache: bool = False
