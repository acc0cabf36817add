import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Badge } from '@/components/ui/Badge';
import { Row } from '@/components/ui/Layout';
import { Text } from '@/components/ui/Text';
import { useClockValue, useTimeFormatter } from '@/hooks/useTime';
import { isClockedIn, type Shift } from '@/lib/shifts/shift';

import { ShiftStatusBadge } from './ShiftStatusBadge';

const MINUTE_MS = 60_000;

/** A countdown for a shift that has not started, and otherwise its status. */
export function ShiftCountdownBadge({ shift }: { shift: Shift }): ReactElement {
  const { t } = useTranslation();
  const formatter = useTimeFormatter();
  const minutesToStart = useClockValue((now) =>
    shift.status === 'scheduled'
      ? Math.max(0, Math.ceil((Date.parse(shift.startAt) - now) / MINUTE_MS))
      : 0,
  );
  const isToday = useClockValue(
    (now) => formatter.getDate(now) === formatter.getDate(shift.startAt),
  );
  if (shift.isFinishRequested || shift.status !== 'scheduled') {
    return <ShiftStatusBadge shift={shift} />;
  }
  if (minutesToStart <= 0)
    return <Badge tone="warning" icon="clock" label={t('shifts.notStarted')} />;

  const duration = formatter.formatDuration(minutesToStart * MINUTE_MS);
  const label =
    isToday || minutesToStart <= 60
      ? t('shifts.startsIn', { duration })
      : formatter.formatDay(shift.startAt);
  return <Badge tone="success" icon="clock" label={label} />;
}

/** The hero number: the start time, or the time worked while clocked in. */
export function ShiftHeadline({ shift }: { shift: Shift }): ReactElement {
  const { t } = useTranslation();
  const formatter = useTimeFormatter();
  const end = formatter.formatTime(shift.endAt);
  const { digits, period } = formatter.splitTime(shift.startAt);
  return (
    <Row wrap align="baseline" accessible>
      {shift.clockInAt && isClockedIn(shift) ? (
        <>
          <ElapsedTime since={shift.clockInAt} />
          <Text variant="supporting">{t('shifts.endsAt', { end })}</Text>
        </>
      ) : (
        <>
          <Text variant="hero">{digits}</Text>
          <Text variant="supporting">{t('common.span', { start: period, end })}</Text>
        </>
      )}
    </Row>
  );
}

function ElapsedTime({ since }: { since: string }): ReactElement {
  const formatter = useTimeFormatter();
  const duration = useClockValue((now) => formatter.formatDuration(now - Date.parse(since)));
  return <Text variant="hero">{duration}</Text>;
}
