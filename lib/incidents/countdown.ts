import { DAY_MS, HOUR_MS, MINUTE_MS } from '@/constants/durations';

export interface Countdown {
  count: number;
  unit: 'minutes' | 'hours' | 'days';
  isOverdue: boolean;
}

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
