import { findTimesProblem, resolveWorkedTimes, type KnownTimes } from '@/lib/clockOut/workedTimes';
import { createI18n } from '@/lib/i18n';
import { createTimeFormatter } from '@/lib/time/timeFormatter';

const formatter = createTimeFormatter('Australia/Sydney', Date.now, createI18n().t);
const toIso = (time: string) => new Date(time).toISOString();

function buildShift(startAt: string, endAt: string, overrides = {}): KnownTimes {
  return { startAt, endAt, clockInAt: null, clockOutAt: null, ...overrides };
}

const MORNING = buildShift('2027-01-11T09:00+11:00', '2027-01-11T11:00+11:00');

test('an overnight finish falls on the next day, across the end of daylight saving', () => {
  const shift = buildShift('2027-04-03T22:00+11:00', '2027-04-04T06:00+10:00');

  expect(resolveWorkedTimes(shift, '22:00', '06:00', formatter)).toEqual({
    clockInAt: toIso('2027-04-03T22:00+11:00'),
    clockOutAt: toIso('2027-04-04T06:00+10:00'),
  });
});

test('a start just before midnight falls on the day before a midnight shift', () => {
  const shift = buildShift('2027-01-12T00:00+11:00', '2027-01-12T06:00+11:00');

  expect(resolveWorkedTimes(shift, '23:55', '06:00', formatter).clockInAt).toBe(
    toIso('2027-01-11T23:55+11:00'),
  );
});

test('a clock-out forgotten until the next day is corrected to the day of the shift', () => {
  const shift = { ...MORNING, clockOutAt: '2027-01-12T11:00+11:00' };

  expect(resolveWorkedTimes(shift, '09:00', '11:00', formatter).clockOutAt).toBe(
    toIso('2027-01-11T11:00+11:00'),
  );
});

test('an unchanged clock-in keeps its seconds', () => {
  const shift = { ...MORNING, clockInAt: '2027-01-11T08:58:41+11:00' };

  expect(resolveWorkedTimes(shift, '08:58', '11:00', formatter).clockInAt).toBe(shift.clockInAt);
});

test.each([
  ['09:00', '11:00', null],
  ['09:00', '08:30', 'finishBeforeStart'],
  ['09:00', '11:01', 'finishInFuture'],
  ['11:01', '', 'startInFuture'],
])('at 11:00, the times %s to %s have the problem %s', (start, finish, expected) => {
  const times = resolveWorkedTimes(MORNING, start, finish, formatter);

  expect(findTimesProblem(times, Date.parse(MORNING.endAt))).toBe(expected);
});
