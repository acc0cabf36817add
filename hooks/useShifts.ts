import { useMemo } from 'react';

import { applyClockEvents, findCurrentShift, type Shift } from '@/lib/shifts/shift';

import { useOutboxItems } from './useOutbox';
import { useRecordList, useRecordsById } from './useRecords';
import { useClockValue } from './useTime';

/** Returns the worker's shifts in start order, with their queued clock events applied. */
export function useShifts(): Shift[] {
  const shifts = useRecordList('shifts');
  const clients = useRecordsById('clients');
  const clockItems = useOutboxItems('clock_event');
  return useMemo(
    () =>
      shifts
        .map((shift) => applyClockEvents(shift, clients[shift.clientId], clockItems))
        .sort((first, second) => Date.parse(first.startAt) - Date.parse(second.startAt)),
    [shifts, clients, clockItems],
  );
}

export function useShift(shiftId: string | null | undefined): Shift | undefined {
  return useShifts().find((shift) => shift.id === shiftId);
}

/** Returns the shift that the worker is on, or else their next one. */
export function useCurrentShift(): Shift | undefined {
  const shifts = useShifts();
  const shiftId = useClockValue((now) => findCurrentShift(shifts, now)?.id);
  return shifts.find((shift) => shift.id === shiftId);
}
