import { useMemo } from 'react';

import { findCurrentShift, findDefaultShift, findDueShift, type Shift } from '@/lib/shifts/shift';
import { listWorkerShifts } from '@/lib/shifts/workerShifts';

import { useOutboxItems } from './useOutbox';
import { useRecordList, useRecordsById } from './useRecords';
import { useUserServices } from './useServices';
import { useClockValue } from './useTime';

/** Returns the worker's shifts in start order, with their queued records applied. */
export function useShifts(): Shift[] {
  const shifts = useRecordList('shifts');
  const clients = useRecordsById('clients');
  const clockItems = useOutboxItems('clock_event');
  const requests = useRecordList('timeCorrectionRequests');
  const requestItems = useOutboxItems('time_correction_request');
  return useMemo(
    () => listWorkerShifts({ shifts, clients, clockItems, requests, requestItems }),
    [shifts, clients, clockItems, requests, requestItems],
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

/** Returns the client whose shift is in progress or open for clock-in. */
export function useDueClientId(): string | undefined {
  const shifts = useShifts();
  return useClockValue((now) => findDueShift(shifts, now)?.clientId);
}

/** Returns a function that gives the id of the shift that a client's new record belongs to. */
export function useDefaultShiftId(): (clientId: string) => string | undefined {
  const { serverClock } = useUserServices();
  const shifts = useShifts();
  return (clientId) => findDefaultShift(shifts, clientId, serverClock.getNow())?.id;
}
