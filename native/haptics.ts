import * as Haptics from 'expo-haptics';

import type { HapticKind, HapticsAdapter } from '@/lib/adapters/haptics';

const EFFECTS: Record<HapticKind, () => Promise<void>> = {
  selection: () => Haptics.selectionAsync(),
  success: () => Haptics.notificationAsync(Haptics.NotificationFeedbackType.Success),
  error: () => Haptics.notificationAsync(Haptics.NotificationFeedbackType.Error),
};

export function createNativeHapticsAdapter(): HapticsAdapter {
  // A phone without a vibration motor rejects the call.
  return { play: (kind) => void EFFECTS[kind]().catch(() => undefined) };
}
