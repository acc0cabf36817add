"""One incident that is under review with a running deadline, and one that is closed."""

from datetime import datetime, timedelta
from typing import Any

from verandah.extensions import db
from verandah.incidents.deadlines import calculate_deadlines
from verandah.models.incidents import (
    IncidentClassification,
    IncidentDeadline,
    IncidentReview,
    ReportableType,
    ReportingScheme,
)
from verandah.models.notes import IncidentDetail, IncidentSeverity, Note, NoteType
from verandah_dev.demo.context import Demo


def add_incidents(demo: Demo) -> None:
    _add_open_incident(demo)
    _add_closed_incident(demo)


def _add_open_incident(demo: Demo) -> None:
    submitted_at = demo.now - timedelta(hours=2, minutes=45)
    review = _add_incident(
        demo,
        "luca",
        submitted_at,
        body="Luca had a seizure in the kitchen and hit his head on the bench as he fell. It "
        "lasted about two minutes.",
        detail_values={
            "category": "injury",
            "severity": IncidentSeverity.HIGH,
            "reportable": True,
            "people_involved": "Luca, and his mother Rosa",
            "immediate_action": "Followed the seizure plan, timed it and called an ambulance.",
            "location": "The kitchen at home",
            "witnesses": "Rosa Bianchi",
            "harm": "A cut above his left eye that needed four stitches.",
            "handover_summary": "Luca has stitches above his left eye. Keep them dry, and stay "
            "with him in the kitchen.",
        },
        review_values={"alerted_at": submitted_at},
    )
    classification = demo.add(
        IncidentClassification,
        "luca",
        review_id=review.id,
        coordinator_id=demo.users["dana.wright"].id,
        created_at=submitted_at,
        scheme=ReportingScheme.NDIS,
        reportable_type=ReportableType.SERIOUS_INJURY,
    )
    deadlines = calculate_deadlines(classification, review.submitted_at, demo.organisation)
    for kind, times in deadlines.items():
        demo.add(
            IncidentDeadline,
            f"luca/{kind}",
            review_id=review.id,
            classification_id=classification.id,
            kind=kind,
            due_at=times.due_at,
            remind_at=times.remind_at,
        )


def _add_closed_incident(demo: Demo) -> None:
    submitted_at = demo.shifts["maggie-1"].end_at - timedelta(minutes=20)
    _add_incident(
        demo,
        "maggie",
        submitted_at,
        body="A wheel of Maggie's walker caught on the mat at the back door. She steadied "
        "herself on the rail and did not fall.",
        detail_values={
            "category": "near_miss",
            "severity": IncidentSeverity.LOW,
            "reportable": False,
            "people_involved": "Maggie",
            "immediate_action": "Sat with Maggie until she felt steady, and took up the mat.",
            "location": "The back door",
            "handover_summary": "The back door mat is in the laundry because the walker catches "
            "on it. Please leave it there.",
        },
        review_values={
            "outcome": "Grace has ordered a flat mat. No change to the care plan.",
            "closed_at": submitted_at + timedelta(hours=3),
            "closed_by_id": demo.users["dana.wright"].id,
        },
    )


def _add_incident(
    demo: Demo,
    client_key: str,
    submitted_at: datetime,
    body: str,
    detail_values: dict[str, Any],
    review_values: dict[str, Any],
) -> IncidentReview:
    author_id = demo.users["sam.taylor"].id
    # A review shares its note's id, so the note takes the id that `demo.add` gives the review.
    review = demo.add(
        IncidentReview,
        client_key,
        client_id=demo.clients[client_key].id,
        author_id=author_id,
        submitted_at=submitted_at,
        category=detail_values["category"],
        severity=detail_values["severity"],
        reportable=detail_values["reportable"],
        handover_summary=detail_values["handover_summary"],
        handover_changed_at=submitted_at,
        acknowledged_at=submitted_at + timedelta(minutes=6),
        acknowledged_by_id=demo.users["dana.wright"].id,
        **review_values,
    )
    demo.add(
        IncidentDetail,
        client_key,
        note_id=review.id,
        occurred_at=submitted_at - timedelta(minutes=35),
        **detail_values,
    )
    if demo.is_new or db.session.get(Note, (review.org_id, review.id)) is None:
        db.session.add(
            Note(
                org_id=review.org_id,
                id=review.id,
                client_id=review.client_id,
                author_id=author_id,
                thread_author_id=author_id,
                type=NoteType.INCIDENT,
                body=body,
                payload_hash="demo",
                created_at=submitted_at - timedelta(minutes=8),
                submitted_at=submitted_at,
                received_at=submitted_at,
            )
        )
    return review
