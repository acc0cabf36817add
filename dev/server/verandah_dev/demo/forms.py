"""One template of each kind, attached to shifts, and the responses of three finished shifts."""

import json
from datetime import timedelta
from functools import cache
from pathlib import Path
from typing import Any

from verandah.forms.template_schema import FormTemplateContentSchema
from verandah.forms.templates import publish_template
from verandah.models.forms import FormResponse, FormTemplate
from verandah.models.shifts import Shift
from verandah_dev.demo.context import Demo

TEMPLATE_DIRECTORY = Path(__file__).parent / "form_templates"
HOME_SAFETY_CHECK = "home-safety-check"
SUPPORT_NEEDS_REVIEW = "support-needs-review"
COMMUNITY_OUTING = "community-outing"

TEMPLATES_BY_SHIFT_KEY = {
    "next": [HOME_SAFETY_CHECK],
    "later": [COMMUNITY_OUTING],
    "teammate": [HOME_SAFETY_CHECK],
    "coordinator": [SUPPORT_NEEDS_REVIEW],
    "tom-1": [HOME_SAFETY_CHECK],
    "maggie-1": [HOME_SAFETY_CHECK],
    "henry-1": [HOME_SAFETY_CHECK],
    "maggie+3": [HOME_SAFETY_CHECK, SUPPORT_NEEDS_REVIEW],
    "luca+3": [COMMUNITY_OUTING],
}

SAFETY_ANSWERS_BY_SHIFT_KEY: dict[str, dict[str, Any]] = {
    "tom-1": {"paths_clear": True, "lights_work": True, "smoke_alarm": "works"},
    "henry-1": {"paths_clear": True, "lights_work": True, "smoke_alarm": "not_tested"},
    "maggie-1": {
        "paths_clear": False,
        "obstacles": ["rugs"],
        "lights_work": True,
        "smoke_alarm": "works",
        "fridge_temperature": 4,
        "action_taken": "The hallway runner was curling. Maggie agreed to put it away for now.",
    },
}


def add_forms(demo: Demo) -> None:
    templates = {
        external_id: publish_template(
            demo.organisation.id, demo.now, external_id=external_id, **_load_template(external_id)
        ).template
        for external_id in (HOME_SAFETY_CHECK, SUPPORT_NEEDS_REVIEW, COMMUNITY_OUTING)
    }
    for shift_key, external_ids in TEMPLATES_BY_SHIFT_KEY.items():
        demo.shifts[shift_key].form_template_ids = [templates[key].id for key in external_ids]
    for shift_key, answers in SAFETY_ANSWERS_BY_SHIFT_KEY.items():
        _add_response(demo, demo.shifts[shift_key], templates[HOME_SAFETY_CHECK], answers)


@cache
def _load_template(external_id: str) -> dict[str, Any]:
    document = json.loads((TEMPLATE_DIRECTORY / f"{external_id}.json").read_text(encoding="utf-8"))
    content: dict[str, Any] = FormTemplateContentSchema().load(document)
    return content


def _add_response(
    demo: Demo, shift: Shift, template: FormTemplate, answers: dict[str, Any]
) -> None:
    submitted_at = shift.start_at + timedelta(minutes=12)
    demo.add(
        FormResponse,
        f"{shift.external_id}/{template.external_id}",
        template_id=template.id,
        template_version=template.version,
        client_id=shift.client_id,
        shift_id=shift.id,
        author_id=shift.worker_id,
        answers=answers,
        payload_hash="demo",
        created_at=shift.start_at,
        submitted_at=submitted_at,
        received_at=submitted_at,
    )
