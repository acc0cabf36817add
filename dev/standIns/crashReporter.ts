import type { CrashReporter } from '@/lib/adapters/crashReporter';

import type { DeviceMemory } from './memory';

export function createFakeCrashReporter(_memory: DeviceMemory): CrashReporter {
  return {};
}
