import type { ScreenPrivacyAdapter } from '@/lib/adapters/screenPrivacy';

import type { DeviceMemory } from './memory';

export function createFakeScreenPrivacyAdapter(_memory: DeviceMemory): ScreenPrivacyAdapter {
  return {};
}
