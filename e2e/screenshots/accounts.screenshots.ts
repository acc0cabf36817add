import { expect, getButton, getText, setConnected, test } from '../support';
import { choosePasscode, enterPasscode, submitCredentials } from '../support/signIn';
import { capture } from './capture';

test('setting a password', async ({ installApp }) => {
  const page = await installApp();
  await submitCredentials(page, { orgCode: 'banksia', username: 'priya.nair', password: 'wrong' });
  await expect(getText(page, 'is not right')).toBeVisible();
  await capture(page, 'sign-in-refused');
  await getButton(page, 'Set or reset your password').click();
  await capture(page, 'password-request-code');
  await getButton(page, 'Email me a code').click();
  await getButton(page, 'Set password and sign in').click();
  await capture(page, 'password-set');
});

test('the lock', async ({ installApp, organisation }) => {
  const page = await installApp();
  await page.evaluate(() => window.fakeDevice.biometrics.setScenario('success'));
  await submitCredentials(page, organisation.getCredentials('priya.nair'));
  await expect(getText(page, 'Choose a passcode')).toBeVisible();
  await capture(page, 'passcode-choose');
  await choosePasscode(page);
  await expect(getButton(page, 'Use Face ID')).toBeVisible();
  await capture(page, 'biometrics-offer');
  await getButton(page, 'Use Face ID').click();
  await expect(page.getByRole('tablist')).toBeVisible();

  await setConnected(page, false);
  await page.evaluate(() => window.fakeDevice.clock.advance(15 * 24 * 3_600_000));
  await expect(getText(page, 'Connect to see your records')).toBeVisible();
  await capture(page, 'cache-expired');

  await page.evaluate(() => window.fakeDevice.biometrics.setScenario('cancelled'));
  await page.reload();
  await enterPasscode(page, '000000');
  await enterPasscode(page, '48');
  await capture(page, 'unlock');
  await getButton(page, 'Forgot passcode').click();
  await capture(page, 'unlock-forgot');
  await getButton(page, 'Sign in with password').click();
  await expect(getButton(page, 'Sign in')).toBeVisible();
  await capture(page, 'sign-in-again');
});

test('profile', async ({ openApp }) => {
  await openApp();
  const page = await openApp();
  await page.getByRole('tab', { name: 'Profile' }).click();
  await capture(page, 'profile');
  for (const [row, name] of [
    [/^Account phone/, 'profile-contact-details'],
    ['Change password', 'profile-change-password'],
    ['Change passcode', 'profile-change-passcode'],
    ['Signed-in devices', 'profile-devices'],
    ['Request data deletion', 'profile-data-deletion'],
  ] as const) {
    await getButton(page, row).click();
    await capture(page, name);
    await getButton(page, 'Back').click();
  }
  await capture(page, 'profile-end', { isScrolledToEnd: true });
  await getButton(page, 'Sign out').click();
  await capture(page, 'sign-out-confirm');
});

test('a client’s profile', async ({ openApp }) => {
  const page = await openApp('maggie.chen');
  await page.getByRole('tab', { name: 'Profile' }).click();
  await capture(page, 'profile-client');
});

test('signing out with unsent work', async ({ openApp }) => {
  const page = await openApp();
  await setConnected(page, false);
  await getButton(page, /^Open shift/).click();
  await getButton(page, 'Clock in').click();
  await expect(getButton(page, 'Clock out')).toBeVisible();
  await getButton(page, 'Back').click();
  await page.getByRole('tab', { name: 'Profile' }).click();
  await getButton(page, 'Sign out').click();
  await capture(page, 'sign-out');
});
