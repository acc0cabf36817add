import { useEffect, useState, type ReactElement, type ReactNode } from 'react';
import { BackHandler, Keyboard, StyleSheet, View } from 'react-native';
import { Toast } from 'toastify-react-native';

import { Logo } from '@/components/ui/Logo';
import { SheetHost } from '@/components/ui/SheetHost';
import { useAppState } from '@/hooks/useAppState';
import { useColors } from '@/hooks/useColors';
import { useLock } from '@/hooks/useLock';
import { useAppServices, useIsLocked } from '@/hooks/useServices';

import { BiometricsOfferScreen } from './BiometricsOfferScreen';
import { CacheExpiredScreen } from './CacheExpiredScreen';
import { ChoosePasscodeScreen } from './ChoosePasscodeScreen';
import { UnlockScreen } from './UnlockScreen';

/** Hides `children` without unmounting them, so unlocking returns to the same screen. */
export function LockGate({ children }: { children: ReactNode }): ReactElement {
  const { confirmation } = useAppServices();
  const isLocked = useIsLocked();
  const [hasBeenUnlocked, setHasBeenUnlocked] = useState(!isLocked);
  if (!isLocked && !hasBeenUnlocked) setHasBeenUnlocked(true);

  // A toast or an open question can name a client, and both outlive the session.
  useEffect(
    () => () => {
      Toast.hide();
      confirmation.getState().answer(false);
    },
    [confirmation],
  );

  return (
    <View style={styles.fill}>
      <View aria-hidden={isLocked} style={[styles.fill, isLocked && styles.hidden]}>
        {hasBeenUnlocked && children}
      </View>
      {isLocked && <LockOverlay />}
      <PrivacyCover />
    </View>
  );
}

function LockOverlay(): ReactElement {
  const { status } = useLock();

  useEffect(() => {
    Keyboard.dismiss();
    Toast.hide();
    // Android's back button would otherwise close the hidden screen.
    const subscription = BackHandler.addEventListener('hardwareBackPress', () => {
      BackHandler.exitApp();
      return true;
    });
    return () => subscription.remove();
  }, []);

  return (
    <View style={StyleSheet.absoluteFill}>
      <SheetHost>
        {status === 'choosingPasscode' && <ChoosePasscodeScreen />}
        {status === 'offeringBiometrics' && <BiometricsOfferScreen />}
        {status === 'locked' && <UnlockScreen />}
        {status === 'unlocked' && <CacheExpiredScreen />}
      </SheetHost>
    </View>
  );
}

/** Covers the app switcher's picture, and the first frame after a return that will lock. */
function PrivacyCover(): ReactElement | null {
  const backgroundColor = useColors().page;
  if (useAppState() === 'active') return null;
  return (
    <View aria-modal style={[StyleSheet.absoluteFill, styles.cover, { backgroundColor }]}>
      <Logo />
    </View>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  // `display: 'none'` would discard native state, such as scroll positions.
  hidden: { opacity: 0, pointerEvents: 'none' },
  cover: { justifyContent: 'center' },
});
