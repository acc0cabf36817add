import { useEffect, useEffectEvent } from 'react';
import { useTranslation } from 'react-i18next';

import { useFeedback } from './useFeedback';
import { useRootNavigation } from './useRootNavigation';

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
          title: t('notes.drafts.leaveTitle'),
          body: t('notes.drafts.leaveMessage'),
          confirmLabel: t('notes.drafts.leave'),
          cancelLabel: t('notes.drafts.stay'),
          isDestructive: true,
        });
        if (isConfirmed) navigation.dispatch(event.data.action);
      }),
    [feedback, navigation, t],
  );
}
