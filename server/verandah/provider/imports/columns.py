"""A file's columns, and how a header row names them."""

import re
from collections.abc import Callable, Sequence
from dataclasses import dataclass
from enum import Enum, auto
from typing import Any

from verandah.provider.imports.cells import clean_cell, normalise_keyword, parse_line
from verandah.provider.imports.errors import build_file_error
from verandah.schemas import replace_unstorable_characters

HEADER_SEARCH_ROW_COUNT = 50
MAX_COLUMN_COUNT = 1000
MAX_TITLE_LENGTH = 200

# Only notes that agree with how the column is read; "(cents)" or "(mm/dd/yyyy)" must not match.
_HEADER_NOTE = re.compile(r"\((aud|dd/mm/y+|hh:mm|optional|required)\)", re.IGNORECASE)


class Blank(Enum):
    """What a blank cell means."""

    ERROR = auto()
    NULL = auto()
    EMPTY_LIST = auto()
    # The record is sent without the field.
    OMITTED = auto()


@dataclass(frozen=True)
class Column:
    name: str
    blank: Blank
    parse: Callable[[str], Any] = parse_line
    # Other headers for the column. Where a file has several, the first with a value is read.
    aliases: tuple[str, ...] = ()
    # The record's field, where it differs from `name`.
    field_name: str | None = None
    # For a column that must exist although its cells can be blank.
    is_header_required: bool = False


@dataclass(frozen=True)
class Header:
    row_number: int
    titles: Sequence[str]
    # For each column that the file has, the indexes of its cells.
    indexes: dict[Column, list[int]]
    missing_names: list[str]

    def list_read_indexes(self) -> list[int]:
        return [index for indexes in self.indexes.values() for index in indexes]

    def list_ignored_titles(self) -> list[str]:
        read_indexes = self.list_read_indexes()
        return [
            title for index, title in enumerate(self.titles) if title and index not in read_indexes
        ]

    def check_columns(self) -> None:
        if self.missing_names:
            message = f"The header lacks required columns: {', '.join(self.missing_names)}."
            raise build_file_error(message, self.row_number, self.missing_names[0])
        for indexes in self.indexes.values():
            if len({_normalise_title(self.titles[index]) for index in indexes}) < len(indexes):
                message = "The header has this column twice."
                raise build_file_error(message, self.row_number, self.titles[indexes[-1]])


def choose_header(rows: Sequence[Sequence[str]], columns: Sequence[Column]) -> Header:
    """Return the first of `rows` that names the most columns. Titles and notes can precede it."""
    headers = [_match_header(number, row, columns) for number, row in enumerate(rows or [[]], 1)]
    return max(headers, key=get_header_score)


def get_header_score(header: Header) -> tuple[int, int]:
    return -len(header.missing_names), len(header.indexes)


def _match_header(row_number: int, row: Sequence[str], columns: Sequence[Column]) -> Header:
    titles = [replace_unstorable_characters(clean_cell(cell)[:MAX_TITLE_LENGTH]) for cell in row]
    keywords = [_normalise_title(title) for title in titles]
    indexes, missing_names = {}, []
    for column in columns:
        column_indexes = [
            index
            for name in map(normalise_keyword, (column.name, *column.aliases))
            for index, keyword in enumerate(keywords)
            if keyword == name
        ]
        if column_indexes:
            indexes[column] = column_indexes
        elif column.blank is Blank.ERROR or column.is_header_required:
            missing_names.append(column.name)
    return Header(row_number, titles, indexes, missing_names)


def _normalise_title(title: str) -> str:
    return normalise_keyword(_HEADER_NOTE.sub("", title))
