import type { BiometricsAdapter } from '@/lib/adapters/biometrics';

export function createNativeBiometricsAdapter(): BiometricsAdapter {
  return {};
}
