import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { AccessibilityInfo, DeviceEventEmitter, Platform } from 'react-native';

import { createFakeDevice, type FakeDevice } from '@/dev/standIns';

import { buildNoteItem } from '../../support/outboxItems';
import { startPhone } from '../../support/phone';
import {
  createTestOrganisation,
  enterText,
  launchApp,
  press,
  renderApp,
  restartApp,
  type TestOrganisation,
} from '../../support/renderApp';
import { holdResponse } from '../../support/responses';
import { choosePasscode, enterPasscode, openTabs } from '../../support/signInScreens';
import { waitUntil } from '../../support/waitUntil';

let organisation: TestOrganisation;

beforeEach(async () => {
  organisation = await createTestOrganisation();
});

async function enterCredentials(device: FakeDevice): Promise<void> {
  const { orgCode, username, password } = organisation.getCredentials('priya.nair');
  await launchApp(organisation, device);
  await enterText('Organisation code', orgCode);
  await enterText('Username', username);
  await enterText('Password', password);
}

async function signInOnFreshInstall(device: FakeDevice = createFakeDevice()): Promise<void> {
  await enterCredentials(device);
  await press('Sign in');
}

async function openProfile(device?: FakeDevice): Promise<FakeDevice> {
  const renderedDevice = await renderApp(organisation, 'priya.nair', device);
  await press('Profile', 'tab');
  return renderedDevice;
}

async function relaunch(device: FakeDevice): Promise<void> {
  await screen.unmount();
  await launchApp(organisation, device);
}

describe('the sign-in form', () => {
  test('has a screen reader say each of its errors', async () => {
    const errors = [
      'Enter the organisation code from your provider.',
      'Enter your username.',
      'Enter your password.',
    ];
    const announce = jest.mocked(AccessibilityInfo.announceForAccessibilityWithOptions);
    await launchApp(organisation, createFakeDevice());
    announce.mockClear();

    await press('Sign in');

    // TalkBack reads a live region by itself, and VoiceOver has to be asked.
    for (const name of errors) {
      expect(await screen.findByRole('alert', { name })).toHaveProp('aria-live', 'polite');
    }
    const expectedCalls =
      Platform.OS === 'ios' ? errors.map((text) => [text, { queue: true }]) : [];
    await waitFor(() => expect(announce.mock.calls).toEqual(expectedCalls));
  });

  // Jest's window reports a font scale of 2.
  test('with large text, removes a refusal when the keyboard returns', async () => {
    await enterCredentials(createFakeDevice());
    await enterText('Password', 'not the password');
    await press('Sign in');
    await screen.findByText(/is not right/);

    await waitFor(() => {
      DeviceEventEmitter.emit('keyboardDidShow', { endCoordinates: { screenY: 500 } });
      expect(screen.queryByText(/is not right/)).toBeNull();
    });
  });

  test('signs in once when the keyboard and the button both submit it', async () => {
    const device = createFakeDevice();
    await enterCredentials(device);
    const response = holdResponse(device, '/auth/login');

    await fireEvent(screen.getByLabelText('Password'), 'submitEditing');
    await response.answered;
    await press('Sign in');
    response.release();

    await screen.findByText('Choose a passcode');
    expect(await organisation.executeSql('SELECT id FROM auth_sessions')).toHaveLength(1);
  });
});

describe('choosing a passcode', () => {
  test('refuses one that is easy to guess', async () => {
    await signInOnFreshInstall();

    await enterPasscode('123456');

    expect(await screen.findByText(/too easy to guess/)).toBeOnTheScreen();
  });

  test('starts again when the two entries differ', async () => {
    await signInOnFreshInstall();

    await enterPasscode('482916');
    await enterPasscode('482917');

    expect(await screen.findByText(/did not match/)).toBeOnTheScreen();
  });

  test('is followed by an offer of biometrics, which then unlock at launch', async () => {
    const device = createFakeDevice();
    device.biometrics.setScenario('success');
    await signInOnFreshInstall(device);
    await choosePasscode();
    await press('Use Face ID');
    await screen.findByRole('tab', { name: 'Profile' });

    await relaunch(device);

    expect(await screen.findByRole('tab', { name: 'Profile' })).toBeOnTheScreen();
  });
});

describe('the lock', () => {
  test('"Forgot passcode" leads to sign-in, with the organisation code filled in', async () => {
    await relaunch(await renderApp(organisation));

    await press('Forgot passcode');
    await press('Sign in with password');

    await screen.findByText(/Sign in to choose a new passcode/);
    expect(screen.getByLabelText('Organisation code')).toHaveDisplayValue(organisation.code);
  });

  test('a draft is back after the app is killed behind the camera', async () => {
    const device = await renderApp(organisation);
    device.mediaPicker.isKilledBehindCamera = true;
    await press('Open shift');
    await press('Clock in');
    await press('Note');
    await enterText('How did it go with Maggie?', 'Maggie chose two books');
    await press('Add a photo or file');
    await press(/Take a photo/);
    await waitUntil(() => device.files.listTemporaryUris().length === 1);
    // A killed app runs no cleanup.
    jest.spyOn(device.files, 'deleteAllTemporaryFiles').mockResolvedValueOnce();

    await restartApp(organisation, device);
    await press(/Progress note/);

    expect(await screen.findByDisplayValue('Maggie chose two books')).toBeOnTheScreen();
    expect(await screen.findByRole('button', { name: 'Remove photo 1' })).toBeOnTheScreen();
  });

  test('an unreadable keychain offers sign-in', async () => {
    const device = createFakeDevice();
    device.secureStorage.isPhoneLocked = true;
    await launchApp(organisation, device);

    await press('Sign in with password');

    expect(await screen.findByLabelText('Organisation code')).toBeOnTheScreen();
  });

  test('the app switcher shows no content', async () => {
    const device = await openProfile();
    await screen.findByText('Priya Nair');

    device.appState.setState('inactive');

    await waitFor(() => expect(screen.queryByText('Priya Nair')).toBeNull());
    expect(device.screenPrivacy.isEnabled).toBe(true);
  });

  test('explains records that are hidden after 14 days offline', async () => {
    const device = await openProfile();
    device.network.setConnected(false);

    device.clock.advance(15 * 24 * 3_600_000);

    expect(await screen.findByText('Connect to see your records')).toBeOnTheScreen();
    expect(screen.queryByText('Priya Nair')).toBeNull();
  });
});

