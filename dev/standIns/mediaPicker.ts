import type { MediaPickerAdapter } from '@/lib/adapters/mediaPicker';

import type { DeviceMemory } from './memory';

export function createFakeMediaPickerAdapter(_memory: DeviceMemory): MediaPickerAdapter {
  return {};
}
