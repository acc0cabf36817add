import { pbkdf2Sync } from 'node:crypto';

import { hashPasscode, isPasscodeGuessable } from '@/lib/auth/passcode';

test.each(['111111', '121212', '123123', '123456', '654321', '567890'])(
  '%s is guessable',
  (passcode) => expect(isPasscodeGuessable(passcode)).toBe(true),
);

test.each(['482916', '112358', '135790'])('%s is not guessable', (passcode) =>
  expect(isPasscodeGuessable(passcode)).toBe(false),
);

test('the hash is PBKDF2 with SHA-256', () => {
  const expected = pbkdf2Sync('482916', 'salt', 2000, 32, 'sha256').toString('hex');

  expect(hashPasscode('482916', 'salt').hash).toBe(expected);
});
