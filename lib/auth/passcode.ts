import { pbkdf2 } from '@noble/hashes/pbkdf2.js';
import { sha256 } from '@noble/hashes/sha2.js';
import { bytesToHex } from '@noble/hashes/utils.js';
import { z } from 'zod';

import type { SecureStorageAdapter } from '@/lib/adapters/storage';

import { readSecureValue, writeSecureValue } from './secureValues';

export const PASSCODE_LENGTH = 6;
export const MAX_PASSCODE_ATTEMPTS = 5;

const PASSCODE_KEY = 'passcode';
// No count makes six digits resist an offline search: the keychain and the attempt limit protect
// them. This one keeps unlocking quick on an old phone.
const ITERATION_COUNT = 2000;
const DIGIT_SEQUENCES = ['01234567890', '09876543210'];

const passcodeRecordSchema = z.object({
  salt: z.string(),
  iterationCount: z.number(),
  hash: z.string(),
  failedAttemptCount: z.number(),
  isBiometricsEnabled: z.boolean(),
});

export type PasscodeRecord = z.infer<typeof passcodeRecordSchema>;
type PasscodeHash = Pick<PasscodeRecord, 'salt' | 'iterationCount' | 'hash'>;

/** True for those that a thief tries first, such as 111111, 121212, 123123 and 123456. */
export function isPasscodeGuessable(passcode: string): boolean {
  return (
    /^(\d{1,3})\1+$/.test(passcode) ||
    DIGIT_SEQUENCES.some((sequence) => sequence.includes(passcode))
  );
}

export function hashPasscode(
  passcode: string,
  salt: string,
  iterationCount = ITERATION_COUNT,
): PasscodeHash {
  const hash = bytesToHex(pbkdf2(sha256, passcode, salt, { c: iterationCount }));
  return { salt, iterationCount, hash };
}

export function isPasscodeCorrect(passcode: string, stored: PasscodeHash): boolean {
  return hashPasscode(passcode, stored.salt, stored.iterationCount).hash === stored.hash;
}

export function loadPasscodeRecord(
  adapter: SecureStorageAdapter,
): Promise<PasscodeRecord | undefined> {
  return readSecureValue(adapter, PASSCODE_KEY, passcodeRecordSchema);
}

export function savePasscodeRecord(
  adapter: SecureStorageAdapter,
  record: PasscodeRecord,
): Promise<void> {
  return writeSecureValue(adapter, PASSCODE_KEY, record);
}

export function deletePasscodeRecord(adapter: SecureStorageAdapter): Promise<void> {
  return adapter.removeItem(PASSCODE_KEY);
}
