import type { ReminderAdapter } from '@/lib/adapters/reminders';

export function createNativeReminderAdapter(): ReminderAdapter {
  return {};
}
