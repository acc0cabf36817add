import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/ui/Button';
import { useErrorMessage } from '@/hooks/useErrorMessage';
import { useFeedback } from '@/hooks/useFeedback';

/** Asks first, and shows the error if `onDelete` rejects. */
export function DeleteDraftButton({ onDelete }: { onDelete(): Promise<void> }): ReactElement {
  const { t } = useTranslation();
  const feedback = useFeedback();
  const getErrorMessage = useErrorMessage();

  async function confirmDeletion(): Promise<void> {
    const isConfirmed = await feedback.confirm({
      title: t('notes.drafts.deleteTitle'),
      body: t('notes.drafts.deleteMessage'),
      confirmLabel: t('notes.drafts.deleteConfirm'),
      cancelLabel: t('notes.drafts.keep'),
      isDestructive: true,
    });
    if (!isConfirmed) return;
    await onDelete().catch((error: unknown) => feedback.showError(getErrorMessage(error)));
  }

  return (
    <Button
      variant="link"
      icon="trash-2"
      label={t('notes.drafts.delete')}
      onPress={confirmDeletion}
    />
  );
}
