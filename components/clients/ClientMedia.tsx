import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { MediaGrid } from '@/components/media/MediaGrid';
import { MediaThumbnail } from '@/components/media/MediaThumbnail';
import { Button } from '@/components/ui/Button';
import { EmptyState, ErrorState } from '@/components/ui/EmptyState';
import { Column } from '@/components/ui/Layout';
import { Notice } from '@/components/ui/Notice';
import { Skeleton } from '@/components/ui/Skeleton';
import { Text } from '@/components/ui/Text';
import { useClientMedia } from '@/hooks/useClientMedia';
import { useErrorMessage } from '@/hooks/useErrorMessage';
import { useRecord } from '@/hooks/useRecords';
import { useTimeFormatter } from '@/hooks/useTime';
import type { MediaItem } from '@/lib/media/upload';
import { getFirstName } from '@/lib/people/names';

export function ClientMedia({ clientId }: { clientId: string }): ReactElement {
  const { t } = useTranslation();
  const getErrorMessage = useErrorMessage();
  const { items, isLoading, error, hasMore, loadMore } = useClientMedia({ clientId });

  if (items.length === 0) {
    if (isLoading) return <Skeleton heights={[160, 160]} />;
    if (error) return <ErrorState error={error} onRetry={loadMore} />;
    return (
      <EmptyState
        icon="image"
        title={t('clients.noMediaTitle')}
        message={t('clients.noMediaMessage')}
      />
    );
  }
  return (
    <>
      <MediaGrid items={items} columnCount={2} renderItem={(item) => <MediaTile item={item} />} />
      {error ? <Notice tone="warning" message={getErrorMessage(error)} /> : null}
      {hasMore && <Button variant="secondary" label={t('clients.showOlder')} onPress={loadMore} />}
    </>
  );
}

function MediaTile({ item }: { item: MediaItem }): ReactElement {
  const uploader = useRecord('people', item.uploaderId);
  const day = useTimeFormatter().formatDay(item.createdAt);
  return (
    <>
      <MediaThumbnail media={item} aspectRatio={4 / 3} />
      <Column gap="none">
        {item.caption ? (
          <Text variant="label" numberOfLines={2}>
            {item.caption}
          </Text>
        ) : null}
        <Text variant="supporting">
          {uploader ? `${getFirstName(uploader.displayName)} · ${day}` : day}
        </Text>
      </Column>
    </>
  );
}
