"""Writers of the records that belong to one client."""

from collections import Counter
from collections.abc import Sequence
from typing import Any

from sqlalchemy import select

from verandah.extensions import db
from verandah.models.clients import ClientLink, EmergencyContact, Permission
from verandah.models.funding import FundingCategory
from verandah.models.users import Role, User
from verandah.provider.records.changes import Change, FieldError, ModelT, Values, WriteContext
from verandah.provider.records.references import load_client_index, load_portal_user_index
from verandah.provider.records.schemas import (
    ClientLinkRecordSchema,
    EmergencyContactRecordSchema,
    FundingCategoryRecordSchema,
)
from verandah.provider.records.writer import RecordWriter


class ClientDetailWriter(RecordWriter[ModelT]):
    def __init__(self, context: WriteContext) -> None:
        super().__init__(context)
        self._clients = load_client_index(context)

    def resolve_values(self, values: Values) -> Values:
        reference = values.pop("client_external_id")
        values["client_id"] = self._clients.get_id(reference, "client_external_id")
        return values


class EmergencyContactWriter(ClientDetailWriter[EmergencyContact]):
    model = EmergencyContact
    schema = EmergencyContactRecordSchema
    natural_key = ("client_id", "name")
    natural_key_field = "name"
    natural_key_description = "client and name"

    def load_stored(
        self, changes: Sequence[Change[EmergencyContact]]
    ) -> Sequence[EmergencyContact]:
        contacts = super().load_stored(changes)
        self._contact_counts = Counter(
            contact.client_id for contact in contacts if contact.deleted_at is None
        )
        return contacts

    def get_stored_value(self, record: EmergencyContact, name: str) -> Any:
        return record.deleted_at is not None if name == "removed" else getattr(record, name)

    def protect_app_edits(self, change: Change[EmergencyContact], record: EmergencyContact) -> None:
        if record.contact_edited_at is not None:
            field_names = ("name", "relationship", "phone", "priority", "removed")
            self.protect_contact_edit(change, field_names)

    def check_change(self, change: Change[EmergencyContact]) -> None:
        if change.stored is None:
            client_id = change.new_values["client_id"]
            self._contact_counts[client_id] += 1
            change.new_values.setdefault("priority", self._contact_counts[client_id])

    def write_record(self, change: Change[EmergencyContact], values: Values) -> EmergencyContact:
        if "removed" in values:
            values["deleted_at"] = self.context.now if values.pop("removed") else None
        return super().write_record(change, values)


class ClientLinkWriter(ClientDetailWriter[ClientLink]):
    model = ClientLink
    schema = ClientLinkRecordSchema
    natural_key = ("user_id", "client_id")
    natural_key_field = "client_external_id"
    natural_key_description = "user and client"
    is_natural_key_unique = True

    def __init__(self, context: WriteContext) -> None:
        super().__init__(context)
        self._users = load_portal_user_index(context)
        self._client_user_ids = set(
            db.session.scalars(
                select(User.id).where(User.org_id == self.org_id, User.role == Role.CLIENT)
            )
        )

    def resolve_values(self, values: Values) -> Values:
        values["user_id"] = self._users.get_id(values.pop("user_external_id"), "user_external_id")
        if values["user_id"] in self._client_user_ids:
            if set(values.get("permissions") or Permission) != set(Permission):
                raise FieldError(
                    "permissions", "An account with the client role has every permission."
                )
            values["permissions"] = list(Permission)
        if "permissions" in values:
            values["permissions"] = [
                permission.value for permission in Permission if permission in values["permissions"]
            ]
        return super().resolve_values(values)

    def check_change(self, change: Change[ClientLink]) -> None:
        if change.stored is None:
            change.new_values.setdefault("permissions", [])


class FundingCategoryWriter(ClientDetailWriter[FundingCategory]):
    model = FundingCategory
    schema = FundingCategoryRecordSchema
    natural_key = ("client_id", "name", "period_start")
    natural_key_field = "name"
    natural_key_description = "client, name and period start"

    def write_record(self, change: Change[FundingCategory], values: Values) -> FundingCategory:
        return super().write_record(change, values | {"updated_at": self.context.now})
