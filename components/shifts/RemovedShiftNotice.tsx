import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ButtonPair } from '@/components/ui/ButtonPair';
import { FieldError } from '@/components/ui/Field';
import { Column } from '@/components/ui/Layout';
import { Notice } from '@/components/ui/Notice';
import { useRemovedShift } from '@/hooks/useRemovedShift';
import { useTimeFormatter } from '@/hooks/useTime';

/** Lets the worker clock out of a shift that left their roster while they were on it. */
export function RemovedShiftNotice(): ReactElement | null {
  const { t } = useTranslation();
  const formatter = useTimeFormatter();
  const shift = useRemovedShift();
  if (!shift) return null;

  return (
    <Column>
      <Notice
        tone="warning"
        icon="clock"
        title={t('shifts.removedWhileClockedIn.title')}
        message={t('shifts.removedWhileClockedIn.message', {
          time: formatter.formatDayAndTime(shift.clockInAt),
        })}
      />
      {shift.errorMessage && <FieldError message={shift.errorMessage} />}
      <ButtonPair
        secondary={{
          isCompact: true,
          label: t('shifts.removedWhileClockedIn.dismiss'),
          onPress: shift.dismiss,
        }}
        primary={{ isCompact: true, label: t('shifts.actions.clock_out'), onPress: shift.clockOut }}
      />
    </Column>
  );
}
