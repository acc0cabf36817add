import AsyncStorage from '@react-native-async-storage/async-storage';

import type { StorageAdapter } from '@/lib/adapters/storage';
import { createSerialQueue } from '@/lib/serialQueue';

export function createNativeStorageAdapter(): StorageAdapter {
  // AsyncStorage merges concurrent reads into one, which a single unreadable row then fails.
  const readQueue = createSerialQueue();

  return {
    listKeys: () => AsyncStorage.getAllKeys(),
    async getItems(keys) {
      const values = new Map(await readQueue.run(() => AsyncStorage.multiGet(keys)));
      return keys.map((key) => values.get(key) ?? null);
    },
    // AsyncStorage rejects an empty list.
    async setItems(entries) {
      if (entries.length > 0) await AsyncStorage.multiSet(entries);
    },
    async removeItems(keys) {
      if (keys.length > 0) await AsyncStorage.multiRemove(keys);
    },
  };
}