describe('Profile', () => {
  test('a changed passcode unlocks at the next launch', async () => {
    const device = await openProfile();
    await press('Change passcode');
    await enterPasscode();
    await screen.findByText('Choose a new passcode');
    await choosePasscode('739105');
    await screen.findByRole('tab', { name: 'Profile' });

    await relaunch(device);
    await enterPasscode('739105');

    expect(await screen.findByRole('tab', { name: 'Profile' })).toBeOnTheScreen();
  });

  test('a wrong current passcode uses an attempt', async () => {
    await openProfile();
    await press('Change passcode');

    await enterPasscode('000000');

    expect(await screen.findByText('Wrong passcode. Four tries left.')).toBeOnTheScreen();
  });

  test('an invalid phone number is explained beside its field, and can be corrected', async () => {
    await openProfile();
    await press(/^Account phone and email/);
    await enterText('Phone', '5550 1234');
    await press('Save');
    await screen.findByText(/A landline needs its area code/);

    await enterText('Phone', '02 5550 1234');
    await press('Save');

    expect(await screen.findByRole('button', { name: /\(02\) 5550 1234/ })).toBeOnTheScreen();
  });

  test('a changed password signs out the other device', async () => {
    const { session } = (await startPhone(organisation)).app;
    await openProfile();
    await press('Change password');
    await enterText('Current password', organisation.getCredentials('priya.nair').password);
    await enterText('New password', 'lantern orchard pebble');

    await press('Save');

    await waitFor(() => expect(session.getState().session.status).toBe('signedOut'));
  });

  test('another device can be signed out', async () => {
    await startPhone(organisation);
    await openProfile();
    await press('Signed-in devices');

    await press(/^Sign out ./);
    await press('Sign out that device');

    expect(await screen.findByText('You are not signed in anywhere else.')).toBeOnTheScreen();
  });

  test('a deletion request shows as requested', async () => {
    await openProfile();
    await press('Request data deletion');
    await screen.findByText(/usually for 7 years/);

    await press('Request data deletion');
    await press('Send request');

    expect(await screen.findByText(/^Requested: Today/)).toBeOnTheScreen();
  });
});

describe('signing out', () => {
  test('first shows the username that signing in again will need', async () => {
    await openProfile();

    await press('Sign out');

    expect(await screen.findByText('priya.nair')).toBeOnTheScreen();
  });

  test('once confirmed, leaves an empty sign-in form', async () => {
    await openProfile();

    await press('Sign out');
    await press('Sign out now');

    expect(await screen.findByLabelText('Organisation code')).toHaveDisplayValue('');
  });

  async function startSignOutWithUnsentWork(): Promise<FakeDevice> {
    const { device, services, stop } = await startPhone(organisation);
    device.network.setConnected(false);
    await services.submit(buildNoteItem(organisation));
    await services.drafts
      .getState()
      .save({ id: 'a', kind: 'test', updatedAt: services.serverClock.getIsoNow(), data: {} });
    await stop();
    await launchApp(organisation, device);
    await openTabs();
    await press('Profile', 'tab');
    await press('Sign out');
    return device;
  }

  test('leads to the list of unsent work', async () => {
    await startSignOutWithUnsentWork();

    await press('See what is not sent');

    expect(await screen.findByText(/^Progress note/)).toBeOnTheScreen();
  });

  test('counts unsent records and drafts, and recounts after a sync', async () => {
    const device = await startSignOutWithUnsentWork();
    await screen.findByText('2 items have not been sent');
    await press('Send now');
    device.network.setConnected(true);

    expect(await screen.findByText('1 item has not been sent')).toBeOnTheScreen();
  });
});

test('a screen that crashes is reported, and offers a way back', async () => {
  const consoleError = jest.spyOn(console, 'error').mockImplementation();
  const device = await renderApp(organisation);
  Object.defineProperty(device.device, 'appVersion', {
    get() {
      throw new RangeError('Maggie Chen');
    },
  });

  await press('Profile', 'tab');
  await press('Back to the start');

  expect(await screen.findByRole('tab', { name: 'Today' })).toBeOnTheScreen();
  expect(device.crashReporter.reports).toEqual([expect.stringMatching(/^RangeError\n/)]);
  consoleError.mockRestore();
});
