import type { ReminderAdapter } from '@/lib/adapters/reminders';

import type { DeviceMemory } from './memory';

export function createFakeReminderAdapter(_memory: DeviceMemory): ReminderAdapter {
  return {};
}
