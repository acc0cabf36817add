import type { z } from 'zod';

import type { SecureStorageAdapter } from '@/lib/adapters/storage';

/** Rejects if the keychain cannot be read, which is not the same as a missing value. */
export async function readSecureValue<Value>(
  adapter: SecureStorageAdapter,
  key: string,
  schema: z.ZodType<Value>,
): Promise<Value | undefined> {
  const json = await adapter.getItem(key);
  return json === null ? undefined : schema.safeParse(JSON.parse(json)).data;
}

export function writeSecureValue(
  adapter: SecureStorageAdapter,
  key: string,
  value: unknown,
): Promise<void> {
  return adapter.setItem(key, JSON.stringify(value));
}
