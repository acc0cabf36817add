import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { ScreenProps } from '@/app/navigation/types';
import { CurrentPasscodePad } from '@/components/auth/CurrentPasscodePad';
import { NewPasscodePad } from '@/components/auth/NewPasscodePad';
import { StackScreen } from '@/components/ui/Screen';
import { useFeedback } from '@/hooks/useFeedback';
import { useLock } from '@/hooks/useLock';

export function ChangePasscodeScreen({ navigation }: ScreenProps<'ChangePasscode'>): ReactElement {
  const { t } = useTranslation();
  const { showSuccess } = useFeedback();
  const { verifyPasscode } = useLock();
  const [isVerified, setIsVerified] = useState(false);

  async function checkCurrentPasscode(passcode: string): Promise<boolean> {
    const isCorrect = await verifyPasscode(passcode);
    setIsVerified(isCorrect);
    return isCorrect;
  }

  function finishChange(): void {
    showSuccess(t('profile.passcode.saved'));
    navigation.goBack();
  }

  return (
    <StackScreen title={t('profile.passcode.title')}>
      {isVerified ? (
        <NewPasscodePad title={t('profile.passcode.newTitle')} onSaved={finishChange} />
      ) : (
        <CurrentPasscodePad
          title={t('profile.passcode.currentTitle')}
          message={t('profile.passcode.currentMessage')}
          onAttempt={checkCurrentPasscode}
        />
      )}
    </StackScreen>
  );
}
