import type { Page } from '@playwright/test';

import { getTeamConversationId, insertMessages } from '../__tests__/support/conversations';
import { expect, getButton, getText, setConnected, test } from './support';

async function openConversation(page: Page, name: RegExp): Promise<void> {
  await page.getByRole('tab', { name: /^Messages/ }).click();
  await getButton(page, name).click();
}

test('a high-severity incident alerts the coordinator’s phone and inbox', async ({
  openApp,
  organisation,
}) => {
  await organisation.executeSql('DELETE FROM notifications');
  const [worker, coordinator] = await Promise.all([openApp(), openApp('dana.wright')]);

  await getButton(worker, 'Add').click();
  await getButton(worker, /^Incident Harm/).click();
  await worker.getByLabel(/^What happened/).fill('Maggie slipped on the back step.');
  await worker.getByRole('radio', { name: 'High' }).click();
  await getButton(worker, /^Category/).click();
  await worker.getByRole('radio', { name: 'Fall' }).click();
  await worker.getByLabel('What did you do straight away?').fill('Called her doctor.');
  await worker.getByRole('radio', { name: 'No', exact: true }).click();
  await getButton(worker, 'Review and submit').click();
  await getButton(worker, 'Submit').click();

  await expect
    .poll(() => coordinator.evaluate(() => window.fakeDevice.push.getShown()))
    .toMatchObject([{ title: 'Incident needs review' }]);
  await expect
    .poll(() => organisation.listEmails('dana.wright'))
    .toMatchObject([{ subject: 'Urgent: an incident needs your review' }]);
  await coordinator.evaluate(() => {
    const { getShown, tap } = window.fakeDevice.push;
    getShown().forEach(tap);
  });
  await expect(getText(coordinator, 'Maggie slipped on the back step.')).toBeVisible();
});

test('a client’s offline message goes from pending to read', async ({ openApp }) => {
  const [client, coordinator] = await Promise.all([openApp('maggie.chen'), openApp('dana.wright')]);
  await openConversation(client, /^Your support team/);
  await setConnected(client, false);

  await client.getByLabel('Write a message').fill('Could Priya come at ten?');
  await getButton(client, 'Send').click();
  await expect(getText(client, 'Pending. Sends when you’re online')).toBeVisible();
  await setConnected(client, true);
  await expect(getText(client, /^Sent$/)).toBeVisible();
  await openConversation(coordinator, /^Margaret Chen/);

  await expect(getText(coordinator, /^Could Priya come at ten\?$/)).toBeVisible();
  await expect(getText(client, /^Sent$/)).toBeHidden();
  await expect(getText(client, 'Read by Dana')).toBeVisible();
});

test('scrolling up a thread of 5,000 messages loads its history', async ({
  openApp,
  organisation,
}) => {
  await insertMessages(organisation, await getTeamConversationId(organisation), 4995);
  const page = await openApp();
  await openConversation(page, /^Inner West team/);
  await expect(getText(page, /^Message 5000$/)).toBeInViewport();
  await getText(page, /^Message 5000$/).hover();

  await expect(async () => {
    await page.mouse.wheel(0, -500);
    await expect(getText(page, /^Message 4900$/)).toBeVisible({ timeout: 200 });
  }).toPass({ intervals: [0], timeout: 40_000 });

  expect(await getText(page, /^Message \d+$/).count()).toBeLessThan(60);
});
