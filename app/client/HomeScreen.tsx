import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { FundingSnapshot } from '@/components/funding/FundingSnapshot';
import { NotificationsButton } from '@/components/notifications/NotificationsButton';
import { HomeUpdates } from '@/components/portal/HomeUpdates';
import { NextVisitCard, NoVisitCard } from '@/components/portal/NextVisitCard';
import { VisitRow } from '@/components/portal/VisitRow';
import { DownloadGate } from '@/components/sync/DownloadGate';
import { SyncNotice } from '@/components/sync/SyncNotice';
import { EmptyState } from '@/components/ui/EmptyState';
import { Notice } from '@/components/ui/Notice';
import { TabScreen } from '@/components/ui/Screen';
import { Section } from '@/components/ui/Section';
import { useActiveClient } from '@/hooks/portal/useLinkedClients';
import { useCachedVisits, useCurrentMinute } from '@/hooks/portal/useVisits';
import { useCurrentPerson } from '@/hooks/useRecords';
import { useUserServices } from '@/hooks/useServices';
import { useToday } from '@/hooks/useTime';
import { getFirstName } from '@/lib/people/names';
import { hasPermission, type LinkedClient } from '@/lib/portal/linkedClients';
import { listUpcomingVisits } from '@/lib/portal/visits';
import { formatPlainDate } from '@/lib/time/plainDate';

const LATER_VISIT_COUNT = 3;

export function HomeScreen(): ReactElement {
  const { t } = useTranslation();
  const { syncEngine } = useUserServices();
  const { role, displayName } = useCurrentPerson();
  const client = useActiveClient();
  const name = role === 'client' && client ? client.firstName : getFirstName(displayName);

  return (
    <TabScreen
      overline={formatPlainDate(useToday())}
      title={t('portal.home.greeting', { name })}
      onRefresh={syncEngine.resume}
    >
      <SyncNotice />
      <DownloadGate skeletonHeights={[208, 136, 130]}>
        {client ? (
          <ClientOverview client={client} />
        ) : (
          <EmptyState
            icon="users"
            title={t('portal.noClientTitle')}
            message={t('portal.noClientMessage')}
          />
        )}
      </DownloadGate>
    </TabScreen>
  );
}

function ClientOverview({ client }: { client: LinkedClient }): ReactElement {
  const { t } = useTranslation();
  const visits = listUpcomingVisits(useCachedVisits(client.id), useCurrentMinute());
  const nextVisit =
    visits.find(({ status }) => status === 'in_progress') ??
    visits.find(({ status }) => status !== 'cancelled');
  const laterVisits = visits.filter((visit) => visit !== nextVisit).slice(0, LATER_VISIT_COUNT);
  const canViewVisits = hasPermission(client, 'view_visits');

  return (
    <>
      {nextVisit && <NextVisitCard client={client} visit={nextVisit} />}
      {!nextVisit && canViewVisits && <NoVisitCard client={client} />}
      {!canViewVisits && (
        <Notice icon="lock" message={t('portal.home.limitedAccess', { name: client.firstName })} />
      )}
      <HomeUpdates client={client} />
      <NotificationsButton shownWhen="unread" />
      <FundingSnapshot client={client} />
      {laterVisits.length > 0 && (
        <Section title={t('portal.home.laterVisits')}>
          {laterVisits.map((visit) => (
            <VisitRow key={visit.id} visit={visit} />
          ))}
        </Section>
      )}
      <NotificationsButton shownWhen="allRead" />
    </>
  );
}
