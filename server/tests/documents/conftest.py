from io import BytesIO

import pytest

from tests.api import get_now
from tests.media.builders import PDF
from verandah.documents.service import publish_document
from verandah.extensions import db
from verandah.models.documents import DocumentKind


@pytest.fixture
def publish(factory, client):
    def publish_for_client(kind=DocumentKind.CARE_PLAN, content=PDF, title="Care plan"):
        with factory.transaction():
            return publish_document(
                db.session.merge(client),
                BytesIO(content),
                external_id=kind.value,
                kind=kind,
                title=title,
                summary=None,
                now=get_now(),
            )

    return publish_for_client
