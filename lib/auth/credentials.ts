import { z } from 'zod';

import type { SecureStorageAdapter } from '@/lib/adapters/storage';
import { tokenPairSchema, type TokenPair } from '@/lib/api/apiClient';

// Two entries, because a keychain value must stay under 2 kB.
const ACCOUNT_KEY = 'account';
const TOKENS_KEY = 'tokens';

export const accountSchema = z.object({
  user: z.object({
    id: z.string(),
    orgId: z.string(),
    username: z.string(),
    role: z.enum(['worker', 'coordinator', 'client', 'nominee']),
    displayName: z.string(),
  }),
  orgCode: z.string(),
  databaseKey: z.string(),
  revocationToken: z.string(),
});

export interface Credentials {
  account: z.infer<typeof accountSchema>;
  tokens: TokenPair;
}

/** Rejects if the keychain cannot be read, which is not the same as being signed out. */
export async function loadCredentials(adapter: SecureStorageAdapter): Promise<Credentials | null> {
  const account = accountSchema.safeParse(JSON.parse((await adapter.getItem(ACCOUNT_KEY)) ?? '0'));
  const tokens = tokenPairSchema.safeParse(JSON.parse((await adapter.getItem(TOKENS_KEY)) ?? '0'));
  return account.success && tokens.success ? { account: account.data, tokens: tokens.data } : null;
}

export function saveTokens(adapter: SecureStorageAdapter, tokens: TokenPair): Promise<void> {
  return adapter.setItem(TOKENS_KEY, JSON.stringify(tokens));
}

export async function saveCredentials(
  adapter: SecureStorageAdapter,
  { account, tokens }: Credentials,
): Promise<void> {
  await saveTokens(adapter, tokens);
  await adapter.setItem(ACCOUNT_KEY, JSON.stringify(account));
}

export async function deleteCredentials(adapter: SecureStorageAdapter): Promise<void> {
  await adapter.removeItem(ACCOUNT_KEY);
  await adapter.removeItem(TOKENS_KEY);
}
