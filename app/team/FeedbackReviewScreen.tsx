import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { ScreenProps } from '@/app/navigation/types';
import { ActingFor } from '@/components/portal/ActingFor';
import { FeedbackCard } from '@/components/portal/FeedbackCard';
import { FeedbackReplySheet } from '@/components/portal/FeedbackReplySheet';
import { Avatar } from '@/components/ui/Avatar';
import { Button } from '@/components/ui/Button';
import { ErrorState } from '@/components/ui/EmptyState';
import { ListGroup, ListRow } from '@/components/ui/List';
import { StackScreen } from '@/components/ui/Screen';
import { Skeleton } from '@/components/ui/Skeleton';
import { useLinkedClient } from '@/hooks/portal/useLinkedClients';
import { useFeedbackItem } from '@/hooks/portal/useProviderFeedback';
import { useCurrentPerson } from '@/hooks/useRecords';

/** Coordinators answer feedback here. Its author arrives from the notification of the answer. */
export function FeedbackReviewScreen({ route }: ScreenProps<'FeedbackReview'>): ReactElement {
  const { t } = useTranslation();
  const isCoordinator = useCurrentPerson().role === 'coordinator';
  const { data: feedback, error, refetch } = useFeedbackItem(route.params.feedbackId);
  const linkedClient = useLinkedClient(feedback?.clientId);
  const [isReplying, setIsReplying] = useState(false);
  const title = t('portal.feedback.title');
  if (!feedback) {
    return (
      <StackScreen title={title}>
        {error ? <ErrorState error={error} onRetry={refetch} /> : <Skeleton heights={[70, 180]} />}
      </StackScreen>
    );
  }

  const footer = isCoordinator && !feedback.acknowledgedAt && (
    <Button label={t('portal.review.acknowledge')} onPress={() => setIsReplying(true)} />
  );
  return (
    <ActingFor client={linkedClient}>
      <StackScreen title={title} onRefresh={refetch} footer={footer}>
        {isCoordinator && (
          <ListGroup>
            <ListRow
              leading={<Avatar name={feedback.authorName} />}
              title={feedback.authorName}
              subtitle={t('portal.review.client', { name: feedback.clientName })}
            />
          </ListGroup>
        )}
        <FeedbackCard feedback={feedback} />
        {isReplying && (
          <FeedbackReplySheet feedback={feedback} onClose={() => setIsReplying(false)} />
        )}
      </StackScreen>
    </ActingFor>
  );
}
