"""What an export covers, and how it reads rows without holding them all in memory."""

from collections.abc import Collection, Iterator, Sequence
from dataclasses import dataclass
from datetime import date, datetime, time, timedelta
from typing import Any
from uuid import UUID

from sqlalchemy import ColumnElement, Select, Table, Uuid, any_, literal, select
from sqlalchemy.dialects.postgresql import ARRAY

from verandah.extensions import db
from verandah.models.base import TenantModel
from verandah.models.organisations import Organisation

BATCH_SIZE = 1000


@dataclass(frozen=True)
class ExportScope:
    organisation: Organisation
    # Inclusive, in the organisation's time zone. None is unbounded.
    from_date: date | None = None
    to_date: date | None = None
    client_id: UUID | None = None

    def build_conditions(self, model: Any, time_column: Any) -> list[ColumnElement[bool]]:
        zone = self.organisation.zone_info
        conditions = [model.org_id == self.organisation.id]
        if self.from_date:
            conditions.append(time_column >= datetime.combine(self.from_date, time(), zone))
        if self.to_date:
            next_day = self.to_date + timedelta(days=1)
            conditions.append(time_column < datetime.combine(next_day, time(), zone))
        if self.client_id:
            conditions.append(model.client_id == self.client_id)
        return conditions

    def list_rows(
        self, model: type[TenantModel], column_name: str, ids: Collection[UUID | None]
    ) -> Sequence[Any]:
        """Return the rows of `model` whose `column_name` is one of `ids`."""
        table: Table = model.__table__  # type: ignore[assignment]
        id_array = literal([value for value in set(ids) if value], ARRAY(Uuid))
        return db.session.execute(
            select(table).where(
                table.c.org_id == self.organisation.id, table.c[column_name] == any_(id_array)
            )
        ).all()

    def find_rows(self, model: type[TenantModel], ids: Collection[UUID | None]) -> dict[Any, Any]:
        return {row.id: row for row in self.list_rows(model, "id", ids)}


def iterate_batches(query: Select[Any]) -> Iterator[Sequence[Any]]:
    """Read through a server-side cursor."""
    yield from db.session.execute(query, execution_options={"yield_per": BATCH_SIZE}).partitions()
