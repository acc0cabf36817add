import type { Schemas } from '@/lib/api/types';
import { findLatest } from '@/lib/clockOut/evidence';
import type { KnownTimes } from '@/lib/clockOut/workedTimes';

import type { ReviewReason } from './shiftReviews';

export type TeamShift = Schemas['TeamShiftDetail'];
export type ShiftProgress = 'late' | 'in_progress' | 'not_started' | 'done';

export type HistoryEntry = { time: string } & (
  | { kind: 'clockEvent'; record: Schemas['ClockEvent'] }
  | { kind: 'request'; record: Schemas['TimeCorrectionRequest'] }
  | { kind: 'correction'; record: Schemas['ShiftCorrection'] }
);

/** Lists the clock events, requests and corrections, oldest first. */
export function listHistory(detail: TeamShift): HistoryEntry[] {
  return [
    ...detail.clockEvents.map(
      (record) => ({ kind: 'clockEvent', record, time: record.occurredAt }) as const,
    ),
    ...detail.timeCorrectionRequests.map(
      (record) => ({ kind: 'request', record, time: record.recordedAt }) as const,
    ),
    ...detail.corrections.map(
      (record) => ({ kind: 'correction', record, time: record.createdAt }) as const,
    ),
  ].sort((first, second) => Date.parse(first.time) - Date.parse(second.time));
}

/** Lists the rostered worker, then any earlier worker who recorded something. */
export function listWorkers(detail: TeamShift): Schemas['StaffContact'][] {
  const { clockEvents, timeCorrectionRequests, taskOutcomes, confirmations, worker } = detail;
  const evidence = [...clockEvents, ...timeCorrectionRequests, ...taskOutcomes, ...confirmations];
  const earlierWorkers = detail.staff.filter(
    ({ id }) => id !== worker?.id && evidence.some(({ authorId }) => authorId === id),
  );
  return worker ? [worker, ...earlierWorkers] : earlierWorkers;
}

/** Returns the times that a correction for `workerId` starts from. */
export function getKnownTimes(detail: TeamShift, workerId: string): KnownTimes {
  const proposal = detail.proposedTimes?.workerId === workerId ? detail.proposedTimes : undefined;
  const correction = detail.corrections.filter((record) => record.workerId === workerId).at(-1);
  const findEventTime = (kind: Schemas['ClockEvent']['kind']): string | null =>
    detail.clockEvents.find((event) => event.authorId === workerId && event.kind === kind)
      ?.occurredAt ?? null;
  return {
    startAt: detail.shift.startAt,
    endAt: detail.shift.endAt,
    clockInAt: proposal?.clockInAt ?? correction?.clockInAt ?? findEventTime('clock_in'),
    clockOutAt: proposal?.clockOutAt ?? correction?.clockOutAt ?? findEventTime('clock_out'),
  };
}

/** Lists what the worker wrote to explain one of the review's reasons. */
export function listWorkerReasons(detail: TeamShift, reviewReason: ReviewReason): string[] {
  const listFlaggedEvents = (flag: string): Schemas['ClockEvent'][] =>
    detail.clockEvents.filter(({ locationFlag }) => locationFlag === flag);
  const recordsByReason: Partial<Record<ReviewReason, ({ reason?: string | null } | undefined)[]>> =
    {
      outside_site: listFlaggedEvents('outside'),
      location_unavailable: listFlaggedEvents('unavailable'),
      time_correction: [findLatest(detail.timeCorrectionRequests)],
      client_absent: detail.confirmations.filter(({ outcome }) => outcome === 'client_absent'),
    };
  return (recordsByReason[reviewReason] ?? []).flatMap((record) => record?.reason ?? []);
}
