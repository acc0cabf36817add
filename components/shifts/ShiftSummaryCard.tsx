import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Avatar } from '@/components/ui/Avatar';
import { HeroCard } from '@/components/ui/Card';
import { Icon } from '@/components/ui/Icon';
import { Column, Divider, Row } from '@/components/ui/Layout';
import { Pressable } from '@/components/ui/Pressable';
import { Text } from '@/components/ui/Text';
import { useRootNavigation } from '@/hooks/useRootNavigation';
import { useTimeFormatter } from '@/hooks/useTime';
import { useWorkedTimesText } from '@/hooks/useWorkedTimesText';
import { formatDistance } from '@/lib/shifts/location';
import { isClockedIn, type Shift } from '@/lib/shifts/shift';

import { ShiftCountdownBadge, ShiftHeadline } from './ShiftTiming';

interface ShiftSummaryCardProps {
  shift: Shift;
  clientName: string;
  /** The line below the client's name. */
  clientDetail: string;
}

/** A shift's status and times, and the way to its client's record. */
export function ShiftSummaryCard({
  shift,
  clientName,
  clientDetail,
}: ShiftSummaryCardProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useRootNavigation();
  const describeTimes = useWorkedTimesText();
  const { clientId, clockInAt, clockOutAt } = shift;
  return (
    <HeroCard>
      <Row spread>
        <ShiftCountdownBadge shift={shift} />
        <Text variant="supporting">{useDayOrClockIn(shift)}</Text>
      </Row>
      <Column gap="none">
        <ShiftHeadline shift={shift} />
        {clockInAt && clockOutAt && (
          <Text variant="supporting">
            {t('shifts.worked', { times: describeTimes({ clockInAt, clockOutAt }) })}
          </Text>
        )}
      </Column>
      <Divider />
      <Pressable
        role="button"
        accessibilityHint={t('shifts.openClientHint')}
        onPress={() => navigation.navigate('ClientRecord', { clientId })}
      >
        <Row gap="md">
          <Avatar name={clientName} size={48} />
          <Column gap="none" fill>
            <Text variant="rowTitle">{clientName}</Text>
            <Text variant="supporting">{clientDetail}</Text>
          </Column>
          <Icon name="chevron-right" />
        </Row>
      </Pressable>
    </HeroCard>
  );
}

function useDayOrClockIn(shift: Shift): string {
  const { t } = useTranslation();
  const formatter = useTimeFormatter();
  if (!shift.clockInAt || !isClockedIn(shift)) return formatter.formatDay(shift.startAt);
  const time = formatter.formatTime(shift.clockInAt);
  return shift.clockInDistanceM === null
    ? t('shifts.clockedIn', { time })
    : t('shifts.clockedInAway', { time, distance: formatDistance(shift.clockInDistanceM) });
}
