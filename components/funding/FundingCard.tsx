import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { CardTitle } from '@/components/portal/CardTitle';
import { Badge } from '@/components/ui/Badge';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { Column, Divider, Row } from '@/components/ui/Layout';
import { Text } from '@/components/ui/Text';
import { useIsTextLarge } from '@/hooks/useFontScale';
import { useTimeFormatter, useToday } from '@/hooks/useTime';
import { getRemainingCents, isOverspent, type FundingCategory } from '@/lib/funding/categories';
import { formatMoney } from '@/lib/funding/money';
import { formatDateWithYear, formatPlainDate } from '@/lib/time/plainDate';

import { SpendingBar } from './SpendingBar';

interface FundingCardProps {
  category: FundingCategory;
  /** Offered when the category is overspent. */
  onAskTeam?(): void;
}

export function FundingCard({ category, onAskTeam }: FundingCardProps): ReactElement {
  const { t } = useTranslation();
  const { getDate } = useTimeFormatter();
  const { name, periodStart, periodEnd, allocatedCents, spentCents, updatedAt } = category;
  const isNegative = isOverspent(category);
  // Money from a period that has ended must not read as still available.
  const hasEnded = periodEnd < useToday();
  const isOneYear = periodStart.slice(0, 4) === periodEnd.slice(0, 4);
  const start = isOneYear
    ? formatPlainDate(periodStart, 'd MMMM')
    : formatDateWithYear(periodStart);

  return (
    <Card>
      <Column gap="none">
        <Row spread>
          <CardTitle>{name}</CardTitle>
          {isNegative && (
            <Badge tone="danger" icon="alert-circle" label={t('portal.funding.overspent')} />
          )}
        </Row>
        <Text variant="supporting">
          {t('common.span', { start, end: formatDateWithYear(periodEnd) })}
        </Text>
      </Column>
      <SpendingBar category={category} />
      <Column gap="xs">
        <LedgerRow label={t('portal.funding.allocated')} cents={allocatedCents} />
        <LedgerRow label={t('portal.funding.spent')} cents={spentCents} />
      </Column>
      <Divider />
      <LedgerLine>
        <Text variant="rowTitle">
          {t(hasEnded && !isNegative ? 'portal.funding.unspent' : 'portal.funding.remaining')}
        </Text>
        <Text variant="heading" color={isNegative ? 'danger' : 'text'}>
          {formatMoney(getRemainingCents(category))}
        </Text>
      </LedgerLine>
      <Text variant="supporting">
        {t('portal.funding.updated', { date: formatDateWithYear(getDate(updatedAt)) })}
      </Text>
      {isNegative && onAskTeam && (
        <Button
          isCompact
          variant="secondary"
          label={t('portal.funding.askTeam')}
          onPress={onAskTeam}
        />
      )}
    </Card>
  );
}

function LedgerRow({ label, cents }: { label: string; cents: number }): ReactElement {
  return (
    <LedgerLine>
      <Text variant="supporting">{label}</Text>
      <Text>{formatMoney(cents)}</Text>
    </LedgerLine>
  );
}

/** With large text every line stacks, so that short and long amounts still line up. */
function LedgerLine({ children }: { children: ReactNode }): ReactElement {
  return useIsTextLarge() ? (
    <Column gap="none" accessible>
      {children}
    </Column>
  ) : (
    <Row spread accessible>
      {children}
    </Row>
  );
}
