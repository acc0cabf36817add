import { zodResolver } from '@hookform/resolvers/zod';
import {
  useInfiniteQuery,
  useQuery,
  type UseInfiniteQueryResult,
  type UseQueryResult,
} from '@tanstack/react-query';
import { useState } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { useUserServices } from '@/hooks/useServices';
import { CURSOR_PAGING } from '@/lib/api/paging';
import type { Schemas } from '@/lib/api/types';
import { createFeedbackSchema, type FeedbackValues } from '@/lib/portal/formSchemas';
import { PORTAL_QUERY_KEY } from '@/stores/portal/services';

import { useOnlineAction, type OnlineForm } from './useOnlineAction';

export function useFeedbackList(
  filter: { isAcknowledged?: boolean } = {},
  isEnabled = true,
): UseInfiniteQueryResult<Schemas['Feedback'][]> {
  const { apiClient } = useUserServices();
  return useInfiniteQuery({
    queryKey: [PORTAL_QUERY_KEY, 'feedbackList', filter],
    queryFn: ({ pageParam }) =>
      apiClient.request('get', '/feedback', { query: { ...filter, cursor: pageParam } }),
    ...CURSOR_PAGING,
    select: (data) => data.pages.flatMap((page) => page.items),
    enabled: isEnabled,
  });
}

export function useFeedbackItem(feedbackId: string): UseQueryResult<Schemas['Feedback']> {
  const { apiClient } = useUserServices();
  return useQuery({
    queryKey: [PORTAL_QUERY_KEY, 'feedback', feedbackId],
    queryFn: () =>
      apiClient.request('get', '/feedback/{feedback_id}', { path: { feedback_id: feedbackId } }),
  });
}

export function useFeedbackForm(clientId: string, onSent: () => void): OnlineForm<FeedbackValues> {
  const { t } = useTranslation();
  const { adapters, apiClient } = useUserServices();
  const { errorMessage, run } = useOnlineAction();
  const [id] = useState(adapters.crypto.createUuid);
  const form = useForm<FeedbackValues>({
    resolver: zodResolver(createFeedbackSchema(t)),
    defaultValues: { body: '' },
  });

  async function send(values: FeedbackValues): Promise<void> {
    const body = { id, clientId, ...values };
    const sendRequest = () => apiClient.request('post', '/feedback', { body });
    if (await run(sendRequest, t('portal.feedback.sent'))) onSent();
  }

  return { form, errorMessage, submit: form.handleSubmit(send) };
}

export function useFeedbackReplyForm(
  feedbackId: string,
  onSent: () => void,
): OnlineForm<{ reply: string }> {
  const { t } = useTranslation();
  const { apiClient } = useUserServices();
  const { errorMessage, run } = useOnlineAction();
  const form = useForm({ defaultValues: { reply: '' } });

  async function send(body: { reply: string }): Promise<void> {
    const sendRequest = () =>
      apiClient.request('post', '/feedback/{feedback_id}/acknowledge', {
        path: { feedback_id: feedbackId },
        body,
      });
    if (await run(sendRequest, t('portal.review.acknowledged'))) onSent();
  }

  return { form, errorMessage, submit: form.handleSubmit(send) };
}
