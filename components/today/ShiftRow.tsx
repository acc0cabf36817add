import { memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { ShiftStatusBadge } from '@/components/shifts/ShiftStatusBadge';
import { Card } from '@/components/ui/Card';
import { Column, Row } from '@/components/ui/Layout';
import { Pressable } from '@/components/ui/Pressable';
import { Text } from '@/components/ui/Text';
import { SPACING } from '@/constants/theme';
import { useRecord } from '@/hooks/useRecords';
import { useRootNavigation } from '@/hooks/useRootNavigation';
import { useTimeFormatter } from '@/hooks/useTime';
import { getClientName } from '@/lib/people/names';
import { getAddress, shortenAddress, type Shift } from '@/lib/shifts/shift';

export const ShiftRow = memo(function ShiftRow({ shift }: { shift: Shift }): ReactElement {
  const { t } = useTranslation();
  const navigation = useRootNavigation();
  const formatter = useTimeFormatter();
  const client = useRecord('clients', shift.clientId);
  const name = client ? getClientName(client) : '';
  const address = shortenAddress(getAddress(shift, client));
  const { digits, period } = formatter.splitTime(shift.startAt);

  return (
    <Pressable
      role="button"
      onPress={() => navigation.navigate('ShiftDetail', { shiftId: shift.id })}
    >
      <Row align="flex-start" wrap>
        <Column gap="none" style={styles.time}>
          <Text variant="amount">{digits}</Text>
          <Text variant="supporting">{period}</Text>
        </Column>
        <Card style={styles.card}>
          <Row spread>
            <Text variant="rowTitle">{name}</Text>
            <ShiftStatusBadge shift={shift} />
          </Row>
          <Text variant="supporting">
            {t('today.untilAt', { end: formatter.formatTime(shift.endAt), address })}
          </Text>
        </Card>
      </Row>
    </Pressable>
  );
});

const styles = StyleSheet.create({
  time: { minWidth: 48, paddingTop: SPACING.md },
  card: { flexGrow: 1, flexBasis: 220, gap: 2, paddingHorizontal: 14, paddingVertical: SPACING.md },
});
