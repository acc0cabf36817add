import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ConfirmationSummary } from '@/components/clockOut/ConfirmationSummary';
import { TaskSummary } from '@/components/clockOut/TaskSections';
import { WorkedTimesSheet } from '@/components/clockOut/WorkedTimesSheet';
import { SignatureImage } from '@/components/forms/SignatureImage';
import { Avatar } from '@/components/ui/Avatar';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { Column, Row } from '@/components/ui/Layout';
import { Section } from '@/components/ui/Section';
import { Text } from '@/components/ui/Text';
import { useFeedback } from '@/hooks/useFeedback';
import { useLastSyncText } from '@/hooks/useReviewText';
import { useShiftDecisions } from '@/hooks/useTeamShifts';
import { useClockValue } from '@/hooks/useTime';
import type { Schemas } from '@/lib/api/types';
import { findLatest } from '@/lib/clockOut/evidence';
import { listShiftTasks } from '@/lib/clockOut/tasks';
import { getFirstName } from '@/lib/people/names';
import { getClockInWindow } from '@/lib/shifts/shift';
import { getKnownTimes, type TeamShift } from '@/lib/team/teamShift';

import { CallButton } from './CallButton';

interface WorkerProps {
  detail: TeamShift;
  worker: Schemas['StaffContact'];
}

/** One of the shift's workers, to call or to correct the times of. */
export function WorkerCard({ detail, worker }: WorkerProps): ReactElement {
  const { t } = useTranslation();
  const feedback = useFeedback();
  const { correctTimes } = useShiftDecisions();
  // The shift as it was when the sheet opened, so that a correction closes no unseen problem.
  const [correctedDetail, setCorrectedDetail] = useState<TeamShift | null>(null);
  const known = getKnownTimes(detail, worker.id);
  const isEarly = useClockValue((now) => getClockInWindow(detail.shift, now) === 'early');
  const name = getFirstName(worker.displayName);
  return (
    <Card>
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
        <CallButton worker={worker} />
        {(!isEarly || known.clockInAt) && (
          <Button
            isCompact
            variant="secondary"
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

/** One worker's task outcomes and clock-out answers. */
export function WorkerOutcomes({ detail, worker }: WorkerProps): ReactElement {
  const { t } = useTranslation();
  const isByWorker = ({ authorId }: { authorId: string }): boolean => authorId === worker.id;
  const outcomes = detail.taskOutcomes.filter(isByWorker);
  const confirmation = findLatest(detail.confirmations.filter(isByWorker));
  const byline = t('team.shift.tasksBy', { name: getFirstName(worker.displayName) });
  return (
    <>
      {outcomes.length > 0 && <TaskSummary tasks={listShiftTasks(detail.shift.tasks, outcomes)} />}
      {confirmation && (
        <Section title={t('clockOut.summary.title')} detail={byline}>
          <ConfirmationSummary confirmation={confirmation} />
          {confirmation.signature ? (
            <SignatureImage
              path={confirmation.signature}
              label={t('clockOut.confirmation.signature')}
            />
          ) : null}
        </Section>
      )}
    </>
  );
}
