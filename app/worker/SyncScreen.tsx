import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';

import { UploadList } from '@/components/media/UploadList';
import { DraftsSection } from '@/components/notes/DraftsSection';
import { OutboxItemCard } from '@/components/sync/OutboxItemCard';
import { SyncNotice } from '@/components/sync/SyncNotice';
import { UnfinishedSection } from '@/components/sync/UnfinishedSection';
import { Button } from '@/components/ui/Button';
import { EmptyState } from '@/components/ui/EmptyState';
import { Notice } from '@/components/ui/Notice';
import { StackScreen } from '@/components/ui/Screen';
import { Section } from '@/components/ui/Section';
import { useUserServices } from '@/hooks/useServices';
import { useSyncSummary } from '@/hooks/useSyncSummary';
import { useTimeFormatter } from '@/hooks/useTime';
import { useUnsentCounts } from '@/hooks/useUnsentCounts';
import { isUserRecord, type OutboxItem } from '@/lib/sync/outboxItem';

const PAGE_SIZE = 30;

export function SyncScreen(): ReactElement {
  const { t } = useTranslation();
  const { outbox, syncEngine } = useUserServices();
  const formatter = useTimeFormatter();
  const { items, unreadableCount } = useStore(outbox);
  const { lastSyncAt } = useSyncSummary();
  const { totalCount } = useUnsentCounts();
  const listItems = (state: OutboxItem['state']): OutboxItem[] =>
    items.filter((item) => item.state === state && isUserRecord(item));

  return (
    <StackScreen
      title={t('sync.title')}
      onRefresh={syncEngine.resume}
      footer={
        <Button
          icon="refresh-cw"
          label={t('sync.syncNow')}
          busyLabel={t('sync.syncing')}
          onPress={syncEngine.resume}
        />
      }
    >
      <SyncNotice hasReviewLink={false} />
      {unreadableCount > 0 && (
        <Notice tone="danger" message={t('sync.unreadable', { count: unreadableCount })} />
      )}
      <ItemSection title={t('sync.failed')} items={listItems('failed')} />
      <ItemSection title={t('sync.waiting')} items={listItems('pending')} />
      <UploadList />
      <DraftsSection hasFormAddenda={false} />
      <UnfinishedSection />
      {totalCount === 0 && (
        <EmptyState
          icon="check"
          title={t('sync.emptyTitle')}
          message={
            lastSyncAt
              ? t('sync.lastSynced', { time: formatter.formatDayAndTime(lastSyncAt) })
              : t('sync.emptyMessage')
          }
        />
      )}
    </StackScreen>
  );
}

function ItemSection({
  title,
  items,
}: {
  title: string;
  items: OutboxItem[];
}): ReactElement | null {
  const { t } = useTranslation();
  const [shownCount, setShownCount] = useState(PAGE_SIZE);
  if (items.length === 0) return null;
  return (
    <Section title={title} detail={String(items.length)}>
      {items.slice(0, shownCount).map((item) => (
        <OutboxItemCard key={item.id} item={item} />
      ))}
      {items.length > shownCount && (
        <Button
          variant="secondary"
          label={t('common.showMore')}
          onPress={() => setShownCount(shownCount + PAGE_SIZE)}
        />
      )}
    </Section>
  );
}
