import { getCrashlytics, recordError } from '@react-native-firebase/crashlytics';
import * as LocalAuthentication from 'expo-local-authentication';
import { enableAppSwitcherProtectionAsync, preventScreenCaptureAsync } from 'expo-screen-capture';
import { Platform } from 'react-native';

import { createNativeBiometricsAdapter } from '@/native/biometrics';
import { createNativeCrashReporter } from '@/native/crashReporter';
import { createNativeScreenPrivacyAdapter } from '@/native/screenPrivacy';

jest.mock('@react-native-firebase/crashlytics', () => ({
  getCrashlytics: jest.fn(),
  recordError: jest.fn(),
}));
jest.mock('expo-screen-capture', () => ({
  enableAppSwitcherProtectionAsync: jest.fn(),
  preventScreenCaptureAsync: jest.fn(),
}));
jest.mock('expo-local-authentication', () => ({
  ...jest.requireActual('expo-local-authentication'),
  authenticateAsync: jest.fn(),
  getEnrolledLevelAsync: jest.fn(),
  supportedAuthenticationTypesAsync: jest.fn(),
}));

const { AuthenticationType, SecurityLevel } = LocalAuthentication;
const library = jest.mocked(LocalAuthentication);
const PROMPT = { message: 'Unlock Verandah', cancelLabel: 'Cancel' };

afterEach(() => jest.clearAllMocks());

describe('biometrics', () => {
  const biometrics = createNativeBiometricsAdapter();

  test.each([SecurityLevel.NONE, SecurityLevel.SECRET, SecurityLevel.BIOMETRIC_WEAK])(
    'are not offered at security level %d',
    async (level) => {
      library.getEnrolledLevelAsync.mockResolvedValue(level);

      expect(await biometrics.getKind()).toBeNull();
    },
  );

  test('a fingerprint sensor has the name that its platform uses', async () => {
    library.getEnrolledLevelAsync.mockResolvedValue(SecurityLevel.BIOMETRIC_STRONG);
    library.supportedAuthenticationTypesAsync.mockResolvedValue([AuthenticationType.FINGERPRINT]);

    expect(await biometrics.getKind()).toBe(Platform.OS === 'ios' ? 'touchId' : 'fingerprint');
  });

  test('the phone’s own PIN and weak sensors are not accepted', async () => {
    library.authenticateAsync.mockResolvedValue({ success: true });

    await biometrics.authenticate(PROMPT);

    expect(library.authenticateAsync).toHaveBeenCalledWith(
      expect.objectContaining({ disableDeviceFallback: true, biometricsSecurityLevel: 'strong' }),
    );
  });

  test.each([
    [{ success: true }, 'success'],
    [{ success: false, error: 'user_cancel' }, 'cancelled'],
    [{ success: false, error: 'not_available' }, 'unavailable'],
    [{ success: false, error: 'lockout' }, 'unavailable'],
  ] as const)('%j is %s', async (result, expected) => {
    library.authenticateAsync.mockResolvedValue(result);

    expect(await biometrics.authenticate(PROMPT)).toBe(expected);
  });
});

describe('the crash reporter', () => {
  test('does nothing in a build without Firebase configuration', () => {
    jest.mocked(getCrashlytics).mockImplementationOnce(() => {
      throw new Error("No Firebase App '[DEFAULT]' has been created");
    });

    createNativeCrashReporter().recordError(new Error('Failed'));

    expect(recordError).not.toHaveBeenCalled();
  });

  test('passes an error to Crashlytics', () => {
    const error = new Error('TypeError');

    createNativeCrashReporter().recordError(error);

    expect(jest.mocked(recordError).mock.lastCall?.[1]).toBe(error);
  });

  test('removes the message of an uncaught error before Crashlytics sees it', () => {
    const crashlyticsHandler = jest.fn();
    ErrorUtils.setGlobalHandler(crashlyticsHandler);
    createNativeCrashReporter();

    ErrorUtils.getGlobalHandler()(new TypeError('Maggie fell'), true);

    expect(crashlyticsHandler).toHaveBeenCalledWith(new Error('TypeError'), true);
  });
});

test('screen privacy uses the protection that its platform has', async () => {
  await createNativeScreenPrivacyAdapter().enable();

  expect(
    Platform.OS === 'ios' ? enableAppSwitcherProtectionAsync : preventScreenCaptureAsync,
  ).toHaveBeenCalled();
});
