import * as SecureStore from 'expo-secure-store';

import type { SecureStorageAdapter } from '@/lib/adapters/storage';

// Keeps the items out of backups, and off a phone that is restored from this one.
const OPTIONS = { keychainAccessible: SecureStore.WHEN_UNLOCKED_THIS_DEVICE_ONLY };

export function createNativeSecureStorageAdapter(): SecureStorageAdapter {
  return {
    getItem: (key) => SecureStore.getItemAsync(key, OPTIONS),
    setItem: (key, value) => SecureStore.setItemAsync(key, value, OPTIONS),
    removeItem: (key) => SecureStore.deleteItemAsync(key, OPTIONS),
  };
}
