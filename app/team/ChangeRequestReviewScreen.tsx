import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { ScreenProps } from '@/app/navigation/types';
import { ApprovalWarnings } from '@/components/changeRequests/ApprovalWarnings';
import { DecisionSheet } from '@/components/changeRequests/DecisionSheet';
import { RequestCard } from '@/components/changeRequests/RequestCard';
import { Avatar } from '@/components/ui/Avatar';
import { Button } from '@/components/ui/Button';
import { ErrorState } from '@/components/ui/EmptyState';
import { ListGroup, ListRow } from '@/components/ui/List';
import { StackScreen } from '@/components/ui/Screen';
import { Skeleton } from '@/components/ui/Skeleton';
import { useChangeRequestReview, type Decision } from '@/hooks/portal/useRequestReviews';

export function ChangeRequestReviewScreen({
  route,
  navigation,
}: ScreenProps<'ChangeRequestReview'>): ReactElement {
  const { t } = useTranslation();
  const { data: review, error, refetch } = useChangeRequestReview(route.params.changeRequestId);
  const [decision, setDecision] = useState<Decision | null>(null);
  const title = t('portal.review.requestTitle');
  if (!review) {
    return (
      <StackScreen title={title}>
        {error ? <ErrorState error={error} onRetry={refetch} /> : <Skeleton heights={[140, 260]} />}
      </StackScreen>
    );
  }

  const { changeRequest, workerName, approvalBlocker } = review;
  const { clientId, clientName, requesterName, status } = changeRequest;
  const footer = status === 'pending' && (
    <>
      {!approvalBlocker && (
        <Button label={t('portal.review.approve.open')} onPress={() => setDecision('approve')} />
      )}
      <Button
        variant="secondary"
        label={t('portal.review.decline.open')}
        onPress={() => setDecision('decline')}
      />
    </>
  );

  return (
    <StackScreen title={title} onRefresh={refetch} footer={footer}>
      {status === 'pending' && <ApprovalWarnings review={review} />}
      <ListGroup>
        <ListRow
          leading={<Avatar name={clientName} />}
          title={clientName}
          subtitle={t('portal.review.worker', { name: workerName ?? t('portal.review.noWorker') })}
          onPress={() => navigation.navigate('ClientRecord', { clientId })}
        />
      </ListGroup>
      <RequestCard request={changeRequest} requesterName={requesterName} />
      {decision && (
        <DecisionSheet review={review} decision={decision} onClose={() => setDecision(null)} />
      )}
    </StackScreen>
  );
}
