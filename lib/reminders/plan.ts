import { MINUTE_MS } from '@/constants/durations';
import { isClockedIn, type Shift } from '@/lib/shifts/shift';

export const START_LEAD_TIME_MINUTES = 30;
const CLOCK_OUT_DELAY_MINUTES = 15;
/** iOS keeps at most 64 scheduled notifications for an app. */
const MAX_REMINDER_COUNT = 60;

export interface PlannedReminder {
  kind: 'start' | 'clockOut';
  shift: Shift;
  /** In server time. */
  dueAt: number;
}

/** Lists the reminders that are still to come, soonest first. */
export function planReminders(shifts: readonly Shift[], now: number): PlannedReminder[] {
  return shifts
    .flatMap((shift): PlannedReminder[] => {
      if (isClockedIn(shift)) {
        const dueAt = Date.parse(shift.endAt) + CLOCK_OUT_DELAY_MINUTES * MINUTE_MS;
        return [{ kind: 'clockOut', shift, dueAt }];
      }
      if (shift.status !== 'scheduled') return [];
      const dueAt = Date.parse(shift.startAt) - START_LEAD_TIME_MINUTES * MINUTE_MS;
      return [{ kind: 'start', shift, dueAt }];
    })
    .filter((reminder) => reminder.dueAt > now)
    .sort((first, second) => first.dueAt - second.dueAt)
    .slice(0, MAX_REMINDER_COUNT);
}
