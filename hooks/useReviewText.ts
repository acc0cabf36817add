import { useTranslation } from 'react-i18next';

import type { Schemas } from '@/lib/api/types';
import { formatDistance } from '@/lib/shifts/location';
import { getReviewedWorker, type ShiftReviewSummary } from '@/lib/team/shiftReviews';

import { useTimeFormatter } from './useTime';
import { useWorkedTimesText } from './useWorkedTimesText';

/** Words a review as one row. */
export function useReviewText(item: ShiftReviewSummary): { title: string; subtitle: string } {
  const { t } = useTranslation();
  const formatter = useTimeFormatter();
  const describeTimes = useWorkedTimesText();
  const { flaggedEvent: event, proposedTimes } = item;
  const reasons = item.review.pendingReasons;
  const hasLocationReason =
    reasons.includes('outside_site') || reasons.includes('location_unavailable');
  const titles = reasons.map((reason) =>
    reason === 'outside_site' && event?.distanceM
      ? t(`team.reviews.distance.${event.kind}`, { distance: formatDistance(event.distanceM) })
      : t(`team.reviews.reasons.${reason}`),
  );
  const worker = getReviewedWorker(item)?.displayName ?? t('team.vacant');
  const lines = [
    t('team.pair', { worker, client: item.clientName }),
    formatter.formatDayAndTime(item.shift.startAt),
    hasLocationReason && event?.reason && `“${event.reason}”`,
    proposedTimes && t('team.accept.records', { times: describeTimes(proposedTimes) }),
  ];
  return { title: titles.join(' · '), subtitle: lines.filter(Boolean).join('\n') };
}

export function useLastSyncText({ lastSyncAt }: Schemas['StaffContact']): string {
  const { t } = useTranslation();
  const formatter = useTimeFormatter();
  return lastSyncAt
    ? t('team.lastSync', { time: formatter.formatDayAndTime(lastSyncAt) })
    : t('team.neverSynced');
}
