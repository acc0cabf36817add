import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/ui/Button';
import { useErrorMessage } from '@/hooks/useErrorMessage';
import { useFeedback } from '@/hooks/useFeedback';

/** Deletes the only copy of something, once the user has confirmed. */
export function DiscardButton({ onDiscard }: { onDiscard(): Promise<unknown> }): ReactElement {
  const { t } = useTranslation();
  const feedback = useFeedback();
  const getErrorMessage = useErrorMessage();

  async function confirmDiscard(): Promise<void> {
    const isConfirmed = await feedback.confirm({
      title: t('sync.discardTitle'),
      body: t('sync.discardBody'),
      confirmLabel: t('sync.discardConfirm'),
      cancelLabel: t('sync.keep'),
      isDestructive: true,
    });
    if (!isConfirmed) return;
    await onDiscard().catch((error: unknown) => feedback.showError(getErrorMessage(error)));
  }

  return (
    <Button isCompact variant="secondary" label={t('common.delete')} onPress={confirmDiscard} />
  );
}
