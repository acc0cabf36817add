import { HOUR_MS, MINUTE_MS } from '@/constants/durations';
import type { Schemas } from '@/lib/api/types';

export type Visit = Schemas['Visit'];

/** `notStarted` is a scheduled visit whose start has passed without a clock-in. */
export type VisitState = Visit['status'] | 'notStarted';

export function getVisitState(visit: Visit, now: number): VisitState {
  const isOverdue = visit.status === 'scheduled' && Date.parse(visit.startAt) <= now;
  return isOverdue ? 'notStarted' : visit.status;
}

const LATE_AFTER_MS = 10 * MINUTE_MS;

/** Returns whether the visit should be under way, and no clock-in has reached the phone. */
export function isWorkerLate({ status, startAt, endAt }: Visit, now: number): boolean {
  const isAwaited = status === 'scheduled' || status === 'missed';
  return isAwaited && now >= Date.parse(startAt) + LATE_AFTER_MS && now < Date.parse(endAt);
}

/** A worker who forgets to clock out must not hide the next visit for longer than this. */
const MAX_OVERRUN_MS = 4 * HOUR_MS;

function isUpcoming(visit: Visit, now: number): boolean {
  if (visit.status === 'completed') return false;
  const overrunMs = visit.status === 'in_progress' ? MAX_OVERRUN_MS : 0;
  return Date.parse(visit.endAt) + overrunMs > now;
}

function compareStartTimes(first: Visit, second: Visit): number {
  return Date.parse(first.startAt) - Date.parse(second.startAt);
}

/** Lists the visits that have not finished, earliest first, cancelled ones included. */
export function listUpcomingVisits(visits: readonly Visit[], now: number): Visit[] {
  return visits.filter((visit) => isUpcoming(visit, now)).sort(compareStartTimes);
}

interface VisitSchedule {
  next: Visit | undefined;
  /** Cancelled visits that would have come before `next`, for which someone may still wait. */
  cancelled: Visit[];
  later: Visit[];
}

/** Splits the upcoming visits around the one in progress, or else the first that goes ahead. */
export function splitUpcomingVisits(visits: readonly Visit[], now: number): VisitSchedule {
  const upcoming = listUpcomingVisits(visits, now);
  const next =
    upcoming.find(({ status }) => status === 'in_progress') ??
    upcoming.find(({ status }) => status !== 'cancelled');
  const cancelled = upcoming.filter(
    (visit) => visit.status === 'cancelled' && (!next || compareStartTimes(visit, next) < 0),
  );
  const later = upcoming.filter((visit) => visit !== next && !cancelled.includes(visit));
  return { next, cancelled, later };
}

/** Lists finished visits, latest first. A cached visit replaces its copy in `history`. */
export function listPastVisits(
  cachedVisits: readonly Visit[],
  history: readonly Visit[],
  now: number,
): Visit[] {
  const visitsById = new Map([...history, ...cachedVisits].map((visit) => [visit.id, visit]));
  return [...visitsById.values()]
    .filter((visit) => !isUpcoming(visit, now))
    .sort((first, second) => compareStartTimes(second, first));
}
