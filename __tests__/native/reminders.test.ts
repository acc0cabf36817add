import * as Notifications from 'expo-notifications';

import { createNativeReminderAdapter } from '@/native/reminders';

jest.mock('expo-notifications', () => ({
  AndroidImportance: { HIGH: 6 },
  PermissionStatus: { UNDETERMINED: 'undetermined' },
  SchedulableTriggerInputTypes: { DATE: 'date' },
  getPermissionsAsync: jest.fn(),
  requestPermissionsAsync: jest.fn(),
  scheduleNotificationAsync: jest.fn(),
  setNotificationChannelAsync: jest.fn(),
}));

const notifications = jest.mocked(Notifications);
const adapter = createNativeReminderAdapter();
const REMINDER = { title: 'Title', body: 'Body', deviceTime: 1_800_000_000_000, shiftId: 'shift' };

const buildPermission = (status: string) =>
  ({ status, granted: status === 'granted' }) as Notifications.NotificationPermissionsStatus;

beforeEach(() => jest.resetAllMocks());

test('permission is requested at first use', async () => {
  notifications.getPermissionsAsync.mockResolvedValue(buildPermission('undetermined'));
  notifications.requestPermissionsAsync.mockResolvedValue(buildPermission('granted'));

  expect(await adapter.requestPermission()).toBe(true);
});

test('a user who denied permission is not asked again', async () => {
  notifications.getPermissionsAsync.mockResolvedValue(buildPermission('denied'));

  expect(await adapter.requestPermission()).toBe(false);
  expect(notifications.requestPermissionsAsync).not.toHaveBeenCalled();
});

test('a reminder is scheduled for its time, with the shift that a tap opens', async () => {
  await adapter.schedule([REMINDER], 'Shift reminders');

  expect(notifications.scheduleNotificationAsync.mock.calls[0]?.[0]).toMatchObject({
    content: { data: { kind: 'shift_reminder', recordId: 'shift' } },
    trigger: { type: 'date', date: REMINDER.deviceTime },
  });
});

test('a scheduling failure reaches the caller', async () => {
  notifications.scheduleNotificationAsync.mockRejectedValue(new Error('Alarm limit reached'));

  await expect(adapter.schedule([REMINDER], 'Shift reminders')).rejects.toThrow('Alarm limit');
});
