import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { WorkedTimesSheet } from '@/components/clockOut/WorkedTimesSheet';
import { Avatar } from '@/components/ui/Avatar';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { Column, Row } from '@/components/ui/Layout';
import { Text } from '@/components/ui/Text';
import { SPACING } from '@/constants/theme';
import { useFeedback } from '@/hooks/useFeedback';
import { useLastSyncText } from '@/hooks/useReviewText';
import { useShiftDecisions } from '@/hooks/useTeamShifts';
import { useClockValue } from '@/hooks/useTime';
import type { Schemas } from '@/lib/api/types';
import { getFirstName } from '@/lib/people/names';
import { getClockInWindow } from '@/lib/shifts/shift';
import { getKnownTimes, type TeamShift } from '@/lib/team/teamShift';

import { CallButton } from './CallButton';

interface WorkerCardProps {
  detail: TeamShift;
  worker: Schemas['StaffContact'];
}

/** One of the shift's workers, to call or to correct the times of. */
export function WorkerCard({ detail, worker }: WorkerCardProps): ReactElement {
  const { t } = useTranslation();
  const feedback = useFeedback();
  const { correctTimes } = useShiftDecisions();
  // The shift as it was when the sheet opened, so that a correction closes no unseen problem.
  const [correctedDetail, setCorrectedDetail] = useState<TeamShift | null>(null);
  const known = getKnownTimes(detail, worker.id);
  const isEarly = useClockValue((now) => getClockInWindow(detail.shift, now) === 'early');
  const name = getFirstName(worker.displayName);
  return (
    <Card style={styles.card}>
      <Row gap="md">
        <Avatar name={worker.displayName} />
        <Column gap="none" fill>
          <Text variant="rowTitle">{worker.displayName}</Text>
          {worker.id !== detail.worker?.id && (
            <Text variant="supporting">{t('team.shift.previousWorker')}</Text>
          )}
          <Text variant="supporting">{useLastSyncText(worker)}</Text>
        </Column>
      </Row>
      <Row wrap>
        <CallButton worker={worker} style={styles.button} />
        {(!isEarly || known.clockInAt) && (
          <Button
            isCompact
            variant="secondary"
            style={styles.button}
            label={t('team.shift.correct')}
            onPress={() => setCorrectedDetail(detail)}
          />
        )}
      </Row>
      {correctedDetail && (
        <WorkedTimesSheet
          title={t('team.shift.correctTitle', { name })}
          description={t('team.shift.correctDescription', { name })}
          submitLabel={t('team.shift.correctSave')}
          messagesByCode={{ review_changed: t('team.reviews.changed') }}
          known={known}
          canBeUnfinished={known.clockOutAt === null}
          onClose={() => setCorrectedDetail(null)}
          onSubmit={async (times, reason) => {
            await correctTimes(correctedDetail, worker.id, times, reason);
            setCorrectedDetail(null);
            feedback.showSuccess(t('team.shift.correctSaved'));
          }}
        />
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: SPACING.md },
  button: { flexGrow: 1 },
});
