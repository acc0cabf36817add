import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { HeroCard } from '@/components/ui/Card';
import { Icon } from '@/components/ui/Icon';
import { Column, Divider, Row } from '@/components/ui/Layout';
import { Pressable } from '@/components/ui/Pressable';
import { Text } from '@/components/ui/Text';
import { useClientWording } from '@/hooks/portal/useLinkedClients';
import { useRecord } from '@/hooks/useRecords';
import { useRootNavigation } from '@/hooks/useRootNavigation';
import { useClockValue } from '@/hooks/useTime';
import type { LinkedClient } from '@/lib/portal/linkedClients';
import { getVisitState, type Visit, type VisitState } from '@/lib/portal/visits';

import { VisitTime } from './VisitTime';
import { WorkerSummary } from './WorkerSummary';

const HEADING_KEYS: Partial<
  Record<VisitState, 'portal.home.currentVisit' | 'portal.home.dueVisit'>
> = {
  in_progress: 'portal.home.currentVisit',
  notStarted: 'portal.home.dueVisit',
  missed: 'portal.home.dueVisit',
};

export function NextVisitCard({
  client,
  visit,
}: {
  client: LinkedClient;
  visit: Visit;
}): ReactElement {
  const { t } = useTranslation();
  const navigation = useRootNavigation();
  const wording = useClientWording(client);
  const worker = useRecord('people', visit.workerId);
  const state = useClockValue((now) => getVisitState(visit, now));

  return (
    <Pressable
      role="button"
      onPress={() => navigation.navigate('VisitDetail', { shiftId: visit.id })}
    >
      <HeroCard>
        <Text variant="section">{t(HEADING_KEYS[state] ?? 'portal.home.nextVisit', wording)}</Text>
        <VisitTime client={client} visit={visit} />
        <Divider />
        <Row>
          <Column fill>
            <WorkerSummary workerName={worker?.displayName} state={state} />
          </Column>
          <Icon name="chevron-right" />
        </Row>
      </HeroCard>
    </Pressable>
  );
}

export function NoVisitCard({ client }: { client: LinkedClient }): ReactElement {
  const { t } = useTranslation();
  return (
    <HeroCard>
      <Text variant="section">{t('portal.home.nextVisit', useClientWording(client))}</Text>
      <Column gap="xs">
        <Text variant="heading">{t('portal.home.noVisitTitle')}</Text>
        <Text variant="supporting">{t('portal.home.noVisitMessage')}</Text>
      </Column>
    </HeroCard>
  );
}
