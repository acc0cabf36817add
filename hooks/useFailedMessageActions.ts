import { useTranslation } from 'react-i18next';

import type { OutgoingMessage } from '@/lib/messages/outgoing';

import { useErrorMessage } from './useErrorMessage';
import { useFeedback } from './useFeedback';
import { useUserServices } from './useServices';

interface FailedMessageActions {
  retry(): Promise<void>;
  discard(): Promise<void>;
}

export function useFailedMessageActions({ outboxItemId }: OutgoingMessage): FailedMessageActions {
  const { t } = useTranslation();
  const { outbox, syncEngine } = useUserServices();
  const feedback = useFeedback();
  const getErrorMessage = useErrorMessage();
  const showError = (error: unknown): void => feedback.showError(getErrorMessage(error));

  return {
    retry: () => outbox.getState().retry(outboxItemId).then(syncEngine.resume, showError),
    async discard() {
      const isConfirmed = await feedback.confirm({
        title: t('messages.status.discardTitle'),
        body: t('messages.status.discardBody'),
        confirmLabel: t('messages.status.discardConfirm'),
        isDestructive: true,
      });
      if (!isConfirmed) return;
      await outbox.getState().remove([outboxItemId]).then(syncEngine.sync, showError);
    },
  };
}
