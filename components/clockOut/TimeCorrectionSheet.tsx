import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useFeedback } from '@/hooks/useFeedback';
import { useRootNavigation } from '@/hooks/useRootNavigation';
import { useUserServices } from '@/hooks/useServices';
import { useShiftEvidence } from '@/hooks/useShiftEvidence';
import { getSupersedingTime } from '@/lib/clockOut/evidence';
import type { WorkedTimes } from '@/lib/clockOut/workedTimes';
import { isClockedIn, type Shift } from '@/lib/shifts/shift';

import { WorkedTimesSheet } from './WorkedTimesSheet';

interface TimeCorrectionSheetProps {
  shift: Shift;
  onClose(): void;
}

/** Asks a worker for the times that they worked. It is open while it is mounted. */
export function TimeCorrectionSheet({ shift, onClose }: TimeCorrectionSheetProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useRootNavigation();
  const feedback = useFeedback();
  const { adapters, serverClock, submit } = useUserServices();
  const { openRequest, confirmation } = useShiftEvidence(shift);
  const [recordId] = useState(() => adapters.crypto.createUuid());

  async function sendRequest(times: WorkedTimes, reason: string): Promise<void> {
    const recordedAt = getSupersedingTime(serverClock.getNow(), openRequest);
    const payload = { shiftId: shift.id, recordedAt, ...times, reason };
    await submit({ entity: 'time_correction_request', recordId, payload });
    onClose();
    feedback.showSuccess(t('clockOut.times.saved'));
    if (times.clockOutAt && !confirmation) navigation.navigate('ClockOut', { shiftId: shift.id });
  }

  return (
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
      onSubmit={sendRequest}
      onClose={onClose}
    />
  );
}
