import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Statements } from '@/components/portal/PlanDocuments';
import { Button } from '@/components/ui/Button';
import { EmptyState } from '@/components/ui/EmptyState';
import { Column } from '@/components/ui/Layout';
import { Section } from '@/components/ui/Section';
import { Text } from '@/components/ui/Text';
import { useFundingPeriods } from '@/hooks/portal/useFunding';
import { useTeamThread } from '@/hooks/portal/useTeamThread';
import { useOrganisation } from '@/hooks/useRecords';
import type { LinkedClient } from '@/lib/portal/linkedClients';

import { FundingCard } from './FundingCard';

const PAST_PAGE_SIZE = 8;

export function FundingOverview({ client }: { client: LinkedClient }): ReactElement {
  const { t } = useTranslation();
  const provider = useOrganisation()?.name ?? '';
  const openThread = useTeamThread(client);
  const { current, future, past } = useFundingPeriods(client.id);
  const [pastCount, setPastCount] = useState(0);

  return (
    <>
      {current.length === 0 ? (
        <EmptyState
          icon="pie-chart"
          title={t('portal.funding.emptyTitle')}
          message={t('portal.funding.emptyMessage')}
        />
      ) : (
        <Column>
          {current.map((category) => (
            <FundingCard key={category.id} category={category} onAskTeam={openThread} />
          ))}
          <Text variant="supporting">{t('portal.funding.scope', { provider })}</Text>
        </Column>
      )}
      <Statements clientId={client.id} />
      {future.length > 0 && (
        <Section title={t('portal.funding.future')}>
          {future.map((category) => (
            <FundingCard key={category.id} category={category} />
          ))}
        </Section>
      )}
      {past.length > 0 && (
        <Section title={t('portal.funding.past')}>
          {past.slice(0, pastCount).map((category) => (
            <FundingCard key={category.id} category={category} />
          ))}
          {past.length > pastCount && (
            <Button
              variant="secondary"
              label={t(pastCount === 0 ? 'portal.funding.showPast' : 'common.showMore')}
              onPress={() => setPastCount(pastCount + PAST_PAGE_SIZE)}
            />
          )}
        </Section>
      )}
    </>
  );
}
