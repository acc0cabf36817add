import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { HeroCard } from '@/components/ui/Card';
import { Column, Divider, Row } from '@/components/ui/Layout';
import { DetailRow, ListGroup, ListRow } from '@/components/ui/List';
import { Section } from '@/components/ui/Section';
import { Text } from '@/components/ui/Text';
import { useClockValue, useTimeFormatter } from '@/hooks/useTime';
import { getVisitState, type Visit } from '@/lib/portal/visits';

import { VisitBadge } from './VisitBadge';
import { WorkerSummary } from './WorkerSummary';

export function VisitSummary(props: { visit: Visit; workerName?: string }): ReactElement {
  const { visit, workerName } = props;
  const formatter = useTimeFormatter();
  const state = useClockValue((now) => getVisitState(visit, now));
  return (
    <HeroCard>
      <Row>
        <VisitBadge state={state} />
      </Row>
      <Column gap="xs">
        <Text variant="heading" role="heading">
          {formatter.formatDay(visit.startAt)}
        </Text>
        <Text variant="figure">{formatter.formatSpan(visit.startAt, visit.endAt)}</Text>
      </Column>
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
