import { z } from 'zod';

import type { EncryptedStorage, StorageKey } from '@/lib/storage/encryptedStorage';

import type { CachedRecords, UntypedRecords } from './records';

const CURSOR_KEY = 'cache/cursor';
const SYNC_TIME_KEY = 'cache/syncTime';
const BUCKET_PREFIX = 'cache/records/';

const syncTimeSchema = z.object({ lastSyncAt: z.number(), clockOffsetMs: z.number() });
const bucketSchema = z.object({
  collection: z.string(),
  records: z.array(z.looseObject({ id: z.string() })),
});

type Bucket = z.infer<typeof bucketSchema>;
export type SyncTime = z.infer<typeof syncTimeSchema>;

export interface CacheSnapshot {
  records: CachedRecords;
  /** Null when the next pull must send everything. */
  cursor: string | null;
  /** Null until a whole pull has been stored. */
  syncTime: SyncTime | null;
}

export interface CacheStorage {
  load(): Promise<CacheSnapshot>;
  save(snapshot: CacheSnapshot): Promise<void>;
}

/**
 * Stores a collection in up to 16 buckets, by the last digit of each id. One entry per record
 * would make a first pull slow, and one per collection could exceed Android's 2 MB limit.
 */
export function createCacheStorage(storage: EncryptedStorage): CacheStorage {
  // What storage is known to hold; null for an entry whose content is unknown.
  let storedBuckets = new Map<StorageKey, Bucket | null>();
  let storedCursor: string | null = null;

  async function load(): Promise<CacheSnapshot> {
    const [buckets, cursor = null, syncTime = null] = await Promise.all([
      storage.readAll(BUCKET_PREFIX, bucketSchema),
      storage.read(CURSOR_KEY, z.string()),
      storage.read(SYNC_TIME_KEY, syncTimeSchema),
    ]);
    storedBuckets = new Map(buckets.values);
    if (buckets.unreadableKeys.length > 0 || syncTime === null) {
      for (const key of buckets.unreadableKeys) storedBuckets.set(key, null);
      return { records: {}, cursor: null, syncTime: null };
    }
    const records: UntypedRecords = {};
    for (const bucket of buckets.values.values()) {
      const collection = (records[bucket.collection] ??= {});
      for (const record of bucket.records) collection[record.id] = record;
    }
    storedCursor = cursor;
    return { records, cursor, syncTime };
  }

  async function saveRecords(records: CachedRecords): Promise<void> {
    const buckets = groupIntoBuckets(records as UntypedRecords);
    const changedBuckets = [...buckets].filter(
      ([key, bucket]) => !haveSameRecords(storedBuckets.get(key), bucket),
    );
    const removedKeys = [...storedBuckets.keys()].filter((key) => !buckets.has(key));
    // Without a cursor, an interrupted save is repaired by the next pull.
    storedCursor = null;
    await storage.remove([CURSOR_KEY]);
    for (const key of [...changedBuckets.map(([key]) => key), ...removedKeys]) {
      storedBuckets.set(key, null);
    }
    await storage.write(Object.fromEntries(changedBuckets));
    await storage.remove(removedKeys);
    storedBuckets = buckets;
  }

  async function save({ records, cursor, syncTime }: CacheSnapshot): Promise<void> {
    const hasChanges = cursor !== storedCursor;
    if (hasChanges) await saveRecords(records);
    await storage.write({ [SYNC_TIME_KEY]: syncTime });
    if (hasChanges) await storage.write({ [CURSOR_KEY]: cursor });
    storedCursor = cursor;
  }

  return { load, save };
}

function groupIntoBuckets(records: UntypedRecords): Map<StorageKey, Bucket> {
  const buckets = new Map<StorageKey, Bucket>();
  for (const [collection, recordsById] of Object.entries(records)) {
    for (const record of Object.values(recordsById)) {
      const key: StorageKey = `${BUCKET_PREFIX}${collection}/${record.id.slice(-1)}`;
      const bucket = buckets.get(key) ?? { collection, records: [] };
      bucket.records.push(record);
      buckets.set(key, bucket);
    }
  }
  return buckets;
}

function haveSameRecords(stored: Bucket | null | undefined, bucket: Bucket): boolean {
  return (
    stored?.records.length === bucket.records.length &&
    stored.records.every((record, index) => record === bucket.records[index])
  );
}
