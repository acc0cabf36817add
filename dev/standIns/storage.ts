import type { StorageAdapter } from '@/lib/adapters/storage';

import { createMemoryPartition, type DeviceMemory } from './memory';

// Android's limits: a cursor window, and the database size that the app config sets.
const MAX_READABLE_VALUE_LENGTH = 2 * 1024 * 1024;
const MAX_TOTAL_LENGTH = 200 * 1024 * 1024;

export interface FakeStorageAdapter extends StorageAdapter {
  isFull: boolean;
  /** Runs before each single write or removal; throwing simulates a failure at that point. */
  onWrite: (key: string) => void;
}

export function createFakeStorageAdapter(deviceMemory: DeviceMemory): FakeStorageAdapter {
  const memory = createMemoryPartition(deviceMemory, 'storage:');
  const getLength = (key: string): number => memory.getItem(key)?.length ?? 0;
  let totalLength = memory.listKeys().reduce((total, key) => total + getLength(key), 0);

  const adapter: FakeStorageAdapter = {
    isFull: false,
    onWrite: () => undefined,
    listKeys: async () => memory.listKeys(),
    async getItems(keys) {
      if (keys.some((key) => getLength(key) > MAX_READABLE_VALUE_LENGTH)) {
        throw new Error('Row too big to fit into CursorWindow');
      }
      return keys.map((key) => memory.getItem(key));
    },
    async setItems(entries) {
      for (const [key, value] of entries) {
        adapter.onWrite(key);
        const nextLength = totalLength - getLength(key) + value.length;
        if (adapter.isFull || nextLength > MAX_TOTAL_LENGTH) {
          throw new Error('database or disk is full');
        }
        memory.setItem(key, value);
        totalLength = nextLength;
      }
    },
    async removeItems(keys) {
      for (const key of keys) {
        adapter.onWrite(key);
        totalLength -= getLength(key);
        memory.removeItem(key);
      }
    },
  };
  return adapter;
}
