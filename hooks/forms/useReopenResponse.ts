import { useErrorMessage } from '@/hooks/useErrorMessage';
import { useFeedback } from '@/hooks/useFeedback';
import { useRootNavigation } from '@/hooks/useRootNavigation';
import { useUserServices } from '@/hooks/useServices';
import { FORM_DRAFT_KIND, type FormDraftData } from '@/lib/forms/draft';
import { convertAnswersToInputs } from '@/lib/forms/inputs';

import type { FormResponseDetail } from './useFormResponseDetail';

/** Returns a function that turns a response that the server refused into a new draft. */
export function useReopenResponse({
  response,
  templateVersion,
}: FormResponseDetail): () => Promise<void> {
  const navigation = useRootNavigation();
  const feedback = useFeedback();
  const getErrorMessage = useErrorMessage();
  const { reopenAsDraft } = useUserServices();

  return async () => {
    const { templateId, clientId, createdAt } = response;
    const shiftId = response.shiftId ?? undefined;
    const inputs = convertAnswersToInputs(templateVersion.schema, response.answers);
    const data: FormDraftData = { templateVersion, clientId, shiftId, createdAt, inputs };
    await reopenAsDraft(response.id, { kind: FORM_DRAFT_KIND, data }).then(
      (draftId) => navigation.replace('FormRunner', { templateId, clientId, shiftId, draftId }),
      (error: unknown) => feedback.showError(getErrorMessage(error)),
    );
  };
}
