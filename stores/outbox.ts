import { createStore, type StoreApi } from 'zustand/vanilla';

import type { CryptoAdapter } from '@/lib/adapters/crypto';
import type { EncryptedStorage, StorageKey } from '@/lib/storage/encryptedStorage';
import {
  isUserRecord,
  replaceParentId,
  storedOutboxItemSchema,
  type NewOutboxItem,
  type OutboxItem,
} from '@/lib/sync/outboxItem';
import type { ItemOutcome } from '@/lib/sync/push';
import type { ServerClock } from '@/lib/time/serverClock';

export interface OutboxState {
  /** Oldest first. */
  items: readonly OutboxItem[];
  /** Stored entries that could not be read. They are never overwritten. */
  unreadableCount: number;
  /** Unsent records in another queue, such as uploads. An item that depends on one waits. */
  heldRecordIds: ReadonlySet<string>;
  /** Resolves once the item is stored. A second item with the same `recordId` is ignored. */
  enqueue(item: NewOutboxItem): Promise<void>;
  recordOutcomes(outcomes: ReadonlyMap<string, ItemOutcome>): Promise<void>;
  retry(id: string): Promise<void>;
  /** Points the unsent addenda of a record at its replacement. */
  moveAddenda(parentId: string, newParentId: string): Promise<void>;
  remove(ids: readonly string[]): Promise<void>;
}

export type OutboxStore = StoreApi<OutboxState>;

const getKey = (id: string): StorageKey => `outbox/${id}`;
const isRefusedReadMark = (item: OutboxItem): boolean =>
  item.state === 'failed' && !isUserRecord(item);

export async function createOutboxStore(
  storage: EncryptedStorage,
  crypto: CryptoAdapter,
  serverClock: ServerClock,
): Promise<OutboxStore> {
  const stored = await storage.readAll('outbox/', storedOutboxItemSchema);
  const allItems = [...stored.values.values()] as OutboxItem[];
  const storedItems = allItems
    .filter((item) => !isRefusedReadMark(item))
    .sort((first, second) => first.sequence - second.sequence);
  // Not sooner than at launch, or the screen that made a mark would make it again at once.
  const refusedMarkKeys = allItems.filter(isRefusedReadMark).map(({ id }) => getKey(id));
  await storage.remove(refusedMarkKeys).catch(() => undefined);
  let lastSequence = storedItems.at(-1)?.sequence ?? 0;
  const writesByRecordId = new Map(storedItems.map((item) => [item.recordId, Promise.resolve()]));

  return createStore<OutboxState>((set, get) => {
    async function addItem(newItem: NewOutboxItem): Promise<void> {
      const item = {
        ...newItem,
        id: crypto.createUuid(),
        sequence: ++lastSequence,
        op: 'create',
        createdAt: serverClock.getIsoNow(),
        attempts: 0,
        state: 'pending',
      } satisfies OutboxItem;
      try {
        await storage.write({ [getKey(item.id)]: item });
      } catch (error) {
        writesByRecordId.delete(item.recordId);
        throw error;
      }
      set({ items: [...get().items, item] });
    }

    async function updateItems(
      isMatch: (item: OutboxItem) => boolean,
      change: <Item extends OutboxItem>(item: Item) => Item,
    ): Promise<void> {
      const changedItems = get().items.filter(isMatch).map(change);
      const entries = Object.fromEntries(changedItems.map((item) => [getKey(item.id), item]));
      await storage.write(entries);
      set({ items: get().items.map((item) => entries[getKey(item.id)] ?? item) });
    }

    return {
      items: storedItems,
      unreadableCount: stored.unreadableKeys.length,
      heldRecordIds: new Set(),

      enqueue(newItem) {
        const write = writesByRecordId.get(newItem.recordId) ?? addItem(newItem);
        writesByRecordId.set(newItem.recordId, write);
        return write;
      },

      async recordOutcomes(outcomes) {
        const items = get().items.map((item) =>
          outcomes.has(item.id)
            ? { ...item, ...outcomes.get(item.id), attempts: item.attempts + 1 }
            : item,
        );
        set({ items });
        // Only failures are stored. After a restart any other item is sent again, which is safe.
        const failedItems = items.filter((item) => outcomes.get(item.id)?.state === 'failed');
        await storage.write(Object.fromEntries(failedItems.map((item) => [getKey(item.id), item])));
      },

      retry: (id) =>
        updateItems(
          (item) => item.id === id && item.state === 'failed',
          (item) => ({ ...item, state: 'pending', lastError: undefined }),
        ),

      moveAddenda: (parentId, newParentId) =>
        updateItems(
          (item) => item.dependsOn === parentId && item.state !== 'acknowledged',
          (item) => ({
            ...item,
            dependsOn: newParentId,
            payload: replaceParentId(item.payload, parentId, newParentId),
          }),
        ),

      async remove(ids) {
        if (ids.length === 0) return;
        await storage.remove(ids.map(getKey));
        const removedIds = new Set(ids);
        for (const { id, recordId, state } of get().items) {
          // The server does not hold a discarded record, so it can be submitted again.
          if (removedIds.has(id) && state !== 'acknowledged') writesByRecordId.delete(recordId);
        }
        set({ items: get().items.filter((item) => !removedIds.has(item.id)) });
      },
    };
  });
}
