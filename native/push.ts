import type { PushService } from '@/lib/adapters/push';

export function createNativePushService(): PushService {
  return {};
}
