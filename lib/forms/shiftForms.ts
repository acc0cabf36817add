import type { FormDraft } from './draft';
import type { FormResponse, FormTemplate, FormTemplateVersion } from './types';

/** A response with the name of its form, if the cache has that. */
export type NamedResponse = FormResponse & { name?: string };

/** `key` is unique within the shift. */
export type ShiftForm = { key: string; templateId: string } & (
  | { status: 'notStarted'; template: FormTemplate }
  | { status: 'inProgress'; draft: FormDraft }
  | { status: 'submitted'; response: NamedResponse }
);

interface FormRecords {
  templates: Readonly<Record<string, FormTemplate>>;
  drafts: readonly FormDraft[];
  responses: readonly NamedResponse[];
}

export function findTemplateVersion(
  versions: readonly FormTemplateVersion[],
  templateId: string | undefined,
  version: number | undefined,
): FormTemplateVersion | undefined {
  return versions.find((item) => item.templateId === templateId && item.version === version);
}

/** Lists a shift's attached forms in their order, then any other that was opened on the shift. */
export function listShiftForms(
  shift: { id: string; formTemplateIds: readonly string[] },
  { templates, drafts, responses }: FormRecords,
): ShiftForm[] {
  const openedForms: ShiftForm[] = [];
  for (const response of responses.filter(({ shiftId }) => shiftId === shift.id)) {
    openedForms.push({
      status: 'submitted',
      key: response.id,
      templateId: response.templateId,
      response,
    });
  }
  for (const draft of drafts.filter(({ shiftId }) => shiftId === shift.id)) {
    openedForms.push({
      status: 'inProgress',
      key: draft.id,
      templateId: draft.templateVersion.templateId,
      draft,
    });
  }
  const attachedForms = [...new Set(shift.formTemplateIds)].flatMap((templateId): ShiftForm[] => {
    const forms = openedForms.filter((form) => form.templateId === templateId);
    const template = templates[templateId];
    return forms.length === 0 && template
      ? [{ status: 'notStarted', key: templateId, templateId, template }]
      : forms;
  });
  return [...attachedForms, ...openedForms.filter((form) => !attachedForms.includes(form))];
}
