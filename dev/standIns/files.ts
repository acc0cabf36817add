import type { FileAdapter } from '@/lib/adapters/files';

import type { DeviceMemory } from './memory';

export function createFakeFileAdapter(_memory: DeviceMemory): FileAdapter {
  return {};
}
