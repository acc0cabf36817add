import json

import pytest
from hypothesis import HealthCheck, given, settings
from hypothesis import strategies as st

from tests.forms.builders import build_definition, build_field
from tests.shared_cases import load_cases
from verandah.forms.template_schema import FormDefinitionSchema
from verandah.forms.validation import AnswerError, find_answer_errors
from verandah_dev.demo.forms import SAFETY_ANSWERS_BY_SHIFT_KEY, TEMPLATE_DIRECTORY

GROUPS = load_cases("form-validation.json")
DEFINITIONS = [FormDefinitionSchema().load(group["schema"]) for group in GROUPS]
CASES = [
    pytest.param(definition, case, id=f"{group['name']} {case['name']}")
    for group, definition in zip(GROUPS, DEFINITIONS, strict=True)
    for case in group["cases"]
]

json_values = st.recursive(
    st.none() | st.booleans() | st.integers() | st.floats() | st.text(),
    lambda values: st.lists(values) | st.dictionaries(st.sampled_from(["path", "name"]), values),
    max_leaves=4,
)
case_values = st.sampled_from(
    [value for group in GROUPS for case in group["cases"] for value in case["answers"].values()]
)


@st.composite
def definitions_with_answers(draw):
    definition = draw(st.sampled_from(DEFINITIONS))
    field_ids = [field["id"] for section in definition["sections"] for field in section["fields"]]
    return definition, draw(st.dictionaries(st.sampled_from(field_ids), case_values | json_values))


@pytest.mark.parametrize(("definition", "case"), CASES)
def test_shared_case(definition, case):
    assert find_answer_errors(definition, case["answers"]) == case["errors"]


@settings(deadline=None, suppress_health_check=[HealthCheck.too_slow])
@given(definitions_with_answers())
def test_removing_refused_answers_leaves_only_required_errors(example):
    definition, answers = example
    errors = find_answer_errors(definition, answers)

    accepted_answers = {key: value for key, value in answers.items() if key not in errors}

    assert set(find_answer_errors(definition, accepted_answers).values()) <= {AnswerError.REQUIRED}


@settings(deadline=None, suppress_health_check=[HealthCheck.too_slow])
@given(definitions_with_answers())
def test_answer_order_does_not_affect_errors(example):
    definition, answers = example

    reversed_answers = dict(reversed(answers.items()))

    assert find_answer_errors(definition, reversed_answers) == find_answer_errors(
        definition, answers
    )


@settings(deadline=None, suppress_health_check=[HealthCheck.too_slow])
@given(st.lists(st.floats(-1e6, 1e6), min_size=3, max_size=3).map(sorted))
def test_number_inside_its_range_is_accepted(numbers):
    minimum, value, maximum = numbers
    definition = build_definition(build_field("amount", "number", min=minimum, max=maximum))

    assert find_answer_errors(definition, {"amount": value}) == {}


@pytest.mark.parametrize(("field_type", "limit"), [("text", 500), ("long_text", 20_000)])
def test_text_without_a_maximum_has_the_limit_of_its_type(field_type, limit):
    definition = build_definition(build_field("at", field_type), build_field("over", field_type))

    errors = find_answer_errors(definition, {"at": "a" * limit, "over": "a" * (limit + 1)})

    assert errors == {"over": "above_maximum"}


@pytest.mark.parametrize("answers", SAFETY_ANSWERS_BY_SHIFT_KEY.values())
def test_demo_response_is_valid(answers):
    document = json.loads((TEMPLATE_DIRECTORY / "home-safety-check.json").read_text("utf-8"))

    assert find_answer_errors(FormDefinitionSchema().load(document["schema"]), answers) == {}
