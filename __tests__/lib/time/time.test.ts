import { execFileSync } from 'node:child_process';

import { createI18n } from '@/lib/i18n';
import { isOnDate } from '@/lib/shifts/shift';
import { createTimeFormatter } from '@/lib/time/timeFormatter';

const NOW = Date.parse('2027-01-11T09:00:00+11:00');

const createFormatter = (timeZone = 'Australia/Sydney') =>
  createTimeFormatter(timeZone, () => NOW, createI18n().t);

test.each([
  ['Australia/Sydney', '9 am'],
  ['Australia/Adelaide', '8:30 am'],
  ['Australia/Brisbane', '8 am'],
  ['Australia/Darwin', '7:30 am'],
  ['Australia/Perth', '6 am'],
])('a time in %s shows as %s', (timeZone, expectedTime) => {
  expect(createFormatter(timeZone).formatTime(NOW)).toBe(expectedTime);
});

test.each([
  ['2027-04-03', '2027-04-04', '9 h'],
  ['2027-10-02', '2027-10-03', '7 h'],
])('10 pm on %s to 6 am on %s in Sydney lasts %s', (firstDay, secondDay, expectedDuration) => {
  const { getInstant, formatDuration } = createFormatter();

  const durationMs =
    Date.parse(getInstant(secondDay, '06:00')) - Date.parse(getInstant(firstDay, '22:00'));

  expect(formatDuration(durationMs)).toBe(expectedDuration);
});

test('an overnight shift is still on Today after midnight', () => {
  const shift = { startAt: '2027-04-03T22:00:00+11:00', endAt: '2027-04-04T06:00:00+10:00' };

  expect(isOnDate(shift, '2027-04-04', createFormatter())).toBe(true);
});

test('a shift that ends at midnight is not on the next day', () => {
  const shift = { startAt: '2027-01-11T20:00:00+11:00', endAt: '2027-01-12T00:00:00+11:00' };

  expect(isOnDate(shift, '2027-01-12', createFormatter())).toBe(false);
});

test.each([
  ['2027-01-11T23:59:00+11:00', 'Today'],
  ['2027-01-12T00:00:00+11:00', 'Tomorrow'],
  ['2027-01-14T09:00:00+11:00', 'Thursday 14 January'],
  ['2024-03-03T09:00:00+11:00', '3 March 2024'],
])('the day of %s is %s', (instant, expectedDay) => {
  expect(createFormatter().formatDay(instant)).toBe(expectedDay);
});

// A process cannot change its own time zone under Jest.
test.each(['Australia/Perth', 'America/Los_Angeles'])(
  'a date of birth is unchanged on a phone in %s',
  (timeZone) => {
    const script = "require('./lib/time/plainDate.ts').formatDateWithYear('1950-03-01')";

    const output = execFileSync(process.execPath, ['--require', 'tsx/cjs', '--print', script], {
      env: { TZ: timeZone, NODE_ENV: 'test' },
    });

    expect(String(output).trim()).toBe('1 March 1950');
  },
);
