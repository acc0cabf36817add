import { expect, getButton, getText, setConnected, setLocation, test } from '../support';
import { signIn } from '../support/signIn';
import { capture } from './capture';

test('Today, clocking and the Sync screen', async ({ openApp, organisation }) => {
  const page = await openApp();
  await capture(page, 'today');
  await getButton(page, /^Synced/).click();
  await capture(page, 'sync-empty');
  await getButton(page, 'Back').click();

  await getButton(page, 'Open shift').click();
  await capture(page, 'shift-scheduled');
  await setConnected(page, false);
  await setLocation(page, '800 m away');
  await getButton(page, 'Clock in').click();
  await page.getByRole('radio', { name: 'We are meeting somewhere else' }).click();
  await capture(page, 'clock-in-outside');
  await getButton(page, 'Clock in').click();
  await expect(getButton(page, 'Clock out')).toBeVisible();
  await capture(page, 'shift-in-progress-offline');
  await getButton(page, 'Back').click();
  await getButton(page, 'Offline').scrollIntoViewIfNeeded();
  await capture(page, 'today-offline');
  await getButton(page, 'Offline').click();
  await capture(page, 'sync-pending');

  await organisation.executeSql("UPDATE users SET role = 'nominee' WHERE username = 'priya.nair'");
  await setConnected(page, true);
  await expect(getButton(page, 'Try again')).toBeVisible();
  await capture(page, 'sync-failed');
});

test('Today without shifts', async ({ openApp, organisation }) => {
  await organisation.executeSql('UPDATE shifts SET worker_id = NULL');
  const page = await openApp();
  await expect(getText(page, 'No shifts today')).toBeVisible();
  await capture(page, 'today-empty');
});

test('Today before the first download', async ({ installApp, organisation }) => {
  const page = await installApp();
  await page.route('**/sync/pull*', (route) => route.abort());
  await signIn(page, organisation.getCredentials('priya.nair'));
  await expect(getText(page, 'Not downloaded yet')).toBeVisible();
  await capture(page, 'today-not-downloaded');
});

test('A shift that is reassigned after the clock-in', async ({ openApp, organisation }) => {
  const page = await openApp();
  await getButton(page, 'Open shift').click();
  await getButton(page, 'Clock in').click();
  await expect(getButton(page, 'Clock out')).toBeVisible();
  await setConnected(page, false);
  await organisation.updateShift(organisation.shiftIds.next, { worker_id: null });
  await setConnected(page, true);
  await expect(getText(page, 'This shift is no longer on your roster')).toBeVisible();
  await capture(page, 'shift-removed');
  await getButton(page, 'Back').click();
  await capture(page, 'today-shift-removed');
});

test('A coordinator’s Today, and choosing a client', async ({ openApp }) => {
  await capture(await openApp('dana.wright'), 'today-coordinator');
  const page = await openApp();
  await getButton(page, 'Add').click();
  await getButton(page, 'Choose another client').click();
  await capture(page, 'add-choose-client');
});
