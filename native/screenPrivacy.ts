import type { ScreenPrivacyAdapter } from '@/lib/adapters/screenPrivacy';

export function createNativeScreenPrivacyAdapter(): ScreenPrivacyAdapter {
  return {};
}
