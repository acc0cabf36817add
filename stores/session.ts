import type { TFunction } from 'i18next';
import { createStore, type StoreApi } from 'zustand/vanilla';

import type { Adapters } from '@/lib/adapters';
import type { Unsubscribe } from '@/lib/adapters/clock';
import { createApiClient, tokenPairSchema } from '@/lib/api/apiClient';
import type { HttpClient } from '@/lib/api/httpClient';
import type { Schemas } from '@/lib/api/types';
import { watchBackgroundTimeout } from '@/lib/auth/backgroundTimeout';
import {
  accountSchema,
  loadCredentials,
  saveCredentials,
  saveTokens,
  type Account,
  type Credentials,
} from '@/lib/auth/credentials';
import { hasInstallationSignedIn, markInstallationSignedIn } from '@/lib/auth/installation';
import {
  loadPasscodeRecord,
  MAX_PASSCODE_ATTEMPTS,
  type PasscodeRecord,
} from '@/lib/auth/passcode';
import { createRevocationQueue } from '@/lib/auth/revocationQueue';
import type { AccountName } from '@/lib/auth/routes';
import { getAccountHint, type SignOutReason } from '@/lib/auth/signOutReasons';
import {
  deletePendingWipe,
  finishPendingWipe,
  runWipe,
  savePendingWipe,
  type Wipe,
} from '@/lib/auth/wipe';
import { reportError } from '@/lib/crashes/reportError';

import { watchCacheExpiry } from './cacheExpiry';
import { createLockStore, type LockStore } from './lock';
import type { PreferencesStore } from './preferences';
import { createUserServices, type UserServices } from './userServices';

export type Session =
  | { status: 'loading' }
  | { status: 'unreadable' }
  | { status: 'signedOut'; reason?: SignOutReason; accountHint?: Partial<AccountName> }
  | { status: 'signedIn'; account: Account; services: UserServices; lock: LockStore };

type Login = AccountName & { password: string };

export interface SessionState {
  session: Session;
  /** True while the signed-in screens are hidden, for any reason. */
  isLocked: boolean;
  isCacheExpired: boolean;
  restore(): Promise<void>;
  /** Leaves an unreadable keychain for sign-in, which replaces it and keeps unsent work. */
  abandonRestore(): void;
  signIn(values: Login): Promise<void>;
  requestPasswordCode(account: AccountName): Promise<void>;
  /** Sets the password with a one-time code, and signs in. */
  resetPassword(values: Login & { code: string }): Promise<void>;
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
  const { adapters, t } = options;
  const { secureStorage, storage, device } = adapters;
  const revocations = createRevocationQueue(adapters, httpClient);
  const reportFailure = (error: unknown): void => reportError(adapters.crashReporter, error);
  let sessionSubscriptions: Unsubscribe[] = [];
  let stopSendingRevocations: Unsubscribe | undefined;

  return createStore<SessionState>((set, get) => {
    async function openSession(
      { account, tokens }: Credentials,
      storedRecord?: PasscodeRecord,
    ): Promise<void> {
      const { requireSignIn } = get();
      const apiClient = createApiClient({
        httpClient,
        tokens,
        saveTokens: (newTokens) => saveTokens(secureStorage, newTokens),
        onAccessEnded: (reason) => void requireSignIn(reason),
      });
      const { user, databaseKey } = account;
      const services = await createUserServices({ ...options, apiClient, user, databaseKey });
      const lock = createLockStore({ adapters, t, storedRecord, onSignInRequired: requireSignIn });
      const updateLock = (isCacheExpired = get().isCacheExpired): void =>
        set({ isCacheExpired, isLocked: isCacheExpired || lock.getState().status !== 'unlocked' });

      // Subscribed before the services, so that they see the lock when the app returns.
      sessionSubscriptions = [
        watchBackgroundTimeout(adapters, lock.getState().lock),
        await watchCacheExpiry(services, updateLock),
        lock.subscribe(() => updateLock()),
        lock.getState().close,
      ];
      set({ session: { status: 'signedIn', account, services, lock } });
      services.start();
    }

    async function startSession(
      response: Schemas['LoginResponse'],
      orgCode: string,
    ): Promise<void> {
      const credentials = {
        account: accountSchema.parse({ ...response, orgCode: orgCode.trim() }),
        tokens: tokenPairSchema.parse(response),
      };
      // A wipe that is still pending after this would delete the new session's work.
      await finishPendingWipe(adapters);
      await deletePendingWipe(adapters);
      await markInstallationSignedIn(storage);
      await saveCredentials(secureStorage, credentials);
      await openSession(credentials);
      void revocations.flush();
    }

    async function stopServices(services: UserServices | undefined): Promise<void> {
      sessionSubscriptions.splice(0).forEach((unsubscribe) => unsubscribe());
      await services?.dispose();
    }

    async function endSession(
      { account, services }: { account: Account; services?: UserServices },
      scope: Wipe['scope'],
      reason?: SignOutReason,
    ): Promise<void> {
      const wipe = { userId: account.user.id, scope };
      set({ session: { status: 'loading' } });
      await Promise.all([
        stopServices(services),
        revocations.add(account.revocationToken).catch(reportFailure),
        savePendingWipe(adapters, wipe).catch(reportFailure),
      ]);
      await runWipe(adapters, wipe);
      const accountHint = getAccountHint(account, reason);
      set({ session: { status: 'signedOut', reason, accountHint } });
      void revocations.flush();
    }

    async function restoreSession(): Promise<void> {
      await finishPendingWipe(adapters);
      const credentials = await loadCredentials(secureStorage);
      if (!credentials) return set({ session: { status: 'signedOut' } });
      if (!(await hasInstallationSignedIn(storage))) return endSession(credentials, 'cache');
      const record = await loadPasscodeRecord(secureStorage);
      if (!record) return endSession(credentials, 'cache', 'passcode_missing');
      if (record.failedAttemptCount >= MAX_PASSCODE_ATTEMPTS) {
        return endSession(credentials, 'cache', 'too_many_attempts');
      }
      return openSession(credentials, record);
    }

    return {
      session: { status: 'loading' },
      isLocked: true,
      isCacheExpired: false,
      async restore() {
        try {
          await options.preferences.getState().load();
          await restoreSession();
        } catch (error) {
          reportFailure(error);
          set({ session: { status: 'unreadable' } });
        }
        stopSendingRevocations ??= revocations.start();
      },
      abandonRestore: () => set({ session: { status: 'signedOut' } }),
      async signIn(values) {
        const body = { ...values, deviceName: device.name };
        await startSession(await httpClient.request('post', '/auth/login', { body }), body.orgCode);
      },
      requestPasswordCode: (body) => httpClient.request('post', '/auth/password-codes', { body }),
      async resetPassword(values) {
        const body = { ...values, deviceName: device.name };
        const response = await httpClient.request('post', '/auth/password', { body });
        await startSession(response, body.orgCode);
      },
      async signOut() {
        const { session } = get();
        if (session.status === 'signedIn') await endSession(session, 'everything');
      },
      async requireSignIn(reason) {
        const { session } = get();
        if (session.status === 'signedIn') await endSession(session, 'cache', reason);
      },
      async dispose() {
        const { session } = get();
        stopSendingRevocations?.();
        stopSendingRevocations = undefined;
        await stopServices(session.status === 'signedIn' ? session.services : undefined);
      },
    };
  });
}
