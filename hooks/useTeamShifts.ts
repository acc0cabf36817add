import {
  useInfiniteQuery,
  useQuery,
  type InfiniteData,
  type UseInfiniteQueryResult,
  type UseQueryResult,
} from '@tanstack/react-query';

import { CURSOR_PAGING } from '@/lib/api/paging';
import type { Schemas } from '@/lib/api/types';
import type { WorkedTimes } from '@/lib/clockOut/workedTimes';
import type { ShiftProgress, TeamShift } from '@/lib/team/teamShift';
import type { PlainDate } from '@/lib/time/plainDate';

import { useUserServices } from './useServices';

const QUERY_KEY = 'teamShifts';
const PAGE_SIZE = 20;

type PagedQuery<Page> = UseInfiniteQueryResult<InfiniteData<Page>>;

export function useShiftReviews(): PagedQuery<Schemas['ShiftReviewPage']> {
  const { apiClient } = useUserServices();
  return useInfiniteQuery({
    queryKey: [QUERY_KEY, 'reviews'],
    queryFn: ({ pageParam: cursor }) =>
      apiClient.request('get', '/team/shift-reviews', { query: { cursor, limit: PAGE_SIZE } }),
    ...CURSOR_PAGING,
  });
}

export function useTeamDay(
  day: PlainDate,
  progress: ShiftProgress | undefined,
): PagedQuery<Schemas['TeamDay']> {
  const { apiClient } = useUserServices();
  return useInfiniteQuery({
    queryKey: [QUERY_KEY, 'day', day, progress],
    queryFn: ({ pageParam: cursor }) =>
      apiClient.request('get', '/team/shifts', {
        query: { day, progress, cursor, limit: PAGE_SIZE },
      }),
    ...CURSOR_PAGING,
  });
}

export function useTeamShift(shiftId: string): UseQueryResult<TeamShift> {
  const { apiClient } = useUserServices();
  return useQuery({
    queryKey: [QUERY_KEY, 'detail', shiftId],
    queryFn: () =>
      apiClient.request('get', '/team/shifts/{shift_id}', { path: { shift_id: shiftId } }),
  });
}

interface ShiftDecisions {
  acceptReviews(reviews: readonly Schemas['ShiftReview'][]): Promise<void>;
  correctTimes(
    detail: TeamShift,
    workerId: string,
    times: WorkedTimes,
    reason: string,
  ): Promise<void>;
  setSite(shiftId: string, clockEventId: string): Promise<void>;
}

/** Each decision needs a connection, and rejects with an `ApiError`. */
export function useShiftDecisions(): ShiftDecisions {
  const { apiClient, queryClient, syncEngine } = useUserServices();

  // A refusal also reloads, because it usually means that the shift has changed.
  function reload(): Promise<void> {
    void syncEngine.sync();
    return queryClient.invalidateQueries({ queryKey: [QUERY_KEY] });
  }

  return {
    acceptReviews: (reviews) =>
      apiClient
        .request('post', '/team/shift-reviews/accept', {
          body: { reviews: reviews.map(({ shiftId, version }) => ({ shiftId, version })) },
        })
        .finally(reload),
    correctTimes: ({ shift, review }, workerId, times, reason) =>
      apiClient
        .request('post', '/team/shifts/{shift_id}/corrections', {
          path: { shift_id: shift.id },
          body: {
            ...times,
            workerId,
            reason,
            reviewVersion: review?.status === 'open' ? review.version : null,
          },
        })
        .finally(reload),
    setSite: (shiftId, clockEventId) =>
      apiClient
        .request('post', '/team/shifts/{shift_id}/site', {
          path: { shift_id: shiftId },
          body: { clockEventId },
        })
        .finally(reload),
  };
}
