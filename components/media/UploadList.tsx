import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Notice } from '@/components/ui/Notice';
import { Section } from '@/components/ui/Section';
import { useUnreadableUploadCount, useUploads } from '@/hooks/useUploads';

import { UnfinishedCaptureNotice } from './UnfinishedCaptureNotice';
import { UploadCard } from './UploadCard';

/** Every file that the server has yet to receive, failed ones first. */
export function UploadList(): ReactElement {
  const { t } = useTranslation();
  const unreadableCount = useUnreadableUploadCount();
  const uploads = [
    ...useUploads(({ state }) => state === 'failed'),
    ...useUploads(({ state }) => state === 'queued'),
  ];
  return (
    <>
      {unreadableCount > 0 && (
        <Notice tone="danger" message={t('sync.unreadable', { count: unreadableCount })} />
      )}
      <UnfinishedCaptureNotice />
      {uploads.length > 0 && (
        <Section title={t('media.attachments')} detail={String(uploads.length)}>
          {uploads.map((upload) => (
            <UploadCard key={upload.id} upload={upload} />
          ))}
        </Section>
      )}
    </>
  );
}
