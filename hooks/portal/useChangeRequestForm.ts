import { zodResolver } from '@hookform/resolvers/zod';
import { useState } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { useFeedback } from '@/hooks/useFeedback';
import { useUserServices } from '@/hooks/useServices';
import { getProposedTimes } from '@/lib/portal/changeRequests';
import { createChangeRequestSchema, type ChangeRequestValues } from '@/lib/portal/formSchemas';
import type { Visit } from '@/lib/portal/visits';

import { useOnlineAction, type OnlineForm } from './useOnlineAction';

export function useChangeRequestForm(
  visit: Visit,
  onSent: () => void,
): OnlineForm<ChangeRequestValues> {
  const { t } = useTranslation();
  const { adapters, apiClient, serverClock } = useUserServices();
  const { errorMessage, run } = useOnlineAction();
  const [id] = useState(adapters.crypto.createUuid);
  const form = useForm<ChangeRequestValues>({
    resolver: zodResolver(createChangeRequestSchema(t, visit.startAt, serverClock.getNow)),
    defaultValues: { proposedStart: visit.startAt, reason: '' },
  });

  async function send({ kind, proposedStart, reason }: ChangeRequestValues): Promise<void> {
    const times = kind === 'reschedule' && proposedStart && getProposedTimes(visit, proposedStart);
    const body = { id, shiftId: visit.id, originalStart: visit.startAt, kind, reason, ...times };
    const sendRequest = () => apiClient.request('post', '/change-requests', { body });
    if (await run(sendRequest, t('portal.request.sent'))) onSent();
  }

  return { form, errorMessage, submit: form.handleSubmit(send) };
}

export function useWithdrawal(changeRequestId: string): {
  errorMessage: string | null;
  withdraw(): Promise<void>;
} {
  const { t } = useTranslation();
  const { apiClient } = useUserServices();
  const { confirm } = useFeedback();
  const { errorMessage, run } = useOnlineAction();

  async function withdraw(): Promise<void> {
    const isConfirmed = await confirm({
      title: t('portal.request.withdrawTitle'),
      body: t('portal.request.withdrawBody'),
      confirmLabel: t('portal.request.withdrawConfirm'),
    });
    if (!isConfirmed) return;
    await run(
      () =>
        apiClient.request('post', '/change-requests/{change_request_id}/withdraw', {
          path: { change_request_id: changeRequestId },
        }),
      t('portal.request.withdrawn'),
    );
  }

  return { errorMessage, withdraw };
}
