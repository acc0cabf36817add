import type { AccessEndReason } from '@/lib/api/apiClient';

import type { Account } from './credentials';
import type { AccountName } from './routes';

export type SignOutReason =
  | AccessEndReason
  | 'sign_in_expired'
  | 'too_many_attempts'
  | 'passcode_forgotten'
  | 'passcode_missing';

/**
 * Returns what the sign-in form may fill in. With both values, whoever holds the phone could have
 * a password code sent to its mailbox, so the username needs proof that the owner is present.
 */
export function getAccountHint(
  { orgCode, user }: Account,
  reason: SignOutReason | undefined,
): Partial<AccountName> | undefined {
  switch (reason) {
    // Only the unlocked app offers this.
    case 'sign_in_expired':
      return { orgCode, username: user.username };
    case 'too_many_attempts':
    case 'passcode_forgotten':
    case 'passcode_missing':
      return { orgCode };
    // The phone may have been reported lost, or be changing hands.
    default:
      return undefined;
  }
}
