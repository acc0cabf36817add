import { ImageManipulator, SaveFormat } from 'expo-image-manipulator';

import type { ImageAdapter } from '@/lib/adapters/images';

export function createNativeImageAdapter(): ImageAdapter {
  return {
    async convertToJpeg(uri, { maxEdgePx, quality }) {
      // Bounds at load time downsample while decoding, so a 200-megapixel photo fits in memory.
      const context = ImageManipulator.manipulate(uri, {
        maxWidth: maxEdgePx,
        maxHeight: maxEdgePx,
      });
      try {
        const image = await context.renderAsync();
        try {
          return (await image.saveAsync({ format: SaveFormat.JPEG, compress: quality })).uri;
        } finally {
          image.release();
        }
      } finally {
        context.release();
      }
    },
  };
}
