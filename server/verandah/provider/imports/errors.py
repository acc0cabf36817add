from collections.abc import Sequence
from dataclasses import dataclass

MAX_LISTED_ERROR_COUNT = 1000


@dataclass(frozen=True)
class RowError:
    """A fault in a file. `row`, `column` and `value` are None where it concerns no one cell."""

    message: str
    # As a spreadsheet numbers it, from 1.
    row: int | None = None
    column: str | None = None
    value: str | None = None


class InvalidFileError(Exception):
    def __init__(self, errors: Sequence[RowError], error_count: int | None = None) -> None:
        super().__init__(errors[0].message)
        self.errors = errors[:MAX_LISTED_ERROR_COUNT]
        self.error_count = error_count or len(errors)


def build_file_error(
    message: str, row: int | None = None, column: str | None = None, value: str | None = None
) -> InvalidFileError:
    return InvalidFileError([RowError(message, row, column, value)])
