import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useLock } from '@/hooks/useLock';
import { isPasscodeGuessable } from '@/lib/auth/passcode';

import { PasscodePad } from './PasscodePad';

/** Asks for a passcode twice, and stores it. */
export function NewPasscodePad(props: { title: string; onSaved?(): void }): ReactElement {
  const { t } = useTranslation();
  const { setPasscode } = useLock();
  const [firstEntry, setFirstEntry] = useState<string | null>(null);
  const [error, setError] = useState<string | null>(null);

  async function choosePasscode(passcode: string): Promise<void> {
    if (isPasscodeGuessable(passcode)) return setError(t('auth.passcode.guessable'));
    setError(null);
    setFirstEntry(passcode);
  }

  async function confirmPasscode(passcode: string): Promise<void> {
    if (passcode !== firstEntry) return restart(t('auth.passcode.mismatch'));
    await setPasscode(passcode).then(props.onSaved, () => restart(t('common.errors.storage')));
  }

  function restart(message: string): void {
    setFirstEntry(null);
    setError(message);
  }

  return firstEntry === null ? (
    <PasscodePad
      title={props.title}
      message={t('auth.passcode.chooseMessage')}
      error={error}
      onComplete={choosePasscode}
    />
  ) : (
    <PasscodePad
      title={t('auth.passcode.confirmTitle')}
      message={t('auth.passcode.confirmMessage')}
      onComplete={confirmPasscode}
    />
  );
}
