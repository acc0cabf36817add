import io
from datetime import datetime, timedelta

import pytest
from openpyxl import load_workbook

from tests.api import build_clock_item, build_incident_item, build_note_item, get_now
from tests.provider_api import create_provider_api
from verandah.models.audit import AuditEvent
from verandah.models.forms import FormResponse, FormTemplate, FormTemplateVersion
from verandah.models.incidents import IncidentClassification, IncidentDeadline
from verandah.models.shift_evidence import ShiftConfirmation
from verandah.models.shifts import ShiftCorrection
from verandah.models.users import Role

FORMULAS = ["=SUM(A1)", "+61 call", "- tired", "@home"]


@pytest.fixture
def worked_shift(factory, worker, client, worker_api):
    """10 pm to 6 am in Sydney, on the night that daylight saving ended in 2026."""
    shift = factory.create_shift(
        worker,
        client,
        start_at=datetime.fromisoformat("2026-04-04T22:00+11:00"),
        end_at=datetime.fromisoformat("2026-04-05T06:00+10:00"),
        support_item="01_011",
    )
    worker_api.push(
        build_clock_item(shift, "clock_in", shift.start_at),
        build_clock_item(shift, "clock_out", shift.end_at, distance_m=800, reason="At the bus"),
    )
    return shift


@pytest.fixture
def create_response(factory, worker, client):
    def create_form_response(field, answer):
        values = {"name": "Check", "kind": "checklist", "version": 1}
        template = factory.create(FormTemplate, external_id="check", **values)
        schema = {"sections": [{"title": "Home", "fields": [{"id": "q", "label": "Q", **field}]}]}
        factory.create(
            FormTemplateVersion,
            template_id=template.id,
            schema=schema,
            published_at=get_now(),
            **values,
        )
        factory.create(
            FormResponse,
            template_id=template.id,
            template_version=1,
            client_id=client.id,
            author_id=worker.id,
            answers={} if answer is None else {"q": answer},
            payload_hash="test",
            **dict.fromkeys(("created_at", "submitted_at", "received_at"), get_now()),
        )

    return create_form_response


def read_xlsx_column(content, header):
    [column] = [
        cells
        for cells in load_workbook(io.BytesIO(content)).active.columns
        if cells[0].value == header
    ]
    return [(cell.value, cell.data_type) for cell in column[1:]]


def test_timesheet_times_are_local_with_their_offset(export_rows, worked_shift):
    [row] = export_rows("timesheets")

    assert (row["recorded_start"], row["recorded_end"]) == (
        "2026-04-04T22:00:00+11:00",
        "2026-04-05T06:00:00+10:00",
    )


def test_hours_count_the_repeated_hour_of_daylight_saving(export_rows, worked_shift):
    assert export_rows("timesheets")[0]["hours"] == "9.00"


def test_timesheet_has_flags_reasons_and_review_status(export_rows, worked_shift):
    [row] = export_rows("timesheets")

    assert [row["clock_out_flag"], row["clock_out_reason"], row["review_status"]] == [
        "outside",
        "At the bus",
        "open",
    ]


def test_correction_sets_the_hours_and_keeps_the_recorded_times(
    factory, worker, coordinator, export_rows, worked_shift
):
    factory.create(
        ShiftCorrection,
        shift_id=worked_shift.id,
        worker_id=worker.id,
        coordinator_id=coordinator.id,
        clock_in_at=worked_shift.start_at + timedelta(minutes=30),
        reason="Arrived late",
        created_at=get_now(),
    )

    [row] = export_rows("timesheets")

    assert (row["hours"], row["recorded_start"]) == ("8.50", "2026-04-04T22:00:00+11:00")


def test_work_on_a_reassigned_shift_stays_on_the_timesheet(factory, export_rows, worked_shift):
    factory.update_shift(worked_shift, worker_id=factory.create_user(Role.WORKER).id)

    rows = export_rows("timesheets")

    assert [(row["status"], row["hours"]) for row in rows] == [
        ("missed", ""),
        ("reassigned", "9.00"),
    ]


@pytest.mark.parametrize(("day", "row_count"), [("03", 0), ("04", 1), ("05", 0)])
def test_range_selects_by_local_start_date(export_rows, worked_shift, day, row_count):
    dates = {"from": f"2026-04-{day}", "to": f"2026-04-{day}"}

    assert len(export_rows("timesheets", **dates)) == row_count


def test_service_log_has_the_evidence_of_a_support(
    factory, worker, client, export_rows, worked_shift
):
    factory.update(client, ndis_number="430000101")
    factory.create(
        ShiftConfirmation,
        shift_id=worked_shift.id,
        author_id=worker.id,
        outcome="delivered",
        method="typed_name",
        confirmer_name="Maggie Chen",
        payload_hash="test",
        recorded_at=get_now(),
        received_at=get_now(),
    )

    [row] = export_rows("service-logs")

    columns = ("ndis_number", "support_item", "hours", "outcome", "confirmed_by")
    assert [row[name] for name in columns] == [
        "430000101",
        "01_011",
        "9.00",
        "delivered",
        "Maggie Chen",
    ]


