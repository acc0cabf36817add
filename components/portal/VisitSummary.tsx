import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { HeroCard } from '@/components/ui/Card';
import { Divider, Row } from '@/components/ui/Layout';
import { DetailRow, ListGroup, ListRow } from '@/components/ui/List';
import { Section } from '@/components/ui/Section';
import { useClockValue, useTimeFormatter } from '@/hooks/useTime';
import type { LinkedClient } from '@/lib/portal/linkedClients';
import { getVisitState, type Visit } from '@/lib/portal/visits';

import { VisitBadge } from './VisitBadge';
import { VisitTime } from './VisitTime';
import { WorkerSummary } from './WorkerSummary';

export interface VisitSummaryProps {
  client: LinkedClient;
  visit: Visit;
  workerName: string | undefined;
}

export function VisitSummary({ client, visit, workerName }: VisitSummaryProps): ReactElement {
  const state = useClockValue((now) => getVisitState(visit, now));
  return (
    <HeroCard>
      <Row>
        <VisitBadge state={state} />
      </Row>
      <VisitTime client={client} visit={visit} />
      <Divider />
      <WorkerSummary workerName={workerName} state={state} />
    </HeroCard>
  );
}

export function VisitFacts(props: { visit: Visit; homeAddress: string }): ReactElement {
  const { address, clockInAt, clockOutAt, tasks } = props.visit;
  const { t } = useTranslation();
  const { formatTime } = useTimeFormatter();
  return (
    <>
      <ListGroup>
        <DetailRow label={t('portal.visits.where')} value={address ?? props.homeAddress} />
        {clockInAt && (
          <DetailRow label={t('portal.visits.arrived')} value={formatTime(clockInAt)} />
        )}
        {clockOutAt && <DetailRow label={t('portal.visits.left')} value={formatTime(clockOutAt)} />}
      </ListGroup>
      {tasks.length > 0 && (
        <Section title={t('portal.visits.tasks')}>
          <ListGroup>
            {tasks.map((task, index) => (
              <ListRow key={index} title={task} />
            ))}
          </ListGroup>
        </Section>
      )}
    </>
  );
}
