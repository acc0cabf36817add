"""Stores the responses and addenda that phones push."""

import json
from collections.abc import Mapping, Sequence

from verandah.access.forms import find_amendable_response_client_ids
from verandah.audit import add_record
from verandah.errors import InvalidInputError, NotFoundError
from verandah.forms.answer_formats import is_empty
from verandah.forms.templates import VersionKey, find_template_versions
from verandah.forms.validation import find_answer_errors
from verandah.models.forms import FormAddendum, FormResponse, FormTemplateVersion
from verandah.push import PushContext, PushItem, Rejections
from verandah.shifts.evidence import RecordTargets, review_changed_shifts


def store_form_responses(context: PushContext, items: Sequence[PushItem]) -> Rejections:
    caller = context.caller
    targets = RecordTargets(
        caller, [(item.payload["client_id"], item.payload["shift_id"]) for item in items]
    )
    versions = find_template_versions(
        caller.user.org_id, {_get_version_key(item) for item in items}
    )

    rejections: Rejections = {}
    responses: list[FormResponse] = []
    for item in items:
        try:
            targets.check(item.payload["client_id"], item.payload["shift_id"])
            _check_answers(item, versions)
        except (NotFoundError, InvalidInputError) as error:
            rejections[item.record_id] = error
            continue
        answers = {
            field_id: value
            for field_id, value in item.payload["answers"].items()
            if not is_empty(value)
        }
        response = FormResponse(
            **item.build_record_values(caller), **item.payload | {"answers": answers}
        )
        add_record(response)
        responses.append(response)

    review_changed_shifts(
        caller,
        [(response.shift_id, response.submitted_at) for response in responses if response.shift_id],
    )
    return rejections


def store_form_addenda(context: PushContext, items: Sequence[PushItem]) -> Rejections:
    caller = context.caller
    client_ids = find_amendable_response_client_ids(
        caller.viewer, {item.payload["response_id"] for item in items}
    )
    rejections: Rejections = {}
    for item in items:
        response_id = item.payload["response_id"]
        if client_ids.get(response_id) == item.payload["client_id"]:
            add_record(FormAddendum(**item.build_record_values(caller), **item.payload))
        else:
            rejections[item.record_id] = NotFoundError(f"response_id={response_id} not found")
    return rejections


def _get_version_key(item: PushItem) -> VersionKey:
    return item.payload["template_id"], item.payload["template_version"]


def _check_answers(item: PushItem, versions: Mapping[VersionKey, FormTemplateVersion]) -> None:
    template_id, version = _get_version_key(item)
    if (template_id, version) not in versions:
        raise NotFoundError(f"template_id={template_id} version={version} not found")
    if errors := find_answer_errors(versions[template_id, version].schema, item.payload["answers"]):
        raise InvalidInputError(json.dumps({"answers": errors}))
