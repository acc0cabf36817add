"""Base classes and column helpers."""

import enum
from datetime import datetime
from typing import Any, ClassVar
from uuid import UUID, uuid4

from sqlalchemy import (
    BigInteger,
    DateTime,
    Enum,
    FetchedValue,
    ForeignKey,
    ForeignKeyConstraint,
    Text,
    Uuid,
    text,
)
from sqlalchemy.dialects.postgresql import ARRAY, JSONB
from sqlalchemy.orm import DeclarativeBase, Mapped, mapped_column

from verandah.extensions import metadata


class Base(DeclarativeBase):
    metadata = metadata
    type_annotation_map: ClassVar[dict[Any, Any]] = {
        str: Text,
        datetime: DateTime(timezone=True),
        list[str]: ARRAY(Text),
        list[UUID]: ARRAY(Uuid),
        dict[str, Any]: JSONB(none_as_null=True),
        enum.Enum: Enum(
            enum.Enum,
            native_enum=False,
            length=40,
            values_callable=lambda members: [member.value for member in members],
        ),
    }
    __mapper_args__: Any = {"eager_defaults": False}  # noqa: RUF012


class Versioned:
    """A row that phones can cache. A trigger sets `row_version` to a random value on change."""

    row_version: Mapped[int] = mapped_column(
        BigInteger,
        server_default=text("generate_row_version()"),
        server_onupdate=FetchedValue(),
        deferred=True,
        sort_order=1,
    )


class TenantModel(Base):
    """A row that belongs to one organisation."""

    __abstract__ = True
    # The migration withholds UPDATE and DELETE on such a table from the application's role.
    is_append_only: ClassVar[bool] = False

    org_id: Mapped[UUID] = mapped_column(
        ForeignKey("organisations.id"), primary_key=True, sort_order=-2
    )
    id: Mapped[UUID] = mapped_column(primary_key=True, default=uuid4, sort_order=-1)

    def __init__(self, **values: Any) -> None:
        # The id is assigned before the flush, so that audit events and child rows can name it.
        super().__init__(**{"id": uuid4(), **values})

    def get_client_id(self) -> UUID | None:
        """Return the client whose record this row is part of."""
        return getattr(self, "client_id", None)


class SubmittedRecord(TenantModel):
    """An immutable row whose id was made on a phone."""

    __abstract__ = True
    is_append_only = True

    author_id: Mapped[UUID]
    payload_hash: Mapped[str]
    received_at: Mapped[datetime]


def build_foreign_key(column_name: str, table_name: str) -> ForeignKeyConstraint:
    """Return a foreign key that cannot refer to another organisation's row.

    It is checked at commit, so one flush can insert related rows in any order.
    """
    return ForeignKeyConstraint(
        ["org_id", column_name],
        [f"{table_name}.org_id", f"{table_name}.id"],
        deferrable=True,
        initially="DEFERRED",
    )
