import type { ScreenPrivacyAdapter } from '@/lib/adapters/screenPrivacy';

import type { DeviceMemory } from './memory';

export interface FakeScreenPrivacyAdapter extends ScreenPrivacyAdapter {
  isEnabled: boolean;
}

export function createFakeScreenPrivacyAdapter(_memory: DeviceMemory): FakeScreenPrivacyAdapter {
  const adapter: FakeScreenPrivacyAdapter = {
    isEnabled: false,
    async enable() {
      adapter.isEnabled = true;
    },
  };
  return adapter;
}
