import type { Locator, Page } from '@playwright/test';

import { expect, getButton, getText, setConnected, test } from './support';
import { choosePasscode, enterPasscode } from './support/signIn';

const NOTE_TEXT = 'Maggie chose two books';

async function startNote(page: Page): Promise<Locator> {
  await getButton(page, 'Open shift').click();
  await getButton(page, 'Clock in').click();
  await getButton(page, 'Note').click();
  const noteField = page.getByRole('textbox', { name: 'How did it go with Maggie?' });
  await noteField.fill(NOTE_TEXT);
  return noteField;
}

test('five wrong passcodes return to sign-in and clear the cache', async ({ openApp }) => {
  const page = await openApp();
  await page.reload();

  for (const warning of ['Four tries', 'Three tries', 'Two tries', 'One try']) {
    await enterPasscode(page, '000000');
    await expect(getText(page, `${warning} left`)).toBeVisible();
  }
  await enterPasscode(page, '000000');

  await expect(getButton(page, 'Sign in')).toBeVisible();
  const keys = await page.evaluate(() => Object.keys(localStorage));
  expect(keys.filter((key) => key.includes('users/'))).toEqual([]);
});

test('unlocking after 5 minutes away returns to the same draft, offline', async ({ openApp }) => {
  const page = await openApp();
  await setConnected(page, false);
  const noteField = await startNote(page);

  await page.evaluate(() => {
    window.fakeDevice.appState.setState('background');
    window.fakeDevice.clock.advance(5 * 60_000);
    window.fakeDevice.appState.setState('active');
  });
  await expect(noteField).toBeHidden();
  await enterPasscode(page);

  await expect(noteField).toHaveValue(NOTE_TEXT);
});

test('a forgotten password is reset with an emailed code', async ({ installApp, organisation }) => {
  const page = await installApp();
  await getButton(page, 'Set or reset your password').click();
  await page.getByRole('textbox', { name: 'Organisation code' }).fill(organisation.code);
  await page.getByRole('textbox', { name: 'Username' }).fill('priya.nair');
  await getButton(page, 'Email me a code').click();
  const findCode = async () =>
    JSON.stringify(await organisation.listEmails('priya.nair')).match(/code: (\d{4} \d{4})/)?.[1];
  await expect.poll(findCode).toBeDefined();

  await page.getByRole('textbox', { name: 'One-time code' }).fill((await findCode()) ?? '');
  await page.getByLabel('New password').fill('lantern orchard pebble');
  await getButton(page, 'Set password and sign in').click();
  await choosePasscode(page);

  await expect(page.getByRole('tab', { name: 'Today' })).toBeVisible();
});
