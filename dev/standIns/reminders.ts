import type { Reminder, ReminderAdapter } from '@/lib/adapters/reminders';

import type { DeviceMemory } from './memory';

const SCHEDULE_KEY = 'reminders:schedule';
const DENIAL_KEY = 'reminders:isDenied';

export interface FakeReminderAdapter extends ReminderAdapter {
  listScheduled(): Reminder[];
  setPermission(isGranted: boolean): void;
}

export function createFakeReminderAdapter(memory: DeviceMemory): FakeReminderAdapter {
  const listScheduled = (): Reminder[] =>
    JSON.parse(memory.getItem(SCHEDULE_KEY) ?? '[]') as Reminder[];
  return {
    listScheduled,
    setPermission: (isGranted) => memory.setItem(DENIAL_KEY, String(!isGranted)),
    hasPermission: async () => memory.getItem(DENIAL_KEY) !== 'true',
    schedule: async (reminders) =>
      memory.setItem(SCHEDULE_KEY, JSON.stringify([...listScheduled(), ...reminders])),
    cancelAll: async () => memory.removeItem(SCHEDULE_KEY),
  };
}
