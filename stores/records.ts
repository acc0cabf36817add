import { createStore, type StoreApi } from 'zustand/vanilla';

import type { EncryptedStorage } from '@/lib/storage/encryptedStorage';
import { createCacheStorage, type CacheSnapshot } from '@/lib/sync/cacheStorage';
import { applyPull, type PullResponse } from '@/lib/sync/records';
import { measureClockOffset, type RoundTrip } from '@/lib/time/serverClock';

export interface RecordsState extends CacheSnapshot {
  storePull(pull: PullResponse, roundTrip: RoundTrip): Promise<void>;
}

export type RecordsStore = StoreApi<RecordsState>;

export async function createRecordsStore(storage: EncryptedStorage): Promise<RecordsStore> {
  const cacheStorage = createCacheStorage(storage);
  const initialSnapshot = await cacheStorage.load();

  return createStore<RecordsState>((set, get) => ({
    ...initialSnapshot,
    async storePull(pull, roundTrip) {
      const { records, cursor, syncTime } = get();
      const serverTime = Date.parse(pull.serverTime);
      const clockOffsetMs = measureClockOffset(serverTime, roundTrip, syncTime?.clockOffsetMs);
      const snapshot = {
        records: pull.cursor === cursor ? records : applyPull(records, pull),
        cursor: pull.cursor,
        syncTime: { lastSyncAt: serverTime, clockOffsetMs },
      };
      // The screens update first, so a full disk does not keep a roster change from the worker.
      set(snapshot);
      await cacheStorage.save(snapshot);
    },
  }));
}
