import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Badge } from '@/components/ui/Badge';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { Column, Row } from '@/components/ui/Layout';
import { Notice } from '@/components/ui/Notice';
import { Section } from '@/components/ui/Section';
import { Skeleton } from '@/components/ui/Skeleton';
import { Text } from '@/components/ui/Text';
import { useErrorMessage } from '@/hooks/useErrorMessage';
import { useOpenIncidents } from '@/hooks/useIncidents';
import { useRootNavigation } from '@/hooks/useRootNavigation';
import type { Schemas } from '@/lib/api/types';

import { DeadlineBadge } from './DeadlineCountdown';
import { IncidentHeroCard, useIncidentText } from './IncidentHeroCard';
import { SeverityBadge } from './SeverityBadge';

const PAGE_SIZE = 5;

/** The open incidents of a coordinator's teams, with the most urgent one on the hero card. */
export function IncidentsToReview(): ReactElement | null {
  const { t } = useTranslation();
  const navigation = useRootNavigation();
  const getErrorMessage = useErrorMessage();
  const { data, error, isPending, refetch } = useOpenIncidents();
  const [shownCount, setShownCount] = useState(PAGE_SIZE);
  const [firstIncident, ...otherIncidents] = data?.items ?? [];
  if (isPending) return <Skeleton heights={[240]} />;
  if (!firstIncident && !error) return null;

  return (
    <Column>
      {error && (
        <Notice
          tone="warning"
          title={t('incidents.list.notLoaded')}
          message={getErrorMessage(error)}
          action={{ label: t('common.tryAgain'), onPress: refetch }}
        />
      )}
      {firstIncident && (
        <IncidentHeroCard incident={firstIncident}>
          <Button
            label={t('incidents.list.review')}
            trailingIcon="arrow-right"
            onPress={() => navigation.navigate('IncidentReview', { noteId: firstIncident.id })}
          />
        </IncidentHeroCard>
      )}
      {data && otherIncidents.length > 0 && (
        <Section title={t('incidents.list.title')} detail={String(data.totalCount - 1)}>
          {otherIncidents.slice(0, shownCount).map((incident) => (
            <IncidentCard key={incident.id} incident={incident} />
          ))}
          {otherIncidents.length > shownCount && (
            <Button
              variant="secondary"
              label={t('incidents.list.showMore')}
              onPress={() => setShownCount(shownCount + PAGE_SIZE)}
            />
          )}
        </Section>
      )}
    </Column>
  );
}

function IncidentCard({ incident }: { incident: Schemas['IncidentSummary'] }): ReactElement {
  const { t } = useTranslation();
  const navigation = useRootNavigation();
  const { heading, byline } = useIncidentText(incident);
  return (
    <Card onPress={() => navigation.navigate('IncidentReview', { noteId: incident.id })}>
      <Column gap="none">
        <Text variant="rowTitle">{heading}</Text>
        <Text variant="supporting">{byline}</Text>
      </Column>
      <Row wrap gap="xs">
        <SeverityBadge severity={incident.severity} />
        {incident.nextDeadline && <DeadlineBadge dueAt={incident.nextDeadline.dueAt} />}
        {!incident.acknowledgedAt && <Badge label={t('incidents.list.unacknowledged')} />}
      </Row>
    </Card>
  );
}
