import type { Schemas } from '@/lib/api/types';

import { isUniqueStringList } from './answerFormats';
import type { FormDraft } from './draft';
import { listFields, type FormInputs } from './inputs';
import { evaluateInputs } from './inputSchema';
import type { Answers, FormDefinition } from './types';

/** The payload pins the draft's template version, and omits the answers of hidden fields. */
export function buildResponsePayload(
  { templateVersion, clientId, shiftId, createdAt }: FormDraft,
  inputs: FormInputs,
  submittedAt: string,
): Schemas['PushPayloads']['form_response'] {
  return {
    templateId: templateVersion.templateId,
    templateVersion: templateVersion.version,
    clientId,
    shiftId: shiftId ?? null,
    answers: Object.fromEntries(evaluateInputs(templateVersion.schema, inputs).validAnswers),
    createdAt,
    submittedAt,
  };
}

export function listPhotoIds(definition: FormDefinition, answers: Answers): string[] {
  return listFields(definition).flatMap(({ id, type }) => {
    const answer = answers[id];
    return type === 'photo' && isUniqueStringList(answer) ? answer : [];
  });
}
