import { z } from 'zod';

import { HOUR_MS } from '@/constants/durations';

import { isClockedIn, type Shift } from './shift';

export const REMOVED_SHIFT_DRAFT_KIND = 'removed_shift';

/** After this long past a shift's end, the present time is no evidence of when it finished. */
const CLOCK_OUT_GRACE_PERIOD_MS = 4 * HOUR_MS;

/** What a clock-out needs. It names no client, because the worker's access to them has ended. */
export const removedShiftSchema = z.object({ shiftId: z.string(), clockInAt: z.string() });

export type RemovedShift = z.infer<typeof removedShiftSchema>;

/** Returns the shifts that left the roster while the worker was clocked in to them. */
export function findRemovedShifts(
  previousShifts: readonly Shift[],
  currentShiftIds: ReadonlySet<string>,
  now: number,
): RemovedShift[] {
  return previousShifts
    .filter((shift) => isClockedIn(shift) && !currentShiftIds.has(shift.id))
    .filter((shift) => now < Date.parse(shift.endAt) + CLOCK_OUT_GRACE_PERIOD_MS)
    .flatMap(({ id, clockInAt }) => (clockInAt ? [{ shiftId: id, clockInAt }] : []));
}
