import { useState, type ComponentProps, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useLock } from '@/hooks/useLock';
import { useAppServices } from '@/hooks/useServices';
import { MAX_PASSCODE_ATTEMPTS } from '@/lib/auth/passcode';

import { PasscodePad } from './PasscodePad';

const ATTEMPT_COUNT_WORDS = ['one', 'two', 'three', 'four'] as const;

type CurrentPasscodePadProps = Omit<ComponentProps<typeof PasscodePad>, 'error' | 'onComplete'> & {
  /** Resolves to whether the passcode was correct. */
  onAttempt(passcode: string): Promise<boolean>;
};

/** Asks for the stored passcode, and says how many attempts are left. */
export function CurrentPasscodePad({ onAttempt, ...props }: CurrentPasscodePadProps): ReactElement {
  const { t } = useTranslation();
  const { haptics } = useAppServices().adapters;
  const { attemptsLeft } = useLock();
  const [hasCheckFailed, setHasCheckFailed] = useState(false);
  const countWord = attemptsLeft < MAX_PASSCODE_ATTEMPTS && ATTEMPT_COUNT_WORDS[attemptsLeft - 1];
  const attemptsMessage = countWord ? t(`auth.passcode.attemptsLeft.${countWord}`) : null;

  async function attemptPasscode(passcode: string): Promise<void> {
    setHasCheckFailed(false);
    try {
      if (!(await onAttempt(passcode))) haptics.play('error');
    } catch {
      setHasCheckFailed(true);
    }
  }

  return (
    <PasscodePad
      {...props}
      error={hasCheckFailed ? t('auth.passcode.checkFailed') : attemptsMessage}
      onComplete={attemptPasscode}
    />
  );
}
