import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { ScreenProps } from '@/app/navigation/types';
import { ClientRecordRow } from '@/components/clients/ClientRecordRow';
import { IncidentHeroCard } from '@/components/incidents/IncidentHeroCard';
import { ReportingSection } from '@/components/incidents/ReportingSection';
import { ReviewFooter } from '@/components/incidents/ReviewFooter';
import { MediaGallery } from '@/components/media/MediaGallery';
import { NoteTimeline } from '@/components/notes/NoteTimeline';
import { SyncNotice } from '@/components/sync/SyncNotice';
import { CallButton } from '@/components/team/CallButton';
import { Card } from '@/components/ui/Card';
import { ErrorState } from '@/components/ui/EmptyState';
import { ListGroup } from '@/components/ui/List';
import { Notice } from '@/components/ui/Notice';
import { StackScreen } from '@/components/ui/Screen';
import { Section } from '@/components/ui/Section';
import { Skeleton } from '@/components/ui/Skeleton';
import { Text } from '@/components/ui/Text';
import { useClientOptions } from '@/hooks/useClientOptions';
import { useIncidentReview } from '@/hooks/useIncidents';
import { useTimeFormatter } from '@/hooks/useTime';
import { getErrorCode } from '@/lib/api/errors';
import type { Schemas } from '@/lib/api/types';
import { convertFetchedThread } from '@/lib/notes/thread';

export function IncidentReviewScreen({ route }: ScreenProps<'IncidentReview'>): ReactElement {
  const { t } = useTranslation();
  const { data: review, error, refetch } = useIncidentReview(route.params.noteId);
  // An escalated incident can be about another team's client, whose record stays closed.
  const canOpenClient = useClientOptions().some(({ id }) => id === review?.clientId);
  const title = t('incidents.review.title');

  if (!review || getErrorCode(error) === 'not_found') {
    return (
      <StackScreen title={title}>
        {error ? <ErrorState error={error} onRetry={refetch} /> : <Skeleton heights={[220, 260]} />}
      </StackScreen>
    );
  }

  const { thread } = review;
  // The report comes first until it is acknowledged; then the work that follows from it does.
  const report = (
    <Section key="report" title={t('incidents.review.report')}>
      <NoteTimeline thread={convertFetchedThread(thread)} authors={thread.authors} />
      <MediaGallery clientId={review.clientId} noteId={review.id} />
      {canOpenClient && (
        <ListGroup>
          <ClientRecordRow clientId={review.clientId} />
        </ListGroup>
      )}
    </Section>
  );
  const reporting = <ReportingSection key="reporting" review={review} />;
  return (
    <StackScreen title={title} onRefresh={refetch} footer={<ReviewFooter review={review} />}>
      <SyncNotice />
      <IncidentHeroCard incident={review}>
        <CallButton worker={{ displayName: review.authorName, phone: review.authorPhone }} />
      </IncidentHeroCard>
      <ReviewStatus review={review} />
      {review.acknowledgedAt && !review.closedAt ? [reporting, report] : [report, reporting]}
    </StackScreen>
  );
}

function ReviewStatus({ review }: { review: Schemas['IncidentReview'] }): ReactElement | null {
  const { t } = useTranslation();
  const formatter = useTimeFormatter();
  if (review.closedAt && review.closedByName) {
    return (
      <Section title={t('incidents.review.outcome')}>
        <Card>
          <Text selectable>{review.outcome}</Text>
          <Text variant="supporting">
            {t('incidents.review.closedBy', {
              name: review.closedByName,
              time: formatter.formatDayAndTime(review.closedAt),
            })}
          </Text>
        </Card>
      </Section>
    );
  }
  if (!review.acknowledgedAt || !review.acknowledgedByName) return null;
  return (
    <Notice
      tone="success"
      title={t('incidents.status.acknowledged', { name: review.acknowledgedByName })}
      message={t('incidents.status.open', {
        time: formatter.formatDayAndTime(review.acknowledgedAt),
      })}
    />
  );
}
