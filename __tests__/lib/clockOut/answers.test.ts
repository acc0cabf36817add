import {
  buildConfirmation,
  findProblems,
  INITIAL_ANSWERS,
  parseKilometres,
  type Answers,
} from '@/lib/clockOut/answers';
import { listShiftTasks } from '@/lib/clockOut/tasks';

const OPEN_TASKS = listShiftTasks(['Laundry'], []);
const buildAnswers = (overrides: Partial<Answers>): Answers => ({
  ...INITIAL_ANSWERS,
  ...overrides,
});

test.each([
  ['', 0],
  [' 12 ', 12],
  ['12.5', 12.5],
  ['12,5', 12.5],
  ['.5', 0.5],
  ['3.26', 3.3],
  ['2000', 2000],
  ['2000.1', null],
  ['1,200', null],
  ['-3', null],
  ['1e3', null],
])('kilometres typed as "%s" are read as %s', (text, expected) => {
  expect(parseKilometres(text)).toBe(expected);
});

test('a task that is not done needs a reason', () => {
  expect(findProblems('support', INITIAL_ANSWERS, OPEN_TASKS)).toEqual(['taskReasons']);
});

test('an absent client needs details instead of task reasons', () => {
  const answers = buildAnswers({ outcome: 'client_absent' });

  expect(findProblems('support', answers, OPEN_TASKS)).toEqual(['absenceDetails']);
});

test('a representative who signs must give a name', () => {
  const answers = buildAnswers({ confirmerRole: 'representative', signature: 'M1 1L2 2' });

  expect(findProblems('confirmation', answers, [])).toEqual(['confirmerName']);
});

test('a client who signs is named from their record', () => {
  const answers = buildAnswers({ signature: 'M1 1L2 2', confirmerName: 'Typed earlier' });

  expect(buildConfirmation(answers, 'Margaret Chen').confirmerName).toBe('Margaret Chen');
});

test('a signature is not sent once the worker says that nobody confirmed', () => {
  const answers = buildAnswers({
    method: 'not_confirmed',
    unconfirmedReason: 'Asleep',
    signature: 'M1 1L2 2',
  });

  expect(buildConfirmation(answers, 'Margaret Chen')).not.toHaveProperty('signature');
});

test('travel with an absent client is zero', () => {
  const answers = buildAnswers({ outcome: 'client_absent', travelWithClientKm: '9' });

  expect(buildConfirmation(answers, 'Margaret Chen').travelWithClientKm).toBe(0);
});
