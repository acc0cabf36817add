import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Avatar } from '@/components/ui/Avatar';
import { Badge } from '@/components/ui/Badge';
import { HeroCard } from '@/components/ui/Card';
import { Column, Row } from '@/components/ui/Layout';
import { Text } from '@/components/ui/Text';
import { useToday } from '@/hooks/useTime';
import { getAge } from '@/lib/clients/client';
import type { Client } from '@/lib/shifts/shift';

export function ClientSummaryCard({ client }: { client: Client }): ReactElement {
  const { t } = useTranslation();
  const age = getAge(client.dob, useToday());
  const alertCount = client.alerts.length;
  return (
    <HeroCard>
      <Row gap="md" wrap>
        <Avatar name={client.fullName} size={52} />
        <Column gap="none" style={styles.names}>
          <Text variant="heading" role="heading">
            {client.fullName}
          </Text>
          {client.preferredName ? (
            <Text variant="supporting">
              {t('clients.preferredName', { name: client.preferredName })}
            </Text>
          ) : null}
        </Column>
      </Row>
      <Row wrap>
        <Badge icon="user" label={t('clients.age', { age })} />
        {alertCount > 0 ? (
          <Badge
            tone="warning"
            icon="alert-triangle"
            label={t('clients.alertCount', { count: alertCount })}
          />
        ) : (
          <Badge label={t('clients.noAlerts')} />
        )}
      </Row>
    </HeroCard>
  );
}

const styles = StyleSheet.create({
  // A long name, or large text, moves below the avatar and takes the card's width.
  names: { flexShrink: 1 },
});
