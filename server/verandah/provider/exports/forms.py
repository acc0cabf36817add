"""Form responses: a row for each answer and addendum, since templates differ in their fields."""

from collections import defaultdict
from collections.abc import Iterator, Mapping
from dataclasses import dataclass
from typing import Any

from sqlalchemy import select

from verandah.models.clients import Client
from verandah.models.forms import FormAddendum, FormResponse, FormTemplateVersion
from verandah.models.users import User
from verandah.provider.exports.scope import ExportScope, iterate_batches
from verandah.provider.exports.table import Export


@dataclass(frozen=True)
class AnswerRecord:
    response: Any
    version: Any
    client: Any
    author: Any
    submitted_at: Any
    section: str | None
    field_id: str | None
    question: str
    answer: object


def iterate_answer_records(scope: ExportScope) -> Iterator[AnswerRecord]:
    query = select(FormResponse.__table__).where(
        *scope.build_conditions(FormResponse, FormResponse.submitted_at)
    )
    for responses in iterate_batches(query.order_by(FormResponse.submitted_at, FormResponse.id)):
        template_ids = [response.template_id for response in responses]
        versions = {
            (row.template_id, row.version): row
            for row in scope.list_rows(FormTemplateVersion, "template_id", template_ids)
        }
        addenda = scope.list_rows(FormAddendum, "response_id", [row.id for row in responses])
        addenda_by_response = defaultdict(list)
        for addendum in sorted(addenda, key=lambda row: row.submitted_at):
            addenda_by_response[addendum.response_id].append(addendum)
        clients = scope.find_rows(Client, [response.client_id for response in responses])
        authors = scope.find_rows(User, [row.author_id for row in (*responses, *addenda)])

        for response in responses:
            version = versions[response.template_id, response.template_version]
            # A form whose fields are all optional can be submitted without an answer.
            answers = list(_iterate_answers(response, version)) or [(None, None, "", None)]
            entries = [(response, *answer) for answer in answers] + [
                (addendum, None, None, "Addendum", addendum.body)
                for addendum in addenda_by_response[response.id]
            ]
            for source, section, field_id, question, answer in entries:
                yield AnswerRecord(
                    response=response,
                    version=version,
                    client=clients[response.client_id],
                    author=authors[source.author_id],
                    submitted_at=source.submitted_at,
                    section=section,
                    field_id=field_id,
                    question=question,
                    answer=answer,
                )


def _iterate_answers(response: Any, version: Any) -> Iterator[tuple[Any, Any, str, object]]:
    """Yield (section title, field id, label, answer) in the form's order."""
    for section in version.schema["sections"]:
        for field in section["fields"]:
            if field["id"] in response.answers:
                answer = _describe_answer(field, response.answers[field["id"]])
                yield section["title"], field["id"], field["label"], answer


def _describe_answer(field: Mapping[str, Any], value: Any) -> object:
    labels = {option["value"]: option["label"] for option in field.get("options") or []}
    if isinstance(value, dict):
        return value.get("name") or "Drawn signature"
    if isinstance(value, list):
        return [labels.get(item, item) for item in value]
    return labels.get(value, value)


FORM_RESPONSES = Export(
    iterate_answer_records,
    {
        "submitted_at": "submitted_at",
        "client_name": "client.full_name",
        "client_external_id": "client.external_id",
        "author_name": "author.display_name",
        "form": "version.name",
        "version": "version.version",
        "section": "section",
        "question": "question",
        "answer": "answer",
        "field_id": "field_id",
        "response_id": "response.id",
    },
)
