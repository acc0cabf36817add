"""A client of the protocol in docs/sync.md, and builders for the records that it sends."""

from datetime import UTC, datetime
from uuid import uuid4


class Phone:
    def __init__(self, deployment, credentials):
        self._deployment = deployment
        self._credentials = credentials
        self._cursor = None
        self.username = credentials["username"]
        # Records by id, by collection name.
        self.cache = {}
        self.sign_in()

    def sign_in(self):
        self._tokens = self._deployment.fetch_json("POST", "/auth/login", json=self._credentials)

    def refresh_tokens(self):
        body = {"refreshToken": self._tokens["refreshToken"]}
        self._tokens = self._deployment.fetch_json("POST", "/auth/refresh", json=body)

    def send_request(self, method, path, **options):
        return self._deployment.send_request(method, path, self._tokens["accessToken"], **options)

    def send_push(self, items):
        body = {"deviceSentAt": get_timestamp(), "items": items}
        return self.send_request("POST", "/sync/push", json=body)

    def push(self, *items):
        response = self.send_push(items)
        assert response.ok, response.text
        assert {result["status"] for result in response.json()["results"]} == {"ok"}, response.text

    def send_upload(self, shift, media_id, content):
        fields = {"id": media_id, "clientId": shift["clientId"]}
        return self.send_request("POST", "/media", data=fields, files={"file": ("a.pdf", content)})

    def pull(self):
        """Apply the changes since the last pull to `cache`, and return the response's body."""
        response = self.send_request("GET", "/sync/pull", params={"since": self._cursor})
        assert response.ok, response.text
        body = response.json()
        if body["reset"]:
            self.cache = {}
        for name, records in body["changed"].items():
            self.cache.setdefault(name, {}).update({record["id"]: record for record in records})
        for name, record_ids in body["removed"].items():
            for record_id in record_ids:
                del self.cache[name][record_id]
        self._cursor = body["cursor"]
        return body

    def fetch_working_set(self):
        """Return what a pull without a cursor gives, in the shape of `cache`."""
        changed = self.send_request("GET", "/sync/pull").json()["changed"]
        return {name: {record["id"]: record for record in changed[name]} for name in changed}


def get_timestamp():
    return datetime.now(UTC).isoformat()


def build_clock_item(shift, kind):
    now = get_timestamp()
    payload = {"shiftId": shift["id"], "kind": kind, "occurredAt": now, "deviceTime": now}
    return _build_item("clock_event", payload | {"reason": "No location fix."})


def build_note_item(shift, **overrides):
    now = get_timestamp()
    payload = {
        "clientId": shift["clientId"],
        "shiftId": shift["id"],
        "type": "progress",
        "body": f"Note {uuid4()}",
        "createdAt": now,
        "submittedAt": now,
    }
    return _build_item("note", payload | overrides)


def build_incident_item(shift):
    incident = {
        "category": "Fall",
        "severity": "high",
        "occurredAt": get_timestamp(),
        "reportable": False,
    }
    return build_note_item(shift, type="incident", incident=incident)


def build_pdf():
    return b"%PDF-1.7\n" + uuid4().hex.encode() * 2000


def _build_item(entity, payload):
    record_id = str(uuid4())
    return {
        "id": record_id,
        "entity": entity,
        "op": "create",
        "recordId": record_id,
        "payload": payload,
    }
