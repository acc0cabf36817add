import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Notice } from '@/components/ui/Notice';
import { useClockValue } from '@/hooks/useTime';
import { getClockOutTiming, isClockedIn, type Shift } from '@/lib/shifts/shift';

import { TimeCorrectionSheet } from './TimeCorrectionSheet';

/** Keeps a worker who forgot to clock out from recording the present time as their finish. */
export function OverdueClockOutNotice({ shift }: { shift: Shift }): ReactElement | null {
  const { t } = useTranslation();
  const isOverdue = useClockValue((now) => getClockOutTiming(shift, now) === 'overdue');
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  if (!isOverdue || !isClockedIn(shift)) return null;
  return (
    <>
      <Notice
        tone="warning"
        icon="clock"
        title={t('clockOut.overdue.title')}
        message={t('clockOut.overdue.message')}
        action={{ label: t('shifts.actions.enterTimes'), onPress: () => setIsSheetOpen(true) }}
      />
      {isSheetOpen && <TimeCorrectionSheet shift={shift} onClose={() => setIsSheetOpen(false)} />}
    </>
  );
}
