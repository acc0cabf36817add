import type { ImageAdapter } from '@/lib/adapters/images';

export function createNativeImageAdapter(): ImageAdapter {
  return {};
}
