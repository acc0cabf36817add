import type { UseInfiniteQueryResult } from '@tanstack/react-query';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Badge } from '@/components/ui/Badge';
import { Button } from '@/components/ui/Button';
import { ListGroup, ListRow } from '@/components/ui/List';
import { Notice } from '@/components/ui/Notice';
import { Section } from '@/components/ui/Section';
import { Skeleton } from '@/components/ui/Skeleton';
import { useRequestsToReview } from '@/hooks/portal/useRequestReviews';
import { useErrorMessage } from '@/hooks/useErrorMessage';
import { useRootNavigation } from '@/hooks/useRootNavigation';
import { useTimeFormatter } from '@/hooks/useTime';

/** A coordinator's pending change requests and unread feedback. It renders nothing if none. */
export function RequestsToReview(): ReactElement {
  const { t } = useTranslation();
  const navigation = useRootNavigation();
  const { formatDayAndTime } = useTimeFormatter();
  const { requests, feedback } = useRequestsToReview();

  return (
    <>
      <PagedSection
        title={t('portal.review.requests')}
        query={requests}
        renderRow={({ id, clientName, kind, originalStart }) => (
          <ListRow
            key={id}
            icon="calendar"
            title={clientName}
            value={<Badge tone="info" label={t(`portal.review.kinds.${kind}`)} />}
            subtitle={formatDayAndTime(originalStart)}
            onPress={() => navigation.navigate('ChangeRequestReview', { changeRequestId: id })}
          />
        )}
      />
      <PagedSection
        title={t('portal.feedback.title')}
        query={feedback}
        renderRow={({ id, authorName, kind, createdAt }) => (
          <ListRow
            key={id}
            icon="message-square"
            title={authorName}
            value={
              <Badge
                tone={kind === 'complaint' ? 'danger' : 'neutral'}
                label={t(`portal.feedback.kinds.${kind}`)}
              />
            }
            subtitle={formatDayAndTime(createdAt)}
            onPress={() => navigation.navigate('FeedbackReview', { feedbackId: id })}
          />
        )}
      />
    </>
  );
}

interface PagedSectionProps<Item> {
  title: string;
  query: UseInfiniteQueryResult<Item[]>;
  renderRow(item: Item): ReactElement;
}

function PagedSection<Item>({
  title,
  query,
  renderRow,
}: PagedSectionProps<Item>): ReactElement | null {
  const { t } = useTranslation();
  const getErrorMessage = useErrorMessage();
  const items = query.data ?? [];
  if (query.isPending) return <Skeleton heights={[70]} />;
  if (query.isSuccess && items.length === 0) return null;
  return (
    <Section title={title}>
      {query.isError && (
        <Notice
          tone="warning"
          message={getErrorMessage(query.error)}
          action={{ label: t('common.tryAgain'), onPress: query.refetch }}
        />
      )}
      {items.length > 0 && <ListGroup>{items.map(renderRow)}</ListGroup>}
      {query.hasNextPage && (
        <Button variant="secondary" label={t('common.showMore')} onPress={query.fetchNextPage} />
      )}
    </Section>
  );
}
