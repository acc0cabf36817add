import { canRequestChange, getProposedTimes, isShortNotice } from '@/lib/portal/changeRequests';
import {
  getVisitState,
  isWorkerLate,
  listPastVisits,
  listUpcomingVisits,
  splitUpcomingVisits,
  type Visit,
} from '@/lib/portal/visits';
import noticeCases from '@/test-cases/change-request-notice.json';

function buildVisit(overrides: Partial<Visit> = {}): Visit {
  return {
    id: 'visit',
    clientId: 'client',
    workerId: 'worker',
    startAt: '2027-01-11T09:00:00+11:00',
    endAt: '2027-01-11T11:30:00+11:00',
    tasks: [],
    address: null,
    status: 'scheduled',
    clockInAt: null,
    clockOutAt: null,
    ...overrides,
  };
}

test.each(noticeCases)('notice rule: $name', ({ status, startAt, now, isAllowed }) => {
  const visit = buildVisit({ status: status as Visit['status'], startAt });

  expect(canRequestChange(visit, Date.parse(now))).toBe(isAllowed);
});

test.each([
  ['2027-01-04T09:00:00+11:00', false],
  ['2027-01-04T09:00:01+11:00', true],
])('with 7 days of notice required, cancelling at %s is short notice: %s', (now, expected) => {
  expect(isShortNotice(buildVisit(), 7, Date.parse(now))).toBe(expected);
});

test('a proposed time keeps the length of the visit', () => {
  const { proposedEnd } = getProposedTimes(buildVisit(), '2027-01-12T03:00:00.000Z');

  expect(proposedEnd).toBe('2027-01-12T05:30:00.000Z');
});

test('a scheduled visit past its start has not started', () => {
  expect(getVisitState(buildVisit(), Date.parse('2027-01-11T09:05:00+11:00'))).toBe('notStarted');
});

test.each([
  ['scheduled', '11:29', 1],
  ['scheduled', '11:30', 0],
  ['completed', '11:00', 0],
  ['in_progress', '12:00', 1],
  ['in_progress', '15:30', 0],
] as const)('a %s visit that ends at 11:30 gives, at %s, %i upcoming', (status, time, count) => {
  const now = Date.parse(`2027-01-11T${time}:00+11:00`);

  expect(listUpcomingVisits([buildVisit({ status })], now)).toHaveLength(count);
});

test('a past visit that is both cached and downloaded appears once, as cached', () => {
  const cachedVisit = buildVisit({ status: 'completed' });

  const visits = listPastVisits([cachedVisit], [buildVisit()], Date.parse('2027-02-01'));

  expect(visits).toEqual([cachedVisit]);
});

test.each([
  ['scheduled', '09:09', false],
  ['scheduled', '09:10', true],
  ['missed', '11:29', true],
  ['missed', '11:30', false],
  ['in_progress', '09:30', false],
  ['cancelled', '09:30', false],
] as const)(
  'the worker of a %s visit from 9:00 to 11:30 is late at %s: %s',
  (status, time, expected) => {
    const now = Date.parse(`2027-01-11T${time}:00+11:00`);

    expect(isWorkerLate(buildVisit({ status }), now)).toBe(expected);
  },
);

test('a visit that is cancelled before the next one is listed apart from later visits', () => {
  const [cancelled, next, later] = (['cancelled', 'scheduled', 'cancelled'] as const).map(
    (status, index) => buildVisit({ status, startAt: `2027-01-11T0${index + 7}:00:00+11:00` }),
  ) as [Visit, Visit, Visit];

  const schedule = splitUpcomingVisits([later, next, cancelled], Date.parse('2027-01-10'));

  expect(schedule).toEqual({ next, cancelled: [cancelled], later: [later] });
});
