from tests.api import build_item, get_now
from verandah.forms.template_schema import FormTemplateContentSchema
from verandah.forms.templates import publish_template


def build_field(field_id="comment", field_type="text", **properties):
    return {"id": field_id, "type": field_type, "label": "Question", **properties}


def build_definition(*fields):
    return {"sections": [{"id": "main", "title": "Main", "fields": list(fields)}]}


def build_rule(field_id, operator, **properties):
    return {"conditions": [{"field": field_id, "operator": operator, **properties}]}


def publish(factory, *fields, name="Home safety check", is_archived=False):
    content = FormTemplateContentSchema().load(
        {"name": name, "kind": "checklist", "schema": build_definition(*fields or [build_field()])}
    )
    with factory.transaction():
        return publish_template(
            factory.org_id, get_now(), external_id="safety", is_archived=is_archived, **content
        )


def build_response_item(shift, template, **overrides):
    payload = {
        "templateId": str(template.id),
        "templateVersion": template.version,
        "clientId": str(shift.client_id),
        "shiftId": str(shift.id),
        "answers": {"comment": "All clear."},
        "createdAt": get_now().isoformat(),
        "submittedAt": get_now().isoformat(),
    }
    return build_item("form_response", payload | overrides)


def build_addendum_item(response_item, **overrides):
    payload = {
        "responseId": response_item["recordId"],
        "clientId": response_item["payload"]["clientId"],
        "body": "The back step is loose too.",
        "submittedAt": get_now().isoformat(),
    }
    return build_item("form_addendum", payload | overrides)
