import { memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { RequestBadge } from '@/components/changeRequests/RequestBadge';
import { Card } from '@/components/ui/Card';
import { Icon } from '@/components/ui/Icon';
import { Column, Row } from '@/components/ui/Layout';
import { Text } from '@/components/ui/Text';
import { RADII, SPACING } from '@/constants/theme';
import { useVisitRequests } from '@/hooks/portal/useVisits';
import { useColors } from '@/hooks/useColors';
import { useIsTextLarge } from '@/hooks/useFontScale';
import { useRecord } from '@/hooks/useRecords';
import { useRootNavigation } from '@/hooks/useRootNavigation';
import { useClockValue, useTimeFormatter } from '@/hooks/useTime';
import { getFirstName } from '@/lib/people/names';
import { getVisitState, type Visit } from '@/lib/portal/visits';
import { formatPlainDate, type PlainDate } from '@/lib/time/plainDate';

import { VisitBadge } from './VisitBadge';

interface VisitRowProps {
  visit: Visit;
  /** For a past visit whose worker is not cached. */
  workerName?: string | null;
}

export const VisitRow = memo(function VisitRow({ visit, workerName }: VisitRowProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useRootNavigation();
  const formatter = useTimeFormatter();
  const isTextLarge = useIsTextLarge();
  const state = useClockValue((now) => getVisitState(visit, now));
  const day = useClockValue(() => formatter.formatDay(visit.startAt));
  const name = useRecord('people', visit.workerId)?.displayName ?? workerName;
  const [request] = useVisitRequests(visit.id);
  const span = formatter.formatSpan(visit.startAt, visit.endAt);

  return (
    <Card
      style={styles.card}
      onPress={() => navigation.navigate('VisitDetail', { shiftId: visit.id })}
    >
      {!isTextLarge && <DateTile date={formatter.getDate(visit.startAt)} />}
      <Column gap="none" fill>
        <Text variant="rowTitle">{day}</Text>
        <Row wrap gap="none" style={styles.details}>
          <Text variant="supporting">{span}</Text>
          {name ? (
            <Text variant="supporting">
              {t('portal.visits.withWorker', { name: getFirstName(name) })}
            </Text>
          ) : null}
        </Row>
        {state !== 'scheduled' && state !== 'completed' && (
          <Row style={styles.badge}>
            <VisitBadge state={state} />
          </Row>
        )}
        {state === 'scheduled' && request && request.status !== 'withdrawn' && (
          <Row style={styles.badge}>
            <RequestBadge
              status={request.status}
              label={t(`portal.request.rowStatuses.${request.status}`)}
            />
          </Row>
        )}
      </Column>
      <Icon name="chevron-right" />
    </Card>
  );
});

/** Decorative: the row states the day in text that grows. */
function DateTile({ date }: { date: PlainDate }): ReactElement {
  return (
    <View aria-hidden style={[styles.tile, { backgroundColor: useColors().inset }]}>
      <Text variant="tab" color="secondary" allowFontScaling={false}>
        {formatPlainDate(date, 'EEE')}
      </Text>
      <Text variant="heading" allowFontScaling={false}>
        {formatPlainDate(date, 'd')}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  card: { flexDirection: 'row', alignItems: 'center', gap: SPACING.md, padding: SPACING.md },
  tile: { width: 52, paddingVertical: 6, borderRadius: RADII.input, alignItems: 'center' },
  details: { rowGap: 0, columnGap: SPACING.xs },
  badge: { marginTop: 6 },
});
