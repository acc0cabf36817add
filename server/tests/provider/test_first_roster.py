"""A provider's first day, as docs/provider-integration.md describes it, on the release entry."""

import csv
import io
import re
import time
from datetime import timedelta
from types import SimpleNamespace
from zoneinfo import ZoneInfo

import pytest
import requests

from tests.api import build_clock_item, get_now
from tests.provider.builders import ROSTER_HEADER, SAMPLES_DIRECTORY
from tests.provider.release_server import run_release_server
from tests.release_entry import TIMEOUT_SECONDS

ORG = ("--org", "waratah")
# The home of the sample client C301.
SITE = {"lat": -33.9111, "lng": 151.1552}
PDF = b"%PDF-1.4\n%%EOF\n"
# Brisbane has no daylight saving, so every local time exists exactly once.
ZONE = ZoneInfo("Australia/Brisbane")


@pytest.fixture(scope="module")
def server(config):
    with run_release_server(config) as server:
        server.run_command("db", "upgrade")
        server.run_command(
            *("organisations", "create", "--code", "waratah", "--name", "Waratah Care"),
            *("--timezone", ZONE.key, "--state", "QLD", "--contact-email", "office@example.org"),
        )
        server.run_command("import", "users", SAMPLES_DIRECTORY / "users.csv", *ORG)
        yield server


@pytest.fixture(scope="module")
def api_key(server):
    return server.run_command("api-keys", "issue", *ORG).strip()


@pytest.fixture(scope="module")
def start_at(server, api_key):
    """Import clients, then a week's roster whose first shift started two hours ago."""
    start_at = (get_now() - timedelta(hours=2)).astimezone(ZONE).replace(second=0, microsecond=0)
    times = f"{start_at:%H:%M},{start_at + timedelta(hours=2):%H:%M}"
    rows = [
        f"S{day},C301,U101,{start_at + timedelta(days=day):%d/%m/%Y},{times},01_011_0107_1_1"
        for day in range(7)
    ]
    import_over_http(server, api_key, "clients", (SAMPLES_DIRECTORY / "clients.csv").read_bytes())
    import_over_http(server, api_key, "shifts", "\n".join([f"{ROSTER_HEADER},support_item", *rows]))
    return start_at


@pytest.fixture(scope="module")
def access_token(server):
    output = server.run_command("accounts", "reset", "linh.nguyen", "--print-code", *ORG)
    credentials = {"orgCode": "waratah", "username": "linh.nguyen", "password": "quiet harbour 82"}
    [code] = re.findall(r"\d{4} \d{4}", output)
    server.send_request("POST", "/auth/password", json=credentials | {"code": code})
    return server.send_request("POST", "/auth/login", json=credentials).json()["accessToken"]


def import_over_http(server, api_key, kind, content):
    files = {"file": (f"{kind}.csv", content)}
    job = server.send_request("POST", f"/provider/imports/{kind}", api_key, files=files).json()
    deadline = time.monotonic() + TIMEOUT_SECONDS
    while job["status"] == "pending" and time.monotonic() < deadline:
        time.sleep(0.05)
        job = server.send_request("GET", f"/provider/imports/{job['id']}", api_key).json()
    assert job["status"] == "succeeded", job


def pull_records(server, access_token, collection):
    return server.send_request("GET", "/sync/pull", access_token).json()["changed"][collection]


def read_row(content, *names):
    [row] = csv.DictReader(io.StringIO(content.decode("utf-8-sig")))
    return [row[name] for name in names]


def test_completed_shift_is_in_the_timesheet_and_the_service_log(
    server, api_key, start_at, access_token, tmp_path
):
    shifts = pull_records(server, access_token, "shifts")
    shift = SimpleNamespace(**min(shifts, key=lambda shift: shift["startAt"]))
    items = [
        build_clock_item(shift, "clock_in", start_at, **SITE),
        build_clock_item(shift, "clock_out", start_at + timedelta(minutes=90), **SITE),
    ]
    body = {"deviceSentAt": get_now().isoformat(), "items": items}
    server.send_request("POST", "/sync/push", access_token, json=body)

    day, path = start_at.date().isoformat(), tmp_path / "timesheets.csv"
    server.run_command("export", "timesheets", path, "--from", day, "--to", day, *ORG)
    query = {"from": day, "to": day, "format": "csv"}
    log = server.send_request("GET", "/provider/exports/service-logs", api_key, params=query)

    assert len(shifts) == 7
    assert read_row(
        path.read_bytes(), "worker_name", "shift_external_id", "status", "hours", "clock_in_flag"
    ) == ["Nguyễn Thị Linh", "S0", "completed", "1.50", "ok"]
    assert read_row(log.content, "client_name", "ndis_number", "support_item", "hours") == [
        "Arthur Bell",
        "430000001",
        "01_011_0107_1_1",
        "1.50",
    ]


@pytest.mark.usefixtures("start_at")
def test_worker_downloads_a_published_care_plan_from_s3(server, api_key, access_token):
    form = {"externalId": "D1", "clientExternalId": "C301", "kind": "care_plan", "title": "Plan"}
    files = {"file": ("plan.pdf", PDF)}
    server.send_request("POST", "/provider/documents", api_key, data=form, files=files)

    [document] = pull_records(server, access_token, "documents")
    url = server.send_request("GET", f"/documents/{document['id']}/url", access_token).json()["url"]

    assert requests.get(url, timeout=TIMEOUT_SECONDS).content == PDF
