import {
  useInfiniteQuery,
  type InfiniteData,
  type UseInfiniteQueryResult,
} from '@tanstack/react-query';

import { useUserServices } from '@/hooks/useServices';
import { CURSOR_PAGING } from '@/lib/api/paging';
import type { Schemas } from '@/lib/api/types';

const PAGE_SIZE = 20;

/** Pages through a client's submitted forms on the server, newest first. */
export function useFormHistory(
  clientId: string,
): UseInfiniteQueryResult<InfiniteData<Schemas['FormResponsePage']>> {
  const { apiClient } = useUserServices();
  return useInfiniteQuery({
    queryKey: ['formResponses', clientId],
    queryFn: ({ pageParam }) =>
      apiClient.request('get', '/clients/{client_id}/form-responses', {
        path: { client_id: clientId },
        query: { cursor: pageParam, limit: PAGE_SIZE },
      }),
    ...CURSOR_PAGING,
  });
}
