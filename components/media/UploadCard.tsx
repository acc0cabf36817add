import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { SyncStateBadge } from '@/components/sync/SyncStateBadge';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { Column, Row } from '@/components/ui/Layout';
import { ProgressBar } from '@/components/ui/ProgressBar';
import { Text } from '@/components/ui/Text';
import { useIsTextLarge } from '@/hooks/useFontScale';
import { useSyncState } from '@/hooks/useOutbox';
import { useRecord } from '@/hooks/useRecords';
import { useUserServices } from '@/hooks/useServices';
import { useUploadProgress } from '@/hooks/useUploads';
import { formatFileSize } from '@/lib/media/fileTypes';
import { getParentRecordId, getUploadSyncState, type Upload } from '@/lib/media/upload';
import { getClientName } from '@/lib/people/names';

import { MediaThumbnail } from './MediaThumbnail';
import { UploadFailure } from './UploadFailure';

const THUMBNAIL_SIZE = 72;

/** A queued or failed file, with what will happen to it next. */
export function UploadCard({ upload }: { upload: Upload }): ReactElement {
  const { t } = useTranslation();
  const client = useRecord('clients', upload.target.clientId);
  const details = [client && getClientName(client), formatFileSize(upload.sizeBytes)];
  const isTextLarge = useIsTextLarge();
  const thumbnail = <MediaThumbnail media={upload} size={THUMBNAIL_SIZE} hasStatus={false} />;
  return (
    <Card>
      {isTextLarge && thumbnail}
      <Row gap="md">
        {!isTextLarge && thumbnail}
        <Column gap="none" fill>
          <Row spread>
            <Text variant="rowTitle">{t(`media.kinds.${upload.kind}`)}</Text>
            <SyncStateBadge state={getUploadSyncState(upload)} />
          </Row>
          {upload.caption ? <Text numberOfLines={2}>{upload.caption}</Text> : null}
          <Text variant="supporting">{details.filter(Boolean).join(' · ')}</Text>
        </Column>
      </Row>
      {upload.state === 'failed' ? (
        <UploadFailure upload={upload} />
      ) : (
        <QueueStatus upload={upload} />
      )}
    </Card>
  );
}

function QueueStatus({ upload }: { upload: Upload }): ReactElement {
  const { t } = useTranslation();
  const { media } = useUserServices();
  const fraction = useUploadProgress(upload.id);
  const isParentSent = useSyncState(getParentRecordId(upload) ?? '') === 'synced';
  if (!isParentSent) return <Text variant="supporting">{t('media.uploads.waitingForParent')}</Text>;
  if (fraction === null) {
    return (
      <Row spread>
        <Text variant="supporting">{t('media.uploads.waitingForRetry')}</Text>
        <Button variant="link" label={t('media.uploads.retryNow')} onPress={media.resumeUploads} />
      </Row>
    );
  }
  return (
    <>
      <ProgressBar label={t('media.uploads.sending')} fraction={fraction} />
      <Text variant="supporting">
        {t('media.uploads.sendingPercent', { percent: Math.round(fraction * 100) })}
      </Text>
    </>
  );
}
