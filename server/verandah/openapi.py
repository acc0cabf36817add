"""flask-smorest, set up to describe this API's operations and error shape."""

from typing import Any

import flask_smorest
from flask import Request
from marshmallow import EXCLUDE, Schema
from webargs.flaskparser import FlaskParser

from verandah.errors import ApiError
from verandah.schemas import ErrorSchema, convert_to_camel_case

OPENAPI_SETTINGS = {
    "API_TITLE": "Verandah",
    "API_VERSION": "1",
    "OPENAPI_VERSION": "3.1.0",
    "API_SPEC_OPTIONS": {
        "security": [{"accessToken": []}],
        "components": {
            "securitySchemes": {
                "accessToken": {"type": "http", "scheme": "bearer", "bearerFormat": "JWT"},
                "apiKey": {"type": "http", "scheme": "bearer"},
            }
        },
    },
}


class Api(flask_smorest.Api):  # type: ignore[misc]
    ERROR_SCHEMA = ErrorSchema


class _ArgumentsParser(FlaskParser):
    def load_json(self, req: Request, schema: Schema) -> Any:
        try:
            return super().load_json(req, schema)
        # webargs handles syntax errors, but not Python's limit on the digits of an integer.
        except ValueError as error:
            raise ApiError("JSON body has an integer that exceeds the digit limit") from error


class Blueprint(flask_smorest.Blueprint):  # type: ignore[misc]
    """Uses each view function's name as its operationId."""

    ARGUMENTS_PARSER: FlaskParser = _ArgumentsParser(unknown=EXCLUDE)

    def add_url_rule(
        self, rule: str, endpoint: str | None = None, view_func: Any = None, **options: Any
    ) -> None:
        operation_id = convert_to_camel_case(view_func.__name__)
        super().add_url_rule(
            rule, endpoint, self.doc(operationId=operation_id)(view_func), **options
        )
