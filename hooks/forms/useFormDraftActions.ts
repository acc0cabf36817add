import { useEffect, useRef, useState } from 'react';
import type { UseFormReturn } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { useDraftSaver, type DraftSaveState } from '@/hooks/useDrafts';
import { useErrorMessage } from '@/hooks/useErrorMessage';
import { useFeedback } from '@/hooks/useFeedback';
import { useRootNavigation } from '@/hooks/useRootNavigation';
import { useUserServices } from '@/hooks/useServices';
import { useUnsavedDraftGuard } from '@/hooks/useUnsavedDraftGuard';
import { FORM_DRAFT_KIND, type FormDraft, type FormDraftData } from '@/lib/forms/draft';
import { convertInputsToAnswers, type FormInputs } from '@/lib/forms/inputs';
import { buildResponsePayload, listPhotoIds } from '@/lib/forms/response';

interface FormDraftActions {
  saveState: DraftSaveState;
  /** Why the last submission or deletion failed. */
  errorMessage: string | null;
  submit(): Promise<void>;
  discard(): Promise<void>;
}

/** Saves the draft on every change, and ends it by submission or deletion. */
export function useFormDraftActions(
  draft: FormDraft,
  { getValues, subscribe }: UseFormReturn<FormInputs>,
  sectionId: string | null,
): FormDraftActions {
  const { t } = useTranslation();
  const navigation = useRootNavigation();
  const feedback = useFeedback();
  const getErrorMessage = useErrorMessage();
  const services = useUserServices();
  const { saveState, saveDraft, deleteDraft } = useDraftSaver(FORM_DRAFT_KIND, draft.id);
  const [errorMessage, setErrorMessage] = useState<string | null>(null);
  const isEnded = useRef(false);
  const definition = draft.templateVersion.schema;
  const isBlank = (): boolean =>
    Object.keys(convertInputsToAnswers(definition, getValues())).length === 0;

  // A blank draft is saved too: Android can kill the app while the camera takes its first answer.
  useEffect(() => {
    function save(): void {
      const data: FormDraftData = { ...draft, sectionId, inputs: getValues() };
      if (!isEnded.current) saveDraft(data);
    }
    save();
    return subscribe({ formState: { values: true }, callback: save });
  }, [draft, getValues, saveDraft, sectionId, subscribe]);

  useEffect(() =>
    navigation.addListener('beforeRemove', () => {
      if (!isEnded.current && isBlank()) deleteDraft().catch(() => undefined);
    }),
  );
  useUnsavedDraftGuard(() => saveState === 'failed' && !isEnded.current && !isBlank());

  async function endDraft(action: () => Promise<void>): Promise<void> {
    isEnded.current = true;
    try {
      await action();
    } catch (error) {
      isEnded.current = false;
      setErrorMessage(getErrorMessage(error));
      return;
    }
    navigation.goBack();
  }

  return {
    saveState,
    errorMessage,
    submit: () =>
      endDraft(async () => {
        const payload = buildResponsePayload(draft, getValues(), services.serverClock.getIsoNow());
        // Submitting queues every staged photo, so those of hidden fields go first.
        const photoIds = listPhotoIds(definition, payload.answers);
        await services.media.uploads.getState().discardDraft(draft.id, photoIds);
        await services.submit({
          entity: 'form_response',
          recordId: draft.id,
          payload,
          templateVersion: draft.templateVersion,
        });
        feedback.showSuccess(t('forms.runner.submitted'));
      }),
    discard: () => endDraft(() => services.discardDraft(draft.id)),
  };
}
