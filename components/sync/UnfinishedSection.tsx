import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';

import { MediaThumbnail } from '@/components/media/MediaThumbnail';
import { Badge } from '@/components/ui/Badge';
import { Card } from '@/components/ui/Card';
import { Column, Row } from '@/components/ui/Layout';
import { Section } from '@/components/ui/Section';
import { Text } from '@/components/ui/Text';
import { useUserServices } from '@/hooks/useServices';
import { useTimeFormatter } from '@/hooks/useTime';
import { useUploads } from '@/hooks/useUploads';
import { listUnfinishedWork, type UnfinishedWork } from '@/lib/sync/unfinishedWork';

import { DiscardButton } from './DiscardButton';

const THUMBNAIL_SIZE = 72;

/** Shows drafts in full, because their own screens can have left the phone. */
export function UnfinishedSection(): ReactElement | null {
  const { t } = useTranslation();
  const drafts = useStore(useUserServices().drafts, (state) => state.drafts);
  const stagedUploads = useUploads(({ state }) => state === 'staged');
  const work = listUnfinishedWork(Object.values(drafts), stagedUploads);
  if (work.length === 0) return null;
  return (
    <Section title={t('sync.unfinished')} detail={String(work.length)}>
      {work.map((entry) => (
        <UnfinishedCard key={entry.draftId} {...entry} />
      ))}
    </Section>
  );
}

function UnfinishedCard({ draftId, kind, updatedAt, text, files }: UnfinishedWork): ReactElement {
  const { t } = useTranslation();
  const { discardDraft } = useUserServices();
  const formatter = useTimeFormatter();
  return (
    <Card>
      <Column gap="none">
        <Row spread>
          <Text variant="rowTitle">{t(`sync.kinds.${kind}`)}</Text>
          <Badge tone="info" icon="edit-3" label={t('sync.draft')} />
        </Row>
        <Text variant="supporting">{formatter.formatDayAndTime(updatedAt)}</Text>
      </Column>
      {text ? <Text selectable>{text}</Text> : null}
      {files.length > 0 && (
        <Row wrap>
          {files.map((file) => (
            <MediaThumbnail key={file.id} media={file} size={THUMBNAIL_SIZE} hasStatus={false} />
          ))}
        </Row>
      )}
      <Row>
        <DiscardButton onDiscard={() => discardDraft(draftId)} />
      </Row>
    </Card>
  );
}
