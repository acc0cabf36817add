import type { Schemas } from '@/lib/api/types';

export type ShiftReviewSummary = Schemas['ShiftReviewSummary'];
export type ReviewReason = Schemas['ShiftReview']['pendingReasons'][number];

/** The most that one request accepts. */
export const MAX_ACCEPT_COUNT = 200;

/** Reasons that may mean a person is without support come first. */
const REASONS_BY_URGENCY: readonly ReviewReason[] = [
  'client_absent',
  'missed',
  'no_clock_out',
  'shift_changed',
  'time_correction',
  'outside_site',
  'outside_window',
  'implausible_time',
  'location_unavailable',
];

export function listReasons(review: Schemas['ShiftReview'] | null): ReviewReason[] {
  return REASONS_BY_URGENCY.filter((reason) => review?.pendingReasons.includes(reason));
}

/** Reviews of equal urgency keep their order. */
export function sortByUrgency(items: readonly ShiftReviewSummary[]): ShiftReviewSummary[] {
  const getRank = ({ review }: ShiftReviewSummary): number =>
    REASONS_BY_URGENCY.findIndex((reason) => review.pendingReasons.includes(reason));
  return [...items].sort((first, second) => getRank(first) - getRank(second));
}

/** Returns whether the review may only mean that the rostered worker's phone is offline. */
export function isAwaitingWorker(review: Schemas['ShiftReview']): boolean {
  return review.pendingReasons.some((reason) => reason === 'missed' || reason === 'no_clock_out');
}

/** Returns the worker whom a review is about, who after a reassignment is not the rostered one. */
export function getReviewedWorker(item: ShiftReviewSummary): Schemas['StaffContact'] | null {
  return item.review.pendingReasons.includes('missed')
    ? item.worker
    : (item.evidenceAuthor ?? item.worker);
}

/** Includes the version, so that a review that changes is no longer selected. */
export function getSelectionKey({ review }: ShiftReviewSummary): string {
  return `${review.id}:${review.version}`;
}
