from verandah.models.clients import Client
from verandah.provider.records.changes import Change, FieldError, Values
from verandah.provider.records.references import normalise_name
from verandah.provider.records.schemas import ClientRecordSchema
from verandah.provider.records.teams import TeamMemberWriter


class ClientWriter(TeamMemberWriter[Client]):
    model = Client
    schema = ClientRecordSchema
    natural_key = ("dob", "full_name")
    natural_key_field = "full_name"
    natural_key_description = "name and date of birth"

    def resolve_values(self, values: Values) -> Values:
        if values["dob"] > self.context.now.astimezone(self.context.organisation.zone_info).date():
            raise FieldError("dob", "Must not be in the future.")
        if "team_external_id" in values:
            reference = values.pop("team_external_id")
            values["team_id"] = self.resolve_team(reference, "team_external_id")
        return values

    def compare_values(self, change: Change[Client]) -> None:
        values = change.sent_values
        if change.stored is not None and values.get("site_lat") is None:
            if normalise_name(values["address"]) != normalise_name(change.stored.address):
                # The stored coordinates would flag every clock-in at the new address.
                values.update(site_lat=None, site_lng=None)
            elif not self.context.options.overwrite_app_edits:
                # A coordinator can set them in the app for a provider that has none.
                values.pop("site_lat", None)
                values.pop("site_lng", None)
        super().compare_values(change)

    def protect_app_edits(self, change: Change[Client], record: Client) -> None:
        if record.contact_edited_at is not None:
            self.protect_contact_edit(change, ("phone", "email"))

    def check_change(self, change: Change[Client]) -> None:
        if change.stored is None and "team_id" not in change.new_values:
            change.new_values["team_id"] = self.get_default_team_id("team_external_id")
