import type { SecureStorageAdapter } from '@/lib/adapters/storage';

import { createMemoryPartition, type DeviceMemory } from './memory';

const MAX_VALUE_LENGTH = 2048;

export interface FakeSecureStorageAdapter extends SecureStorageAdapter {
  isPhoneLocked: boolean;
  listKeys(): string[];
}

export function createFakeSecureStorageAdapter(
  deviceMemory: DeviceMemory,
): FakeSecureStorageAdapter {
  const memory = createMemoryPartition(deviceMemory, 'secure:');

  function checkUnlocked(): void {
    if (adapter.isPhoneLocked) throw new Error('User interaction is not allowed');
  }

  const adapter: FakeSecureStorageAdapter = {
    isPhoneLocked: false,
    listKeys: memory.listKeys,
    async getItem(key) {
      checkUnlocked();
      return memory.getItem(key);
    },
    async setItem(key, value) {
      checkUnlocked();
      if (!/^[\w.-]+$/.test(key)) throw new Error(`Invalid secure storage key: key=${key}`);
      if (value.length > MAX_VALUE_LENGTH) {
        throw new Error(`Value exceeds ${MAX_VALUE_LENGTH} characters: key=${key}`);
      }
      memory.setItem(key, value);
    },
    async removeItem(key) {
      checkUnlocked();
      memory.removeItem(key);
    },
  };
  return adapter;
}
