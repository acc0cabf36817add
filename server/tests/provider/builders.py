"""A provider's side of the server: its API key, its commands and its files."""

from datetime import timedelta
from io import BytesIO
from pathlib import Path

from openpyxl import Workbook

from tests.api import get_now
from tests.provider_api import create_provider_api
from verandah.models.change_requests import ChangeRequest, ChangeRequestKind, ChangeRequestStatus
from verandah.models.users import Role
from verandah.provider.imports.jobs import run_pending_imports

SAMPLES_DIRECTORY = Path(__file__).parents[3] / "docs" / "samples"
# Each kind refers only to earlier ones.
IMPORT_ORDER = [
    "teams",
    "users",
    "clients",
    "emergency-contacts",
    "client-links",
    "shifts",
    "funding",
]
ROSTER_HEADER = "external_id,client_external_id,worker_external_id,date,start_time,end_time"


class Office:
    def __init__(self, factory):
        self.factory = factory
        self.api = create_provider_api(factory)

    def post_batch(self, kind, *records, **options):
        return self.api.post(f"/provider/{kind}", json={"records": records, **options})

    def upsert(self, kind, *records, **options):
        response = self.post_batch(kind, *records, **options)
        assert response.status_code == 200, response.json
        return response.json

    def get_batch_errors(self, kind, *records):
        response = self.post_batch(kind, *records)
        assert response.status_code == 422, response.json
        return response.json["details"]["json"]["records"]

    def upload_file(self, kind, content, **options):
        file = BytesIO(content.encode() if isinstance(content, str) else content)
        return self.api.post(f"/provider/imports/{kind}", data={"file": (file, "file"), **options})

    def run_imports(self):
        with self.factory.app.app_context():
            run_pending_imports.run(self.factory.org_id)

    def get_import(self, upload_response):
        assert upload_response.status_code == 202, upload_response.json
        return self.api.get(f"/provider/imports/{upload_response.json['id']}").json

    def import_file(self, kind, content, **options):
        response = self.upload_file(kind, content, **options)
        self.run_imports()
        return self.get_import(response)

    def import_valid_file(self, kind, content, **options):
        result = self.import_file(kind, content, **options)
        assert result["status"] == "succeeded", result["errors"]
        return result

    def get_import_error(self, kind, content, **options):
        [error] = self.import_file(kind, content, **options)["errors"]
        return error

    def import_samples(self, kinds=IMPORT_ORDER):
        return [self.import_valid_file(kind, read_sample(kind)) for kind in kinds]

    def run_command(self, *arguments, **options):
        org_option = ["--org", self.factory.organisation.code]
        return self.factory.app.test_cli_runner().invoke(args=[*arguments, *org_option], **options)


def read_sample(kind):
    return (SAMPLES_DIRECTORY / f"{kind}.csv").read_text(encoding="utf-8")


def build_roster(*rows):
    return "\n".join([ROSTER_HEADER, *rows])


def build_workbook(rows):
    workbook = Workbook()
    for row in rows:
        workbook.active.append(row)
    return workbook


def save_workbook(workbook):
    file = BytesIO()
    workbook.save(file)
    return file.getvalue()


def get_changed_counts(result):
    return {action: count for action, count in result["counts"].items() if count}


def build_user_record(**overrides):
    record = {"externalId": "U9", "username": "Lee.Wu", "displayName": "Lee Wu", "role": "worker"}
    return record | overrides


def build_client_record(**overrides):
    record = {
        "externalId": "C1",
        "fullName": "Margaret Chen",
        "dob": "1950-03-01",
        "address": "14 Wattle Street, Marrickville",
    }
    return record | overrides


def build_contact_record(**overrides):
    record = {
        "externalId": "E1",
        "clientExternalId": "C1",
        "name": "Grace Chen",
        "relationship": "Daughter",
        "phone": "0491 570 156",
    }
    return record | overrides


def build_shift_record(start_at=None, **overrides):
    start_at = start_at or get_now() + timedelta(minutes=10)
    record = {
        "externalId": "S1",
        "clientExternalId": "C1",
        "workerExternalId": "U1",
        "startAt": start_at.isoformat(),
        "endAt": (start_at + timedelta(hours=2)).isoformat(),
    }
    return record | overrides


def approve_request(factory, shift, moved_by=None):
    """Store an approved request that moves `shift` by `moved_by`, or else cancels it."""
    if moved_by:
        times = {"start_at": shift.start_at + moved_by, "end_at": shift.end_at + moved_by}
        factory.update_shift(shift, **times)
    else:
        times = {}
        factory.update_shift(shift, cancelled_at=get_now())
    factory.create(
        ChangeRequest,
        shift_id=shift.id,
        client_id=shift.client_id,
        requester_id=factory.create_user(Role.CLIENT).id,
        kind=ChangeRequestKind.RESCHEDULE if moved_by else ChangeRequestKind.CANCEL,
        original_start=shift.start_at,
        original_end=shift.end_at,
        proposed_start=times.get("start_at"),
        proposed_end=times.get("end_at"),
        reason="Medical appointment",
        status=ChangeRequestStatus.APPROVED,
        created_at=get_now(),
    )
