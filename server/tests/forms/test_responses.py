from datetime import timedelta

from tests.api import get_now, record_queries
from tests.forms.builders import build_addendum_item, build_field, build_response_item, publish
from verandah.models.forms import FormResponse
from verandah.models.shifts import ShiftReview
from verandah.models.users import Role


def test_response_returns_in_its_authors_pull(worker_api, stored_item):
    [response] = worker_api.pull()["changed"]["formResponses"]

    assert response["answers"] == {"comment": "All clear."}


def test_invalid_response_is_rejected_naming_its_field(worker_api, shift, template):
    [result] = worker_api.push(build_response_item(shift, template, answers={}))

    assert result["message"] == '{"answers": {"comment": "required"}}'


def test_response_is_validated_against_its_pinned_version(factory, worker_api, shift, template):
    publish(factory, build_field("replacement", required=True))

    statuses = worker_api.push_statuses(
        build_response_item(shift, template, templateVersion=1),
        build_response_item(shift, template, templateVersion=2),
    )

    assert statuses == ["ok", "rejected"]


def test_working_set_keeps_the_version_that_a_response_pins(factory, worker_api, stored_item):
    publish(factory, name="Second")
    publish(factory, name="Third")

    versions = worker_api.pull()["changed"]["formTemplateVersions"]

    assert {version["version"] for version in versions} == {1, 3}


def test_response_to_an_archived_template_is_accepted(factory, worker_api, shift, template):
    publish(factory, is_archived=True)

    assert worker_api.push_statuses(build_response_item(shift, template)) == ["ok"]


def test_unpublished_version_is_not_found(worker_api, shift, template):
    [result] = worker_api.push(build_response_item(shift, template, templateVersion=2))

    assert result["code"] == "not_found"


def test_response_for_a_never_assigned_client_is_not_found(factory, worker_api, shift, template):
    client_id = str(factory.create_client().id)

    [result] = worker_api.push(
        build_response_item(shift, template, shiftId=None, clientId=client_id)
    )

    assert result["code"] == "not_found"


def test_changed_answers_under_a_stored_id_conflict(worker_api, stored_item):
    stored_item["payload"]["answers"] = {"comment": "Changed."}

    assert worker_api.push_statuses(stored_item) == ["conflict"]


def test_nul_and_lone_surrogate_become_replacement_characters(factory, worker_api, shift):
    template = publish(factory, build_field(), build_field("signed", "signature")).template
    answers = {"comment": "a\x00b", "signed": {"name": "c\ud83d"}}

    worker_api.push(build_response_item(shift, template, answers=answers))

    [response] = factory.list_records(FormResponse)
    assert response.answers == {"comment": "a\ufffdb", "signed": {"name": "c\ufffd"}}


def test_response_for_a_cancelled_shift_opens_a_review(factory, worker_api, shift, template):
    factory.update_shift(shift, cancelled_at=get_now())

    worker_api.push(build_response_item(shift, template))

    assert [review.reasons for review in factory.list_records(ShiftReview)] == [["shift_changed"]]


def test_push_query_count_is_independent_of_item_count(worker_api, shift, template):
    def count_queries(item_count):
        items = [build_response_item(shift, template) for _ in range(item_count)]
        with record_queries() as statements:
            worker_api.push(*items, *map(build_addendum_item, items))
        return len(statements)

    assert count_queries(100) == count_queries(5)


def test_addendum_can_arrive_with_its_response(worker_api, shift, template):
    item = build_response_item(shift, template)

    assert worker_api.push_statuses(item, build_addendum_item(item)) == ["ok", "ok"]


def test_coordinators_addendum_reaches_the_author(worker_api, coordinator_api, stored_item):
    addendum = build_addendum_item(stored_item)

    coordinator_api.push(addendum)

    assert worker_api.pull_ids("formAddenda") == {addendum["recordId"]}


def test_addendum_to_another_workers_response_is_not_found(teammate_api, stored_item):
    assert teammate_api.push(build_addendum_item(stored_item))[0]["code"] == "not_found"


def test_response_is_hidden_from_other_workers(teammate_api, stored_item):
    assert teammate_api.get(f"/form-responses/{stored_item['recordId']}").status_code == 404


def test_response_is_hidden_from_another_organisation(other_factory, stored_item):
    api = other_factory.sign_in(other_factory.create_user(Role.COORDINATOR))

    assert api.get(f"/form-responses/{stored_item['recordId']}").status_code == 404


def test_coordinator_reads_a_response_with_its_addenda(worker_api, coordinator_api, stored_item):
    worker_api.push(build_addendum_item(stored_item, body="Correction."))

    detail = coordinator_api.get(f"/form-responses/{stored_item['recordId']}").json

    assert [addendum["body"] for addendum in detail["addenda"]] == ["Correction."]


def test_client_history_pages_newest_first(worker_api, coordinator_api, shift, template):
    items = [
        build_response_item(
            shift, template, submittedAt=(get_now() - timedelta(days=age)).isoformat()
        )
        for age in (0, 30)
    ]
    worker_api.push(*items)
    path = f"/clients/{shift.client_id}/form-responses"

    first_page = coordinator_api.get(path, query_string={"limit": 1}).json
    second_page = coordinator_api.get(path, query_string={"cursor": first_page["nextCursor"]}).json

    ids = [summary["id"] for summary in first_page["items"] + second_page["items"]]
    assert ids == [item["recordId"] for item in items]
