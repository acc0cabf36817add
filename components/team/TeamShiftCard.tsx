import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ShiftStatusBadge } from '@/components/shifts/ShiftStatusBadge';
import { ShiftHeadline } from '@/components/shifts/ShiftTiming';
import { HeroCard } from '@/components/ui/Card';
import { Column, Row } from '@/components/ui/Layout';
import { Text } from '@/components/ui/Text';
import { useTimeFormatter } from '@/hooks/useTime';
import { useWorkedTimesText } from '@/hooks/useWorkedTimesText';
import { shortenAddress } from '@/lib/shifts/shift';
import type { TeamShift } from '@/lib/team/teamShift';

export function TeamShiftCard({ detail }: { detail: TeamShift }): ReactElement {
  const { t } = useTranslation();
  const formatter = useTimeFormatter();
  const describeTimes = useWorkedTimesText();
  const { shift } = detail;
  const { clockInAt, clockOutAt } = shift;
  return (
    <HeroCard>
      <Row spread>
        <ShiftStatusBadge shift={shift} />
        <Text variant="supporting">{formatter.formatDay(shift.startAt)}</Text>
      </Row>
      <ShiftHeadline shift={shift} />
      <Column gap="none">
        <Text variant="heading">{detail.clientName}</Text>
        <Text variant="supporting">{shortenAddress(detail.address)}</Text>
        {clockInAt && (
          <Text variant="supporting">
            {t('team.shift.counted', { times: describeTimes({ clockInAt, clockOutAt }) })}
          </Text>
        )}
      </Column>
    </HeroCard>
  );
}
