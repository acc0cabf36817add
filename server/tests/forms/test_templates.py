import json
import re
from pathlib import Path

import pytest
from hypothesis import HealthCheck, given, settings
from hypothesis import strategies as st

from tests.forms.builders import build_definition, build_field, build_rule, publish
from verandah.forms.field_types import ConditionOperator, FieldType
from verandah.forms.template_schema import FormDefinitionSchema, FormTemplateContentSchema
from verandah.forms.validation import find_answer_errors
from verandah.models.forms import FormTemplateVersion

OPTIONS = [{"value": "a", "label": "A"}, {"value": "b", "label": "B"}]
YES_NO = build_field("agreed", "yes_no")


def describe_errors(*fields):
    return json.dumps(FormDefinitionSchema().validate(build_definition(*fields)))


@pytest.mark.parametrize(
    ("fields", "message"),
    [
        ([build_field(requird=True)], "Unknown field"),
        ([build_field(field_type="score")], "Must be one of"),
        ([build_field("first name")], "Must start with a letter"),
        ([build_field(), build_field()], "id is not unique"),
        ([build_field(options=OPTIONS)], "options does not apply to type text"),
        ([build_field(field_type="instructions", required=True)], "required does not apply"),
        ([build_field(field_type="single_choice")], "options is required"),
        ([build_field(field_type="single_choice", options=OPTIONS * 2)], "are not unique"),
        ([build_field(field_type="multiple_choice", options=OPTIONS, min=3)], "from 1 to 2"),
        ([build_field(field_type="number", min=2, max=1)], "min is greater than max"),
        ([build_field(field_type="scale", min=0, max=11)], "from 2 to 11 points"),
        ([build_field(field_type="date", latest="31/12/2027")], "is not a valid answer"),
        ([build_field(showIf=build_rule("agreed", "answered")), YES_NO], "not an earlier field"),
        ([build_field(showIf=build_rule("comment", "answered"))], "not an earlier field"),
        ([YES_NO, build_field(showIf=build_rule("agreed", "equals", value="yes"))], "not a valid"),
        ([YES_NO, build_field(showIf=build_rule("agreed", "less_than", value=1))], "not apply"),
    ],
)
def test_invalid_template_is_refused_with_its_cause(fields, message):
    assert message in describe_errors(*fields)


@pytest.mark.parametrize(("field_count", "is_valid"), [(500, True), (501, False)])
def test_template_is_limited_to_500_fields_across_sections(field_count, is_valid):
    sections = [
        {"id": f"s{parity}", "title": "Section", "fields": []} for parity in ("even", "odd")
    ]
    for index in range(field_count):
        sections[index % 2]["fields"].append(build_field(f"q{index}"))

    assert (FormDefinitionSchema().validate({"sections": sections}) == {}) is is_valid


scalars = st.sampled_from([True, 0, 1, 2.5, 5, "a", "09:00", "2027-01-11"])


@settings(deadline=None, suppress_health_check=[HealthCheck.too_slow], max_examples=200)
@given(
    field_type=st.sampled_from(FieldType),
    properties=st.sampled_from([{}, {"options": OPTIONS}, {"min": 1, "max": 5}]),
    operator=st.sampled_from(ConditionOperator),
    operand=st.just({}) | st.fixed_dictionaries({"value": scalars}),
    answer=scalars | st.lists(scalars, max_size=2),
)
def test_accepted_template_evaluates_any_answer(field_type, properties, operator, operand, answer):
    document = build_definition(
        build_field("source", field_type.value, **properties),
        build_field("target", showIf=build_rule("source", operator.value, **operand)),
    )

    if not FormDefinitionSchema().validate(document):
        errors = find_answer_errors(FormDefinitionSchema().load(document), {"source": answer})
        assert errors.keys() <= {"source"}


def test_documented_example_is_valid():
    page = (Path(__file__).parents[3] / "docs" / "form-templates.md").read_text(encoding="utf-8")
    example = re.search("```json\n(.*?)```", page, re.DOTALL).group(1)

    assert FormTemplateContentSchema().validate(json.loads(example)) == {}


def test_unchanged_template_keeps_its_version(factory):
    publish(factory, build_field(max=10))

    result = publish(factory, build_field(max=10))

    assert (result.template.version, result.is_changed) == (1, False)


def test_changed_template_gains_a_version_and_keeps_the_earlier_one(factory):
    publish(factory, name="First")

    publish(factory, name="Second")

    versions = factory.list_records(FormTemplateVersion)
    assert {version.version: version.name for version in versions} == {1: "First", 2: "Second"}


def test_pull_sends_the_definition_as_it_was_published(factory, worker_api):
    fields = [YES_NO, build_field(showIf=build_rule("agreed", "equals", value=True))]
    publish(factory, *fields)

    [version] = worker_api.pull()["changed"]["formTemplateVersions"]

    assert version["schema"] == build_definition(*fields)


def test_archived_template_leaves_the_working_set(factory, worker_api):
    publish(factory, is_archived=True)

    assert worker_api.pull_ids("formTemplates") == set()


def test_replaced_version_is_readable_by_number(factory, worker_api, template):
    publish(factory, name="Second")

    response = worker_api.get(f"/form-templates/{template.id}/versions/1")

    assert response.json["name"] == "Home safety check"


def test_another_organisations_template_is_not_found(other_factory, worker_api):
    template = publish(other_factory).template

    assert worker_api.get(f"/form-templates/{template.id}/versions/1").status_code == 404
