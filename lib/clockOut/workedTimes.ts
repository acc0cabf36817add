import { addPlainDays } from '@/lib/time/plainDate';
import type { TimeFormatter } from '@/lib/time/timeFormatter';

/** What is known before a correction: the rostered times, and any clocked ones. */
export interface KnownTimes {
  startAt: string;
  endAt: string;
  clockInAt: string | null;
  clockOutAt: string | null;
}

export interface WorkedTimes {
  clockInAt: string;
  clockOutAt: string | null;
}

/**
 * Turns times of day ("HH:mm") into instants. Each falls on the day that brings it closest to the
 * shift, so an overnight shift needs no date. An empty `finishTime` means still working.
 */
export function resolveWorkedTimes(
  known: KnownTimes,
  startTime: string,
  finishTime: string,
  formatter: TimeFormatter,
): WorkedTimes {
  function findNearest(timeOfDay: string, target: number, clockedAt: string | null): string {
    const getGap = (instant: string): number => Math.abs(Date.parse(instant) - target);
    const nearest = [-1, 0, 1]
      .map((offset) =>
        formatter.getInstant(addPlainDays(formatter.getDate(target), offset), timeOfDay),
      )
      .reduce((best, instant) => (getGap(instant) < getGap(best) ? instant : best));
    // An unchanged time keeps its seconds, and its side of a daylight saving change.
    const isUnchanged =
      clockedAt !== null &&
      formatter.getTimeOfDay(clockedAt) === timeOfDay &&
      formatter.getDate(clockedAt) === formatter.getDate(nearest);
    return isUnchanged ? clockedAt : nearest;
  }

  const expectedStart = Date.parse(known.clockInAt ?? known.startAt);
  const clockInAt = findNearest(startTime, expectedStart, known.clockInAt);
  const expectedFinish =
    Date.parse(clockInAt) + Date.parse(known.endAt) - Date.parse(known.startAt);
  return {
    clockInAt,
    clockOutAt: finishTime ? findNearest(finishTime, expectedFinish, known.clockOutAt) : null,
  };
}

export type TimesProblem = 'startInFuture' | 'finishInFuture' | 'finishBeforeStart';

export function findTimesProblem(times: WorkedTimes, now: number): TimesProblem | null {
  const start = Date.parse(times.clockInAt);
  if (start > now) return 'startInFuture';
  if (times.clockOutAt === null) return null;
  const finish = Date.parse(times.clockOutAt);
  if (finish <= start) return 'finishBeforeStart';
  return finish > now ? 'finishInFuture' : null;
}
