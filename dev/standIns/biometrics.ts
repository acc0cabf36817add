import type { BiometricsAdapter } from '@/lib/adapters/biometrics';

import type { DeviceMemory } from './memory';

export function createFakeBiometricsAdapter(_memory: DeviceMemory): BiometricsAdapter {
  return {};
}
