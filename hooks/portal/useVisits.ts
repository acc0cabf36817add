import { useInfiniteQuery, type UseInfiniteQueryResult } from '@tanstack/react-query';
import { useMemo } from 'react';

import { MINUTE_MS } from '@/constants/durations';
import { useRecord, useRecordList } from '@/hooks/useRecords';
import { useUserServices } from '@/hooks/useServices';
import { useClockValue } from '@/hooks/useTime';
import { CURSOR_PAGING } from '@/lib/api/paging';
import type { Schemas } from '@/lib/api/types';
import { listVisitRequests, type ChangeRequest } from '@/lib/portal/changeRequests';
import type { Visit } from '@/lib/portal/visits';
import { PORTAL_QUERY_KEY } from '@/stores/portal/services';

export function useCurrentMinute(): number {
  return useClockValue((now) => now - (now % MINUTE_MS));
}

export function useCachedVisits(clientId: string): Visit[] {
  const visits = useRecordList('visits');
  return useMemo(() => visits.filter((visit) => visit.clientId === clientId), [visits, clientId]);
}

export function useVisitRequests(shiftId: string): ChangeRequest[] {
  return listVisitRequests(useRecordList('changeRequests'), shiftId);
}

/** Pages through past visits. While `isEnabled` is false, it returns only what has been read. */
export function useVisitHistory(
  clientId: string | undefined,
  isEnabled: boolean,
): UseInfiniteQueryResult<Schemas['PastVisit'][]> {
  const { apiClient } = useUserServices();
  return useInfiniteQuery({
    queryKey: [PORTAL_QUERY_KEY, 'pastVisits', clientId],
    queryFn: ({ pageParam }) =>
      apiClient.request('get', '/clients/{client_id}/past-visits', {
        path: { client_id: clientId ?? '' },
        query: { cursor: pageParam },
      }),
    ...CURSOR_PAGING,
    select: (data) => data.pages.flatMap((page) => page.items),
    enabled: isEnabled,
  });
}

/** Returns a cached visit, or else one from the history of `clientId`. */
export function useVisit(
  shiftId: string,
  clientId: string | undefined,
): { visit: Visit | undefined; workerName: string | undefined } {
  const cachedVisit = useRecord('visits', shiftId);
  const pastVisit = useVisitHistory(clientId, false).data?.find(
    ({ visit }) => visit.id === shiftId,
  );
  const visit = cachedVisit ?? pastVisit?.visit;
  const worker = useRecord('people', visit?.workerId);
  return { visit, workerName: worker?.displayName ?? pastVisit?.workerName ?? undefined };
}
