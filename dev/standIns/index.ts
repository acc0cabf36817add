import type { Adapters } from '@/lib/adapters';

import { createFakePushService } from '../push';
import { createFakeAppStateAdapter } from './appState';
import { createFakeBiometricsAdapter } from './biometrics';
import { createFakeClockAdapter } from './clock';
import { createFakeCrashReporter } from './crashReporter';
import { createFakeCryptoAdapter } from './crypto';
import { createFakeDeviceAdapter } from './device';
import { createFakeFileAdapter } from './files';
import { createFakeHapticsAdapter } from './haptics';
import { createFakeImageAdapter } from './images';
import { createFakeLocationAdapter } from './location';
import { createFakeMediaPickerAdapter } from './mediaPicker';
import { createFakeNetworkAdapter } from './network';
import { createFakeReminderAdapter } from './reminders';
import { createFakeScreenPrivacyAdapter } from './screenPrivacy';
import { createFakeSecureStorageAdapter } from './secureStorage';
import { createFakeStorageAdapter } from './storage';
import { createDeviceMemory, type DeviceMemory } from './memory';

/** Stand-ins for every adapter. Each also has the controls that a test or the preview needs. */
export function createFakeDevice(
  memory: DeviceMemory = createDeviceMemory(),
  PdfViewer: Adapters['PdfViewer'] = () => null,
) {
  const clock = createFakeClockAdapter();
  return {
    storage: createFakeStorageAdapter(memory),
    secureStorage: createFakeSecureStorageAdapter(memory),
    crypto: createFakeCryptoAdapter(),
    clock,
    network: createFakeNetworkAdapter(memory),
    appState: createFakeAppStateAdapter(),
    location: createFakeLocationAdapter(memory, clock),
    device: createFakeDeviceAdapter(),
    haptics: createFakeHapticsAdapter(),
    files: createFakeFileAdapter(memory),
    mediaPicker: createFakeMediaPickerAdapter(memory),
    images: createFakeImageAdapter(memory),
    biometrics: createFakeBiometricsAdapter(memory),
    screenPrivacy: createFakeScreenPrivacyAdapter(),
    crashReporter: createFakeCrashReporter(),
    reminders: createFakeReminderAdapter(memory),
    push: createFakePushService(),
    PdfViewer,
  } satisfies Adapters;
}

export type FakeDevice = ReturnType<typeof createFakeDevice>;
