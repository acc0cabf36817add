import { useEffect, useState } from 'react';

import { detectFileType, JPEG } from '@/lib/media/fileTypes';
import type { RemoteFile } from '@/stores/media/fileCache';

import { useUserServices } from './useServices';

export type DecryptedFile =
  | { status: 'loading' }
  | { status: 'error'; error: unknown }
  | { status: 'ready'; uri: string; mime: string };

const LOADING: DecryptedFile = { status: 'loading' };

/** Provides a plain copy of a file for as long as the component is mounted. */
export function useDecryptedFile({ type, id }: RemoteFile): DecryptedFile & { retry(): void } {
  const { media, adapters, syncStatus } = useUserServices();
  const [attemptCount, setAttemptCount] = useState(0);
  const [result, setResult] = useState<{ key: string; file: DecryptedFile }>();
  const key = `${type}/${id}/${attemptCount}`;
  const file = result?.key === key ? result.file : LOADING;

  useEffect(() => {
    async function writePlainCopy(): Promise<DecryptedFile> {
      const bytes = await media.readFile({ type, id });
      const { mime, extension } = detectFileType(bytes) ?? JPEG;
      const name = `${adapters.crypto.createUuid()}.${extension}`;
      return {
        status: 'ready',
        mime,
        uri: await adapters.files.writeTemporaryFile(name, mime, bytes),
      };
    }

    let isMounted = true;
    const copy = writePlainCopy().catch((error: unknown) => ({ status: 'error', error }) as const);
    void copy.then((copiedFile) => isMounted && setResult({ key, file: copiedFile }));
    return () => {
      isMounted = false;
      copy
        .then((copiedFile) => {
          if (copiedFile.status === 'ready')
            return adapters.files.deleteTemporaryFile(copiedFile.uri);
        })
        // The next launch deletes a copy that remains.
        .catch(() => undefined);
    };
  }, [media, adapters, type, id, key]);

  const hasFailed = file.status === 'error';
  useEffect(() => {
    if (!hasFailed) return;
    return syncStatus.subscribe((status, previousStatus) => {
      const hasReconnected = previousStatus.problem && !status.problem;
      if (hasReconnected) setAttemptCount((count) => count + 1);
    });
  }, [syncStatus, hasFailed]);

  return { ...file, retry: () => setAttemptCount((count) => count + 1) };
}
