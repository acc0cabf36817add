"""Resolves the provider's references to clients, users, teams and form templates."""

import unicodedata
from collections import defaultdict
from collections.abc import Collection
from typing import Any
from uuid import UUID

from sqlalchemy import ColumnElement, select
from sqlalchemy.orm import InstrumentedAttribute

from verandah.extensions import db
from verandah.models.clients import Client
from verandah.models.forms import FormTemplate
from verandah.models.teams import Team
from verandah.models.users import PORTAL_ROLES, STAFF_ROLES, User
from verandah.provider.records.changes import FieldError, WriteContext


def normalise_name(name: str) -> str:
    """Return the form in which names are compared."""
    text = unicodedata.normalize("NFKC", name).replace("\N{RIGHT SINGLE QUOTATION MARK}", "'")
    return " ".join(text.casefold().split())


class ReferenceIndex:
    """Finds a record by external id or, where the context accepts names, by unambiguous name."""

    def __init__(
        self,
        context: WriteContext,
        description: str,
        model: type[Client | User | Team | FormTemplate],
        name_columns: Collection[InstrumentedAttribute[str]],
        *conditions: ColumnElement[bool],
    ) -> None:
        self._description = description
        self._accepts_names = context.options.accept_names
        self._ids_by_external_id: dict[str | None, UUID] = {}
        self._ids_by_name: dict[str, set[UUID]] = defaultdict(set)
        columns: list[InstrumentedAttribute[Any]] = [model.id, model.external_id]
        if self._accepts_names:
            columns += [model.external_id, *name_columns]
        query = select(*columns).where(model.org_id == context.organisation.id, *conditions)
        for record_id, external_id, *names in db.session.execute(query):
            self._ids_by_external_id[external_id] = record_id
            for name in filter(None, names):
                self.add_name(name, record_id)

    def add_name(self, name: str, record_id: UUID) -> None:
        self._ids_by_name[normalise_name(name)].add(record_id)

    def find_id(self, reference: str, field_name: str) -> UUID | None:
        if record_id := self._ids_by_external_id.get(reference):
            return record_id
        name = normalise_name(reference)
        family_name, _, given_names = name.partition(",")
        record_ids = self._ids_by_name.get(name) or self._ids_by_name.get(
            f"{given_names.strip()} {family_name.strip()}", set()
        )
        if len(record_ids) > 1:
            message = f"{reference!r} matches {len(record_ids)} records; use the external id."
            raise FieldError(field_name, message)
        return next(iter(record_ids), None)

    def get_id(self, reference: str, field_name: str) -> UUID:
        record_id = self.find_id(reference, field_name)
        if record_id is None:
            key = "external id or name" if self._accepts_names else "external id"
            raise FieldError(field_name, f"No {self._description} has the {key} {reference!r}.")
        return record_id


def load_client_index(context: WriteContext) -> ReferenceIndex:
    return ReferenceIndex(context, "client", Client, [Client.full_name])


def load_staff_index(context: WriteContext) -> ReferenceIndex:
    names = [User.display_name, User.username]
    return ReferenceIndex(context, "worker or coordinator", User, names, User.role.in_(STAFF_ROLES))


def load_portal_user_index(context: WriteContext) -> ReferenceIndex:
    names = [User.display_name, User.username]
    description = "client or nominee account"
    return ReferenceIndex(context, description, User, names, User.role.in_(PORTAL_ROLES))


def load_form_template_index(context: WriteContext) -> ReferenceIndex:
    return ReferenceIndex(context, "form template", FormTemplate, [FormTemplate.name])
