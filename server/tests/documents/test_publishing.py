import pytest

from tests.api import build_item, get_now
from tests.media.builders import PDF, build_image
from verandah.documents.service import withdraw_document
from verandah.errors import InvalidInputError
from verandah.extensions import db
from verandah.models.clients import Permission
from verandah.models.documents import Document, DocumentKind, DocumentRead
from verandah.models.notifications import Notification
from verandah.models.users import Role

pytestmark = pytest.mark.usefixtures("shift")


def withdraw_stored_document(factory, document):
    with factory.transaction():
        withdraw_document(db.session.merge(document), get_now())


def build_read_item(document):
    payload = {"documentId": str(document.id), "readAt": get_now().isoformat()}
    return build_item("document_read", payload)


def test_publishing_the_same_file_again_keeps_one_document(factory, publish):
    publish()
    publish(title="Support plan")

    assert [document.title for document in factory.list_records(Document)] == ["Support plan"]


def test_new_content_replaces_the_document_on_phones(worker_api, publish):
    publish()
    replacement = publish(content=PDF + b"\n")

    assert worker_api.pull_ids("documents") == {str(replacement.id)}


def test_only_people_who_may_read_a_document_are_notified(factory, client, publish):
    reader, other_nominee = factory.create_user(Role.NOMINEE), factory.create_user(Role.NOMINEE)
    factory.create_link(reader, client, [Permission.VIEW_FUNDING])
    factory.create_link(other_nominee, client, [Permission.VIEW_DOCUMENTS])

    statement = publish(DocumentKind.STATEMENT)

    [notification] = factory.list_records(Notification)
    assert (notification.user_id, notification.record_id) == (reader.id, statement.id)


def test_only_a_pdf_can_be_published(publish):
    with pytest.raises(InvalidInputError, match="mime=image/jpeg"):
        publish(content=build_image())


def test_withdrawn_document_cannot_be_downloaded(worker_api, factory, publish):
    document = publish()

    withdraw_stored_document(factory, document)

    assert worker_api.get(f"/documents/{document.id}/url").status_code == 404


def test_repeated_reads_leave_one_mark(worker_api, publish):
    document = publish()

    worker_api.push(build_read_item(document), build_read_item(document))
    worker_api.push(build_read_item(document))

    [read] = worker_api.pull()["changed"]["documentReads"]
    assert read["documentId"] == str(document.id)


def test_read_mark_belongs_to_one_user(worker_api, coordinator_api, publish):
    coordinator_api.push(build_read_item(publish()))

    assert worker_api.pull_ids("documentReads") == set()


def test_read_of_a_withdrawn_document_is_dropped_without_failing(worker_api, factory, publish):
    document = publish()
    withdraw_stored_document(factory, document)

    assert worker_api.push_statuses(build_read_item(document)) == ["ok"]
    assert factory.list_records(DocumentRead) == []
