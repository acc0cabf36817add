import { getCountdown } from '@/lib/incidents/countdown';

const DUE_AT = '2027-01-12T06:05:00+11:00';

test.each([
  ['2027-01-11T08:51:00+11:00', { count: 21, unit: 'hours', isOverdue: false }],
  ['2027-01-12T05:05:01+11:00', { count: 59, unit: 'minutes', isOverdue: false }],
  ['2027-01-10T06:06:00+11:00', { count: 47, unit: 'hours', isOverdue: false }],
  ['2027-01-08T12:00:00+11:00', { count: 3, unit: 'days', isOverdue: false }],
  ['2027-01-12T08:30:00+11:00', { count: 2, unit: 'hours', isOverdue: true }],
])('the countdown at %s rounds down to its largest unit', (now, expectedCountdown) => {
  expect(getCountdown(DUE_AT, Date.parse(now))).toEqual(expectedCountdown);
});
