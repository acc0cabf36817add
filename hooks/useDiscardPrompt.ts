import { useTranslation } from 'react-i18next';

import { useFeedback } from './useFeedback';

/** Returns a function that resolves to whether the user gives up what they entered in a form. */
export function useDiscardPrompt(): () => Promise<boolean> {
  const { t } = useTranslation();
  const { confirm } = useFeedback();
  return () =>
    confirm({
      title: t('common.discard.title'),
      body: t('common.discard.body'),
      confirmLabel: t('common.discard.confirm'),
      cancelLabel: t('common.discard.cancel'),
      isDestructive: true,
    });
}
