import { act, screen, waitFor } from '@testing-library/react-native';

import {
  createTestOrganisation,
  enterText,
  press,
  renderApp,
  type TestOrganisation,
} from '../../support/renderApp';
import { expectRows } from '../../support/rows';

let organisation: TestOrganisation;

beforeEach(async () => {
  organisation = await createTestOrganisation();
});

async function openTeamTab() {
  const device = await renderApp(organisation, 'dana.wright');
  await press(/^Team/, 'tab');
  await screen.findByRole('button', { name: /No clock-in/ });
  return device;
}

test('a missed shift is listed above a newer location problem', async () => {
  await openTeamTab();

  const [firstRow] = screen.getAllByRole('button', { name: /No clock-in|800 m from site/ });

  expect(firstRow).toHaveTextContent(/No clock-in/);
});

test('a missed shift offers a call to its worker', async () => {
  const device = await openTeamTab();

  await press('Call Sam');

  expect(device.device.openedTargets).toEqual(['call +61491570157']);
});

test('several reviews are accepted at once', async () => {
  await openTeamTab();

  await press('Accept several');
  await press(/No clock-in/, 'checkbox');
  await press(/Clock-in 800 m from site/, 'checkbox');
  await press('Accept 2 shifts');

  await expectRows(organisation, "SELECT reasons FROM shift_reviews WHERE status = 'open'", [
    { reasons: ['time_correction'] },
  ]);
});

test('corrected times are shown beside the original clock-out', async () => {
  await openTeamTab();

  await press(/Asks to fix times/);
  await press('Correct times');
  await enterText('Finished, Minute', '15');
  await enterText('Reason', 'Agreed by phone');
  await press('Save times');

  expect(await screen.findByText('Dana set 6:30 pm to 8:15 pm (1 h 45 min)')).toBeOnTheScreen();
  expect(screen.getByText(/9:35 pm/)).toBeOnTheScreen();
});

test('accepting offline says that it needs a connection', async () => {
  const device = await openTeamTab();
  await press(/Clock-in 800 m from site/);
  await screen.findByRole('button', { name: 'Accept' });
  await act(() => device.network.setConnected(false));

  await press('Accept');

  expect(await screen.findByText(/This needs the internet/)).toBeOnTheScreen();
});

test('a missing site is set from a clock-in', async () => {
  await organisation.executeSql(
    "UPDATE clients SET site_lat = NULL, site_lng = NULL WHERE external_id = 'tom'",
  );
  await openTeamTab();

  await press(/Clock-in 800 m from site/);
  await press('Use this clock-in’s location');
  await press('Yes, set the location');

  await expectRows(organisation, "SELECT site_lat FROM clients WHERE external_id = 'tom'", [
    { site_lat: -33.916 },
  ]);
});

test('the Late count lists only late shifts', async () => {
  const startAt = new Date(Date.now() - 20 * 60_000).toISOString();
  await organisation.updateShift(organisation.shiftIds.teammate, { start_at: startAt });
  await openTeamTab();

  await press('Shifts', 'radio');
  await press('Late, 1', 'checkbox');

  await waitFor(() =>
    expect(screen.getAllByRole('button', { name: / (am|pm) · / })).toHaveLength(1),
  );
  expect(screen.getByRole('button', { name: /Sam Taylor.*Henry Chen/ })).toBeOnTheScreen();
});

test('a review quotes the worker’s reason beside the problem', async () => {
  await openTeamTab();

  await press(/Asks to fix times/);

  expect(await screen.findByText('“I forgot to clock out until I got home.”')).toBeOnTheScreen();
});

test('a team shift shows its own notes', async () => {
  await openTeamTab();
  await press('Shifts', 'radio');

  await press(/Priya Nair.*Thomas Okafor/);

  expect(await screen.findAllByRole('button', { name: /^Progress note/ })).toHaveLength(1);
});

test('a review leads to the recent notes of a client who is not on the coordinator’s roster', async () => {
  await openTeamTab();
  await press(/Asks to fix times/);
  await screen.findByRole('button', { name: 'Accept' });

  await press(/Thomas Okafor/);
  await press('Notes', 'radio');

  expect(await screen.findAllByRole('button', { name: /^Progress note/ })).toHaveLength(3);
});
