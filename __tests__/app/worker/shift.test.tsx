import { act, screen } from '@testing-library/react-native';

import type { FakeDevice } from '@/dev/standIns';
import type { LocationScenario } from '@/dev/standIns/location';

import {
  createTestOrganisation,
  enterText,
  press,
  renderApp,
  type TestOrganisation,
} from '../../support/renderApp';
import { expectRows } from '../../support/rows';

let organisation: TestOrganisation;
let device: FakeDevice;

beforeEach(async () => {
  organisation = await createTestOrganisation();
  device = await renderApp(organisation);
});

async function startClockIn(scenario: LocationScenario): Promise<void> {
  device.location.setScenario(scenario);
  await press('Open shift');
  await press('Clock in');
}

const expectClockEvents = (expectedEvents: object[]) =>
  expectRows(
    organisation,
    'SELECT * FROM clock_events WHERE shift_id = :shiftId ORDER BY occurred_at',
    expectedEvents.map((event) => expect.objectContaining(event)),
  );

test('three taps on Clock in store one clock-in', async () => {
  await press('Open shift');
  const button = await screen.findByRole('button', { name: 'Clock in' });

  await Promise.all([1, 2, 3].map(() => button.props.onClick({})));

  await expectClockEvents([{ location_flag: 'ok', distance_m: 120 }]);
});

test('a clock-in 800 m away is stored with its reason', async () => {
  await startClockIn('800 m away');

  await press('We are meeting somewhere else', 'radio');
  await enterText('Details (optional)', 'At the pool');
  await press('Clock in');

  await expectClockEvents([
    { location_flag: 'outside', reason: 'We are meeting somewhere else: At the pool' },
  ]);
});

test('a clock-in away from the site needs a reason', async () => {
  await startClockIn('800 m away');
  await screen.findByText('You are 800 m from Maggie’s home');

  await press('Clock in');

  expect(await screen.findByText('Choose a reason.')).toBeOnTheScreen();
});

test('a denied permission still allows a flagged clock-in', async () => {
  await startClockIn('permission denied');

  await press('I keep location turned off', 'radio');
  await press('Clock in');

  await expectClockEvents([{ location_flag: 'unavailable', lat: null }]);
});

test('checking the location again clocks in once the worker is on site', async () => {
  await startClockIn('old fix');
  await screen.findByText('Your phone only has an old location');
  device.location.setScenario('120 m away');

  await press('Check my location again');

  await expectClockEvents([{ location_flag: 'ok', reason: null }]);
});

test('a location check that ends after the clock-in does not ask for a reason again', async () => {
  await startClockIn('old fix');
  await press('There is no signal here', 'radio');
  device.location.setScenario('no fix');
  await press('Check my location again');
  await press('Clock in');
  await screen.findByRole('button', { name: 'Clock out' });

  await act(() => device.clock.advance(20_000));

  expect(screen.queryByText('Your phone could not find your location')).toBeNull();
});

test('a reason is dropped when a new location check no longer offers it', async () => {
  await startClockIn('800 m away');
  await press('The address is wrong', 'radio');
  device.location.setScenario('old fix');
  await press('Check my location again');
  await screen.findByText('Your phone only has an old location');

  await press('Clock in');

  expect(await screen.findByText('Choose a reason.')).toBeOnTheScreen();
});

test('a clock-in that cannot be saved says so', async () => {
  device.storage.isFull = true;

  await startClockIn('120 m away');

  expect(await screen.findByText(/^Not saved/)).toBeOnTheScreen();
});

test('Clock in is disabled for a shift that starts in 2 hours', async () => {
  await press(/Luca Bianchi/);

  expect(await screen.findByRole('button', { name: 'Clock in' })).toBeDisabled();
  expect(screen.getByText(/^You can clock in from/)).toBeOnTheScreen();
});

test('Get directions opens the maps app', async () => {
  await press('Open shift');

  await press(/Get directions/);

  expect(device.device.openedTargets).toEqual([
    'directions 14 Wattle Street, Marrickville NSW 2204',
  ]);
});

test('the handover can still be read after clocking in', async () => {
  await press('Open shift');

  await press('Clock in');

  await screen.findByRole('button', { name: 'Clock out' });
  expect(screen.getByText(/The back door mat is in the laundry/)).toBeOnTheScreen();
});

test('a note started from the client’s record belongs to the current shift', async () => {
  await press('Open shift');
  await press(/Margaret Chen/);

  await press('Add note');

  expect(await screen.findByRole('button', { name: /^Shift ?Today/ })).toBeOnTheScreen();
});
