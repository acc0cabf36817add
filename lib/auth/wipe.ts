import { z } from 'zod';

import type { Adapters } from '@/lib/adapters';
import { reportError } from '@/lib/crashes/reportError';
import { wipeCachedFiles, wipeUserFiles } from '@/lib/media/encryptedFiles';
import { wipeCache, wipeUserStorage } from '@/lib/storage/encryptedStorage';

import { deleteCredentials } from './credentials';
import { readSecureValue, writeSecureValue } from './secureValues';

const PENDING_WIPE_KEY = 'pendingWipe';

const wipeSchema = z.object({
  userId: z.string(),
  /** `cache` keeps unsent work, as ciphertext whose key is no longer on the phone. */
  scope: z.enum(['cache', 'everything']),
});

export type Wipe = z.infer<typeof wipeSchema>;

/** Records the wipe, so that the next launch finishes it if the app is killed or a step fails. */
export function savePendingWipe({ secureStorage }: Adapters, wipe: Wipe): Promise<void> {
  return writeSecureValue(secureStorage, PENDING_WIPE_KEY, wipe);
}

export function deletePendingWipe({ secureStorage }: Adapters): Promise<void> {
  return secureStorage.removeItem(PENDING_WIPE_KEY);
}

/** Attempts every step, whichever of them fail. */
export async function runWipe(adapters: Adapters, { userId, scope }: Wipe): Promise<void> {
  const isEverything = scope === 'everything';
  const results = await Promise.allSettled([
    deleteCredentials(adapters.secureStorage),
    (isEverything ? wipeUserStorage : wipeCache)(adapters.storage, userId),
    (isEverything ? wipeUserFiles : wipeCachedFiles)(adapters.files, userId),
    adapters.files.deleteAllTemporaryFiles(),
    adapters.reminders.cancelAll(),
    adapters.push.dismissAll(),
  ]);
  const failures = results.filter((result) => result.status === 'rejected');
  for (const { reason } of failures) reportError(adapters.crashReporter, reason);
  if (failures.length === 0) await deletePendingWipe(adapters).catch(() => undefined);
}

export async function finishPendingWipe(adapters: Adapters): Promise<void> {
  const wipe = await readSecureValue(adapters.secureStorage, PENDING_WIPE_KEY, wipeSchema);
  if (wipe) await runWipe(adapters, wipe);
}
