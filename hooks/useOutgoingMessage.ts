import { useTranslation } from 'react-i18next';

import type { Upload } from '@/lib/media/upload';
import type { OutgoingMessage } from '@/lib/messages/outgoing';
import type { SyncState } from '@/lib/sync/outboxItem';

import { useErrorMessage } from './useErrorMessage';
import { useFeedback } from './useFeedback';
import { useUserServices } from './useServices';
import { useUpload } from './useUploads';

interface OutgoingMessageControls {
  upload: Upload | undefined;
  /** A message fails with its attachment. */
  state: SyncState;
  retry(): Promise<void>;
  discard(): Promise<void>;
}

export function useOutgoingMessage(message: OutgoingMessage): OutgoingMessageControls {
  const { t } = useTranslation();
  const { media, outbox, syncEngine } = useUserServices();
  const feedback = useFeedback();
  const getErrorMessage = useErrorMessage();
  const upload = useUpload(message.mediaId ?? '');

  async function changeQueues(change: () => Promise<void>): Promise<void> {
    await change().then(syncEngine.resume, (error: unknown) =>
      feedback.showError(getErrorMessage(error)),
    );
  }

  return {
    upload,
    state: upload?.state === 'failed' ? 'failed' : message.state,
    retry: () =>
      changeQueues(async () => {
        if (upload) await media.uploads.getState().retry(upload.id);
        await outbox.getState().retry(message.outboxItemId);
      }),
    async discard() {
      const isConfirmed = await feedback.confirm({
        title: t('messages.status.discardTitle'),
        body: t('messages.status.discardBody'),
        confirmLabel: t('messages.status.discardConfirm'),
        isDestructive: true,
      });
      if (!isConfirmed) return;
      await changeQueues(async () => {
        await outbox.getState().remove([message.outboxItemId]);
        await media.uploads.getState().discardDraft(message.id);
      });
    },
  };
}
