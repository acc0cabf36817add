import type { TFunction } from 'i18next';
import { createStore, type StoreApi } from 'zustand/vanilla';

import type { Adapters } from '@/lib/adapters';
import { createApiClient, tokenPairSchema, type AccessEndReason } from '@/lib/api/apiClient';
import type { HttpClient } from '@/lib/api/httpClient';
import {
  accountSchema,
  deleteCredentials,
  loadCredentials,
  saveCredentials,
  saveTokens,
  type Credentials,
} from '@/lib/auth/credentials';
import { wipeCache, wipeUserStorage } from '@/lib/storage/encryptedStorage';

import type { PreferencesStore } from './preferences';
import { createUserServices, type UserServices } from './userServices';

export type SignOutReason = AccessEndReason | 'sign_in_expired';

export type Session =
  | { status: 'loading' }
  | { status: 'unreadable' }
  | { status: 'signedOut'; reason?: SignOutReason }
  | { status: 'signedIn'; account: Credentials['account']; services: UserServices };

export interface SessionState {
  session: Session;
  isLocked: boolean;
  restore(): Promise<void>;
  signIn(values: { orgCode: string; username: string; password: string }): Promise<void>;
  /** Deletes everything of the user's, unsent work included. */
  signOut(): Promise<void>;
  /** Returns to sign-in. Unsent work stays, and opens when the same user signs in again. */
  requireSignIn(reason: SignOutReason): Promise<void>;
  dispose(): Promise<void>;
}

export type SessionStore = StoreApi<SessionState>;

interface SessionOptions {
  adapters: Adapters;
  apiUrl: string;
  httpClient: HttpClient;
  preferences: PreferencesStore;
  t: TFunction;
}

export function createSessionStore({ httpClient, ...options }: SessionOptions): SessionStore {
  const { secureStorage, storage, device } = options.adapters;

  return createStore<SessionState>((set, get) => {
    async function openSession({ account, tokens }: Credentials): Promise<void> {
      const apiClient = createApiClient({
        httpClient,
        tokens,
        saveTokens: (newTokens) => saveTokens(secureStorage, newTokens),
        onAccessEnded: (reason) => void get().requireSignIn(reason),
      });
      const { user, databaseKey } = account;
      const services = await createUserServices({ ...options, apiClient, user, databaseKey });
      set({ session: { status: 'signedIn', account, services } });
      services.start();
    }

    async function closeSession(wipe: typeof wipeCache, reason?: SignOutReason): Promise<void> {
      const { session } = get();
      if (session.status !== 'signedIn') return;
      set({ session: { status: 'loading' } });
      await session.services.dispose();
      await Promise.allSettled([
        deleteCredentials(secureStorage),
        wipe(storage, session.account.user.id),
      ]);
      set({ session: { status: 'signedOut', reason } });
      const token = session.account.revocationToken;
      httpClient.request('post', '/auth/logout', { token }).catch(() => undefined);
    }

    return {
      session: { status: 'loading' },
      isLocked: false,
      async restore() {
        try {
          await options.preferences.getState().load();
          const credentials = await loadCredentials(secureStorage);
          if (credentials) await openSession(credentials);
          else set({ session: { status: 'signedOut' } });
        } catch {
          set({ session: { status: 'unreadable' } });
        }
      },
      async signIn(values) {
        const response = await httpClient.request('post', '/auth/login', {
          body: { ...values, deviceName: device.name },
        });
        const credentials = {
          account: accountSchema.parse({ ...response, orgCode: values.orgCode.trim() }),
          tokens: tokenPairSchema.parse(response),
        };
        await saveCredentials(secureStorage, credentials);
        await openSession(credentials);
      },
      signOut: () => closeSession(wipeUserStorage),
      requireSignIn: (reason) => closeSession(wipeCache, reason),
      async dispose() {
        const { session } = get();
        if (session.status === 'signedIn') await session.services.dispose();
      },
    };
  });
}
