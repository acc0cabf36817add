from concurrent.futures import ThreadPoolExecutor
from datetime import timedelta

import pytest

from tests.api import build_clock_item
from tests.provider.builders import (
    IMPORT_ORDER,
    SAMPLES_DIRECTORY,
    Office,
    build_client_record,
    build_roster,
    build_shift_record,
    get_changed_counts,
    read_sample,
)
from verandah.models.audit import AuditEvent
from verandah.models.clients import Client
from verandah.models.funding import FundingCategory
from verandah.models.imports import ImportJob, ImportKind
from verandah.models.shifts import Shift
from verandah.models.teams import Team
from verandah.models.users import User
from verandah.provider.imports import jobs
from verandah.provider.records import shifts, writer


def test_every_kind_has_a_sample():
    assert {path.stem for path in SAMPLES_DIRECTORY.glob("*.csv")} == set(ImportKind)


def test_importing_the_samples_again_changes_nothing(factory, office):
    def count_record_events():
        return sum(event.entity != "import_jobs" for event in factory.list_records(AuditEvent))

    first_results = office.import_samples()
    event_count = count_record_events()

    second_results = office.import_samples()

    assert [get_changed_counts(result) for result in second_results] == [
        {"unchanged": result["counts"]["created"]} for result in first_results
    ]
    assert count_record_events() == event_count


def test_sample_client_is_stored_as_written(factory, office):
    office.import_samples(["clients"])

    [client] = factory.list_records(Client, external_id="C301")
    assert (client.dob.isoformat(), client.site_lat, client.phone, client.alerts) == (
        "1950-03-01",
        -33.9111,
        "+61491570158",
        ["Falls risk", "Allergic to penicillin"],
    )


def test_phone_number_that_lost_its_leading_zero_is_restored(factory, office):
    office.import_valid_file("users", "username,name,role,phone\nlee,Lee Wu,Worker,491570156")

    assert factory.list_records(User)[0].phone == "+61491570156"


@pytest.mark.usefixtures("people")
def test_dollars_are_stored_as_cents(factory, office):
    header = "client,name,period_start,period_end,allocated,spent"

    office.import_valid_file("funding", f'{header}\nC1,Core,1/1/27,31/3/27,10000,"$10,250.00"')

    [category] = factory.list_records(FundingCategory)
    assert (category.allocated_cents, category.spent_cents) == (1_000_000, 1_025_000)


def test_named_team_is_created_once_and_reported(factory, office):
    users_result, clients_result = office.import_samples(["users", "clients"])

    assert users_result["createdTeams"] == ["Inner West", "St George"]
    assert (clients_result["createdTeams"], len(factory.list_records(Team))) == ([], 3)


def test_unknown_column_is_reported(office):
    result = office.import_valid_file("teams", "name,Colour\nNorth,Red")

    assert result["ignoredColumns"] == ["Colour"]


def test_upload_is_pending_until_the_job_runs(factory, office):
    response = office.upload_file("users", read_sample("users"))

    assert office.get_import(response)["status"] == "pending"
    assert factory.list_records(User) == []


def test_jobs_run_in_the_order_of_upload(office):
    responses = [office.upload_file(kind, read_sample(kind)) for kind in IMPORT_ORDER]

    office.run_imports()

    assert {office.get_import(response)["status"] for response in responses} == {"succeeded"}


def test_finished_job_keeps_no_file(factory, office):
    office.import_samples(["teams"])

    assert len(factory.list_records(ImportJob, content=None)) == 1


def test_job_of_another_organisation_is_not_found(office, other_factory):
    import_id = office.upload_file("teams", read_sample("teams")).json["id"]

    assert Office(other_factory).api.get(f"/provider/imports/{import_id}").status_code == 404


@pytest.mark.usefixtures("people")
def test_every_error_is_listed_and_nothing_is_written(factory, office):
    roster = build_roster(
        "S1,C1,U1,08/03/2027,9:00,11:00",
        "S2,C9,U1,09/03/2027,9:00,11:00",
        "",
        "S3,C1,U1,03/13/2027,9:00,",
    )

    result = office.import_file("shifts", roster)

    assert [(error["row"], error["column"], error["value"]) for error in result["errors"]] == [
        (3, "client_external_id", "C9"),
        (5, "date", "03/13/2027"),
        (5, "end_time", ""),
    ]
    assert (result["status"], factory.list_records(Shift)) == ("failed", [])


def test_schema_error_names_the_files_own_header(office):
    error = office.get_import_error(
        "users", "username,name,role,Email Address\nlee,Lee,worker,x\0y"
    )

    assert (error["column"], error["value"]) == ("Email Address", "x\ufffdy")


def test_error_about_a_header_with_nul_is_reported(office):
    error = office.get_import_error("teams", "name,na\0me\nNorth,North")

    assert (error["column"], error["message"]) == (
        "na\ufffdme",
        "The header has this column twice.",
    )


