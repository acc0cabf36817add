import { isNeededOffline, sortDocuments } from '@/lib/documents/documents';
import { getErrorKind } from '@/lib/api/errors';
import { getCollection, type CachedRecords } from '@/lib/sync/records';

import { getCacheName, type FileCacheStore } from './fileCache';

/** Deletes the files whose records have left the phone. */
export function pruneFileCache(fileCache: FileCacheStore, records: CachedRecords): Promise<void> {
  const messages = Object.values(getCollection(records, 'messages'));
  const ids = new Set([
    ...Object.keys(getCollection(records, 'documents')),
    ...Object.keys(getCollection(records, 'mediaItems')),
    ...messages.flatMap(({ attachment }) => attachment?.id ?? []),
  ]);
  return fileCache.getState().retainOnly(ids);
}

/** Downloads the care plans that are not on the phone yet. The next sync retries a failure. */
export async function prefetchDocuments(
  fileCache: FileCacheStore,
  records: CachedRecords,
): Promise<void> {
  const documents = Object.values(getCollection(records, 'documents')).filter(isNeededOffline);
  for (const { id } of sortDocuments(documents)) {
    const file = { type: 'document', id } as const;
    const isCached = (): boolean => fileCache.getState().names.has(getCacheName(file));
    if (isCached()) continue;
    try {
      await fileCache.getState().read(file);
      // The phone is full, so further downloads would only spend data.
      if (!isCached()) return;
    } catch (error) {
      if (getErrorKind(error) === 'offline' || getErrorKind(error) === 'rateLimited') return;
    }
  }
}
