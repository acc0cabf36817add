import { findDefaultShift, getClockOutTiming, type Shift } from '@/lib/shifts/shift';

const at = (time: string) => Date.parse(`2027-01-11T${time}Z`);

function buildShift(id: string, start: string, end: string, overrides: Partial<Shift> = {}): Shift {
  return {
    id,
    clientId: 'maggie',
    status: 'scheduled',
    startAt: new Date(at(start)).toISOString(),
    endAt: new Date(at(end)).toISOString(),
    clockInAt: null,
    clockOutAt: null,
    ...overrides,
  } as Shift;
}

const MORNING = buildShift('morning', '09:00', '11:00', {
  clockInAt: '2027-01-11T09:00Z',
  clockOutAt: '2027-01-11T11:00Z',
});

test.each([
  ['10:44:59', 'early'],
  ['10:45:00', 'due'],
  ['12:00:00', 'due'],
  ['12:00:01', 'overdue'],
])('a clock-out at %s from a shift that ends at 11:00 is %s', (time, expectedTiming) => {
  expect(getClockOutTiming(MORNING, at(time))).toBe(expectedTiming);
});

test.each([
  ['14:59:59', 'morning'],
  ['15:00:00', undefined],
])('at %s the default after a shift that ended at 11:00 is %s', (time, expectedId) => {
  expect(findDefaultShift([MORNING], 'maggie', at(time))?.id).toBe(expectedId);
});

test.each([
  ['12:44:59', 'morning'],
  ['12:45:00', 'afternoon'],
])('at %s the default between two shifts is the %s one', (time, expectedId) => {
  const shifts = [MORNING, buildShift('afternoon', '13:00', '15:00')];

  expect(findDefaultShift(shifts, 'maggie', at(time))?.id).toBe(expectedId);
});

test('another client’s shift is never the default', () => {
  expect(findDefaultShift([MORNING], 'tom', at('11:05'))).toBeUndefined();
});
