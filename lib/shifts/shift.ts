import { HOUR_MS, MINUTE_MS } from '@/constants/durations';
import type { Schemas } from '@/lib/api/types';
import type { OutboxItem } from '@/lib/sync/outboxItem';
import type { PlainDate } from '@/lib/time/plainDate';
import type { TimeFormatter } from '@/lib/time/timeFormatter';

import { checkPosition, type Coordinates } from './location';

export type Shift = Schemas['Shift'] & {
  /** The worker has asked for a finish time in place of a clock-out. */
  isFinishRequested?: boolean;
};
export type Client = Schemas['Client'];
type ShiftTimes = Pick<Shift, 'startAt' | 'endAt'>;

const CLOCK_IN_LEAD_TIME_MS = 15 * MINUTE_MS;
const EARLY_CLOCK_OUT_MARGIN_MS = 15 * MINUTE_MS;
const OVERDUE_CLOCK_OUT_MARGIN_MS = HOUR_MS;
/** How long after its end a shift is still the default for a new note or form. */
const WRITE_UP_PERIOD_MS = 4 * HOUR_MS;

export function getClockInOpeningTime(shift: ShiftTimes): number {
  return Date.parse(shift.startAt) - CLOCK_IN_LEAD_TIME_MS;
}

export function getClockInWindow(shift: ShiftTimes, now: number): 'early' | 'open' | 'closed' {
  if (now < getClockInOpeningTime(shift)) return 'early';
  return now <= Date.parse(shift.endAt) ? 'open' : 'closed';
}

export function getClockOutTiming(shift: ShiftTimes, now: number): 'early' | 'due' | 'overdue' {
  const endTime = Date.parse(shift.endAt);
  if (now < endTime - EARLY_CLOCK_OUT_MARGIN_MS) return 'early';
  return now > endTime + OVERDUE_CLOCK_OUT_MARGIN_MS ? 'overdue' : 'due';
}

/** True even for a shift that was cancelled after the clock-in, which still needs a clock-out. */
export function isClockedIn(shift: Shift): boolean {
  return shift.clockInAt !== null && !isFinished(shift);
}

export function isFinished(shift: Shift): boolean {
  return shift.clockOutAt !== null || shift.isFinishRequested === true;
}

/** An outing replaces the client's home; one without coordinates has no site. */
export function getSite(shift: Shift, client: Client | undefined): Coordinates | null {
  const source = shift.address !== null || shift.siteLat !== null ? shift : client;
  if (source?.siteLat == null || source.siteLng === null) return null;
  return { lat: source.siteLat, lng: source.siteLng };
}

export function getAddress(shift: Shift, client: Client | undefined): string {
  return shift.address ?? client?.address ?? '';
}

/** Drops the state and postcode. */
export function shortenAddress(address: string): string {
  return address.replace(/,?\s+(ACT|NSW|NT|QLD|SA|TAS|VIC|WA),?\s+\d{4}$/i, '');
}

/** Returns the shift as it will be once its queued clock events have been pulled back. */
export function applyClockEvents(
  shift: Shift,
  client: Client | undefined,
  items: readonly OutboxItem<'clock_event'>[],
): Shift {
  let result = shift;
  for (const { payload, state } of items) {
    if (payload.shiftId !== shift.id || state === 'failed') continue;
    const { lat, lng, accuracyM } = payload;
    const check =
      lat != null && lng != null
        ? checkPosition({ lat, lng, accuracyM }, getSite(shift, client))
        : null;
    const distanceM = check && check.flag !== 'unavailable' ? check.distanceM : null;
    const isCancelled = shift.status === 'cancelled';
    if (payload.kind === 'clock_in' && result.clockInAt === null) {
      result = {
        ...result,
        status: isCancelled ? 'cancelled' : 'in_progress',
        clockInAt: payload.occurredAt,
        clockInDistanceM: distanceM,
        locationFlag: check?.flag ?? 'unavailable',
      };
    } else if (payload.kind === 'clock_out' && isClockedIn(result)) {
      result = {
        ...result,
        status: isCancelled ? 'cancelled' : 'completed',
        clockOutAt: payload.occurredAt,
        clockOutDistanceM: distanceM,
      };
    }
  }
  return result;
}

/** Returns the shift that the worker is on, or else their next one. `shifts` is in start order. */
export function findCurrentShift(shifts: readonly Shift[], now: number): Shift | undefined {
  const isOpen = (shift: Shift): boolean =>
    shift.clockInAt === null &&
    !isFinished(shift) &&
    shift.status !== 'cancelled' &&
    getClockInWindow(shift, now) !== 'closed';
  const clockedInShift = shifts.filter(isClockedIn).at(-1);
  const nextShift = shifts.find(isOpen);
  // A forgotten clock-out must not hide a shift that is about to start.
  const hasEnded = clockedInShift && getClockInWindow(clockedInShift, now) === 'closed';
  if (hasEnded && nextShift && getClockInWindow(nextShift, now) === 'open') {
    return nextShift;
  }
  return clockedInShift ?? nextShift;
}

/** Returns the current shift, unless its clock-in window has yet to open. */
export function findDueShift(shifts: readonly Shift[], now: number): Shift | undefined {
  const shift = findCurrentShift(shifts, now);
  return shift && getClockInWindow(shift, now) !== 'early' ? shift : undefined;
}

/** Returns the shift that a new record about `clientId` belongs to: one that is due or just done. */
export function findDefaultShift(
  shifts: readonly Shift[],
  clientId: string,
  now: number,
): Shift | undefined {
  const clientShifts = shifts.filter((shift) => shift.clientId === clientId);
  const recentShifts = clientShifts.filter(
    (shift) => isFinished(shift) && now < Date.parse(shift.endAt) + WRITE_UP_PERIOD_MS,
  );
  return findDueShift(clientShifts, now) ?? recentShifts.at(-1);
}

/** An overnight shift falls on both of its days. */
export function isOnDate(shift: ShiftTimes, date: PlainDate, formatter: TimeFormatter): boolean {
  return (
    formatter.getDate(shift.startAt) <= date &&
    date <= formatter.getDate(Date.parse(shift.endAt) - 1)
  );
}
