import { zodResolver } from '@hookform/resolvers/zod';
import { useEffect, useRef, useState } from 'react';
import { useForm, type Control } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';

import { useDrafts, useDraftSaver, type DraftSaveState } from '@/hooks/useDrafts';
import { useErrorMessage } from '@/hooks/useErrorMessage';
import { useFeedback } from '@/hooks/useFeedback';
import { useRootNavigation } from '@/hooks/useRootNavigation';
import { useUserServices } from '@/hooks/useServices';
import { useUnsavedDraftGuard } from '@/hooks/useUnsavedDraftGuard';
import { ADDENDUM_DRAFT_KIND, addendumDraftSchema } from '@/lib/forms/draft';
import { MAX_ADDENDUM_LENGTH } from '@/lib/forms/limits';
import type { FormRoutes } from '@/lib/forms/routes';

interface AddendumEditor {
  control: Control<{ body: string }>;
  saveState: DraftSaveState;
  /** Why the last submission failed. */
  errorMessage: string | null;
  submit(): Promise<void>;
}

export function useAddendumEditor({
  responseId,
  clientId,
}: FormRoutes['FormAddendum']): AddendumEditor {
  const { t } = useTranslation();
  const navigation = useRootNavigation();
  const feedback = useFeedback();
  const getErrorMessage = useErrorMessage();
  const services = useUserServices();
  const storedDraft = useDrafts(ADDENDUM_DRAFT_KIND, addendumDraftSchema).find(
    ({ data }) => data.responseId === responseId,
  );
  const [recordId] = useState(() => storedDraft?.id ?? services.adapters.crypto.createUuid());
  const { saveState, saveDraft, deleteDraft } = useDraftSaver(ADDENDUM_DRAFT_KIND, recordId);
  const [errorMessage, setErrorMessage] = useState<string | null>(null);
  const isSubmitted = useRef(false);
  const bodySchema = z
    .string()
    .trim()
    .min(1, t('forms.addendum.required'))
    .max(MAX_ADDENDUM_LENGTH, t('forms.addendum.tooLong'));
  const { control, handleSubmit, subscribe } = useForm({
    defaultValues: { body: storedDraft?.data.body ?? '' },
    resolver: zodResolver(z.object({ body: bodySchema })),
  });

  useEffect(
    () =>
      subscribe({
        formState: { values: true },
        callback({ values: { body } }) {
          if (body) saveDraft({ responseId, body });
          else deleteDraft().catch(() => undefined);
        },
      }),
    [deleteDraft, responseId, saveDraft, subscribe],
  );
  useUnsavedDraftGuard(() => saveState === 'failed' && !isSubmitted.current);

  async function submitAddendum({ body }: { body: string }): Promise<void> {
    const payload = { responseId, clientId, body, submittedAt: services.serverClock.getIsoNow() };
    try {
      await services.submit({ entity: 'form_addendum', recordId, payload, dependsOn: responseId });
    } catch (error) {
      setErrorMessage(getErrorMessage(error));
      return;
    }
    isSubmitted.current = true;
    feedback.showSuccess(t('forms.addendum.submitted'));
    navigation.goBack();
  }

  return { control, saveState, errorMessage, submit: () => handleSubmit(submitAddendum)() };
}
