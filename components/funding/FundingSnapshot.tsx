import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Card } from '@/components/ui/Card';
import { Icon } from '@/components/ui/Icon';
import { Column, Row } from '@/components/ui/Layout';
import { Section } from '@/components/ui/Section';
import { Text } from '@/components/ui/Text';
import { useFundingPeriods } from '@/hooks/portal/useFunding';
import { useClientWording } from '@/hooks/portal/useLinkedClients';
import { useRootNavigation } from '@/hooks/useRootNavigation';
import { findMainCategory, getRemainingCents, isOverspent } from '@/lib/funding/categories';
import { formatMoney } from '@/lib/funding/money';
import type { LinkedClient } from '@/lib/portal/linkedClients';
import { formatPlainDate } from '@/lib/time/plainDate';

import { SpendingBar } from './SpendingBar';

export function FundingSnapshot({ client }: { client: LinkedClient }): ReactElement | null {
  const { t } = useTranslation();
  const navigation = useRootNavigation();
  const wording = useClientWording(client);
  const { current } = useFundingPeriods(client.id);
  const category = findMainCategory(current);
  if (!category) return null;

  return (
    <Section title={t('portal.home.funding', wording)}>
      <Card
        onPress={() =>
          navigation.navigate('Tabs', { screen: 'Plan', params: { section: 'funding' } })
        }
      >
        <Row>
          <Column gap="none" fill>
            <Row wrap align="baseline">
              <Text variant="heading" color={isOverspent(category) ? 'danger' : 'text'}>
                {formatMoney(getRemainingCents(category))}
              </Text>
              <Text variant="supporting">{t('portal.funding.left')}</Text>
            </Row>
            <Text variant="supporting">
              {t('portal.funding.until', {
                name: category.name,
                date: formatPlainDate(category.periodEnd, 'd MMMM'),
              })}
            </Text>
          </Column>
          <Icon name="chevron-right" />
        </Row>
        <View aria-hidden>
          <SpendingBar category={category} />
        </View>
        {current.filter(isOverspent).map((overspent) => (
          <Row key={overspent.id}>
            <Icon name="alert-circle" size={16} color="danger" />
            <Text variant="supporting" color="danger">
              {t('portal.funding.overspentBy', {
                name: overspent.name,
                amount: formatMoney(-getRemainingCents(overspent)),
              })}
            </Text>
          </Row>
        ))}
      </Card>
    </Section>
  );
}
