import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ShiftCountdownBadge, ShiftHeadline } from '@/components/shifts/ShiftTiming';
import { Badge } from '@/components/ui/Badge';
import { Button } from '@/components/ui/Button';
import { HeroCard } from '@/components/ui/Card';
import { Icon } from '@/components/ui/Icon';
import { Column, Row } from '@/components/ui/Layout';
import { Text } from '@/components/ui/Text';
import { useRecord } from '@/hooks/useRecords';
import { useRootNavigation } from '@/hooks/useRootNavigation';
import { useCurrentShift } from '@/hooks/useShifts';
import { getClientName } from '@/lib/people/names';
import { getAddress, shortenAddress } from '@/lib/shifts/shift';

export function CurrentShiftCard(): ReactElement | null {
  const { t } = useTranslation();
  const navigation = useRootNavigation();
  const shift = useCurrentShift();
  const client = useRecord('clients', shift?.clientId);
  if (!shift || !client) return null;

  return (
    <HeroCard>
      <Row spread>
        <ShiftCountdownBadge shift={shift} showsDay />
        {client.alerts.length > 0 && (
          <Badge
            tone="warning"
            icon="alert-triangle"
            label={t('clients.alertCount', { count: client.alerts.length })}
          />
        )}
      </Row>
      <Column gap="none">
        <ShiftHeadline shift={shift} />
        <Text variant="heading">{getClientName(client)}</Text>
        <Row>
          <Icon name="map-pin" size={15} color="secondary" />
          <Text variant="supporting">{shortenAddress(getAddress(shift, client))}</Text>
        </Row>
      </Column>
      <Button
        label={t('today.openShift')}
        trailingIcon="arrow-right"
        onPress={() => navigation.navigate('ShiftDetail', { shiftId: shift.id })}
      />
    </HeroCard>
  );
}
