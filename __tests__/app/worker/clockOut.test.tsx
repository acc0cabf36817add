import { act, screen, waitFor } from '@testing-library/react-native';

import {
  createTestOrganisation,
  enterText,
  press,
  renderApp,
  restartApp,
  type TestOrganisation,
} from '../../support/renderApp';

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
  await screen.findByText('Was Maggie there?');
  return device;
}

async function expectRows(columns: string, table: string, expected: object[]) {
  const sql = `SELECT ${columns} FROM ${table} WHERE shift_id = :id`;
  await waitFor(async () =>
    expect(await organisation.executeSql(sql, { id: organisation.shiftIds.next })).toEqual(
      expected,
    ),
  );
}

test('the clock-out is stored before any question is answered', async () => {
  await clockOut();

  await expectRows('count(*)', 'clock_events', [{ count: 2 }]);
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

  await expectRows('travel_with_client_km::text AS km, reason', 'shift_confirmations', [
    { km: '4.5', reason: 'She was asleep' },
  ]);
  await expectRows('is_done, reason', 'task_outcomes', [
    { is_done: false, reason: 'The machine is broken' },
  ]);
});

test('an unwritten note is pointed out', async () => {
  await clockOut();

  await enterText('Reason for not doing: Laundry', 'No time');
  await press('Next');

  expect(await screen.findByText('You have not sent a note for this shift.')).toBeOnTheScreen();
});

test('an absent client is recorded without a confirmation step', async () => {
  await clockOut();

  await press('No, Maggie was not there', 'radio');
  await enterText('What did you do to reach Maggie?', 'Knocked and phoned');
  await press('Next');
  await press('Finish shift');

  await expectRows('outcome', 'shift_confirmations', [{ outcome: 'client_absent' }]);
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

test('a worker who forgot to clock can send times offline and answer the questions', async () => {
  const device = await renderApp(organisation);
  await press('Open shift');
  await act(() => {
    device.network.setConnected(false);
    device.clock.advance(3 * 60 * 60_000);
  });

  await press(/Fix my times/);
  await enterText('Reason', 'My phone was flat');
  await press('Send to coordinator');

  expect(await screen.findByText('Was Maggie there?')).toBeOnTheScreen();
  await act(() => device.network.setConnected(true));
  await expectRows('pending_reasons', 'shift_reviews', [{ pending_reasons: ['time_correction'] }]);
});

test('Today marks a shift whose requested times are in review', async () => {
  const device = await renderApp(organisation);
  await press('Open shift');
  await act(() => {
    device.network.setConnected(false);
    device.clock.advance(3 * 60 * 60_000);
  });
  await press(/Fix my times/);
  await enterText('Reason', 'My phone was flat');
  await press('Send to coordinator');
  await screen.findByText('Was Maggie there?');

  await press('Back');
  await press('Back');

  const row = await screen.findByRole('button', { name: /Maggie Chen.*Until/ });
  expect(row).toHaveTextContent(/Times in review/);
});
