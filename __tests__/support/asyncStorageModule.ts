type Callback = (error: { message: string } | null, result?: unknown) => void;

const rows = new Map<string, string>();

export const database = {
  isFull: false,
  unreadableKey: '',
  reset(): void {
    rows.clear();
    database.isFull = false;
    database.unreadableKey = '';
  },
};

/** Stands in for AsyncStorage's native module. As on Android, one bad row fails a whole read. */
export const asyncStorageModule = {
  getAllKeys: (callback: Callback) => callback(null, [...rows.keys()]),
  multiGet(keys: string[], callback: Callback) {
    if (keys.includes(database.unreadableKey)) return callback({ message: 'Row too big' });
    callback(
      null,
      keys.map((key) => [key, rows.get(key) ?? null]),
    );
  },
  multiSet(entries: [string, string][], callback: Callback) {
    if (database.isFull) return callback({ message: 'database or disk is full' });
    for (const [key, value] of entries) rows.set(key, value);
    callback(null);
  },
  multiRemove(keys: string[], callback: Callback) {
    for (const key of keys) rows.delete(key);
    callback(null);
  },
};
