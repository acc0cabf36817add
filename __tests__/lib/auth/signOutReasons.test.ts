import type { Account } from '@/lib/auth/credentials';
import { getAccountHint } from '@/lib/auth/signOutReasons';

const ACCOUNT: Account = {
  user: {
    id: 'user',
    orgId: 'org',
    username: 'maggie.chen',
    role: 'client',
    displayName: 'Maggie Chen',
  },
  orgCode: 'banksia',
  databaseKey: 'key',
  revocationToken: 'token',
};

test.each([
  ['sign_in_expired', { orgCode: 'banksia', username: 'maggie.chen' }],
  ['too_many_attempts', { orgCode: 'banksia' }],
  ['passcode_forgotten', { orgCode: 'banksia' }],
  ['passcode_missing', { orgCode: 'banksia' }],
  ['session_revoked', undefined],
  ['account_disabled', undefined],
  [undefined, undefined],
] as const)('after %s, the sign-in form fills in %j', (reason, expectedHint) => {
  expect(getAccountHint(ACCOUNT, reason)).toEqual(expectedHint);
});
