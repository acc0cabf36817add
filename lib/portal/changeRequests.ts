import { addHours, isAfter } from 'date-fns';

import type { Schemas } from '@/lib/api/types';

import type { Visit } from './visits';

export type ChangeRequest = Schemas['ChangeRequest'];

const MIN_NOTICE_HOURS = 24;

export function canRequestChange(visit: Visit, now: number): boolean {
  return visit.status === 'scheduled' && isAfter(visit.startAt, addHours(now, MIN_NOTICE_HOURS));
}

/** Returns whether the provider may charge for cancelling `visit` at `now`. */
export function isShortNotice(
  visit: Pick<Visit, 'startAt'>,
  noticeDays: number,
  now: number,
): boolean {
  return isAfter(addHours(now, noticeDays * 24), visit.startAt);
}

/** Lists the requests for one visit, latest first. */
export function listVisitRequests(
  requests: readonly ChangeRequest[],
  shiftId: string,
): ChangeRequest[] {
  return requests
    .filter((request) => request.shiftId === shiftId)
    .sort((first, second) => Date.parse(second.createdAt) - Date.parse(first.createdAt));
}

/** Moves `visit` to `proposedStart`, keeping its length. */
export function getProposedTimes(
  visit: Pick<Visit, 'startAt' | 'endAt'>,
  proposedStart: string,
): { proposedStart: string; proposedEnd: string } {
  const durationMs = Date.parse(visit.endAt) - Date.parse(visit.startAt);
  return {
    proposedStart,
    proposedEnd: new Date(Date.parse(proposedStart) + durationMs).toISOString(),
  };
}
