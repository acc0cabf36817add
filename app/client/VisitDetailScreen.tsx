import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { ScreenProps } from '@/app/navigation/types';
import { ContactTeamSheet } from '@/components/changeRequests/ContactTeamSheet';
import { RequestChangeSheet } from '@/components/changeRequests/RequestChangeSheet';
import { VisitRequests } from '@/components/changeRequests/VisitRequests';
import { ActingFor } from '@/components/portal/ActingFor';
import { LateVisitNotice } from '@/components/portal/LateVisitNotice';
import { UnavailableScreen } from '@/components/portal/UnavailableScreen';
import { VisitFacts, VisitSummary, type VisitSummaryProps } from '@/components/portal/VisitSummary';
import { SyncNotice } from '@/components/sync/SyncNotice';
import { Button } from '@/components/ui/Button';
import { Notice } from '@/components/ui/Notice';
import { StackScreen } from '@/components/ui/Screen';
import { useActiveClient, useLinkedClient } from '@/hooks/portal/useLinkedClients';
import { useTeamThread } from '@/hooks/portal/useTeamThread';
import { useVisit, useVisitRequests } from '@/hooks/portal/useVisits';
import { useUserServices } from '@/hooks/useServices';
import { useClockValue } from '@/hooks/useTime';
import { canRequestChange } from '@/lib/portal/changeRequests';
import { hasPermission } from '@/lib/portal/linkedClients';
import { getVisitState } from '@/lib/portal/visits';

export function VisitDetailScreen({ route }: ScreenProps<'VisitDetail'>): ReactElement {
  const { t } = useTranslation();
  const { visit, workerName } = useVisit(route.params.shiftId, useActiveClient()?.id);
  // A notification can open the visit of a client who is not the active one.
  const client = useLinkedClient(visit?.clientId);
  if (!visit || !client) return <UnavailableScreen title={t('portal.visits.title')} />;
  return (
    <ActingFor client={client}>
      <VisitDetail client={client} visit={visit} workerName={workerName} />
    </ActingFor>
  );
}

function VisitDetail({ client, visit, workerName }: VisitSummaryProps): ReactElement {
  const { t } = useTranslation();
  const { syncEngine } = useUserServices();
  const openThread = useTeamThread(client);
  const isAhead = useClockValue((now) => getVisitState(visit, now) === 'scheduled');
  const hasNotice = useClockValue((now) => canRequestChange(visit, now));
  const hasPendingRequest = useVisitRequests(visit.id).some(({ status }) => status === 'pending');
  const isPermitted = hasPermission(client, 'request_changes');
  const [sheet, setSheet] = useState<'request' | 'contactTeam' | null>(null);

  function renderFooter(): ReactElement | undefined {
    if (isAhead && isPermitted) {
      return (
        <Button
          label={t('portal.request.open')}
          disabledReason={
            hasNotice && hasPendingRequest ? t('portal.request.alreadyPending') : null
          }
          onPress={() => setSheet(hasNotice ? 'request' : 'contactTeam')}
        />
      );
    }
    return (
      openThread && (
        <Button variant="secondary" label={t('portal.messageTeam')} onPress={openThread} />
      )
    );
  }

  return (
    <StackScreen
      title={t('portal.visits.title')}
      onRefresh={syncEngine.resume}
      footer={renderFooter()}
    >
      <SyncNotice />
      <VisitSummary client={client} visit={visit} workerName={workerName} />
      <LateVisitNotice visit={visit} />
      {isAhead && !isPermitted && (
        <Notice
          icon="lock"
          message={t('portal.request.notPermitted', { name: client.firstName })}
        />
      )}
      <VisitRequests shiftId={visit.id} canWithdraw={isPermitted} />
      <VisitFacts visit={visit} homeAddress={client.address} />
      {sheet === 'request' && <RequestChangeSheet visit={visit} onClose={() => setSheet(null)} />}
      {sheet === 'contactTeam' && (
        <ContactTeamSheet client={client} onClose={() => setSheet(null)} />
      )}
    </StackScreen>
  );
}
