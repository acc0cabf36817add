import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { SyncStateBadge } from '@/components/sync/SyncStateBadge';
import { ListGroup, ListRow } from '@/components/ui/List';
import { Section } from '@/components/ui/Section';
import { useFeedback } from '@/hooks/useFeedback';
import { useSyncState } from '@/hooks/useOutbox';
import { useRecord } from '@/hooks/useRecords';
import { useRootNavigation } from '@/hooks/useRootNavigation';
import { useUserServices } from '@/hooks/useServices';
import type { ShiftEvidence } from '@/hooks/useShiftEvidence';
import { useClockValue } from '@/hooks/useTime';
import { useWorkedTimesText } from '@/hooks/useWorkedTimesText';
import { getSupersedingTime } from '@/lib/clockOut/evidence';
import type { WorkedTimes } from '@/lib/clockOut/workedTimes';
import { isClockedIn, type Shift } from '@/lib/shifts/shift';

import { WorkedTimesSheet } from './WorkedTimesSheet';

/** A worker's time correction request, and what became of it. */
export function TimesSection({
  shift,
  evidence,
}: {
  shift: Shift;
  evidence: ShiftEvidence;
}): ReactElement | null {
  const { t } = useTranslation();
  const navigation = useRootNavigation();
  const feedback = useFeedback();
  const describeTimes = useWorkedTimesText();
  const { adapters, serverClock, submit } = useUserServices();
  const { openRequest, correction, confirmation } = evidence;
  const syncState = useSyncState(openRequest?.id ?? '');
  const coordinator = useRecord('people', correction?.coordinatorId);
  const hasStarted = useClockValue((now) => now >= Date.parse(shift.startAt));
  const [newRequestId, setNewRequestId] = useState<string | null>(null);
  if (!hasStarted && shift.clockInAt === null) return null;

  async function sendRequest(recordId: string, times: WorkedTimes, reason: string): Promise<void> {
    const recordedAt = getSupersedingTime(serverClock.getNow(), openRequest);
    const payload = { shiftId: shift.id, recordedAt, ...times, reason };
    await submit({ entity: 'time_correction_request', recordId, payload });
    setNewRequestId(null);
    feedback.showSuccess(t('clockOut.times.saved'));
    if (times.clockOutAt && !confirmation) navigation.navigate('ClockOut', { shiftId: shift.id });
  }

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
          onPress={() => setNewRequestId(adapters.crypto.createUuid())}
        />
      </ListGroup>
      {newRequestId && (
        <WorkedTimesSheet
          title={t('clockOut.times.title')}
          description={t('clockOut.times.description')}
          submitLabel={t('clockOut.times.send')}
          known={{
            ...shift,
            clockInAt: openRequest?.clockInAt ?? shift.clockInAt,
            clockOutAt: openRequest?.clockOutAt ?? shift.clockOutAt,
          }}
          canBeUnfinished={isClockedIn(shift)}
          onSubmit={(times, reason) => sendRequest(newRequestId, times, reason)}
          onClose={() => setNewRequestId(null)}
        />
      )}
    </Section>
  );
}
