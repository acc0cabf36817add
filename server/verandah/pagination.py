"""Cursor pagination over a timestamp and id."""

import re
from collections.abc import Sequence
from dataclasses import dataclass
from datetime import UTC, datetime, timedelta
from typing import Any, Generic, TypeVar
from uuid import UUID

from marshmallow import ValidationError, fields, validate
from sqlalchemy import ColumnElement, Select, asc, desc, tuple_
from sqlalchemy.orm import InstrumentedAttribute

from verandah.extensions import db
from verandah.schemas import RequestSchema, ResponseSchema

DEFAULT_PAGE_SIZE = 50
MAX_PAGE_SIZE = 200

_EPOCH = datetime.fromtimestamp(0, UTC)
_MICROSECOND = timedelta(microseconds=1)
_INVALID_CURSOR_MESSAGE = "Not a nextCursor from an earlier page."

RecordT = TypeVar("RecordT")
PagePosition = tuple[datetime, UUID]
PriorityPagePosition = tuple[int, datetime, UUID]


@dataclass(frozen=True)
class Page(Generic[RecordT]):
    items: Sequence[RecordT]
    next_cursor: str | None


class PageCursor(fields.String):
    def _deserialize(self, value: Any, attr: str | None, data: Any, **kwargs: Any) -> Any:
        microseconds, _, record_id = super()._deserialize(value, attr, data).partition("_")
        try:
            return _EPOCH + int(microseconds) * _MICROSECOND, UUID(record_id)
        except (ValueError, OverflowError) as error:
            raise ValidationError(_INVALID_CURSOR_MESSAGE) from error


class PriorityPageCursor(PageCursor):
    def _deserialize(self, value: Any, attr: str | None, data: Any, **kwargs: Any) -> Any:
        match = re.fullmatch("([0-9]{1,4})_(.*)", str(value))
        if match is None:
            raise ValidationError(_INVALID_CURSOR_MESSAGE)
        return int(match[1]), *super()._deserialize(match[2], attr, data)


class PageQuerySchema(RequestSchema):
    cursor = PageCursor(load_default=None)
    limit = fields.Integer(
        load_default=DEFAULT_PAGE_SIZE, validate=validate.Range(1, MAX_PAGE_SIZE)
    )


class PriorityPageQuerySchema(PageQuerySchema):
    cursor = PriorityPageCursor(load_default=None)


class PageSchema(ResponseSchema):
    """Subclasses add `items`."""

    next_cursor = fields.String(allow_none=True)


def fetch_page(
    query: Select[RecordT],
    timestamp_column: InstrumentedAttribute[datetime],
    *,
    cursor: PagePosition | None,
    limit: int,
    oldest_first: bool = False,
) -> Page[RecordT]:
    id_column = timestamp_column.class_.id
    position = tuple_(timestamp_column, id_column)
    if cursor is not None:
        query = query.where(position > cursor if oldest_first else position < cursor)
    order = asc if oldest_first else desc
    query = query.order_by(order(timestamp_column), order(id_column)).limit(limit + 1)
    records = db.session.scalars(query).all()
    if len(records) <= limit:
        return Page(records, None)
    last_record: Any = records[limit - 1]
    last_position = (getattr(last_record, timestamp_column.key), last_record.id)
    return Page(records[:limit], format_cursor(last_position))


def fetch_priority_page(
    query: Select[RecordT],
    priority: ColumnElement[int],
    timestamp_column: InstrumentedAttribute[datetime],
    *,
    cursor: PriorityPagePosition | None,
    limit: int,
) -> Page[RecordT]:
    """Order by `priority`, highest first, and then newest first."""
    columns = priority, timestamp_column, timestamp_column.class_.id
    if cursor is not None:
        query = query.where(tuple_(*columns) < cursor)
    query = query.order_by(*map(desc, columns)).limit(limit + 1)
    rows = db.session.execute(query.add_columns(*columns)).all()
    records = [row[0] for row in rows[:limit]]
    if len(rows) <= limit:
        return Page(records, None)
    _, last_priority, last_timestamp, last_id = rows[limit - 1]
    return Page(records, f"{last_priority}_{format_cursor((last_timestamp, last_id))}")


def format_cursor(position: PagePosition) -> str:
    timestamp, record_id = position
    return f"{(timestamp - _EPOCH) // _MICROSECOND}_{record_id}"
