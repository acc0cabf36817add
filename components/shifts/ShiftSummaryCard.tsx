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
import { formatDistance } from '@/lib/shifts/location';
import type { Client, Shift } from '@/lib/shifts/shift';
import { formatPlainDate } from '@/lib/time/plainDate';

import { ShiftCountdownBadge, ShiftHeadline } from './ShiftTiming';

export function ShiftSummaryCard({
  shift,
  client,
}: {
  shift: Shift;
  client: Client;
}): ReactElement {
  const { t } = useTranslation();
  const navigation = useRootNavigation();
  return (
    <HeroCard>
      <Row spread>
        <ShiftCountdownBadge shift={shift} />
        <Text variant="supporting">{useClockSummary(shift)}</Text>
      </Row>
      <ShiftHeadline shift={shift} />
      <Divider />
      <Pressable
        role="button"
        accessibilityHint={t('shifts.openClientHint')}
        onPress={() => navigation.navigate('ClientRecord', { clientId: client.id })}
      >
        <Row gap="md">
          <Avatar name={client.fullName} size={48} />
          <Column gap="none" fill>
            <Text variant="rowTitle">{client.fullName}</Text>
            <Text variant="supporting">
              {client.preferredName
                ? t('shifts.preferredName', { name: client.preferredName })
                : t('shifts.clientRecord')}
            </Text>
          </Column>
          <Icon name="chevron-right" />
        </Row>
      </Pressable>
    </HeroCard>
  );
}

function useClockSummary(shift: Shift): string {
  const { t } = useTranslation();
  const formatter = useTimeFormatter();
  if (!shift.clockInAt) return formatPlainDate(formatter.getDate(shift.startAt), 'EEE d MMM');
  if (shift.clockOutAt) {
    return t('shifts.worked', { span: formatter.formatSpan(shift.clockInAt, shift.clockOutAt) });
  }
  const time = formatter.formatTime(shift.clockInAt);
  return shift.clockInDistanceM === null
    ? t('shifts.clockedIn', { time })
    : t('shifts.clockedInAway', { time, distance: formatDistance(shift.clockInDistanceM) });
}
