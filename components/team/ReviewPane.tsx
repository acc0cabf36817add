import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { IncidentsToReview } from '@/components/incidents/IncidentsToReview';
import { RequestsToReview } from '@/components/portal/RequestsToReview';
import { SyncNotice } from '@/components/sync/SyncNotice';
import { Button } from '@/components/ui/Button';
import { EmptyState } from '@/components/ui/EmptyState';
import { Row } from '@/components/ui/Layout';
import { Text } from '@/components/ui/Text';
import { useOpenIncidents } from '@/hooks/useIncidents';
import { useReviewCount } from '@/hooks/useReviewCount';
import { useRootNavigation } from '@/hooks/useRootNavigation';
import { useShiftReviews } from '@/hooks/useTeamShifts';

import { PagedList } from './PagedList';
import { ShiftReviewRow } from './ShiftReviewRow';

/** Everything that waits for a coordinator. The most urgent kind comes first. */
export function ReviewPane(): ReactElement {
  const { t } = useTranslation();
  const navigation = useRootNavigation();
  const query = useShiftReviews();
  const hasLoadedIncidents = useOpenIncidents().isSuccess;
  const isEmpty = useReviewCount() === 0 && hasLoadedIncidents;
  const shiftCount = query.data?.pages[0]?.totalCount ?? 0;
  return (
    <PagedList
      query={query}
      renderItem={(item) => <ShiftReviewRow item={item} />}
      emptyState={
        isEmpty ? (
          <EmptyState
            icon="check-circle"
            title={t('team.reviews.emptyTitle')}
            message={t('team.reviews.emptyMessage')}
          />
        ) : null
      }
      footer={<RequestsToReview />}
      header={
        <>
          <SyncNotice />
          <IncidentsToReview />
          {shiftCount > 0 && (
            <Row spread>
              <Text variant="section" role="heading">
                {`${t('team.reviews.section')} · ${shiftCount}`}
              </Text>
              {shiftCount > 1 && (
                <Button
                  variant="link"
                  label={t('team.accept.open')}
                  onPress={() => navigation.navigate('AcceptShiftReviews')}
                />
              )}
            </Row>
          )}
        </>
      }
    />
  );
}
