import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/ui/Button';
import { Row } from '@/components/ui/Layout';
import { Text } from '@/components/ui/Text';
import { useErrorMessage } from '@/hooks/useErrorMessage';
import { useFeedback } from '@/hooks/useFeedback';
import { useUserServices } from '@/hooks/useServices';
import type { Upload } from '@/lib/media/upload';

const EXPLAINED_ERROR_CODES = [
  'not_found',
  'payload_too_large',
  'unsupported_file_type',
  'damaged_file',
  'unreadable_file',
] as const;

interface UploadFailureProps {
  upload: Upload;
  onDiscarded?(): void;
}

/** Why the server refused a file, and what the user can do about it. */
export function UploadFailure({ upload, onDiscarded }: UploadFailureProps): ReactElement {
  const { t } = useTranslation();
  const feedback = useFeedback();
  const getErrorMessage = useErrorMessage();
  const { retry, discard } = useUserServices().media.uploads.getState();
  const showError = (error: unknown): void => feedback.showError(getErrorMessage(error));
  const failure = EXPLAINED_ERROR_CODES.find((code) => code === upload.lastError) ?? 'other';

  async function confirmDiscard(): Promise<void> {
    const isConfirmed = await feedback.confirm({
      title: t('sync.discardTitle'),
      body: t('sync.discardBody'),
      confirmLabel: t('sync.discardConfirm'),
      cancelLabel: t('sync.keep'),
      isDestructive: true,
    });
    if (isConfirmed) await discard([upload.id]).then(onDiscarded, showError);
  }

  return (
    <>
      <Text variant="label" color="danger">
        {t(`media.uploads.failures.${failure}`)}
      </Text>
      <Row wrap>
        <Button
          isCompact
          label={t('common.tryAgain')}
          onPress={() => retry(upload.id).catch(showError)}
        />
        <Button isCompact variant="secondary" label={t('common.delete')} onPress={confirmDiscard} />
      </Row>
    </>
  );
}
