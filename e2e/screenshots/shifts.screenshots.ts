import type { Page } from '@playwright/test';

import { expect, getButton, getText, setConnected, test } from '../support';
import { drawSignature } from '../support/forms';
import { getRadio } from '../support/notes';
import { capture } from './capture';

const tick = (page: Page, name: string | RegExp) => page.getByRole('checkbox', { name }).click();

test('The clock-out questions', async ({ openApp }) => {
  const page = await openApp();
  await getButton(page, 'Open shift').click();
  await getButton(page, 'Clock in').click();
  await tick(page, 'Shower and dress');
  await tick(page, 'Make breakfast together');
  await capture(page, 'shift-tasks');
  await getButton(page, 'Clock out').click();
  await capture(page, 'clock-out-early');
  await getButton(page, 'Stay clocked in').click();
  await setConnected(page, false);
  await page.evaluate(() => window.fakeDevice.clock.advance(95 * 60_000));
  await getButton(page, 'Clock out').click();
  await getRadio(page, 'No, Maggie was not there').click();
  await capture(page, 'clock-out-absent');
  await getRadio(page, 'Yes, I gave the support').click();
  await tick(page, 'Walk to the library');
  await getButton(page, 'Next').click();
  await capture(page, 'clock-out-tasks');
  await page.getByLabel('Reason for not doing: Laundry').fill('The machine is being repaired');
  await getButton(page, 'Next').click();
  await page.getByLabel('Kilometres to get to Maggie').fill('6.5');
  await capture(page, 'clock-out-travel');
  await getButton(page, 'Next').click();
  await drawSignature(page);
  await capture(page, 'clock-out-confirmation');
  await getButton(page, 'Finish shift').click();
  await expect(getText(page, 'Signed by Margaret Chen')).toBeVisible();
  await capture(page, 'shift-finished');
  await getButton(page, /Fix my times/).click();
  await capture(page, 'time-correction-request');
});

test('Forgotten clock times', async ({ openApp }) => {
  const page = await openApp();
  await setConnected(page, false);
  await getButton(page, 'Open shift').click();
  await getButton(page, 'Clock in').click();
  await expect(getButton(page, 'Clock out')).toBeVisible();
  await page.evaluate(() => window.fakeDevice.clock.advance(6 * 60 * 60_000));
  await capture(page, 'shift-clock-out-overdue');
  await getButton(page, 'Back').click();
  await getButton(page, /Luca Bianchi/).click();
  await capture(page, 'shift-ended');
});

test('The Team tab', async ({ openApp, organisation }) => {
  const startAt = new Date(Date.now() - 20 * 60_000).toISOString();
  await organisation.updateShift(organisation.shiftIds.teammate, { start_at: startAt });
  const page = await openApp('dana.wright');
  await page.getByRole('tab', { name: 'Team' }).click();
  await expect(getButton(page, 'Accept several')).toBeVisible();
  await capture(page, 'team-review');
  await getButton(page, 'Accept several').click();
  await tick(page, /Clock-in 800 m/);
  await capture(page, 'team-accept');
  await getButton(page, 'Back').click();
  await getButton(page, /Asks to fix times/).click();
  await expect(getButton(page, 'Accept')).toBeVisible();
  await capture(page, 'team-shift-review');
  await getButton(page, 'Back').click();
  await getRadio(page, 'Shifts').click();
  await expect(getButton(page, /Thomas Okafor/)).toBeVisible();
  await capture(page, 'team-day');
  await getButton(page, /Thomas Okafor/).click();
  await getText(page, 'Travel').scrollIntoViewIfNeeded();
  await capture(page, 'team-shift-finished');
  await getButton(page, 'Back').click();
  await setConnected(page, false);
  await tick(page, /^Late/);
  await expect(getText(page, 'You are offline')).toBeVisible();
  await capture(page, 'team-day-offline');
});

test('A client without a map location, and nothing to review', async ({
  openApp,
  organisation,
}) => {
  await organisation.executeSql('UPDATE clients SET site_lat = NULL, site_lng = NULL');
  const page = await openApp('dana.wright');
  await page.getByRole('tab', { name: 'Team' }).click();
  await getButton(page, /Clock-in 800 m/).click();
  await expect(getButton(page, 'Accept')).toBeVisible();
  await capture(page, 'team-shift-missing-site');
  await getButton(page, 'Back').click();
  await getButton(page, 'Accept several').click();
  await organisation.executeSql("UPDATE shift_reviews SET status = 'accepted'");
  await tick(page, /^Select all/);
  await getButton(page, 'Accept 3 shifts').click();
  await expect(getText(page, 'No shifts to accept')).toBeVisible();
  await capture(page, 'team-accept-already-decided');
});
