import type { AppStateAdapter } from './appState';
import type { BiometricsAdapter } from './biometrics';
import type { ClockAdapter } from './clock';
import type { CrashReporter } from './crashReporter';
import type { CryptoAdapter } from './crypto';
import type { DeviceAdapter } from './device';
import type { FileAdapter } from './files';
import type { HapticsAdapter } from './haptics';
import type { ImageAdapter } from './images';
import type { LocationAdapter } from './location';
import type { MediaPickerAdapter } from './mediaPicker';
import type { NetworkAdapter } from './network';
import type { PdfViewerComponent } from './pdfViewer';
import type { PushService } from './push';
import type { ReminderAdapter } from './reminders';
import type { ScreenPrivacyAdapter } from './screenPrivacy';
import type { SecureStorageAdapter, StorageAdapter } from './storage';

/** Everything that the app needs from the phone. An entry point supplies it. */
export interface Adapters {
  storage: StorageAdapter;
  secureStorage: SecureStorageAdapter;
  crypto: CryptoAdapter;
  clock: ClockAdapter;
  network: NetworkAdapter;
  appState: AppStateAdapter;
  location: LocationAdapter;
  device: DeviceAdapter;
  haptics: HapticsAdapter;
  files: FileAdapter;
  mediaPicker: MediaPickerAdapter;
  images: ImageAdapter;
  biometrics: BiometricsAdapter;
  screenPrivacy: ScreenPrivacyAdapter;
  crashReporter: CrashReporter;
  reminders: ReminderAdapter;
  push: PushService;
  PdfViewer: PdfViewerComponent;
}
