import type { HapticsAdapter } from '@/lib/adapters/haptics';

export function createFakeHapticsAdapter(): HapticsAdapter {
  return { play: () => undefined };
}
