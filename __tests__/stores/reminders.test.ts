import { MINUTE_MS } from '@/constants/durations';

import {
  createTestOrganisation,
  startPhone,
  type Phone,
  type TestOrganisation,
} from '../support/phone';

let organisation: TestOrganisation;
let phone: Phone;

beforeEach(async () => {
  organisation = await createTestOrganisation();
  phone = await startPhone(organisation);
});

async function listReminders(shiftId?: string) {
  await phone.services.reminders.updateSchedule();
  return phone.device.reminders
    .listScheduled()
    .filter((reminder) => !shiftId || reminder.shiftId === shiftId);
}

function getShiftTime(shiftId: string, field: 'startAt' | 'endAt') {
  return Date.parse(phone.services.records.getState().records.shifts![shiftId]![field]);
}

function clock(kind: 'clock_in' | 'clock_out') {
  const payload = {
    shiftId: organisation.shiftIds.next,
    kind,
    ...phone.services.serverClock.getEventTime(),
  };
  return phone.services.submit({ entity: 'clock_event', recordId: crypto.randomUUID(), payload });
}

test('a reminder is due 30 minutes before a shift', async () => {
  const shiftId = organisation.shiftIds.later;

  expect(await listReminders(shiftId)).toMatchObject([
    {
      title: 'Your shift starts soon',
      deviceTime: getShiftTime(shiftId, 'startAt') - 30 * MINUTE_MS,
    },
  ]);
});

test('no reminder names a client', async () => {
  const reminders = await listReminders();

  expect(reminders).not.toEqual([]);
  expect(JSON.stringify(reminders)).not.toMatch(/Maggie|Margaret|Luca|Tom|Street/);
});

test('a reminder follows a moved shift', async () => {
  const shiftId = organisation.shiftIds.later;
  const startAt = getShiftTime(shiftId, 'startAt') + 60 * MINUTE_MS;

  await organisation.updateShift(shiftId, { start_at: new Date(startAt).toISOString() });
  await phone.services.syncEngine.sync();

  expect(await listReminders(shiftId)).toMatchObject([{ deviceTime: startAt - 30 * MINUTE_MS }]);
});

test('a cancelled shift loses its reminder', async () => {
  await organisation.updateShift(organisation.shiftIds.later, {
    cancelled_at: new Date().toISOString(),
  });
  await phone.services.syncEngine.sync();

  expect(await listReminders(organisation.shiftIds.later)).toEqual([]);
});

test('an offline clock-in schedules a reminder 15 minutes after the end', async () => {
  const shiftId = organisation.shiftIds.next;
  phone.device.network.setConnected(false);

  await clock('clock_in');

  expect(await listReminders(shiftId)).toMatchObject([
    {
      title: 'You are still clocked in',
      deviceTime: getShiftTime(shiftId, 'endAt') + 15 * MINUTE_MS,
    },
  ]);
});

test('a clock-out cancels that reminder', async () => {
  phone.device.network.setConnected(false);
  await clock('clock_in');

  await clock('clock_out');

  expect(await listReminders(organisation.shiftIds.next)).toEqual([]);
});

test('a phone that runs 2 hours fast is reminded at the true time', async () => {
  const shiftId = organisation.shiftIds.later;
  phone.device.clock.changeDeviceTime(120 * MINUTE_MS);

  await phone.services.syncEngine.sync();

  expect(await listReminders(shiftId)).toMatchObject([
    { deviceTime: getShiftTime(shiftId, 'startAt') + 90 * MINUTE_MS },
  ]);
});

test('turning reminders off cancels all of them', async () => {
  await phone.services.preferences.getState().update({ areRemindersEnabled: false });

  expect(await listReminders()).toEqual([]);
});

test('nothing is scheduled while notifications are not allowed', async () => {
  phone.device.reminders.setPermission(false);

  await phone.restart();

  expect(await listReminders()).toEqual([]);
  expect(phone.services.reminders.status.getState().isPermissionDenied).toBe(true);
});

test('reminders are scheduled once notifications are allowed', async () => {
  phone.device.reminders.setPermission(false);
  await phone.restart();
  await phone.services.reminders.updateSchedule();

  phone.device.reminders.setPermission(true);

  expect(await listReminders()).not.toEqual([]);
});
