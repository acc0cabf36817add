import { toByteArray } from 'base64-js';

import type { MediaPickerAdapter, PickedFile } from '@/lib/adapters/mediaPicker';

import { createFakeFileAdapter } from './files';
import type { DeviceMemory } from './memory';

const CAMERA_DENIED_KEY = 'mediaPicker:cameraDenied';
const INTERRUPTED_PHOTOS_KEY = 'mediaPicker:interruptedPhotos';

export interface FakeFile extends Omit<PickedFile, 'uri'> {
  bytes: Uint8Array;
}

/** A grey square of 8 by 8 pixels. */
export const SAMPLE_PHOTO: FakeFile = {
  name: 'IMG_0001.jpg',
  mime: 'image/jpeg',
  bytes: toByteArray(
    '/9j/4AAQSkZJRgABAQAAAQABAAD/2wBDAP//////////////////////////////////////////////////////////////////////////////////////wAALCAAIAAgBAREA/8QAFAABAAAAAAAAAAAAAAAAAAAAAP/EABQQAQAAAAAAAAAAAAAAAAAAAAD/2gAIAQEAAD8AP//Z',
  ),
};

export interface FakeMediaPickerAdapter extends MediaPickerAdapter {
  /** What every picker returns. None means that the user cancels. */
  chosenFiles: FakeFile[];
  /** The camera never answers, and hands its photo over at the next launch. */
  isKilledBehindCamera: boolean;
  isCameraAllowed(): boolean;
  setCameraAllowed(isAllowed: boolean): void;
}

export function createFakeMediaPickerAdapter(memory: DeviceMemory): FakeMediaPickerAdapter {
  const files = createFakeFileAdapter(memory);

  function copyChosenFiles(): Promise<PickedFile[]> {
    return Promise.all(
      adapter.chosenFiles.map(async ({ bytes, ...file }) => ({
        ...file,
        uri: await files.writeTemporaryFile(crypto.randomUUID(), file.mime, bytes),
      })),
    );
  }

  const adapter: FakeMediaPickerAdapter = {
    chosenFiles: [SAMPLE_PHOTO],
    isKilledBehindCamera: false,
    isCameraAllowed: () => memory.getItem(CAMERA_DENIED_KEY) !== 'true',
    setCameraAllowed: (isAllowed) => memory.setItem(CAMERA_DENIED_KEY, String(!isAllowed)),

    requestCameraPermission: async () => adapter.isCameraAllowed(),
    async takePhoto() {
      const photos = await copyChosenFiles();
      if (!adapter.isKilledBehindCamera) return photos;
      memory.setItem(INTERRUPTED_PHOTOS_KEY, JSON.stringify(photos));
      return new Promise(() => undefined);
    },
    pickPhotos: copyChosenFiles,
    pickFile: copyChosenFiles,
    async getInterruptedPhotos() {
      const photos = JSON.parse(memory.getItem(INTERRUPTED_PHOTOS_KEY) ?? '[]') as PickedFile[];
      memory.removeItem(INTERRUPTED_PHOTOS_KEY);
      return photos;
    },
  };
  return adapter;
}
