import shutil
from pathlib import Path
from typing import IO

from flask import Flask, Response, abort, send_from_directory, url_for
from itsdangerous import BadSignature, URLSafeTimedSerializer

from verandah.integrations.object_store import SIGNED_URL_LIFETIME


class FakeObjectStore:
    """Keeps objects on disk, and serves them from the API's own address by signed URL."""

    def __init__(self, directory: Path, secret_key: str) -> None:
        self._directory = directory
        self._signer = URLSafeTimedSerializer(secret_key, salt="object-store")

    def put_object(self, key: str, content: IO[bytes], mime: str) -> None:
        path = self._directory / key
        path.parent.mkdir(parents=True, exist_ok=True)
        with path.open("wb") as file:
            shutil.copyfileobj(content, file)

    def open_object(self, key: str) -> IO[bytes]:
        return (self._directory / key).open("rb")

    def create_signed_url(self, key: str, mime: str) -> str:
        return url_for("download_object", token=self._signer.dumps([key, mime]), _external=True)

    def register_download_route(self, app: Flask) -> None:
        @app.get("/dev/objects/<token>")
        def download_object(token: str) -> Response:
            try:
                key, mime = self._signer.loads(token, int(SIGNED_URL_LIFETIME.total_seconds()))
            except BadSignature:
                abort(403)
            return send_from_directory(self._directory, key, mimetype=mime)
