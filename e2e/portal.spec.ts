import type { Page } from '@playwright/test';

import { expect, getButton, getText, test } from './support';
import { openTab, openVisitIn3Days, fillRescheduleForm } from './support/portal';

async function approveRequest(page: Page, note: string): Promise<void> {
  await openTab(page, 'Team');
  await getButton(page, /Margaret Chen.*Move/).click();
  await getButton(page, 'Approve').click();
  await page.getByRole('textbox', { name: 'Note (optional)' }).fill(note);
  await getButton(page, 'Approve and notify').click();
}

test('a reschedule 3 days ahead is pending and blocks a second request', async ({ openApp }) => {
  const page = await openApp('maggie.chen');
  await openVisitIn3Days(page);

  await fillRescheduleForm(page, { hour: '6', minute: '45', period: 'pm' });
  await getButton(page, 'Send request').click();

  await expect(getText(page, /^Pending$/)).toBeVisible();
  await expect(getButton(page, 'Request a change')).toBeDisabled();
});

test('a visit in 12 hours leads to the team’s thread instead', async ({ openApp }) => {
  const page = await openApp('maggie.chen');

  await getButton(page, /Today.*with Sam/).click();
  await getButton(page, 'Request a change').click();

  await expect(getText(page, /less than 24 hours away, so message your team/)).toBeVisible();
  await getButton(page, 'Message your team').click();
  await expect(page.getByRole('textbox', { name: /message/i })).toBeVisible();
});

test('an overspent category shows its negative remainder in red', async ({ openApp }) => {
  const page = await openApp('maggie.chen');

  await openTab(page, 'My plan');

  await expect(getText(page, /^−\$250\.00$/)).toHaveCSS('color', 'rgb(180, 35, 24)');
  await expect(getText(page, /^Overspent$/)).toBeVisible();
});

test('an approved request moves the shift onto the worker’s Today', async ({
  openApp,
  organisation,
}) => {
  await organisation.executeSql("UPDATE change_requests SET status = 'withdrawn'");
  const [clientPage, workerPage] = await Promise.all([openApp('maggie.chen'), openApp()]);
  await openVisitIn3Days(clientPage);
  await fillRescheduleForm(clientPage, { hour: '6', minute: '45', period: 'pm' });
  await clientPage.getByRole('radiogroup', { name: 'New day' }).getByRole('radio').first().click();
  await getButton(clientPage, 'Send request').click();
  await expect(getText(clientPage, /^Pending$/)).toBeVisible();

  await approveRequest(await openApp('dana.wright'), 'Priya can come this evening.');

  await expect(getButton(workerPage, /6:45.*Maggie Chen|Maggie Chen.*6:45/)).toBeVisible();
  await expect(getText(clientPage, 'Priya can come this evening.')).toBeVisible();
});
