"""Reads a teams file from standard input under a memory cap, and prints the outcome."""

import resource
import sys

from verandah.provider.imports.columns import Blank, Column
from verandah.provider.imports.errors import InvalidFileError
from verandah.provider.imports.table import read_table

MAX_MEMORY_BYTES = 300 * 1024 * 1024

# Only the soft limit, so that the workbook converter can still set its own.
resource.setrlimit(resource.RLIMIT_AS, (MAX_MEMORY_BYTES, resource.RLIM_INFINITY))
try:
    _, rows = read_table(
        sys.stdin.buffer.read(), [Column("name", Blank.ERROR)], encoding="utf-8", sheet_name=None
    )
    print(f"row_count={len(rows)}")
except InvalidFileError as error:
    print(error)
