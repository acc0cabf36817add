import type { TFunction } from 'i18next';
import { createStore, type StoreApi } from 'zustand/vanilla';

import type { Adapters } from '@/lib/adapters';
import type { BiometricKind } from '@/lib/adapters/biometrics';
import {
  hashPasscode,
  isPasscodeCorrect,
  MAX_PASSCODE_ATTEMPTS,
  savePasscodeRecord,
  type PasscodeRecord,
} from '@/lib/auth/passcode';
import { createSerialQueue } from '@/lib/serialQueue';

export interface LockState {
  status: 'choosingPasscode' | 'offeringBiometrics' | 'locked' | 'unlocked';
  attemptsLeft: number;
  biometricKind: BiometricKind | null;
  isBiometricsEnabled: boolean;
  /** Sets the first passcode, or replaces it. */
  setPasscode(passcode: string): Promise<void>;
  /** Uses one attempt unless it is correct. The last wrong attempt ends the session. */
  verifyPasscode(passcode: string): Promise<boolean>;
  unlockWithPasscode(passcode: string): Promise<boolean>;
  unlockWithBiometrics(): Promise<BiometricResult>;
  enableBiometrics(): Promise<BiometricResult>;
  disableBiometrics(): Promise<void>;
  refreshBiometricKind(): Promise<void>;
  finishSetup(): void;
  lock(): void;
  /** Rejects later writes, so that none can follow a wipe. */
  close(): void;
}

export type LockStore = StoreApi<LockState>;
type BiometricResult = Awaited<ReturnType<Adapters['biometrics']['authenticate']>>;

interface LockOptions {
  adapters: Adapters;
  t: TFunction;
  /** Undefined straight after sign-in. */
  storedRecord: PasscodeRecord | undefined;
  onSignInRequired(reason: 'too_many_attempts' | 'passcode_missing'): Promise<void>;
}

export function createLockStore(options: LockOptions): LockStore {
  const { adapters, t, onSignInRequired } = options;
  let record = options.storedRecord;
  let isClosed = false;
  // Concurrent attempts would read the same count, and be stored as one.
  const attemptQueue = createSerialQueue();

  return createStore<LockState>((set, get) => {
    async function saveRecord(newRecord: PasscodeRecord): Promise<void> {
      if (isClosed) throw new Error('Lock store is closed');
      await savePasscodeRecord(adapters.secureStorage, newRecord);
      record = newRecord;
    }

    async function updateRecord(changes: Partial<PasscodeRecord>): Promise<void> {
      await saveRecord({ ...getRecord(), ...changes });
      set(describeRecord(record));
    }

    function getRecord(): PasscodeRecord {
      if (!record) throw new Error('No passcode has been set');
      return record;
    }

    async function runAttempt(passcode: string): Promise<boolean> {
      // Stored before the check, so that killing the app cannot undo a wrong attempt.
      const failedAttemptCount = getRecord().failedAttemptCount + 1;
      await saveRecord({ ...getRecord(), failedAttemptCount });
      if (isPasscodeCorrect(passcode, getRecord())) {
        await updateRecord({ failedAttemptCount: 0 });
        return true;
      }
      set(describeRecord(record));
      if (get().attemptsLeft <= 0) await onSignInRequired('too_many_attempts');
      return false;
    }

    function authenticate(): Promise<BiometricResult> {
      const prompt = { message: t('auth.biometrics.prompt'), cancelLabel: t('common.cancel') };
      return adapters.biometrics.authenticate(prompt).catch(() => 'unavailable' as const);
    }

    return {
      status: record ? 'locked' : 'choosingPasscode',
      biometricKind: null,
      ...describeRecord(record),

      async setPasscode(passcode) {
        await saveRecord({
          ...hashPasscode(passcode, adapters.crypto.createUuid()),
          failedAttemptCount: 0,
          isBiometricsEnabled: get().isBiometricsEnabled,
        });
        if (get().status !== 'choosingPasscode') return;
        await get().refreshBiometricKind();
        set({ status: get().biometricKind ? 'offeringBiometrics' : 'unlocked' });
      },

      verifyPasscode: (passcode) => attemptQueue.run(() => runAttempt(passcode)),

      async unlockWithPasscode(passcode) {
        const isCorrect = await get().verifyPasscode(passcode);
        if (isCorrect) set({ status: 'unlocked' });
        return isCorrect;
      },

      async unlockWithBiometrics() {
        const result = get().isBiometricsEnabled ? await authenticate() : 'unavailable';
        if (result === 'success') {
          set({ status: 'unlocked' });
          await updateRecord({ failedAttemptCount: 0 }).catch(() => undefined);
        }
        return result;
      },

      async enableBiometrics() {
        const result = await authenticate();
        if (result === 'success') await updateRecord({ isBiometricsEnabled: true });
        return result;
      },

      disableBiometrics: () => updateRecord({ isBiometricsEnabled: false }),

      async refreshBiometricKind() {
        set({ biometricKind: await adapters.biometrics.getKind().catch(() => null) });
      },

      finishSetup() {
        if (get().status === 'offeringBiometrics') set({ status: 'unlocked' });
      },

      lock() {
        // Otherwise whoever picks up the phone could choose the passcode.
        if (get().status === 'choosingPasscode') void onSignInRequired('passcode_missing');
        else set({ status: 'locked' });
      },

      close() {
        isClosed = true;
      },
    };
  });
}

function describeRecord(
  record: PasscodeRecord | undefined,
): Pick<LockState, 'attemptsLeft' | 'isBiometricsEnabled'> {
  return {
    attemptsLeft: MAX_PASSCODE_ATTEMPTS - (record?.failedAttemptCount ?? 0),
    isBiometricsEnabled: record?.isBiometricsEnabled ?? false,
  };
}
