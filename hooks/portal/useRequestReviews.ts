import {
  useInfiniteQuery,
  useQuery,
  type UseInfiniteQueryResult,
  type UseQueryResult,
} from '@tanstack/react-query';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { useCurrentPerson } from '@/hooks/useRecords';
import { useUserServices } from '@/hooks/useServices';
import { CURSOR_PAGING } from '@/lib/api/paging';
import type { Schemas } from '@/lib/api/types';

import { useOnlineAction, type OnlineForm } from './useOnlineAction';
import { useFeedbackList } from './useProviderFeedback';

export type Decision = 'approve' | 'decline';

interface RequestsToReview {
  requests: UseInfiniteQueryResult<Schemas['TeamChangeRequest'][]>;
  feedback: UseInfiniteQueryResult<Schemas['Feedback'][]>;
}

/** Reads nothing unless the user is a coordinator. */
export function useRequestsToReview(): RequestsToReview {
  const { apiClient } = useUserServices();
  const isCoordinator = useCurrentPerson().role === 'coordinator';
  const requests = useInfiniteQuery({
    queryKey: ['pendingChangeRequests'],
    queryFn: ({ pageParam }) =>
      apiClient.request('get', '/change-requests', {
        query: { status: 'pending', cursor: pageParam },
      }),
    ...CURSOR_PAGING,
    select: (data) => data.pages.flatMap((page) => page.items),
    enabled: isCoordinator,
  });
  return { requests, feedback: useFeedbackList({ isAcknowledged: false }, isCoordinator) };
}

export function useRequestReviewCount(): number {
  const { requests, feedback } = useRequestsToReview();
  return (requests.data?.length ?? 0) + (feedback.data?.length ?? 0);
}

export function useChangeRequestReview(
  changeRequestId: string,
): UseQueryResult<Schemas['ChangeRequestReview']> {
  const { apiClient } = useUserServices();
  return useQuery({
    queryKey: ['changeRequestReview', changeRequestId],
    queryFn: () =>
      apiClient.request('get', '/change-requests/{change_request_id}', {
        path: { change_request_id: changeRequestId },
      }),
  });
}

export function useDecisionForm(
  { changeRequest, clashes }: Schemas['ChangeRequestReview'],
  decision: Decision,
  onDecided: () => void,
): OnlineForm<{ note: string }> {
  const { t } = useTranslation();
  const { apiClient } = useUserServices();
  const { errorMessage, run } = useOnlineAction();
  const form = useForm({ defaultValues: { note: '' } });
  const path = { change_request_id: changeRequest.id };

  function sendDecision(note: string): Promise<unknown> {
    if (decision === 'decline') {
      const body = { note };
      return apiClient.request('post', '/change-requests/{change_request_id}/decline', {
        path,
        body,
      });
    }
    const body = { note, acceptedClashIds: clashes.map((clash) => clash.id) };
    return apiClient.request('post', '/change-requests/{change_request_id}/approve', {
      path,
      body,
    });
  }

  async function decide({ note }: { note: string }): Promise<void> {
    if (decision === 'decline' && !note.trim()) {
      form.setError('note', { message: t('portal.review.noteRequired') });
    } else if (await run(() => sendDecision(note), t(`portal.review.${decision}.done`))) {
      onDecided();
    }
  }

  return { form, errorMessage, submit: form.handleSubmit(decide) };
}
