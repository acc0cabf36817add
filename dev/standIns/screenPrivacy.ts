import type { ScreenPrivacyAdapter } from '@/lib/adapters/screenPrivacy';

export interface FakeScreenPrivacyAdapter extends ScreenPrivacyAdapter {
  isEnabled: boolean;
}

export function createFakeScreenPrivacyAdapter(): FakeScreenPrivacyAdapter {
  const adapter: FakeScreenPrivacyAdapter = {
    isEnabled: false,
    async enable() {
      adapter.isEnabled = true;
    },
  };
  return adapter;
}
