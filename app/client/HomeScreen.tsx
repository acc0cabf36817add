import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { FundingSnapshot } from '@/components/funding/FundingSnapshot';
import { NotificationsButton } from '@/components/notifications/NotificationsButton';
import { HomeUpdates } from '@/components/portal/HomeUpdates';
import { LateVisitNotice } from '@/components/portal/LateVisitNotice';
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
import { useProviderCall } from '@/hooks/useProviderCall';
import { useCurrentPerson } from '@/hooks/useRecords';
import { useUserServices } from '@/hooks/useServices';
import { useToday } from '@/hooks/useTime';
import { getFirstName } from '@/lib/people/names';
import { hasPermission, type LinkedClient } from '@/lib/portal/linkedClients';
import { splitUpcomingVisits, type Visit } from '@/lib/portal/visits';
import { formatPlainDate } from '@/lib/time/plainDate';

const MAX_SECTION_VISIT_COUNT = 3;

export function HomeScreen(): ReactElement {
  const { t } = useTranslation();
  const { syncEngine } = useUserServices();
  const { role, displayName } = useCurrentPerson();
  const client = useActiveClient();
  const call = useProviderCall();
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
            action={call}
          />
        )}
      </DownloadGate>
    </TabScreen>
  );
}

function ClientOverview({ client }: { client: LinkedClient }): ReactElement {
  const { t } = useTranslation();
  const { next, cancelled, later } = splitUpcomingVisits(
    useCachedVisits(client.id),
    useCurrentMinute(),
  );
  const canViewVisits = hasPermission(client, 'view_visits');

  return (
    <>
      {next && <NextVisitCard client={client} visit={next} />}
      {next && <LateVisitNotice visit={next} />}
      {!next && canViewVisits && <NoVisitCard client={client} />}
      {!canViewVisits && (
        <Notice icon="lock" message={t('portal.home.limitedAccess', { name: client.firstName })} />
      )}
      <VisitSection title={t('portal.home.cancelledVisits')} visits={cancelled} />
      <HomeUpdates client={client} />
      <NotificationsButton shownWhen="unread" />
      <FundingSnapshot client={client} />
      <VisitSection title={t('portal.home.laterVisits')} visits={later} />
      <NotificationsButton shownWhen="allRead" />
    </>
  );
}

function VisitSection(props: { title: string; visits: readonly Visit[] }): ReactElement | null {
  if (props.visits.length === 0) return null;
  return (
    <Section title={props.title}>
      {props.visits.slice(0, MAX_SECTION_VISIT_COUNT).map((visit) => (
        <VisitRow key={visit.id} visit={visit} />
      ))}
    </Section>
  );
}
