import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { FailureActions } from '@/components/sync/FailureActions';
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

export function UploadFailure({ upload, onDiscarded }: UploadFailureProps): ReactElement {
  const { t } = useTranslation();
  const { retry, discard } = useUserServices().media.uploads.getState();
  const failure = EXPLAINED_ERROR_CODES.find((code) => code === upload.lastError) ?? 'other';

  return (
    <FailureActions
      message={t(`media.uploads.failures.${failure}`)}
      onRetry={() => retry(upload.id)}
      onDiscard={() => discard([upload.id]).then(onDiscarded)}
    />
  );
}
