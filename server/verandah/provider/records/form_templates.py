from collections.abc import Sequence
from typing import Any

from verandah.forms.templates import find_template_versions, publish_template
from verandah.models.forms import FormTemplate
from verandah.provider.records.changes import Change
from verandah.provider.records.schemas import FormTemplateRecordSchema
from verandah.provider.records.writer import RecordWriter


class FormTemplateWriter(RecordWriter[FormTemplate]):
    model = FormTemplate
    schema = FormTemplateRecordSchema
    natural_key = ("external_id",)
    natural_key_field = "external_id"
    natural_key_description = "external id"

    def load_stored(self, changes: Sequence[Change[FormTemplate]]) -> Sequence[FormTemplate]:
        templates = super().load_stored(changes)
        version_keys = [(template.id, template.version) for template in templates]
        self._versions = find_template_versions(self.org_id, version_keys)
        return templates

    def get_stored_value(self, record: FormTemplate, name: str) -> Any:
        if name == "schema":
            return self._versions[record.id, record.version].schema
        return getattr(record, name)

    def write_chunk(self, changes: Sequence[Change[FormTemplate]]) -> None:
        for change in changes:
            result = publish_template(self.org_id, self.context.now, **change.sent_values)
            change.new_record_id = result.template.id
