import type { ImageAdapter } from '@/lib/adapters/images';
import { detectFileType, JPEG } from '@/lib/media/fileTypes';

import { createFakeFileAdapter } from './files';
import type { DeviceMemory } from './memory';

/** Copies a JPEG and refuses anything else. The browser preview converts for real. */
export function createFakeImageAdapter(memory: DeviceMemory): ImageAdapter {
  const files = createFakeFileAdapter(memory);
  return {
    async convertToJpeg(uri) {
      const bytes = await files.readTemporaryFile(uri);
      if (detectFileType(bytes) !== JPEG) throw new Error(`Image cannot be decoded: uri=${uri}`);
      return files.writeTemporaryFile(`${crypto.randomUUID()}.jpg`, JPEG.mime, bytes);
    },
  };
}
