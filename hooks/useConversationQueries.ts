import {
  keepPreviousData,
  useMutation,
  useQuery,
  type UseMutationResult,
  type UseQueryResult,
} from '@tanstack/react-query';

import { ApiError } from '@/lib/api/errors';
import type { Schemas } from '@/lib/api/types';
import type { Conversation } from '@/lib/messages/types';
import { getCollection } from '@/lib/sync/records';

import { useUserServices } from './useServices';

export function useConversationMembers(
  conversationId: string,
): UseQueryResult<Schemas['ConversationMembers']> {
  const { apiClient } = useUserServices();
  return useQuery({
    queryKey: ['conversationMembers', conversationId],
    queryFn: () =>
      apiClient.request('get', '/conversations/{conversation_id}/members', {
        path: { conversation_id: conversationId },
      }),
  });
}

export function useRecipients(search: string): UseQueryResult<Schemas['Recipients']> {
  const { apiClient } = useUserServices();
  return useQuery({
    queryKey: ['messageRecipients', search],
    queryFn: () => apiClient.request('get', '/conversations/recipients', { query: { search } }),
    placeholderData: keepPreviousData,
  });
}

/** Succeeds once the conversation is in the cache. */
export function useOpenConversation(): UseMutationResult<
  Conversation,
  Error,
  Schemas['OpenConversation']
> {
  const { apiClient, records, syncEngine } = useUserServices();
  return useMutation({
    async mutationFn(body: Schemas['OpenConversation']) {
      const conversation = await apiClient.request('post', '/conversations', { body });
      await syncEngine.sync();
      if (!(conversation.id in getCollection(records.getState().records, 'conversations'))) {
        throw new ApiError('offline', `Pull did not bring conversationId=${conversation.id}`);
      }
      return conversation;
    },
  });
}
