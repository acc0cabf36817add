import type { Adapters } from '@/lib/adapters';

import { createNativeAppStateAdapter } from './appState';
import { createNativeBiometricsAdapter } from './biometrics';
import { createNativeClockAdapter } from './clock';
import { createNativeCrashReporter } from './crashReporter';
import { createNativeCryptoAdapter } from './crypto';
import { createNativeDeviceAdapter } from './device';
import { createNativeFileAdapter } from './files';
import { createNativeHapticsAdapter } from './haptics';
import { createNativeImageAdapter } from './images';
import { createNativeLocationAdapter } from './location';
import { createNativeMediaPickerAdapter } from './mediaPicker';
import { createNativeNetworkAdapter } from './network';
import { createNativePushService } from './push';
import { createNativeReminderAdapter } from './reminders';
import { createNativeScreenPrivacyAdapter } from './screenPrivacy';
import { createNativeSecureStorageAdapter } from './secureStorage';
import { createNativeStorageAdapter } from './storage';
import { PdfViewer } from './PdfViewer';

export function createNativeAdapters(apiUrl: string): Adapters {
  return {
    storage: createNativeStorageAdapter(),
    secureStorage: createNativeSecureStorageAdapter(),
    crypto: createNativeCryptoAdapter(),
    clock: createNativeClockAdapter(),
    network: createNativeNetworkAdapter(apiUrl),
    appState: createNativeAppStateAdapter(),
    location: createNativeLocationAdapter(),
    device: createNativeDeviceAdapter(),
    haptics: createNativeHapticsAdapter(),
    files: createNativeFileAdapter(),
    mediaPicker: createNativeMediaPickerAdapter(),
    images: createNativeImageAdapter(),
    biometrics: createNativeBiometricsAdapter(),
    screenPrivacy: createNativeScreenPrivacyAdapter(),
    crashReporter: createNativeCrashReporter(),
    reminders: createNativeReminderAdapter(),
    push: createNativePushService(),
    PdfViewer,
  };
}
