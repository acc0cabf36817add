from verandah.models.clients import Client
from verandah.provider.records.changes import Change, FieldError, Values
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

    def protect_app_edits(self, change: Change[Client], record: Client) -> None:
        if record.contact_edited_at is not None:
            self.protect_contact_edit(change, ("phone", "email"))

    def check_change(self, change: Change[Client]) -> None:
        if change.stored is None and "team_id" not in change.new_values:
            change.new_values["team_id"] = self.get_default_team_id("team_external_id")
