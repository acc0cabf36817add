import { screen } from '@testing-library/react-native';

import { createFakeDevice, type FakeDevice } from '@/dev/standIns';

import {
  createTestOrganisation,
  enterText,
  launchApp,
  press,
  type TestOrganisation,
} from '../support/renderApp';
import { openTabs } from '../support/signInScreens';
import { waitUntil } from '../support/waitUntil';

let organisation: TestOrganisation;
let device: FakeDevice;

beforeEach(async () => {
  organisation = await createTestOrganisation();
  device = createFakeDevice();
  const { orgCode, username, password } = organisation.getCredentials('priya.nair');
  await launchApp(organisation, device);
  await enterText('Organisation code', orgCode);
  await enterText('Username', username);
  await enterText('Password', password);
  await press('Sign in');
  await screen.findByText('Choose a passcode');
});

test('permission is not requested during passcode setup, even once the roster has come', async () => {
  await waitUntil(() => device.reminders.listScheduled().length > 0);

  expect(device.push.registrations).toEqual([]);
});

test('permission is requested once the app is open', async () => {
  await openTabs();

  await waitUntil(() => device.push.registrations.length > 0);
  expect(device.push.registrations).toEqual([organisation.userIds['priya.nair']]);
});
