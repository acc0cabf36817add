import { act, screen } from '@testing-library/react-native';

import { HOUR_MS } from '@/constants/durations';

import {
  createTestOrganisation,
  enterText,
  press,
  renderApp,
  restartApp,
  type TestOrganisation,
} from '../../support/renderApp';
import { expectRows } from '../../support/rows';

let organisation: TestOrganisation;

beforeEach(async () => {
  organisation = await createTestOrganisation();
  await organisation.executeSql("UPDATE shifts SET tasks = ARRAY['Laundry'] WHERE id = :id", {
    id: organisation.shiftIds.next,
  });
});

async function clockOut() {
  const device = await renderApp(organisation);
  await press('Open shift');
  await press('Clock in');
  await press('Clock out');
  await press('Yes, clock out');
  await screen.findByText('Was Maggie there?');
  return device;
}

/** Opens the next shift offline, 80 minutes after its end. */
async function openEndedShift({ isClockedIn = false } = {}) {
  const device = await renderApp(organisation);
  await act(() => device.network.setConnected(false));
  await press('Open shift');
  if (isClockedIn) {
    await press('Clock in');
    await screen.findByRole('button', { name: 'Clock out' });
  }
  await act(() => device.clock.advance(3 * HOUR_MS));
  return device;
}

async function sendRosteredTimes() {
  await press('Enter my times');
  await enterText('Reason', 'My phone was flat');
  await press('Send to coordinator');
  await screen.findByText('Was Maggie there?');
}

const expectShiftRows = (columns: string, table: string, expectedRows: object[]) =>
  expectRows(
    organisation,
    `SELECT ${columns} FROM ${table} WHERE shift_id = :shiftId`,
    expectedRows,
  );

test('an early clock-out that is not confirmed leaves the worker clocked in', async () => {
  await renderApp(organisation);
  await press('Open shift');
  await press('Clock in');
  await press('Clock out');

  await press('Stay clocked in');

  expect(await screen.findByRole('button', { name: 'Clock out' })).toBeOnTheScreen();
  await expectShiftRows('kind', 'clock_events', [{ kind: 'clock_in' }]);
});

test('a clock-out after the shift’s end needs no confirmation', async () => {
  await openEndedShift({ isClockedIn: true });

  await press('Clock out');

  expect(await screen.findByText('Was Maggie there?')).toBeOnTheScreen();
});

test('the clock-out is stored before any question is answered', async () => {
  await clockOut();

  await expectShiftRows('count(*)', 'clock_events', [{ count: 2 }]);
});

test('a task that is not done cannot be left without a reason', async () => {
  await clockOut();

  await press('Next');

  expect(await screen.findByText('Tick this task, or say why it was not done.')).toBeOnTheScreen();
});

test('the answers reach the server', async () => {
  await clockOut();

  await enterText('Reason for not doing: Laundry', 'The machine is broken');
  await press('Next');
  await enterText('Kilometres with Maggie', '4.5');
  await press('Next');
  await press('Could not confirm', 'radio');
  await enterText('Why could nobody confirm?', 'She was asleep');
  await press('Finish shift');

  await expectShiftRows('travel_with_client_km::text AS km, reason', 'shift_confirmations', [
    { km: '4.5', reason: 'She was asleep' },
  ]);
  await expectShiftRows('is_done, reason', 'task_outcomes', [
    { is_done: false, reason: 'The machine is broken' },
  ]);
});

test('an unwritten note is pointed out', async () => {
  await clockOut();

  await enterText('Reason for not doing: Laundry', 'No time');
  await press('Next');

  expect(await screen.findByText('This shift has no note yet')).toBeOnTheScreen();
});

test('an unfinished form opens from the questions', async () => {
  await clockOut();
  await enterText('Reason for not doing: Laundry', 'No time');
  await press('Next');
  await screen.findByText('Still to do');

  await press(/^Home safety check/);

  expect(await screen.findByText('Getting in and around')).toBeOnTheScreen();
});

test('leaving answers that could not be saved asks first', async () => {
  const device = await clockOut();
  device.storage.isFull = true;
  await enterText('Reason for not doing: Laundry', 'No time');
  await screen.findByText(/^Draft not saved/);

  await press('Back');

  expect(await screen.findByText('Leave without saving?')).toBeOnTheScreen();
});

test('an absent client is recorded without a confirmation step', async () => {
  await clockOut();

  await press('No, Maggie was not there', 'radio');
  await enterText('What did you do to reach Maggie?', 'Knocked and phoned');
  await press('Next');
  await press('Finish shift');

  await expectShiftRows('outcome', 'shift_confirmations', [{ outcome: 'client_absent' }]);
});

test('typed answers survive a restart', async () => {
  const device = await clockOut();
  await enterText('Reason for not doing: Laundry', 'No time');
  await screen.findByText(/Draft saved/);

  await restartApp(organisation, device);
  await press(/Maggie Chen/);
  await press('Finish this shift');

  expect(await screen.findByDisplayValue('No time')).toBeOnTheScreen();
});

test('answers that cannot be saved stay on the screen with an error', async () => {
  const device = await clockOut();
  await press('No, Maggie was not there', 'radio');
  await enterText('What did you do to reach Maggie?', 'Knocked and phoned');
  await press('Next');
  await enterText('Kilometres to get to Maggie', '7');
  device.storage.isFull = true;

  await press('Finish shift');

  expect(await screen.findByText(/Not saved. Your phone may be full/)).toBeOnTheScreen();
  expect(screen.getByDisplayValue('7')).toBeOnTheScreen();
});

test.each([
  ['in', false],
  ['out', true],
])(
  'times entered offline after a forgotten clock-%s reach the coordinator',
  async (_kind, isClockedIn) => {
    const device = await openEndedShift({ isClockedIn });
    await sendRosteredTimes();

    await act(() => device.network.setConnected(true));

    await expectShiftRows('reason', 'time_correction_requests', [{ reason: 'My phone was flat' }]);
  },
);

test('Today marks a shift whose requested times are in review', async () => {
  await openEndedShift();
  await sendRosteredTimes();

  await press('Back');
  await press('Back');

  const row = await screen.findByRole('button', { name: /Maggie Chen.*Until/ });
  expect(row).toHaveTextContent(/Times in review/);
});
