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
  const { adapters, drafts, media, outbox, serverClock } = useUserServices();

  return async () => {
    const draftId = adapters.crypto.createUuid();
    const { templateId, clientId, createdAt } = response;
    const shiftId = response.shiftId ?? undefined;
    const inputs = convertAnswersToInputs(templateVersion.schema, response.answers);
    const data: FormDraftData = { templateVersion, clientId, shiftId, createdAt, inputs };
    const failedItems = outbox.getState().items.filter((item) => item.recordId === response.id);
    try {
      // The draft is stored before the item is removed, so the answers always exist somewhere.
      const updatedAt = serverClock.getIsoNow();
      await drafts.getState().save({ id: draftId, kind: FORM_DRAFT_KIND, updatedAt, data });
      await media.uploads.getState().moveDraft(response.id, draftId);
      await outbox.getState().remove(failedItems.map(({ id }) => id));
    } catch (error) {
      feedback.showError(getErrorMessage(error));
      return;
    }
    navigation.replace('FormRunner', { templateId, clientId, shiftId, draftId });
  };
}
