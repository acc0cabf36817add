import { z } from 'zod';

import type { SecureStorageAdapter } from '@/lib/adapters/storage';
import { tokenPairSchema, type TokenPair } from '@/lib/api/apiClient';

import { deletePasscodeRecord } from './passcode';
import { readSecureValue, writeSecureValue } from './secureValues';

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

export type Account = z.infer<typeof accountSchema>;

export interface Credentials {
  account: Account;
  tokens: TokenPair;
}

/** Rejects if the keychain cannot be read, which is not the same as being signed out. */
export async function loadCredentials(adapter: SecureStorageAdapter): Promise<Credentials | null> {
  const account = await readSecureValue(adapter, ACCOUNT_KEY, accountSchema);
  const tokens = await readSecureValue(adapter, TOKENS_KEY, tokenPairSchema);
  return account && tokens ? { account, tokens } : null;
}

export function saveTokens(adapter: SecureStorageAdapter, tokens: TokenPair): Promise<void> {
  return writeSecureValue(adapter, TOKENS_KEY, tokens);
}

export async function saveCredentials(
  adapter: SecureStorageAdapter,
  { account, tokens }: Credentials,
): Promise<void> {
  // A passcode left by the previous user must not open this account.
  await deleteCredentials(adapter);
  await saveTokens(adapter, tokens);
  await writeSecureValue(adapter, ACCOUNT_KEY, account);
}

/** Deletes the database key first, and the passcode last. */
export async function deleteCredentials(adapter: SecureStorageAdapter): Promise<void> {
  await adapter.removeItem(ACCOUNT_KEY);
  await adapter.removeItem(TOKENS_KEY);
  await deletePasscodeRecord(adapter);
}
