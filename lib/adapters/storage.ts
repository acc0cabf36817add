/** Unencrypted key-value storage. Only lib/storage calls it. */
export interface StorageAdapter {
  listKeys(): Promise<readonly string[]>;
  /** Rejects if any of the values cannot be read. */
  getItems(keys: readonly string[]): Promise<readonly (string | null)[]>;
  /** Not atomic: after a failure, any subset of the entries may be stored. */
  setItems(entries: readonly [key: string, value: string][]): Promise<void>;
  removeItems(keys: readonly string[]): Promise<void>;
}

/** The keychain or keystore. Values stay under 2 kB. */
export interface SecureStorageAdapter {
  /** Rejects while the phone is locked, which does not mean that the key is absent. */
  getItem(key: string): Promise<string | null>;
  setItem(key: string, value: string): Promise<void>;
  removeItem(key: string): Promise<void>;
}
