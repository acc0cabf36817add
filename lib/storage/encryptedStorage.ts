import { z } from 'zod';

import type { Cipher } from '@/lib/adapters/crypto';
import type { StorageAdapter } from '@/lib/adapters/storage';
import { createSerialQueue } from '@/lib/serialQueue';

const FORMAT_VERSION = 1;

const envelopeSchema = z.object({ version: z.literal(FORMAT_VERSION), data: z.unknown() });

/**
 * A key is `<area>/<name>`. Keys under `cache/` can be downloaded again, and a lockout deletes
 * them. Every other area holds unsent work.
 */
export type StorageKey = `${'cache' | 'outbox' | 'drafts' | 'uploads'}/${string}`;

export interface StoredValues<Value> {
  values: Map<StorageKey, Value>;
  /** Entries that failed decryption or validation. They are left in place. */
  unreadableKeys: StorageKey[];
}

export class StorageError extends Error {
  override name = 'StorageError';
}

export interface EncryptedStorage {
  /** Returns undefined for a missing or unreadable entry. */
  read<Value>(key: StorageKey, schema: z.ZodType<Value>): Promise<Value | undefined>;
  readAll<Value>(prefix: StorageKey, schema: z.ZodType<Value>): Promise<StoredValues<Value>>;
  /** Writes and removals take effect in the order of their calls. */
  write(entries: Partial<Record<StorageKey, unknown>>): Promise<void>;
  remove(keys: readonly StorageKey[]): Promise<void>;
  /** Waits for writes in progress and rejects later ones, so that none can follow a wipe. */
  close(): Promise<void>;
}

const getNamespace = (userId: string): string => `users/${userId}/`;

export function createEncryptedStorage(
  adapter: StorageAdapter,
  cipher: Cipher,
  userId: string,
): EncryptedStorage {
  const namespace = getNamespace(userId);
  const writeQueue = createSerialQueue();
  let isClosed = false;

  function enqueueWrite(operation: () => Promise<void>): Promise<void> {
    if (isClosed) return Promise.reject(new StorageError(`Storage is closed: userId=${userId}`));
    return writeQueue.run(operation).catch((cause: unknown) => {
      throw new StorageError('Storage write failed', { cause });
    });
  }

  async function getItems(keys: readonly string[]): Promise<readonly (string | null)[]> {
    try {
      return await adapter.getItems(keys);
    } catch {
      // One unreadable row fails a whole batch on Android.
      if (keys.length === 1) return [null];
      return (await Promise.all(keys.map((key) => getItems([key])))).flat();
    }
  }

  async function readKeys<Value>(
    keys: StorageKey[],
    schema: z.ZodType<Value>,
  ): Promise<StoredValues<Value>> {
    const ciphertexts = await getItems(keys.map((key) => namespace + key));
    const result: StoredValues<Value> = { values: new Map(), unreadableKeys: [] };
    await Promise.all(
      keys.map(async (key, index) => {
        try {
          const json = await cipher.decryptText(ciphertexts[index] ?? '', namespace + key);
          result.values.set(key, schema.parse(envelopeSchema.parse(JSON.parse(json)).data));
        } catch {
          result.unreadableKeys.push(key);
        }
      }),
    );
    return result;
  }

  async function encryptEntry([key, data]: [string, unknown]): Promise<[string, string]> {
    const json = JSON.stringify({ version: FORMAT_VERSION, data });
    return [namespace + key, await cipher.encryptText(json, namespace + key)];
  }

  return {
    read: async (key, schema) => (await readKeys([key], schema)).values.get(key),
    async readAll(prefix, schema) {
      const keys = await listKeys(adapter, namespace + prefix);
      return readKeys(
        keys.map((key) => key.slice(namespace.length) as StorageKey),
        schema,
      );
    },
    write: (entries) =>
      enqueueWrite(async () =>
        adapter.setItems(await Promise.all(Object.entries(entries).map(encryptEntry))),
      ),
    remove: (keys) => enqueueWrite(() => adapter.removeItems(keys.map((key) => namespace + key))),
    async close() {
      isClosed = true;
      await writeQueue.waitUntilIdle();
    },
  };
}

/** Deletes what can be downloaded again. Unsent work stays, as ciphertext. */
export async function wipeCache(adapter: StorageAdapter, userId: string): Promise<void> {
  await adapter.removeItems(await listKeys(adapter, `${getNamespace(userId)}cache/`));
}

export async function wipeUserStorage(adapter: StorageAdapter, userId: string): Promise<void> {
  await adapter.removeItems(await listKeys(adapter, getNamespace(userId)));
}

async function listKeys(adapter: StorageAdapter, prefix: string): Promise<string[]> {
  return (await adapter.listKeys()).filter((key) => key.startsWith(prefix));
}
