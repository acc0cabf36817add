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
  return json ? schema.safeParse(JSON.parse(json)).data : undefined;
}

export function writeDeviceSetting(
  adapter: StorageAdapter,
  name: string,
  value: unknown,
): Promise<void> {
  return adapter.setItems([[getKey(name), JSON.stringify(value)]]);
}