@pytest.mark.usefixtures("people")
def test_failure_while_writing_leaves_no_rows(factory, office, monkeypatch):
    def fail_notification(*_arguments):
        raise RuntimeError("the last step of the import failed")

    monkeypatch.setattr(shifts, "notify_roster_changes", fail_notification)

    result = office.import_file("shifts", build_roster("S1,C1,U1,08/03/2027,9:00,11:00"))

    assert (result["status"], factory.list_records(Shift)) == ("failed", [])


def test_progress_is_visible_before_the_job_commits(office, people, monkeypatch):
    response = office.upload_file("shifts", build_roster("S1,C1,U1,08/03/2027,9:00,11:00"))
    results = []
    monkeypatch.setattr(
        shifts,
        "notify_roster_changes",
        lambda *_: results.append(call_in_thread(office.get_import, response)),
    )

    office.run_imports()

    assert (results[0]["status"], results[0]["progress"]) == (
        "pending",
        {"stage": "writing", "completedRowCount": 1, "totalRowCount": 1},
    )


def call_in_thread(function, *arguments):
    """Return the result, or raise `TimeoutError` if the call waits for the caller's locks."""
    executor = ThreadPoolExecutor(1)
    try:
        return executor.submit(function, *arguments).result(timeout=60)
    finally:
        executor.shutdown(wait=False)


def test_clock_in_during_a_roster_update_neither_waits_nor_is_lost(
    factory, office, people, monkeypatch
):
    current_record = build_shift_record()
    office.upsert("shifts", current_record)
    [shift] = factory.list_records(Shift)
    later_record = build_shift_record(shift.start_at + timedelta(days=5), externalId="S2")
    office.upsert("shifts", later_record)
    worker_api = factory.sign_in(people["U1"])
    clock_in = build_clock_item(shift)
    statuses = []

    def clock_in_after_first_chunk():
        statuses[:] = statuses or call_in_thread(worker_api.push_statuses, clock_in)

    monkeypatch.setattr(writer, "WRITE_CHUNK_SIZE", 1)
    monkeypatch.setattr(shifts, "check_deferred_constraints", clock_in_after_first_chunk)
    reassignment = {"workerExternalId": "U2"}

    result = office.upsert("shifts", current_record | reassignment, later_record | reassignment)

    assert (statuses, factory.reload(shift).status) == (["ok"], "in_progress")
    assert [item["reason"] for item in result["differences"]] == ["clock_evidence"]


@pytest.mark.parametrize(
    ("kind", "options"),
    [
        ("shifts", {"dry_run": "true"}),
        ("shifts", {"replaceFrom": "2027-03-08"}),
        ("shifts", {"replaceFrom": "2027-03-08", "replaceTo": "2027-03-07"}),
        ("users", {"replaceFrom": "2027-03-08", "replaceTo": "2027-03-14"}),
        ("users", {"encoding": "rot13"}),
        ("users?dryRun=true", {}),
    ],
)
def test_invalid_option_queues_nothing(factory, office, kind, options):
    response = office.upload_file(kind, "name\nNorth", **options)

    assert (response.status_code, factory.list_records(ImportJob)) == (422, [])


def test_command_prints_the_counts(office):
    result = office.run_command("import", "users", str(SAMPLES_DIRECTORY / "users.csv"))

    assert result.stdout.endswith("5 created, 0 updated, 0 unchanged, 0 cancelled.\n")


def test_command_dry_run_lists_changes_and_writes_nothing(factory, office):
    result = office.run_command("import", "teams", "-", "--dry-run", input="name\nNorth")

    assert 'Row 2: created: name "North"' in result.stdout
    assert len(factory.list_records(Team)) == 1


def test_command_prints_each_error_and_fails(office):
    result = office.run_command("import", "users", "-", input="username,name,role\nlee,Lee,boss")

    assert (result.exit_code, result.stderr.splitlines()) == (
        1,
        [
            "Row 2, column 'role', value 'boss': "
            "Must be one of: worker, coordinator, client, nominee.",
            "Error: 1 error; nothing changed.",
        ],
    )


def test_periodic_job_enqueues_an_upload_that_no_worker_received(factory, office, monkeypatch):
    calls = []
    monkeypatch.setattr(jobs, "publish_after_commit", calls.append)
    office.upload_file("teams", read_sample("teams"))
    calls.clear()

    factory.run_job(jobs.resume_pending_imports)

    assert [call.args for call in calls] == [(factory.org_id,)]


def test_concurrent_batches_create_a_record_once(factory):
    offices = [Office(factory) for _ in range(4)]

    with ThreadPoolExecutor(len(offices)) as executor:
        results = executor.map(
            lambda office: office.upsert("clients", build_client_record()), offices
        )

    assert sorted(result["counts"]["created"] for result in results) == [0, 0, 0, 1]
