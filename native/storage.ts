import AsyncStorage from '@react-native-async-storage/async-storage';

import type { StorageAdapter } from '@/lib/adapters/storage';

export function createNativeStorageAdapter(): StorageAdapter {
  return {
    listKeys: () => AsyncStorage.getAllKeys(),
    async getItems(keys) {
      const values = new Map(await AsyncStorage.multiGet(keys));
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
