"""Reads responses that are not in a phone's working set: older ones, and a team's."""

from typing import Any
from uuid import UUID

from sqlalchemy import select
from sqlalchemy.orm import defer

from verandah.access.caller import Caller
from verandah.access.forms import select_visible_form_responses
from verandah.audit import record_audit_event
from verandah.clients.service import get_client
from verandah.errors import NotFoundError
from verandah.extensions import db
from verandah.forms.templates import find_template_versions, get_template_version
from verandah.models.clients import Client
from verandah.models.forms import FormAddendum, FormResponse
from verandah.names import find_user_names
from verandah.pagination import Page, PagePosition, fetch_page


def list_form_responses(
    caller: Caller,
    client_id: UUID,
    *,
    shift_id: UUID | None,
    cursor: PagePosition | None,
    limit: int,
) -> Page[dict[str, Any]]:
    client = get_client(caller, client_id)
    query = (
        select_visible_form_responses(caller.viewer)
        .where(FormResponse.client_id == client.id)
        .options(defer(FormResponse.answers))
    )
    if shift_id is not None:
        query = query.where(FormResponse.shift_id == shift_id)
    page = fetch_page(query, FormResponse.submitted_at, cursor=cursor, limit=limit)

    author_names = find_user_names(client.org_id, {response.author_id for response in page.items})
    versions = find_template_versions(
        client.org_id, {(item.template_id, item.template_version) for item in page.items}
    )
    summaries = []
    for response in page.items:
        version = versions[response.template_id, response.template_version]
        summaries.append(
            {
                "id": response.id,
                "template_id": response.template_id,
                "shift_id": response.shift_id,
                "name": version.name,
                "kind": version.kind,
                "author_name": author_names[response.author_id],
                "submitted_at": response.submitted_at,
            }
        )
    return Page(summaries, page.next_cursor)


def get_form_response_detail(caller: Caller, response_id: UUID) -> dict[str, Any]:
    response = db.session.scalar(
        select_visible_form_responses(caller.viewer).where(FormResponse.id == response_id)
    )
    if response is None:
        raise NotFoundError(f"response_id={response_id} not found")
    record_audit_event("read", response)
    addenda = db.session.scalars(
        select(FormAddendum)
        .filter_by(org_id=response.org_id, response_id=response.id)
        .order_by(FormAddendum.submitted_at, FormAddendum.id)
    ).all()
    author_ids = {response.author_id, *(addendum.author_id for addendum in addenda)}
    return {
        "response": response,
        "template_version": get_template_version(
            response.org_id, response.template_id, response.template_version
        ),
        "addenda": addenda,
        "client_name": db.session.get_one(Client, (response.org_id, response.client_id)).full_name,
        "author_names": find_user_names(response.org_id, author_ids),
    }
