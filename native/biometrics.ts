import * as LocalAuthentication from 'expo-local-authentication';
import { Platform } from 'react-native';

import type { BiometricKind, BiometricsAdapter } from '@/lib/adapters/biometrics';

const CANCELLATIONS = ['user_cancel', 'app_cancel', 'system_cancel', 'user_fallback'];

async function getKind(): Promise<BiometricKind | null> {
  const level = await LocalAuthentication.getEnrolledLevelAsync();
  if (level !== LocalAuthentication.SecurityLevel.BIOMETRIC_STRONG) return null;
  const types = await LocalAuthentication.supportedAuthenticationTypesAsync();
  const hasFingerprint = types.includes(LocalAuthentication.AuthenticationType.FINGERPRINT);
  if (Platform.OS === 'ios') return hasFingerprint ? 'touchId' : 'faceId';
  // Android lists the sensors, but not which of them is enrolled.
  return hasFingerprint && types.length === 1 ? 'fingerprint' : 'biometrics';
}

export function createNativeBiometricsAdapter(): BiometricsAdapter {
  return {
    getKind,
    async authenticate({ message, cancelLabel }) {
      const result = await LocalAuthentication.authenticateAsync({
        promptMessage: message,
        cancelLabel,
        fallbackLabel: '',
        disableDeviceFallback: true,
        biometricsSecurityLevel: 'strong',
      });
      if (result.success) return 'success';
      return CANCELLATIONS.includes(result.error) ? 'cancelled' : 'unavailable';
    },
  };
}
