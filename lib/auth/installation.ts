import { z } from 'zod';

import type { StorageAdapter } from '@/lib/adapters/storage';
import { readDeviceSetting, writeDeviceSetting } from '@/lib/storage/deviceSettings';

const SETTING_NAME = 'hasSignedIn';

/** Keychain items survive a reinstall on iOS, and this setting does not. */
export async function hasInstallationSignedIn(storage: StorageAdapter): Promise<boolean> {
  return (await readDeviceSetting(storage, SETTING_NAME, z.boolean())) ?? false;
}

/** A full disk must not prevent a sign-in, which is how unsent work gets sent. */
export async function markInstallationSignedIn(storage: StorageAdapter): Promise<void> {
  await writeDeviceSetting(storage, SETTING_NAME, true).catch(() => undefined);
}
