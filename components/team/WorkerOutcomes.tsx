import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ConfirmationSummary } from '@/components/clockOut/ConfirmationSummary';
import { TaskSummary } from '@/components/clockOut/TaskSections';
import { SignatureImage } from '@/components/forms/SignatureImage';
import { Section } from '@/components/ui/Section';
import type { Schemas } from '@/lib/api/types';
import { findLatest } from '@/lib/clockOut/evidence';
import { listShiftTasks } from '@/lib/clockOut/tasks';
import { getFirstName } from '@/lib/people/names';
import type { TeamShift } from '@/lib/team/teamShift';

interface WorkerOutcomesProps {
  detail: TeamShift;
  worker: Schemas['StaffContact'];
}

/** One worker's task outcomes and clock-out answers. */
export function WorkerOutcomes({ detail, worker }: WorkerOutcomesProps): ReactElement {
  const { t } = useTranslation();
  const isByWorker = ({ authorId }: { authorId: string }): boolean => authorId === worker.id;
  const outcomes = detail.taskOutcomes.filter(isByWorker);
  const confirmation = findLatest(detail.confirmations.filter(isByWorker));
  const byline = t('team.shift.byline', { name: getFirstName(worker.displayName) });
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
