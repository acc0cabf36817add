import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { SyncNotice } from '@/components/sync/SyncNotice';
import { Button } from '@/components/ui/Button';
import { CardList } from '@/components/ui/CardList';
import { EmptyState } from '@/components/ui/EmptyState';
import { Column } from '@/components/ui/Layout';
import { Notice } from '@/components/ui/Notice';
import { SegmentedControl } from '@/components/ui/SegmentedControl';
import { Skeleton } from '@/components/ui/Skeleton';
import { Text } from '@/components/ui/Text';
import { SPACING } from '@/constants/theme';
import { useCachedVisits, useCurrentMinute, useVisitHistory } from '@/hooks/portal/useVisits';
import { useErrorMessage } from '@/hooks/useErrorMessage';
import { useUserServices } from '@/hooks/useServices';
import { listPastVisits, listUpcomingVisits } from '@/lib/portal/visits';

import { VisitRow } from './VisitRow';

const PERIODS = ['upcoming', 'past'] as const;

export function VisitList({ clientId }: { clientId: string }): ReactElement {
  const { t } = useTranslation();
  const { syncEngine } = useUserServices();
  const now = useCurrentMinute();
  const [period, setPeriod] = useState<(typeof PERIODS)[number]>('upcoming');
  const isPast = period === 'past';
  const cachedVisits = useCachedVisits(clientId);
  const history = useVisitHistory(clientId, isPast);
  const historyItems = history.data ?? [];
  const workerNames = new Map(historyItems.map((item) => [item.visit.id, item.workerName]));
  const historyVisits = historyItems.map((item) => item.visit);
  const visits = isPast
    ? listPastVisits(cachedVisits, historyVisits, now)
    : listUpcomingVisits(cachedVisits, now);

  return (
    <CardList
      data={visits}
      keyExtractor={(visit) => visit.id}
      renderItem={({ item }) => <VisitRow visit={item} workerName={workerNames.get(item.id)} />}
      onRefresh={syncEngine.resume}
      ListHeaderComponent={
        <Column gap="md" style={styles.header}>
          <SyncNotice />
          <SegmentedControl
            label={t('portal.visits.listLabel')}
            options={PERIODS.map((value) => ({ value, label: t(`portal.visits.${value}`) }))}
            value={period}
            onChange={(value) => setPeriod(value)}
          />
        </Column>
      }
      ListEmptyComponent={
        !isPast || history.isSuccess ? (
          <EmptyState
            icon="calendar"
            title={t(`portal.visits.empty.${period}.title`)}
            message={t(`portal.visits.empty.${period}.message`)}
          />
        ) : null
      }
      ListFooterComponent={
        isPast ? <HistoryFooter history={history} /> : visits.length > 0 ? <WindowNote /> : null
      }
    />
  );
}

function WindowNote(): ReactElement {
  const { t } = useTranslation();
  return (
    <Text variant="supporting" isCentered>
      {t('portal.visits.upcomingLimit')}
    </Text>
  );
}

function HistoryFooter(props: {
  history: ReturnType<typeof useVisitHistory>;
}): ReactElement | null {
  const { isPending, error, hasNextPage, refetch, fetchNextPage } = props.history;
  const { t } = useTranslation();
  const getErrorMessage = useErrorMessage();
  if (isPending) return <Skeleton heights={[82, 82]} />;
  if (error) {
    return (
      <Notice
        tone="warning"
        title={t('portal.visits.historyFailed')}
        message={getErrorMessage(error)}
        action={{ label: t('common.tryAgain'), onPress: refetch }}
      />
    );
  }
  if (!hasNextPage) return null;
  return <Button variant="secondary" label={t('common.showMore')} onPress={fetchNextPage} />;
}

const styles = StyleSheet.create({
  header: { paddingBottom: SPACING.md },
});
