import type { PushService } from '@/lib/adapters/push';

export function createFakePushService(): PushService {
  return {};
}
