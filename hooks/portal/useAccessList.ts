import { useQuery, type UseQueryResult } from '@tanstack/react-query';

import { useUserServices } from '@/hooks/useServices';
import type { Schemas } from '@/lib/api/types';
import { PORTAL_QUERY_KEY } from '@/stores/portal/services';

export function useAccessList(clientId: string): UseQueryResult<Schemas['AccessList']> {
  const { apiClient } = useUserServices();
  return useQuery({
    queryKey: [PORTAL_QUERY_KEY, 'access', clientId],
    queryFn: () =>
      apiClient.request('get', '/clients/{client_id}/access', { path: { client_id: clientId } }),
  });
}
