import { enableAppSwitcherProtectionAsync, preventScreenCaptureAsync } from 'expo-screen-capture';
import { Platform } from 'react-native';

import type { ScreenPrivacyAdapter } from '@/lib/adapters/screenPrivacy';

const MAX_BLUR_INTENSITY = 1;

export function createNativeScreenPrivacyAdapter(): ScreenPrivacyAdapter {
  return {
    // Android blanks the recent-apps preview only with FLAG_SECURE, which also blocks screenshots.
    enable: () =>
      Platform.OS === 'ios'
        ? enableAppSwitcherProtectionAsync(MAX_BLUR_INTENSITY)
        : preventScreenCaptureAsync(),
  };
}
