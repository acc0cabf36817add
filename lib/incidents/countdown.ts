export interface Countdown {
  count: number;
  unit: 'minutes' | 'hours' | 'days';
  isOverdue: boolean;
}

const MINUTE_MS = 60_000;
const HOUR_MS = 60 * MINUTE_MS;
const DAY_MS = 24 * HOUR_MS;

/** Rounds down, so that it never shows more time than is left. */
export function getCountdown(dueAt: string, now: number): Countdown {
  const remainingMs = Date.parse(dueAt) - now;
  const distanceMs = Math.abs(remainingMs);
  const isOverdue = remainingMs < 0;
  if (distanceMs >= 2 * DAY_MS) {
    return { count: Math.floor(distanceMs / DAY_MS), unit: 'days', isOverdue };
  }
  if (distanceMs >= HOUR_MS) {
    return { count: Math.floor(distanceMs / HOUR_MS), unit: 'hours', isOverdue };
  }
  return { count: Math.floor(distanceMs / MINUTE_MS), unit: 'minutes', isOverdue };
}
