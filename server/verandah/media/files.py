"""Checks on an uploaded file. Its declared type and name are never trusted."""

from collections.abc import Collection
from dataclasses import dataclass
from hashlib import file_digest
from io import SEEK_END
from typing import IO

import filetype

from verandah.errors import InvalidInputError, PayloadTooLargeError

MAX_FILE_BYTES = 25 * 1024 * 1024

JPEG_MIME = "image/jpeg"
PNG_MIME = "image/png"
PDF_MIME = "application/pdf"

# filetype reads no further than this.
_SIGNATURE_BYTES = 8192


@dataclass(frozen=True)
class FileProperties:
    mime: str
    size_bytes: int
    content_hash: str


def inspect_file(content: IO[bytes], allowed_mimes: Collection[str]) -> FileProperties:
    """Check the size and real type of `content`, and leave it positioned at its start."""
    size_bytes = content.seek(0, SEEK_END)
    if size_bytes > MAX_FILE_BYTES:
        raise PayloadTooLargeError(
            f"size_bytes={size_bytes} exceeds the limit of {MAX_FILE_BYTES} bytes"
        )
    content.seek(0)
    mime = filetype.guess_mime(content.read(_SIGNATURE_BYTES))
    if mime not in allowed_mimes:
        raise InvalidInputError(
            f"detected mime={mime or 'unknown'} is not one of {', '.join(allowed_mimes)}",
            code="unsupported_file_type",
        )
    content.seek(0)
    # IO[bytes] does not declare readinto, which every upload stream has.
    content_hash = file_digest(content, "sha256").hexdigest()  # type: ignore[call-overload]
    content.seek(0)
    return FileProperties(mime, size_bytes, content_hash)
