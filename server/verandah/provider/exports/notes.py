"""Notes and incidents. An addendum follows its note, whenever it was written."""

from collections import defaultdict
from collections.abc import Iterator, Sequence
from dataclasses import dataclass
from datetime import UTC, datetime
from typing import Any
from uuid import UUID

from sqlalchemy import ColumnElement, select

from verandah.models.clients import Client
from verandah.models.incidents import IncidentClassification, IncidentDeadline, IncidentReview
from verandah.models.notes import IncidentDetail, Note, NoteRetraction, NoteType
from verandah.models.shifts import Shift
from verandah.models.users import User
from verandah.provider.exports.scope import ExportScope, iterate_batches
from verandah.provider.exports.table import Export


@dataclass(frozen=True)
class NoteRecord:
    note: Any
    author: Any
    client: Any
    shift: Any
    retraction: Any


@dataclass(frozen=True)
class IncidentRecord:
    original: NoteRecord
    addenda: list[str]
    # The latest revision in the note's thread.
    detail: Any
    review: Any
    classification: Any
    deadline: Any

    @property
    def deadline_met(self) -> bool | str | None:
        if self.deadline is None:
            return None
        if self.deadline.notified_at is not None:
            return bool(self.deadline.notified_at <= self.deadline.due_at)
        return "not yet due" if datetime.now(UTC) <= self.deadline.due_at else False


def iterate_note_records(scope: ExportScope) -> Iterator[NoteRecord]:
    for threads in _iterate_thread_batches(scope):
        for thread in threads:
            yield from thread


def iterate_incident_records(scope: ExportScope) -> Iterator[IncidentRecord]:
    """Yield a record for each deadline of an incident, or one if it has none."""
    for threads in _iterate_thread_batches(scope, Note.type == NoteType.INCIDENT):
        note_ids = [record.note.id for thread in threads for record in thread]
        details = {row.note_id: row for row in scope.list_rows(IncidentDetail, "note_id", note_ids)}
        reviews = scope.find_rows(IncidentReview, note_ids)
        deadlines = _group_rows(
            scope.list_rows(IncidentDeadline, "review_id", note_ids), "review_id"
        )
        classifications = {
            row.id: row for row in scope.list_rows(IncidentClassification, "review_id", note_ids)
        }
        for original, *addenda in threads:
            note_id = original.note.id
            revisions = [details.get(record.note.id) for record in (original, *addenda)]
            for deadline in sorted(deadlines[note_id], key=lambda row: row.due_at) or [None]:
                yield IncidentRecord(
                    original=original,
                    addenda=[record.note.body for record in addenda],
                    detail=next(filter(None, reversed(revisions)), None),
                    review=reviews.get(note_id),
                    classification=deadline and classifications[deadline.classification_id],
                    deadline=deadline,
                )


def _iterate_thread_batches(
    scope: ExportScope, *conditions: ColumnElement[bool]
) -> Iterator[list[list[NoteRecord]]]:
    """A thread is an original note, then its addenda in order."""
    query = select(Note.__table__).where(
        *scope.build_conditions(Note, Note.submitted_at), Note.parent_note_id.is_(None), *conditions
    )
    for originals in iterate_batches(query.order_by(Note.submitted_at, Note.id)):
        original_ids = [note.id for note in originals]
        addenda = sorted(
            scope.list_rows(Note, "parent_note_id", original_ids), key=lambda row: row.submitted_at
        )
        addenda_by_parent = _group_rows(addenda, "parent_note_id")
        notes = [*originals, *addenda]
        authors = scope.find_rows(User, [note.author_id for note in notes])
        clients = scope.find_rows(Client, [note.client_id for note in notes])
        shifts = scope.find_rows(Shift, [note.shift_id for note in notes])
        retractions = {
            row.note_id: row for row in scope.list_rows(NoteRetraction, "note_id", original_ids)
        }
        yield [
            [
                NoteRecord(
                    note=note,
                    author=authors[note.author_id],
                    client=clients[note.client_id],
                    shift=shifts.get(note.shift_id),
                    retraction=retractions.get(original.id),
                )
                for note in (original, *addenda_by_parent[original.id])
            ]
            for original in originals
            # A retracted note is about someone else, so it is no part of this client's record.
            if not (scope.client_id and original.id in retractions)
        ]


def _group_rows(rows: Sequence[Any], column_name: str) -> dict[UUID, list[Any]]:
    groups = defaultdict(list)
    for row in rows:
        groups[getattr(row, column_name)].append(row)
    return groups


NOTES = Export(
    iterate_note_records,
    {
        "submitted_at": "note.submitted_at",
        "client_name": "client.full_name",
        "client_external_id": "client.external_id",
        "author_name": "author.display_name",
        "type": "note.type",
        "body": "note.body",
        "goals": "note.goals",
        "shift_external_id": "shift.external_id",
        "received_at": "note.received_at",
        "retracted_at": "retraction.created_at",
        "retraction_reason": "retraction.reason",
        "note_id": "note.id",
        "parent_note_id": "note.parent_note_id",
    },
)

INCIDENTS = Export(
    iterate_incident_records,
    {
        "occurred_at": "detail.occurred_at",
        "submitted_at": "original.note.submitted_at",
        "client_name": "original.client.full_name",
        "client_external_id": "original.client.external_id",
        "author_name": "original.author.display_name",
        "category": "detail.category",
        "severity": "detail.severity",
        "reportable": "detail.reportable",
        "description": "original.note.body",
        "addenda": "addenda",
        "location": "detail.location",
        "people_involved": "detail.people_involved",
        "witnesses": "detail.witnesses",
        "harm": "detail.harm",
        "immediate_action": "detail.immediate_action",
        "acknowledged_at": "review.acknowledged_at",
        "aware_at": "review.aware_at",
        "scheme": "classification.scheme",
        "scheme_name": "classification.scheme_name",
        "reportable_type": "classification.reportable_type",
        "priority": "classification.priority",
        "deadline_kind": "deadline.kind",
        "deadline": "deadline.due_at",
        "notified_at": "deadline.notified_at",
        "reference": "deadline.reference",
        "deadline_met": "deadline_met",
        "outcome": "review.outcome",
        "closed_at": "review.closed_at",
        "retracted_at": "original.retraction.created_at",
        "note_id": "original.note.id",
    },
)
