import type { Schemas } from '@/lib/api/types';

export type ShiftReviewSummary = Schemas['ShiftReviewSummary'];
export type ReviewReason = Schemas['ShiftReview']['pendingReasons'][number];

/** The most that one request accepts. */
export const MAX_ACCEPT_COUNT = 200;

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
