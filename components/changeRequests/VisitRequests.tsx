import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/ui/Button';
import { Notice } from '@/components/ui/Notice';
import { Text } from '@/components/ui/Text';
import { useWithdrawal } from '@/hooks/portal/useChangeRequestForm';
import { useVisitRequests } from '@/hooks/portal/useVisits';
import { useRecord } from '@/hooks/useRecords';
import type { ChangeRequest } from '@/lib/portal/changeRequests';

import { RequestCard } from './RequestCard';

export function VisitRequests(props: { shiftId: string; canWithdraw: boolean }): ReactElement {
  return (
    <>
      {useVisitRequests(props.shiftId).map((request) => (
        <VisitRequest key={request.id} request={request} canWithdraw={props.canWithdraw} />
      ))}
    </>
  );
}

function VisitRequest(props: { request: ChangeRequest; canWithdraw: boolean }): ReactElement {
  const { request, canWithdraw } = props;
  const { t } = useTranslation();
  const requester = useRecord('people', request.requesterId);
  const { errorMessage, withdraw } = useWithdrawal(request.id);
  const isPending = request.status === 'pending';
  return (
    <RequestCard request={request} requesterName={requester?.displayName}>
      {isPending && <Text variant="supporting">{t('portal.request.staysBooked')}</Text>}
      {errorMessage && <Notice tone="danger" message={errorMessage} />}
      {isPending && canWithdraw && (
        <Button
          isCompact
          variant="secondary"
          label={t('portal.request.withdraw')}
          onPress={withdraw}
        />
      )}
    </RequestCard>
  );
}
