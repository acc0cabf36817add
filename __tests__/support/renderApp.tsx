import { fireEvent, render, screen } from '@testing-library/react-native';

import { App } from '@/app/App';
import { createFakeDevice, type FakeDevice } from '@/dev/standIns';
import type { DemoUsername, TestOrganisation } from '@/dev/testing/testOrganisation';

import { startPhone } from './phone';
import { openTabs } from './signInScreens';

export { createTestOrganisation, type TestOrganisation } from '@/dev/testing/testOrganisation';

/** Launches the app on `device`, in whatever state the device is. */
export async function launchApp(organisation: TestOrganisation, device: FakeDevice): Promise<void> {
  await render(<App adapters={device} apiUrl={organisation.apiUrl} />);
}

/** Shows the first tab to a user who is signed in and has synced. */
export async function renderApp(
  organisation: TestOrganisation,
  username: DemoUsername = 'priya.nair',
  device: FakeDevice = createFakeDevice(),
): Promise<FakeDevice> {
  const phone = await startPhone(organisation, username, device);
  await phone.stop();
  await launchApp(organisation, device);
  await openTabs();
  return device;
}

/** Ends the rendered app, and launches it again. */
export async function restartApp(
  organisation: TestOrganisation,
  device: FakeDevice,
): Promise<void> {
  await screen.unmount();
  await launchApp(organisation, device);
  await openTabs();
}

export async function press(name: string | RegExp, role = 'button'): Promise<void> {
  await fireEvent.press(await screen.findByRole(role, { name }));
}

export async function enterText(label: string | RegExp, text: string): Promise<void> {
  await fireEvent.changeText(await screen.findByLabelText(label), text);
}
