import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { SyncStateBadge } from '@/components/sync/SyncStateBadge';
import { ListGroup, ListRow } from '@/components/ui/List';
import { Section } from '@/components/ui/Section';
import { useSyncState } from '@/hooks/useOutbox';
import { useRecord } from '@/hooks/useRecords';
import type { ShiftEvidence } from '@/hooks/useShiftEvidence';
import { useClockValue } from '@/hooks/useTime';
import { useWorkedTimesText } from '@/hooks/useWorkedTimesText';
import type { Shift } from '@/lib/shifts/shift';

import { TimeCorrectionSheet } from './TimeCorrectionSheet';

/** A worker's time correction request, and what became of it. */
export function TimesSection({
  shift,
  evidence,
}: {
  shift: Shift;
  evidence: ShiftEvidence;
}): ReactElement | null {
  const { t } = useTranslation();
  const describeTimes = useWorkedTimesText();
  const { openRequest, correction } = evidence;
  const syncState = useSyncState(openRequest?.id ?? '');
  const coordinator = useRecord('people', correction?.coordinatorId);
  const hasStarted = useClockValue((now) => now >= Date.parse(shift.startAt));
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  if (!hasStarted && shift.clockInAt === null) return null;

  return (
    <Section title={t('clockOut.times.section')}>
      <ListGroup>
        {correction && (
          <ListRow
            icon="check-circle"
            title={t('clockOut.times.corrected', {
              name: coordinator?.displayName ?? t('clockOut.times.coordinator'),
            })}
            subtitle={`${describeTimes(correction)}\n${correction.reason}`}
          />
        )}
        {openRequest && (
          <ListRow
            icon="send"
            title={t('clockOut.times.requested')}
            subtitle={describeTimes(openRequest)}
            value={<SyncStateBadge state={syncState} />}
          />
        )}
        <ListRow
          icon="clock"
          title={t('clockOut.times.open')}
          subtitle={t('clockOut.times.openHint')}
          onPress={() => setIsSheetOpen(true)}
        />
      </ListGroup>
      {isSheetOpen && <TimeCorrectionSheet shift={shift} onClose={() => setIsSheetOpen(false)} />}
    </Section>
  );
}
