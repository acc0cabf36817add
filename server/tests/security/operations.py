"""The operations of openapi.json, and requests to them with `$name` placeholders."""

import json
import re
from dataclasses import dataclass, field
from io import BytesIO
from pathlib import Path
from string import Template
from uuid import uuid4

from tests.api import build_item, get_now

OPENAPI = json.loads((Path(__file__).parents[2] / "openapi.json").read_text())
OK = "ok"


@dataclass(frozen=True)
class Operation:
    method: str
    path: str
    definition: dict


OPERATIONS = {
    definition["operationId"]: Operation(method, path, definition)
    for path, path_item in OPENAPI["paths"].items()
    for method, definition in path_item.items()
    if method != "parameters"
}


@dataclass(frozen=True)
class Expectation:
    """A valid request, who may send it, and the outcomes: `OK` or an error code."""

    operation_id: str
    callers: set
    # A path parameter that is not listed takes the placeholder of its own name.
    path: dict = field(default_factory=dict)
    query: dict = field(default_factory=dict)
    body: dict | None = None
    file: bytes | None = None
    # The request pushes `body` as this entity's payload.
    entity: str | None = None
    outcome: str = OK
    # For a role that is not in `callers`; the default is "forbidden".
    outcomes_by_role: dict = field(default_factory=dict)
    # For an id that the caller may not see. Some placeholders have an outcome of their own.
    hidden_id_outcome: str = "not_found"
    outcomes_by_hidden_id: dict = field(default_factory=dict)

    def __str__(self):
        return f"{self.operation_id}-{self.entity}" if self.entity else self.operation_id

    def _build_template(self):
        names = re.findall(r"{(\w+)}", OPERATIONS[self.operation_id].path)
        path_parameters = {name: self.path.get(name, f"${name}") for name in names}
        return Template(json.dumps([path_parameters, self.query, self.body]))

    def list_placeholders(self):
        return self._build_template().get_identifiers()

    def list_id_names(self):
        return [name for name in self.list_placeholders() if name.endswith("_id")]

    def fill_placeholders(self, values):
        """Return the path parameters, query and body."""
        defaults = {"now": get_now().isoformat(), "new_uuid": uuid4()}
        return json.loads(self._build_template().substitute(defaults | values))

    def send_request(self, api, values):
        path_parameters, query, body = self.fill_placeholders(values)
        if self.entity:
            body = build_push_body(self.entity, body)
        if self.file:
            content = {"data": (body or {}) | {"file": (BytesIO(self.file), "file")}}
        else:
            content = {} if body is None else {"json": body}
        operation = OPERATIONS[self.operation_id]
        path = operation.path.format(**path_parameters)
        return api.open(path, method=operation.method, query_string=query, buffered=True, **content)

    def get_outcome(self, response):
        if response.status_code >= 300:
            return response.json["code"]
        return response.json["results"][0].get("code", OK) if self.entity else OK


def build_push_body(entity, payload):
    return {"deviceSentAt": get_now().isoformat(), "items": [build_item(entity, payload)]}


def list_id_fields(definition):
    """Return the name of each query parameter or body field, at any depth, that holds ids."""
    if isinstance(definition, list):
        return {name for part in definition for name in list_id_fields(part)}
    if not isinstance(definition, dict):
        return set()
    if "$ref" in definition:
        schema_name = definition["$ref"].rpartition("/")[2]
        return list_id_fields(OPENAPI["components"]["schemas"][schema_name])
    names = [definition["name"]] if "in" in definition else definition.get("properties", [])
    id_names = {name for name in names if name.endswith(("Id", "Ids"))}
    return id_names | list_id_fields(list(definition.values()))
