import type { QueryClient } from '@tanstack/react-query';
import type { TFunction } from 'i18next';
import { createStore, type StoreApi } from 'zustand/vanilla';

import type { Adapters } from '@/lib/adapters';
import type { Cipher } from '@/lib/adapters/crypto';
import type { ApiClient } from '@/lib/api/apiClient';
import { createQueryClient } from '@/lib/api/queryClient';
import type { Schemas } from '@/lib/api/types';
import { createEncryptedStorage, type EncryptedStorage } from '@/lib/storage/encryptedStorage';
import { createSyncEngine, type SyncEngine, type SyncStatus } from '@/lib/sync/engine';
import type { NewOutboxItem } from '@/lib/sync/outboxItem';
import { watchRetryTriggers } from '@/lib/sync/retryTriggers';
import { createServerClock, type ServerClock } from '@/lib/time/serverClock';

import { createDraftsStore, type DraftsStore } from './drafts';
import { createOutboxStore, type OutboxStore } from './outbox';
import type { PreferencesStore } from './preferences';
import { createRecordsStore, type RecordsStore } from './records';

export interface FeatureServices {
  /** Begins background work. */
  start(): void;
  /** Stops background work. It deletes nothing. */
  dispose(): Promise<void>;
}

export interface CoreServicesOptions {
  adapters: Adapters;
  apiUrl: string;
  apiClient: ApiClient;
  preferences: PreferencesStore;
  t: TFunction;
  user: Schemas['SignedInUser'];
  databaseKey: string;
}

/** One user's storage, stores and sync engine, which every feature builds on. */
export interface CoreServices extends FeatureServices, Omit<CoreServicesOptions, 'databaseKey'> {
  cipher: Cipher;
  storage: EncryptedStorage;
  serverClock: ServerClock;
  records: RecordsStore;
  outbox: OutboxStore;
  drafts: DraftsStore;
  syncStatus: StoreApi<SyncStatus>;
  syncEngine: SyncEngine;
  queryClient: QueryClient;
  /** Returns whether the record is in the outbox or has come back from the server. */
  isSubmitted(recordId: string): boolean;
  /** Stores a record in the outbox, deletes its draft and starts a sync. */
  submit(item: NewOutboxItem): Promise<void>;
}

export async function createCoreServices({
  databaseKey,
  ...options
}: CoreServicesOptions): Promise<CoreServices> {
  const { adapters, apiClient, user } = options;
  const cipher = await adapters.crypto.createCipher(databaseKey);
  const storage = createEncryptedStorage(adapters.storage, cipher, user.id);
  const records = await createRecordsStore(storage);
  const serverClock = createServerClock(adapters.clock, () => records.getState().syncTime);
  const outbox = await createOutboxStore(storage, adapters.crypto, serverClock);
  const isSubmitted = (recordId: string): boolean =>
    outbox.getState().items.some((item) => item.recordId === recordId) ||
    Object.values(records.getState().records).some((collection) => recordId in collection);
  const drafts = await createDraftsStore(storage, isSubmitted);
  const syncStatus = createStore<SyncStatus>(() => ({ isSyncing: false, problem: null }));
  const queryClient = createQueryClient();
  const syncEngine = createSyncEngine({
    apiClient,
    clock: adapters.clock,
    outbox: {
      ...outbox.getState(),
      getItems: () => outbox.getState().items,
      getHeldRecordIds: () =>
        new Set([
          ...outbox.getState().heldRecordIds,
          ...Object.keys(drafts.getState().drafts).filter((id) => !isSubmitted(id)),
        ]),
    },
    cache: {
      getCursor: () => records.getState().cursor,
      storePull(pull, roundTrip) {
        serverClock.markSynced();
        // A closed screen's data can belong to a client whom the user may no longer see.
        if (pull.reset || pull.removed.clients?.length)
          queryClient.removeQueries({ type: 'inactive' });
        void queryClient.invalidateQueries(undefined, { cancelRefetch: false });
        return records.getState().storePull(pull, roundTrip);
      },
    },
    onStatusChange: syncStatus.setState,
  });
  let stopWatching = (): void => undefined;

  return {
    ...options,
    cipher,
    storage,
    serverClock,
    records,
    outbox,
    drafts,
    syncStatus,
    syncEngine,
    queryClient,
    isSubmitted,

    async submit(item) {
      await outbox.getState().enqueue(item);
      void syncEngine.sync();
      // The record is safe, and the next launch deletes a draft that remains.
      await drafts
        .getState()
        .remove(item.recordId)
        .catch(() => undefined);
    },
    start() {
      stopWatching = watchRetryTriggers(
        adapters,
        () => void syncEngine.resume(),
        () => syncStatus.setState({ problem: 'offline' }),
      );
      void syncEngine.sync();
    },
    async dispose() {
      stopWatching();
      syncEngine.dispose();
      apiClient.close();
      queryClient.clear();
      await storage.close();
    },
  };
}
