import { getTeamConversationId, insertMessages } from '../../__tests__/support/conversations';
import { expect, getButton, getText, setConnected, test } from '../support';
import { capture } from './capture';

test('a worker’s messages', async ({ openApp, organisation }) => {
  const page = await openApp();
  await page.getByRole('tab', { name: /Messages/ }).click();
  await capture(page, 'messages-worker');
  await getButton(page, /^Inner West team/).click();
  await setConnected(page, false);
  await page.getByLabel('Write a message').fill('Got it. We’re heading to the library.');
  await getButton(page, 'Send').click();
  await capture(page, 'thread-team-offline');
  await getButton(page, 'Attach a photo or file').click();
  await getButton(page, /^Take a photo/).click();
  await expect(getButton(page, /^Remove/)).toBeVisible();
  await capture(page, 'thread-attaching');
  await getButton(page, 'Send').click();
  await setConnected(page, true);
  await expect(getText(page, /^Pending/)).toHaveCount(0);
  await expect(getText(page, 'Sent')).toBeVisible();
  await capture(page, 'thread-photo');

  await organisation.executeSql('DELETE FROM team_memberships');
  await page.getByLabel('Write a message').fill('Is anyone there?');
  await getButton(page, 'Send').click();
  await expect(getText(page, 'Not available')).toBeVisible();
  await capture(page, 'thread-unavailable');
});

test('a coordinator’s messages', async ({ openApp, organisation }) => {
  await insertMessages(organisation, await getTeamConversationId(organisation), 150);
  await organisation.executeSql(
    "UPDATE teams SET name = 'Inner West and Canterbury-Bankstown Community Access'",
  );
  const page = await openApp('dana.wright');
  await page.getByRole('tab', { name: /Messages/ }).click();
  await capture(page, 'messages-coordinator');
  await getButton(page, /^Margaret Chen/).click();
  await capture(page, 'thread-client-as-staff');
  await getButton(page, 'Client can read this').click();
  await expect(getText(page, 'Nominee').last()).toBeVisible();
  await capture(page, 'thread-members');
  await getButton(page, 'Close').click();
  await getButton(page, 'Back').click();
  await getButton(page, 'New message').click();
  await capture(page, 'new-message');
  await getButton(page, /^Sam Taylor/).click();
  await expect(getText(page, 'No messages yet')).toBeVisible();
  await capture(page, 'thread-empty');
});

test('a nominee’s messages', async ({ openApp }) => {
  const page = await openApp('grace.chen');
  await page.getByRole('tab', { name: /Messages/ }).click();
  await capture(page, 'messages-nominee');
  await getButton(page, /^Maggie’s team/).click();
  await capture(page, 'thread-nominee');
});

test('a client’s messages', async ({ openApp }) => {
  const page = await openApp('maggie.chen');
  await page.getByRole('tab', { name: /Messages/ }).click();
  await capture(page, 'messages-client');
});

test('no notifications', async ({ openApp, organisation }) => {
  await organisation.executeSql('DELETE FROM notifications');
  const page = await openApp('maggie.chen');
  await getButton(page, 'Notifications').click();
  await capture(page, 'notifications-empty');
});

test('notifications', async ({ openApp, organisation }) => {
  await organisation.executeSql(
    `INSERT INTO notifications (org_id, id, user_id, kind, event_at, created_at)
     SELECT org_id, gen_random_uuid(), id, kind, now() + interval '1 day', now()
     FROM users, unnest(ARRAY['incident_reported', 'shift_moved', 'change_requested']) AS kind
     WHERE username = 'dana.wright'`,
  );
  const page = await openApp('dana.wright');
  await page.evaluate(() => (window.fakeDevice.push.permission = 'denied'));
  await getButton(page, /^Notifications/).click();
  await capture(page, 'notifications');
});
