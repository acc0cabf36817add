import { z } from 'zod';

import type { Adapters } from '@/lib/adapters';
import type { Unsubscribe } from '@/lib/adapters/clock';
import { getErrorKind } from '@/lib/api/errors';
import type { HttpClient } from '@/lib/api/httpClient';
import { createSerialQueue } from '@/lib/serialQueue';
import { watchRetryTriggers } from '@/lib/sync/retryTriggers';

import { readSecureValue, writeSecureValue } from './secureValues';

const REVOCATIONS_KEY = 'revocations';
// Keeps the entry under 2 kB. Signing in needs a connection, which also empties the queue.
const MAX_TOKEN_COUNT = 3;

/** Holds the tokens of ended sign-ins until the server has revoked them. */
export interface RevocationQueue {
  add(revocationToken: string): Promise<void>;
  /** Never rejects: a token that could not be sent stays queued. */
  flush(): Promise<void>;
  /** Flushes whenever the phone connects or the app returns to the foreground. */
  start(): Unsubscribe;
}

export function createRevocationQueue(adapters: Adapters, httpClient: HttpClient): RevocationQueue {
  const { secureStorage } = adapters;
  const updateQueue = createSerialQueue();

  async function loadTokens(): Promise<string[]> {
    return (await readSecureValue(secureStorage, REVOCATIONS_KEY, z.array(z.string()))) ?? [];
  }

  function updateTokens(update: (tokens: string[]) => string[]): Promise<void> {
    return updateQueue.run(async () => {
      const tokens = update(await loadTokens());
      if (tokens.length === 0) await secureStorage.removeItem(REVOCATIONS_KEY);
      else await writeSecureValue(secureStorage, REVOCATIONS_KEY, tokens);
    });
  }

  async function revokeToken(token: string): Promise<void> {
    try {
      await httpClient.request('post', '/auth/logout', { token });
    } catch (error) {
      // The server will never accept a token that it has refused.
      if (getErrorKind(error) !== 'unauthorized') throw error;
    }
    await updateTokens((tokens) => tokens.filter((queuedToken) => queuedToken !== token));
  }

  async function flush(): Promise<void> {
    const tokens = await loadTokens().catch(() => []);
    await Promise.allSettled(tokens.map(revokeToken));
  }

  return {
    add: (token) => updateTokens((tokens) => [...tokens, token].slice(-MAX_TOKEN_COUNT)),
    flush,
    start: () => watchRetryTriggers(adapters, () => void flush()),
  };
}
