import { useRequestReviewCount } from './portal/useRequestReviews';
import { useIncidentReviewCount } from './useIncidents';
import { useRecordList } from './useRecords';

/** Counts everything in the Team tab's To review list. */
export function useReviewCount(): number {
  return useIncidentReviewCount() + useRequestReviewCount() + useRecordList('shiftReviews').length;
}
