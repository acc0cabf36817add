import type { z } from 'zod';

import type { StorageAdapter } from '@/lib/adapters/storage';

const getKey = (name: string): string => `settings/${name}`;

/** Reads a setting that is needed before sign-in. It is not encrypted, so it names nobody. */
export async function readDeviceSetting<Value>(
  adapter: StorageAdapter,
  name: string,
  schema: z.ZodType<Value>,
): Promise<Value | undefined> {
  const [json] = await adapter.getItems([getKey(name)]);
  try {
    return json ? schema.parse(JSON.parse(json)) : undefined;
  } catch {
    // A damaged setting must not keep the app from opening.
    return undefined;
  }
}

export function writeDeviceSetting(
  adapter: StorageAdapter,
  name: string,
  value: unknown,
): Promise<void> {
  return adapter.setItems([[getKey(name), JSON.stringify(value)]]);
}
