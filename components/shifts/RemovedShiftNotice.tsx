import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/ui/Button';
import { Row } from '@/components/ui/Layout';
import { Notice } from '@/components/ui/Notice';
import { Text } from '@/components/ui/Text';
import { useRemovedShift } from '@/hooks/useRemovedShift';
import { useTimeFormatter } from '@/hooks/useTime';

/** Lets the worker clock out of a shift that left their roster while they were on it. */
export function RemovedShiftNotice(): ReactElement | null {
  const { t } = useTranslation();
  const formatter = useTimeFormatter();
  const shift = useRemovedShift();
  if (!shift) return null;

  return (
    <Notice
      tone="warning"
      icon="clock"
      title={t('shifts.removedWhileClockedIn.title')}
      message={t('shifts.removedWhileClockedIn.message', {
        time: formatter.formatDayAndTime(shift.clockInAt),
      })}
    >
      {shift.errorMessage && (
        <Text variant="label" color="danger">
          {shift.errorMessage}
        </Text>
      )}
      <Row gap="lg" wrap>
        <Button variant="link" label={t('shifts.actions.clock_out')} onPress={shift.clockOut} />
        <Button
          variant="link"
          label={t('shifts.removedWhileClockedIn.dismiss')}
          onPress={shift.dismiss}
        />
      </Row>
    </Notice>
  );
}
