import { buildTaskOutcome, listShiftTasks } from '@/lib/clockOut/tasks';

const NINE = '2027-01-11T09:00:00.000Z';
const TEN = '2027-01-11T10:00:00.000Z';

const buildOutcome = (task: string, overrides = {}) => ({
  shiftId: 'shift',
  task,
  isDone: true,
  recordedAt: NINE,
  ...overrides,
});
const listTicks = (...inputs: Parameters<typeof listShiftTasks>) =>
  listShiftTasks(...inputs).map(({ task, isDone }) => [task, isDone]);

test('the latest outcome of a task applies', () => {
  const outcomes = [
    buildOutcome('Laundry', { isDone: false, recordedAt: TEN }),
    buildOutcome('Laundry'),
  ];

  expect(listTicks(['Laundry'], outcomes)).toEqual([['Laundry', false]]);
});

test('a tick follows its task when the roster adds one before it', () => {
  expect(listTicks(['Lunch', 'Laundry'], [buildOutcome('Laundry')])).toEqual([
    ['Lunch', false],
    ['Laundry', true],
  ]);
});

test('tasks with the same text are ticked separately', () => {
  const outcomes = [buildOutcome('Medication', { occurrence: 1 })];

  expect(listTicks(['Medication', 'Medication'], outcomes)).toEqual([
    ['Medication', false],
    ['Medication', true],
  ]);
});

test('a done task stays listed after the roster drops it', () => {
  expect(listTicks([], [buildOutcome('Laundry')])).toEqual([['Laundry', true]]);
});

test('a new outcome applies although the clock has moved backwards', () => {
  const tick = buildOutcome('Laundry', { recordedAt: TEN });
  const [task] = listShiftTasks(['Laundry'], [tick]);

  const untick = buildTaskOutcome('shift', task!, { isDone: false }, Date.parse(NINE));

  expect(listTicks(['Laundry'], [untick, tick])).toEqual([['Laundry', false]]);
});
