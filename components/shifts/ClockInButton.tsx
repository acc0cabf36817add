import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { TimeCorrectionSheet } from '@/components/clockOut/TimeCorrectionSheet';
import { Button } from '@/components/ui/Button';
import { Text } from '@/components/ui/Text';
import { useClockValue, useTimeFormatter, useToday } from '@/hooks/useTime';
import { getClockInOpeningTime, getClockInWindow, type Shift } from '@/lib/shifts/shift';
import { formatPlainDate } from '@/lib/time/plainDate';

interface ClockInButtonProps {
  shift: Shift;
  onPress(): Promise<void>;
}

/** Clock in, or why the worker cannot. After the shift's end it asks for their times instead. */
export function ClockInButton({ shift, onPress }: ClockInButtonProps): ReactElement {
  const { t } = useTranslation();
  const formatter = useTimeFormatter();
  const today = useToday();
  const clockInWindow = useClockValue((now) => getClockInWindow(shift, now));
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const isCancelled = shift.status === 'cancelled';

  function getDisabledReason(): string | null {
    if (isCancelled) return t('shifts.window.cancelled');
    if (clockInWindow === 'open') return null;
    const openingTime = getClockInOpeningTime(shift);
    const date = formatter.getDate(openingTime);
    const time = formatter.formatTime(openingTime);
    return date === today
      ? t('shifts.window.earlyToday', { time })
      : t('shifts.window.early', { time, day: formatPlainDate(date) });
  }

  if (clockInWindow === 'closed' && !isCancelled) {
    return (
      <>
        <Text variant="supporting" isCentered>
          {t('shifts.window.closed')}
        </Text>
        <Button label={t('shifts.actions.enterTimes')} onPress={() => setIsSheetOpen(true)} />
        {isSheetOpen && <TimeCorrectionSheet shift={shift} onClose={() => setIsSheetOpen(false)} />}
      </>
    );
  }
  return (
    <Button
      label={t('shifts.actions.clock_in')}
      busyLabel={t('shifts.location.checking')}
      disabledReason={getDisabledReason()}
      onPress={onPress}
    />
  );
}
