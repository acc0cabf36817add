import type { Adapters } from '@/lib/adapters';
import { createNativeImageAdapter } from '@/native/images';
import { createNativeMediaPickerAdapter } from '@/native/mediaPicker';

import type { FakeDevice } from '../standIns';
import { createBrowserFileAdapter } from './browserFiles';
import { drawPhoto } from './drawPhoto';

/** Expo's pickers and image converter also run in a browser, so the preview uses the real ones. */
export function createBrowserMediaAdapters(
  device: FakeDevice,
): Pick<Adapters, 'files' | 'images' | 'mediaPicker'> {
  return {
    files: createBrowserFileAdapter(),
    images: createNativeImageAdapter(),
    mediaPicker: {
      ...createNativeMediaPickerAdapter(),
      requestCameraPermission: device.mediaPicker.requestCameraPermission,
      takePhoto: async () => [await drawPhoto()],
    },
  };
}
