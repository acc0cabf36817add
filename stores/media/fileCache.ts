import { createStore, type StoreApi } from 'zustand/vanilla';

import { ApiError } from '@/lib/api/errors';
import type { EncryptedFiles } from '@/lib/media/encryptedFiles';
import { detectFileType } from '@/lib/media/fileTypes';
import type { CoreServices } from '@/stores/coreServices';

/** The content behind an id never changes, so a cached file never goes stale. */
export interface RemoteFile {
  type: 'document' | 'media' | 'thumbnail';
  id: string;
}

export interface FileCacheState {
  names: ReadonlySet<string>;
  /** Returns the cached file, or downloads it. It rejects with an `ApiError`. */
  read(file: RemoteFile): Promise<Uint8Array>;
  /** Does nothing when the phone is full, because the file can be downloaded again. */
  save(file: RemoteFile, bytes: Uint8Array): Promise<void>;
  /** Deletes the files of every other document and media item. */
  retainOnly(ids: ReadonlySet<string>): Promise<void>;
}

export type FileCacheStore = StoreApi<FileCacheState>;

export const getCacheName = ({ type, id }: RemoteFile): string => `${type}_${id}`;
const getRecordId = (name: string): string => name.slice(name.indexOf('_') + 1);

export async function createFileCacheStore(
  { apiClient }: CoreServices,
  files: EncryptedFiles,
): Promise<FileCacheStore> {
  const storedNames = await files.listNames();
  const readsByName = new Map<string, Promise<Uint8Array>>();

  async function download({ type, id }: RemoteFile): Promise<Uint8Array> {
    const { url } = await (type === 'document'
      ? apiClient.request('get', '/documents/{document_id}/url', { path: { document_id: id } })
      : apiClient.request('get', '/media/{media_id}/url', {
          path: { media_id: id },
          query: { variant: type === 'thumbnail' ? 'thumbnail' : 'original' },
        }));
    const bytes = await apiClient.download(url);
    // A Wi-Fi login page must not be cached in place of the file.
    if (!detectFileType(bytes)) throw new ApiError('offline', `Download is not a file: id=${id}`);
    return bytes;
  }

  return createStore<FileCacheState>((set, get) => {
    async function readOrDownload(file: RemoteFile): Promise<Uint8Array> {
      const name = getCacheName(file);
      const cachedBytes = get().names.has(name) ? await files.read(name).catch(() => null) : null;
      if (cachedBytes) return cachedBytes;
      const bytes = await download(file);
      await get().save(file, bytes);
      return bytes;
    }

    return {
      names: new Set(storedNames),
      read(file) {
        const name = getCacheName(file);
        const read =
          readsByName.get(name) ?? readOrDownload(file).finally(() => readsByName.delete(name));
        readsByName.set(name, read);
        return read;
      },
      save: (file, bytes) =>
        files.write(getCacheName(file), bytes).then(
          () => set({ names: new Set(get().names).add(getCacheName(file)) }),
          () => undefined,
        ),
      async retainOnly(ids) {
        const names = [...get().names];
        const removedNames = names.filter((name) => !ids.has(getRecordId(name)));
        if (removedNames.length === 0) return;
        set({ names: new Set(names.filter((name) => ids.has(getRecordId(name)))) });
        await files.remove(removedNames);
      },
    };
  });
}
