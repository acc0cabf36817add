"""One organisation, managed through the commands and the Provider API."""

import re
import secrets
from datetime import UTC, datetime, timedelta

import requests

from resilience.phone import Phone
from tests.release_entry import TIMEOUT_SECONDS

ORG_CODE = "waratah"
COORDINATOR = "coordinator"
WORKERS = ("worker1", "worker2", "worker3")
FLASK = "flask --app verandah.wsgi"


class Provider:
    def __init__(self, deployment):
        self._deployment = deployment
        self._password = secrets.token_urlsafe(16)
        deployment.run_script(
            f"{FLASK} organisations create --code {ORG_CODE} --name 'Waratah Care'"
            " --timezone Australia/Sydney --state NSW --contact-email office@example.org"
        )
        self._api_key = deployment.run_script(f"{FLASK} api-keys issue --org {ORG_CODE}").strip()
        self._create_accounts()

    def sign_in(self, username):
        credentials = {"orgCode": ORG_CODE, "username": username, "password": self._password}
        return Phone(self._deployment, credentials)

    def roster_shift(self, phone):
        """Give the phone's user a current shift with a new client, and return it as pulled."""
        external_id = secrets.token_hex(8)
        now = datetime.now(UTC)
        client = {"fullName": f"Client {external_id}", "dob": "1950-03-08", "address": "1 Main St"}
        self._send_batch("clients", [{"externalId": external_id, **client}])
        shift = {
            "externalId": external_id,
            "clientExternalId": external_id,
            "workerExternalId": phone.username,
            "startAt": now.isoformat(),
            "endAt": (now + timedelta(hours=2)).isoformat(),
            "tasks": [external_id],
        }
        self._send_batch("shifts", [shift])
        phone.pull()
        [pulled_shift] = [s for s in phone.cache["shifts"].values() if s["tasks"] == [external_id]]
        return pulled_shift

    def read_feed(self):
        """Return every record in the change feed, by type and id."""
        records, page = {}, {"hasMore": True, "nextCursor": None}
        while page["hasMore"]:
            page = self._fetch_json("GET", "/changes", params={"cursor": page["nextCursor"]})
            records |= {(item["type"], item["id"]): item["record"] for item in page["items"]}
        return records

    def download_media(self, media_id):
        url = self._fetch_json("GET", f"/media/{media_id}/url")["url"]
        return requests.get(url, timeout=TIMEOUT_SECONDS).content

    def download_timesheets(self):
        today = datetime.now(UTC).date()
        dates = {"from": today - timedelta(days=1), "to": today + timedelta(days=1)}
        path = "/provider/exports/timesheets"
        response = self._deployment.send_request("GET", path, self._api_key, params=dates)
        assert response.ok, response.text
        return response.content.decode("utf-8-sig")

    def _create_accounts(self):
        users = [
            {
                "externalId": username,
                "username": username,
                "displayName": username,
                "role": "coordinator" if username == COORDINATOR else "worker",
                "email": f"{username}@example.org",
            }
            for username in (COORDINATOR, *WORKERS)
        ]
        self._send_batch("users", users)
        script = f"{FLASK} accounts invite --org {ORG_CODE} --print-code"
        output = self._deployment.run_script(script)
        for username, code in re.findall(r"(\w+)\tCode: (\d{4} \d{4})", output):
            body = {"orgCode": ORG_CODE, "username": username, "password": self._password}
            self._deployment.fetch_json("POST", "/auth/password", json=body | {"code": code})

    def _send_batch(self, kind, records):
        self._fetch_json("POST", f"/{kind}", json={"records": records})

    def _fetch_json(self, method, path, **options):
        return self._deployment.fetch_json(method, f"/provider{path}", self._api_key, **options)
