import type { Schemas } from '@/lib/api/types';
import { findLatest, overlayEvidence } from '@/lib/clockOut/evidence';
import { filterByEntity, type OutboxItem } from '@/lib/sync/outboxItem';
import { getCollection, type CachedRecords, type RecordsById } from '@/lib/sync/records';

import { applyClockEvents, type Shift } from './shift';

interface ShiftSources {
  shifts: readonly Shift[];
  clients: RecordsById<'clients'>;
  clockItems: readonly OutboxItem<'clock_event'>[];
  requests: readonly Schemas['TimeCorrectionRequest'][];
  requestItems: readonly OutboxItem<'time_correction_request'>[];
}

/** Returns the shifts in start order. One without queued or requested times keeps its identity. */
export function listWorkerShifts(sources: ShiftSources): Shift[] {
  const requests = overlayEvidence(sources.requests, sources.requestItems);
  return sources.shifts
    .map((cachedShift) => {
      const client = sources.clients[cachedShift.clientId];
      const shift = applyClockEvents(cachedShift, client, sources.clockItems);
      const request = findLatest(requests.filter(({ shiftId }) => shiftId === shift.id));
      return request?.clockOutAt && !shift.clockOutAt
        ? { ...shift, isFinishRequested: true }
        : shift;
    })
    .sort((first, second) => Date.parse(first.startAt) - Date.parse(second.startAt));
}

export function listCachedWorkerShifts(
  records: CachedRecords,
  outboxItems: readonly OutboxItem[],
): Shift[] {
  return listWorkerShifts({
    shifts: Object.values(getCollection(records, 'shifts')),
    clients: getCollection(records, 'clients'),
    clockItems: filterByEntity(outboxItems, 'clock_event'),
    requests: Object.values(getCollection(records, 'timeCorrectionRequests')),
    requestItems: filterByEntity(outboxItems, 'time_correction_request'),
  });
}
