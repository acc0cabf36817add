import { reportError } from '@/lib/crashes/reportError';
import { checkLocation } from '@/lib/shifts/location';
import {
  findRemovedShifts,
  REMOVED_SHIFT_DRAFT_KIND,
  removedShiftSchema,
  type RemovedShift,
} from '@/lib/shifts/removedShift';
import { listCachedWorkerShifts } from '@/lib/shifts/workerShifts';
import { getCollection, type CachedRecords } from '@/lib/sync/records';
import type { CoreServices, FeatureServices } from '@/stores/coreServices';
import type { Draft } from '@/stores/drafts';

export interface ShiftServices extends FeatureServices {
  /** Resolves once the clock-out is in the outbox. The server measures its distance. */
  clockOutOfRemovedShift(draft: Draft<RemovedShift>): Promise<void>;
}

/** Keeps a draft clock-out for a shift that is reassigned while its worker is clocked in. */
export function createShiftServices(core: CoreServices): ShiftServices {
  const { adapters, drafts, outbox, records, serverClock } = core;
  const reportFailure = (error: unknown): void => reportError(adapters.crashReporter, error);
  let unsubscribe = (): void => undefined;

  function saveRemovedShifts(previous: CachedRecords, shiftIds: ReadonlySet<string>): void {
    const previousShifts = listCachedWorkerShifts(previous, outbox.getState().items);
    for (const data of findRemovedShifts(previousShifts, shiftIds, serverClock.getNow())) {
      const id = adapters.crypto.createUuid();
      drafts
        .getState()
        .save({ id, kind: REMOVED_SHIFT_DRAFT_KIND, updatedAt: serverClock.getIsoNow(), data })
        .catch(reportFailure);
    }
  }

  function deleteReturnedShifts(shiftIds: ReadonlySet<string>): void {
    for (const { id, kind, data } of Object.values(drafts.getState().drafts)) {
      if (kind !== REMOVED_SHIFT_DRAFT_KIND) continue;
      const removedShift = removedShiftSchema.safeParse(data).data;
      if (removedShift && shiftIds.has(removedShift.shiftId)) {
        drafts.getState().remove(id).catch(reportFailure);
      }
    }
  }

  return {
    async clockOutOfRemovedShift({ id, data: { shiftId } }) {
      const time = serverClock.getEventTime();
      const { position } = await checkLocation(adapters, null);
      await core.submit({
        entity: 'clock_event',
        recordId: id,
        payload: { shiftId, kind: 'clock_out', ...time, ...position },
      });
    },

    start() {
      unsubscribe = records.subscribe((current, previous) => {
        if (current.records.shifts === previous.records.shifts) return;
        const shiftIds = new Set(Object.keys(getCollection(current.records, 'shifts')));
        saveRemovedShifts(previous.records, shiftIds);
        deleteReturnedShifts(shiftIds);
      });
    },

    dispose: async () => unsubscribe(),
  };
}