def test_service_log_omits_a_future_shift(export_rows, shift):
    assert export_rows("service-logs") == []


def test_addendum_follows_its_note(worker_api, shift, export_rows):
    note = build_note_item(shift, body="First")
    worker_api.push(
        note,
        build_note_item(shift, body="Second"),
        build_note_item(shift, body="Correction", parentNoteId=note["recordId"]),
    )

    assert [row["body"] for row in export_rows("notes")] == ["First", "Correction", "Second"]


@pytest.mark.parametrize("body", FORMULAS)
def test_csv_keeps_a_formula_as_text(worker_api, shift, export_rows, body):
    worker_api.push(build_note_item(shift, body=body))

    assert export_rows("notes")[0]["body"] == f"'{body}"


@pytest.mark.parametrize("body", FORMULAS)
def test_xlsx_keeps_a_formula_as_text(worker_api, shift, download, body):
    worker_api.push(build_note_item(shift, body=body))

    assert read_xlsx_column(download("notes", format="xlsx"), "body") == [(body, "s")]


def test_csv_keeps_vietnamese_arabic_emoji_and_line_breaks(worker_api, shift, export_rows):
    body = 'Bà Nguyễn, "أكل جيداً"\n👩🏽‍🦽'
    worker_api.push(build_note_item(shift, body=body))

    assert export_rows("notes")[0]["body"] == body


def test_negative_amount_stays_a_number_in_csv(create_response, export_rows):
    create_response({"type": "number"}, -250.5)

    assert export_rows("form-responses")[0]["answer"] == "-250.5"


def test_negative_amount_stays_a_number_in_xlsx(create_response, download):
    create_response({"type": "number"}, -250.0)

    assert read_xlsx_column(download("form-responses", format="xlsx"), "answer") == [(-250, "n")]


def test_choice_is_exported_by_its_label(create_response, export_rows):
    create_response({"type": "single_choice", "options": [{"value": "a", "label": "Calm"}]}, "a")

    assert export_rows("form-responses")[0]["answer"] == "Calm"


def test_response_without_answers_is_exported(create_response, export_rows):
    create_response({"type": "text"}, None)

    assert [(row["form"], row["answer"]) for row in export_rows("form-responses")] == [
        ("Check", "")
    ]


@pytest.mark.parametrize(
    ("due_hours", "notified_hours", "expected"),
    [(-1, -2, "yes"), (-2, -1, "no"), (-1, None, "no"), (1, None, "not yet due")],
)
def test_incident_says_whether_its_deadline_was_met(
    factory, coordinator, worker_api, shift, export_rows, due_hours, notified_hours, expected
):
    incident = build_incident_item(shift)
    worker_api.push(incident)
    classification = factory.create(
        IncidentClassification,
        review_id=incident["recordId"],
        coordinator_id=coordinator.id,
        created_at=get_now(),
        scheme="cims",
    )
    factory.create(
        IncidentDeadline,
        review_id=incident["recordId"],
        classification_id=classification.id,
        kind="first_notice",
        due_at=get_now() + timedelta(hours=due_hours),
        remind_at=get_now(),
        notified_at=notified_hours and get_now() + timedelta(hours=notified_hours),
    )

    [row] = export_rows("incidents")

    assert (row["scheme"], row["deadline_met"]) == ("cims", expected)


def test_audit_export_shows_who_read_a_client(factory, client, worker_api, shift, export_rows):
    factory.update(client, external_id="C1")
    worker_api.get(f"/clients/{client.id}")

    rows = export_rows("audit-events", clientExternalId="C1")

    assert ("read", "Test Worker") in [(row["action"], row["user_name"]) for row in rows]


def test_export_is_audited(factory, download):
    download("notes")

    assert factory.list_records(AuditEvent, action="export")[0].new_values["kind"] == "notes"


def test_another_organisations_export_is_empty(other_factory, worked_shift):
    response = create_provider_api(other_factory).get(
        "/provider/exports/timesheets?from=2020-01-01&to=2040-01-01"
    )

    assert len(response.text.splitlines()) == 1


def test_reversed_range_is_refused(provider_api):
    response = provider_api.get("/provider/exports/notes?from=2027-02-01&to=2027-01-01")

    assert response.json["message"] == "to=2027-01-01 is before from=2027-02-01"


@pytest.mark.parametrize("query", ["clientExternalId=", "client=C1"])
def test_blank_or_misspelt_client_does_not_export_every_client(provider_api, query):
    response = provider_api.get(f"/provider/exports/notes?from=2027-01-01&to=2027-02-01&{query}")

    assert response.status_code == 422
