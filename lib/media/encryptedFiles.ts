import type { Cipher } from '@/lib/adapters/crypto';
import type { FileAdapter } from '@/lib/adapters/files';
import { createSerialQueue } from '@/lib/serialQueue';
import { StorageError } from '@/lib/storage/encryptedStorage';

/** `cache` can be downloaded again, and a lockout deletes it. `uploads` holds unsent work. */
export type FileArea = 'cache' | 'uploads';

/** One directory of one user's files, each encrypted and bound to its path. */
export interface EncryptedFiles {
  listNames(): Promise<string[]>;
  /** Rejects when the file is missing or fails authentication. */
  read(name: string): Promise<Uint8Array>;
  write(name: string, bytes: Uint8Array): Promise<void>;
  remove(names: readonly string[]): Promise<void>;
  /** Waits for writes in progress and rejects later ones, so that none can follow a wipe. */
  close(): Promise<void>;
}

const getUserDirectory = (userId: string): string => `users/${userId}`;
const getDirectory = (userId: string, area: FileArea): string =>
  `${getUserDirectory(userId)}/${area}`;

export function createEncryptedFiles(
  adapter: FileAdapter,
  cipher: Cipher,
  userId: string,
  area: FileArea,
): EncryptedFiles {
  const directory = getDirectory(userId, area);
  const getPath = (name: string): string => `${directory}/${name}`;
  const writeQueue = createSerialQueue();
  let isClosed = false;

  return {
    listNames: () => adapter.listFileNames(directory),
    read: async (name) => cipher.decryptBytes(await adapter.readFile(getPath(name)), getPath(name)),
    async write(name, bytes) {
      if (isClosed) throw new StorageError(`Files are closed: directory=${directory}`);
      const path = getPath(name);
      await writeQueue
        .run(async () => adapter.writeFile(path, await cipher.encryptBytes(bytes, path)))
        .catch((cause: unknown) => {
          throw new StorageError(`File write failed: path=${path}`, { cause });
        });
    },
    async remove(names) {
      await Promise.all(names.map((name) => adapter.deleteFile(getPath(name))));
    },
    async close() {
      isClosed = true;
      await writeQueue.waitUntilIdle();
    },
  };
}

/** Deletes what can be downloaded again. Unsent files stay, as ciphertext. */
export function wipeCachedFiles(adapter: FileAdapter, userId: string): Promise<void> {
  return adapter.deleteDirectory(getDirectory(userId, 'cache'));
}

export function wipeUserFiles(adapter: FileAdapter, userId: string): Promise<void> {
  return adapter.deleteDirectory(getUserDirectory(userId));
}
