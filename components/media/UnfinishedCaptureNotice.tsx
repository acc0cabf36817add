import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Notice } from '@/components/ui/Notice';
import { useRootNavigation } from '@/hooks/useRootNavigation';
import { useUploads } from '@/hooks/useUploads';
import { isCaptureDraft } from '@/lib/media/upload';

/** Leads back to files that were picked in Media Capture and never saved to the record. */
export function UnfinishedCaptureNotice({ clientId }: { clientId?: string }): ReactElement | null {
  const { t } = useTranslation();
  const navigation = useRootNavigation();
  const uploads = useUploads(
    (upload) =>
      upload.state === 'staged' &&
      isCaptureDraft(upload) &&
      (!clientId || upload.target.clientId === clientId),
  );
  const target = uploads[0]?.target;
  if (!target?.clientId) return null;
  const params = { clientId: target.clientId, noteId: target.noteId };
  return (
    <Notice
      tone="warning"
      icon="camera"
      message={t('media.uploads.unfinished', { count: uploads.length })}
      action={{
        label: t('media.uploads.finish'),
        onPress: () => navigation.navigate('MediaCapture', params),
      }}
    />
  );
}
