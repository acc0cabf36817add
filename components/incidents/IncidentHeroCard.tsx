import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { HeroCard } from '@/components/ui/Card';
import { Column, Row } from '@/components/ui/Layout';
import { Text } from '@/components/ui/Text';
import { useCategoryName } from '@/hooks/useIncidents';
import { useTimeFormatter } from '@/hooks/useTime';
import type { Schemas } from '@/lib/api/types';

import { DeadlineHeadline } from './DeadlineCountdown';
import { SeverityBadge } from './SeverityBadge';

type IncidentSummary = Schemas['IncidentSummary'];

export function useIncidentText(incident: IncidentSummary): { heading: string; byline: string } {
  const { t } = useTranslation();
  const category = useCategoryName()(incident.category).toLowerCase();
  const time = useTimeFormatter().formatDayAndTime(incident.submittedAt);
  return {
    heading: t('incidents.list.heading', { client: incident.clientName, category }),
    byline: t('incidents.list.reportedBy', { name: incident.authorName, time }),
  };
}

interface IncidentHeroCardProps {
  incident: IncidentSummary;
  children?: ReactNode;
}

export function IncidentHeroCard({ incident, children }: IncidentHeroCardProps): ReactElement {
  const { t } = useTranslation();
  const { heading, byline } = useIncidentText(incident);
  return (
    <HeroCard>
      <Row spread>
        <SeverityBadge severity={incident.severity} />
        {incident.reportable && <Text variant="supporting">{t('incidents.reportable')}</Text>}
      </Row>
      <Column gap="none">
        {incident.nextDeadline && <DeadlineHeadline deadline={incident.nextDeadline} />}
        <Text variant="heading" role="heading">
          {heading}
        </Text>
        <Text variant="supporting">{byline}</Text>
        {!incident.acknowledgedAt && (
          <Text variant="label" color="warning">
            {t('incidents.list.unacknowledged')}
          </Text>
        )}
      </Column>
      {children}
    </HeroCard>
  );
}
