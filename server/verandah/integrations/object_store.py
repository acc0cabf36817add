from datetime import timedelta
from typing import IO, Protocol

SIGNED_URL_LIFETIME = timedelta(minutes=5)


class ObjectStore(Protocol):
    """Each method raises `ServiceUnavailableError` when the store cannot be reached."""

    def put_object(self, key: str, content: IO[bytes], mime: str) -> None: ...

    def open_object(self, key: str) -> IO[bytes]: ...

    def create_signed_url(self, key: str, mime: str) -> str:
        """Return a URL that downloads the object until `SIGNED_URL_LIFETIME` has passed."""
