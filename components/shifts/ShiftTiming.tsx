import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Badge } from '@/components/ui/Badge';
import { Row } from '@/components/ui/Layout';
import { Text } from '@/components/ui/Text';
import { MINUTE_MS } from '@/constants/durations';
import { useClockValue, useTimeFormatter, useToday } from '@/hooks/useTime';
import { isClockedIn, type Shift } from '@/lib/shifts/shift';

import { ShiftStatusBadge } from './ShiftStatusBadge';

interface ShiftCountdownBadgeProps {
  shift: Shift;
  /** Set where nothing else says which day the shift is on. */
  showsDay?: boolean;
}

/** A countdown for a shift that starts today or within the hour, and otherwise its status. */
export function ShiftCountdownBadge({ shift, showsDay }: ShiftCountdownBadgeProps): ReactElement {
  const { t } = useTranslation();
  const formatter = useTimeFormatter();
  const minutesToStart = useClockValue((now) =>
    shift.status === 'scheduled'
      ? Math.max(0, Math.ceil((Date.parse(shift.startAt) - now) / MINUTE_MS))
      : 0,
  );
  const isToday = useToday() === formatter.getDate(shift.startAt);
  if (shift.isFinishRequested || shift.status !== 'scheduled') {
    return <ShiftStatusBadge shift={shift} />;
  }
  if (minutesToStart === 0) {
    return <Badge tone="warning" icon="clock" label={t('shifts.notStarted')} />;
  }
  if (isToday || minutesToStart <= 60) {
    const duration = formatter.formatDuration(minutesToStart * MINUTE_MS);
    return <Badge tone="success" icon="clock" label={t('shifts.startsIn', { duration })} />;
  }
  if (!showsDay) return <ShiftStatusBadge shift={shift} />;
  return <Badge tone="success" icon="calendar" label={formatter.formatDay(shift.startAt)} />;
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
