import * as Notifications from 'expo-notifications';

import { createNativePushService } from '@/native/push';
import { createNativeReminderAdapter } from '@/native/reminders';

jest.mock('expo-notifications', () => ({
  AndroidImportance: { HIGH: 6 },
  SchedulableTriggerInputTypes: { DATE: 'date' },
  setNotificationHandler: jest.fn(),
  setNotificationChannelAsync: jest.fn(),
  getPermissionsAsync: jest.fn(),
  requestPermissionsAsync: jest.fn(),
  scheduleNotificationAsync: jest.fn(),
  cancelAllScheduledNotificationsAsync: jest.fn(),
  addNotificationReceivedListener: jest.fn(),
  addNotificationResponseReceivedListener: jest.fn(),
  getLastNotificationResponse: jest.fn(),
  clearLastNotificationResponse: jest.fn(),
}));

const library = jest.mocked(Notifications);
const TARGET = { kind: 'message', recordId: 'conversation' };
const NOTIFICATION = { id: 'shown', title: 'New message', body: 'Open it.', target: TARGET };

function setPermission(granted: boolean, canAskAgain: boolean): void {
  library.getPermissionsAsync.mockResolvedValue({ granted, canAskAgain } as never);
}

function setLastTap(data: unknown): void {
  const response = { notification: { request: { content: { data } } } };
  library.getLastNotificationResponse.mockReturnValue(response as never);
}

beforeEach(jest.resetAllMocks);

describe('the push service', () => {
  test.each([
    { granted: false, canAskAgain: true, expectedCount: 1 },
    { granted: false, canAskAgain: false, expectedCount: 0 },
    { granted: true, canAskAgain: true, expectedCount: 0 },
  ])('registering asks for permission as needed: %j', async (state) => {
    setPermission(state.granted, state.canAskAgain);

    await createNativePushService().register('user');

    expect(library.requestPermissionsAsync).toHaveBeenCalledTimes(state.expectedCount);
  });

  test('a refused permission is reported', async () => {
    setPermission(false, false);

    expect(await createNativePushService().getPermission()).toBe('denied');
  });

  test('a shown notification carries its target', async () => {
    await createNativePushService().show(NOTIFICATION);

    expect(library.scheduleNotificationAsync.mock.calls[0]?.[0].content.data).toEqual(TARGET);
  });

  test('a failure to show reaches the caller', async () => {
    library.scheduleNotificationAsync.mockRejectedValue(new Error('Notifications are off'));

    await expect(createNativePushService().show(NOTIFICATION)).rejects.toThrow('are off');
  });

  test('the app’s own notifications are not reported as received', async () => {
    const push = createNativePushService();
    const listener = jest.fn();
    push.onReceive(listener);
    await push.show(NOTIFICATION);

    for (const identifier of ['shown', 'remote']) {
      library.addNotificationReceivedListener.mock.calls[0]?.[0]({
        request: { identifier },
      } as never);
    }

    expect(listener).toHaveBeenCalledTimes(1);
  });

  test('the tap that launched the app is reported and then cleared', () => {
    setLastTap(TARGET);
    const listener = jest.fn();

    createNativePushService().onOpen(listener);

    expect(listener).toHaveBeenCalledWith(TARGET);
    expect(library.clearLastNotificationResponse).toHaveBeenCalled();
  });

  test('a tap without a target is ignored', () => {
    setLastTap({});
    const listener = jest.fn();

    createNativePushService().onOpen(listener);

    expect(listener).not.toHaveBeenCalled();
  });
});

describe('reminders', () => {
  const REMINDER = {
    title: 'Title',
    body: 'Body',
    deviceTime: 1_800_000_000_000,
    shiftId: 'shift',
  };
  const adapter = createNativeReminderAdapter();

  test.each([true, false])('a permission with granted=%s is reported', async (granted) => {
    setPermission(granted, true);

    expect(await adapter.hasPermission()).toBe(granted);
  });

  test('no dialog is shown, because reminders are planned during passcode setup too', async () => {
    setPermission(false, true);

    await adapter.hasPermission();

    expect(library.requestPermissionsAsync).not.toHaveBeenCalled();
  });

  test('cancelling removes every scheduled notification', async () => {
    await adapter.cancelAll();

    expect(library.cancelAllScheduledNotificationsAsync).toHaveBeenCalled();
  });

  test('a reminder is scheduled for its time, with the shift that a tap opens', async () => {
    await adapter.schedule([REMINDER], 'Shift reminders');

    expect(library.scheduleNotificationAsync.mock.calls[0]?.[0]).toMatchObject({
      content: { data: { kind: 'shift_reminder', recordId: 'shift' } },
      trigger: { type: 'date', date: REMINDER.deviceTime },
    });
  });

  test('a scheduling failure reaches the caller', async () => {
    library.scheduleNotificationAsync.mockRejectedValue(new Error('Alarm limit reached'));

    await expect(adapter.schedule([REMINDER], 'Shift reminders')).rejects.toThrow('Alarm limit');
  });
});
