import type { ImageAdapter } from '@/lib/adapters/images';

import type { DeviceMemory } from './memory';

export function createFakeImageAdapter(_memory: DeviceMemory): ImageAdapter {
  return {};
}
