"""The request handling that every route with a file in its body needs."""

from collections.abc import Callable
from functools import wraps
from typing import Any, ParamSpec, TypeVar

from flask import Request, request
from flask_smorest.fields import Upload
from marshmallow import EXCLUDE, Schema, ValidationError
from webargs.flaskparser import FlaskParser
from webargs.multidictproxy import MultiDictProxy
from werkzeug.datastructures import CombinedMultiDict, FileStorage

from verandah.extensions import db
from verandah.media.files import MAX_FILE_BYTES
from verandah.openapi import Blueprint

# Room for the other form fields and the multipart framing.
MAX_FORM_OVERHEAD_BYTES = 256 * 1024

P = ParamSpec("P")
R = TypeVar("R")


class FileContent(Upload):  # type: ignore[misc]
    """A multipart file, loaded as its seekable stream."""

    def _deserialize(self, value: Any, attr: str | None, data: Any, **kwargs: Any) -> Any:
        if not isinstance(value, FileStorage):
            raise ValidationError("Must be a file part with a filename.")
        return value.stream


class _MultipartParser(FlaskParser):
    def load_files(self, req: Request, schema: Schema) -> MultiDictProxy:
        parts: list[Any] = [req.form, req.files]
        return MultiDictProxy(CombinedMultiDict(parts), schema)


class UploadBlueprint(Blueprint):
    """Loads text fields too from `location="files"`, as flask-smorest documents only one body."""

    ARGUMENTS_PARSER = _MultipartParser(unknown=EXCLUDE)


def accept_upload(view: Callable[P, R]) -> Callable[P, R]:
    """Raise the body limit. Place it after authentication and before argument parsing."""

    @wraps(view)
    def call_view(*args: P.args, **kwargs: P.kwargs) -> R:
        request.max_content_length = MAX_FILE_BYTES + MAX_FORM_OVERHEAD_BYTES
        # The body can take minutes to arrive, so the authentication's connection is released.
        db.session.commit()
        return view(*args, **kwargs)

    return call_view
