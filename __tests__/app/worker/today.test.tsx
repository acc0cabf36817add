import { fireEvent, screen } from '@testing-library/react-native';

import { createFakeDevice } from '@/dev/standIns';
import { createNetworkError } from '@/dev/standIns/network';

import { buildNoteItem } from '../../support/outboxItems';
import { startPhone } from '../../support/phone';
import {
  createTestOrganisation,
  launchApp,
  press,
  renderApp,
  restartApp,
  type TestOrganisation,
} from '../../support/renderApp';
import { interceptUrl } from '../../support/responses';
import { openTabs } from '../../support/signInScreens';

let organisation: TestOrganisation;

beforeEach(async () => {
  organisation = await createTestOrganisation();
});

/** Opens the Sync screen with one note that the server has refused. */
async function openFailedNote(): Promise<void> {
  const phone = await startPhone(organisation);
  const { henry } = organisation.clientIds;
  await phone.services.submit(
    buildNoteItem(organisation, { clientId: henry, shiftId: null, body: 'Lunch with Henry.' }),
  );
  await phone.services.syncEngine.sync();
  await phone.stop();
  await launchApp(organisation, phone.device);
  await openTabs();
  await press('1 not sent');
}

test('Today lists each shift with its client, status and address', async () => {
  await renderApp(organisation);

  expect(
    screen.getByRole('button', { name: /Tom Okafor.*Completed.*3 Hill Road, Tempe/ }),
  ).toBeOnTheScreen();
});

test('choosing another day shows its shifts', async () => {
  await renderApp(organisation);
  const lastCachedDay = screen.getAllByRole('radio').at(-1)!;

  await fireEvent.press(lastCachedDay);

  expect(screen.getByRole('button', { name: /6:30.*Tom Okafor.*Scheduled/ })).toBeOnTheScreen();
});

test('a day without shifts says so', async () => {
  await organisation.executeSql('UPDATE shifts SET worker_id = NULL');

  await renderApp(organisation);

  expect(screen.getByText('No shifts today')).toBeOnTheScreen();
});

test('before the first download, Today does not claim that there are no shifts', async () => {
  const device = createFakeDevice();
  interceptUrl(device, '/sync/pull', () => Promise.reject(createNetworkError()));

  await renderApp(organisation, 'priya.nair', device);

  expect(await screen.findByText('Not downloaded yet')).toBeOnTheScreen();
  expect(screen.queryByText('No shifts today')).toBeNull();
});

test('Today and a shift open from the cache after an offline restart', async () => {
  const device = await renderApp(organisation);
  device.network.setConnected(false);

  await restartApp(organisation, device);
  await press('Open shift');

  expect(await screen.findByText('Margaret Chen')).toBeOnTheScreen();
});

test('Today counts what is pending while offline', async () => {
  const device = await renderApp(organisation);
  device.network.setConnected(false);

  await press('Open shift');
  await press('Clock in');
  await screen.findByRole('button', { name: 'Clock out' });

  expect(screen.getByText(/1 pending, saved on this phone/)).toBeOnTheScreen();
});

test('the Sync screen shows a failed note with its text and reason', async () => {
  await openFailedNote();

  expect(await screen.findByText('Lunch with Henry.')).toBeOnTheScreen();
  expect(screen.getByText(/^You no longer have access/)).toBeOnTheScreen();
});

test('a failed note is sent by Try again once its cause is gone', async () => {
  await openFailedNote();
  await organisation.updateShift(organisation.shiftIds.teammate, {
    worker_id: organisation.userIds['priya.nair'],
  });

  await press('Try again');

  expect(await screen.findByText('Everything is sent')).toBeOnTheScreen();
});

test('a failed note is kept unless its deletion is confirmed', async () => {
  await openFailedNote();

  void press('Delete');
  await press('Keep it');

  expect(await screen.findByText('Lunch with Henry.')).toBeOnTheScreen();
});
