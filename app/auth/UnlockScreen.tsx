import { useCallback, useEffect, useRef, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { BiometricIcon } from '@/components/auth/BiometricIcon';
import { CurrentPasscodePad } from '@/components/auth/CurrentPasscodePad';
import { TextKey } from '@/components/auth/PasscodePad';
import { Button } from '@/components/ui/Button';
import { Logo } from '@/components/ui/Logo';
import { Notice } from '@/components/ui/Notice';
import { Screen } from '@/components/ui/Screen';
import { Sheet } from '@/components/ui/Sheet';
import { Text } from '@/components/ui/Text';
import { useAppState } from '@/hooks/useAppState';
import { useIsTextLarge } from '@/hooks/useFontScale';
import { useBiometricKind, useLock } from '@/hooks/useLock';
import { useAppServices } from '@/hooks/useServices';
import { useSyncProblem } from '@/hooks/useSyncSummary';

export function UnlockScreen(): ReactElement {
  const { t } = useTranslation();
  const { isBiometricsEnabled, unlockWithPasscode, unlockWithBiometrics } = useLock();
  const enrolledKind = useBiometricKind();
  const kind = isBiometricsEnabled ? enrolledKind : null;
  const isActive = useAppState() === 'active';
  // With large text, a word such as "Fingerprint" does not fit in a key.
  const isTextLarge = useIsTextLarge();
  const [isForgotOpen, setIsForgotOpen] = useState(false);
  const [isUnavailable, setIsUnavailable] = useState(false);
  const hasPrompted = useRef(false);

  const promptForBiometrics = useCallback(() => {
    hasPrompted.current = true;
    void unlockWithBiometrics().then((result) => setIsUnavailable(result === 'unavailable'));
  }, [unlockWithBiometrics]);

  useEffect(() => {
    if (kind && isActive && !hasPrompted.current) promptForBiometrics();
  }, [kind, isActive, promptForBiometrics]);

  return (
    <Screen header={<Logo />}>
      <CurrentPasscodePad
        title={t('auth.unlock.title')}
        message={t(isUnavailable ? 'auth.unlock.biometricsUnavailable' : 'auth.unlock.message')}
        onAttempt={unlockWithPasscode}
        cornerKey={
          kind && !isTextLarge ? (
            <TextKey
              icon={<BiometricIcon kind={kind} size={24} />}
              label={t(`auth.biometrics.labels.${kind}`)}
              onPress={promptForBiometrics}
            />
          ) : undefined
        }
      />
      {kind && isTextLarge && (
        <Button
          variant="secondary"
          label={t(`auth.biometrics.labels.${kind}`)}
          onPress={promptForBiometrics}
        />
      )}
      <Button
        variant="link"
        label={t('auth.unlock.forgot')}
        onPress={() => setIsForgotOpen(true)}
        style={styles.forgot}
      />
      <ForgotPasscodeSheet isOpen={isForgotOpen} onClose={() => setIsForgotOpen(false)} />
    </Screen>
  );
}

function ForgotPasscodeSheet(props: { isOpen: boolean; onClose(): void }): ReactElement {
  const { t } = useTranslation();
  const { session } = useAppServices();
  const isOffline = useSyncProblem() === 'offline';
  return (
    <Sheet {...props} title={t('auth.unlock.forgotTitle')}>
      <Text>{t('auth.unlock.forgotMessage')}</Text>
      {isOffline && <Notice tone="warning" icon="wifi-off" message={t('auth.offlineWarning')} />}
      <Button
        label={t('auth.unlock.signInAgain')}
        onPress={() => session.getState().requireSignIn('passcode_forgotten')}
      />
      <Button variant="secondary" label={t('common.goBack')} onPress={props.onClose} />
    </Sheet>
  );
}

const styles = StyleSheet.create({ forgot: { alignSelf: 'center' } });
