import { useEffect, useEffectEvent } from 'react';
import { useTranslation } from 'react-i18next';

import { useFeedback } from '@/hooks/useFeedback';
import { useRootNavigation } from '@/hooks/useRootNavigation';

/** Asks before the screen closes while `hasUnsavedInput` returns true. */
export function useUnsavedDraftGuard(hasUnsavedInput: () => boolean): void {
  const { t } = useTranslation();
  const navigation = useRootNavigation();
  const feedback = useFeedback();
  const shouldAsk = useEffectEvent(hasUnsavedInput);

  useEffect(
    () =>
      navigation.addListener('beforeRemove', async (event) => {
        if (!shouldAsk()) return;
        event.preventDefault();
        const isConfirmed = await feedback.confirm({
          title: t('forms.runner.leaveTitle'),
          body: t('forms.runner.leaveBody'),
          confirmLabel: t('forms.runner.leave'),
          cancelLabel: t('forms.runner.stay'),
          isDestructive: true,
        });
        if (isConfirmed) navigation.dispatch(event.data.action);
      }),
    [feedback, navigation, t],
  );
}
