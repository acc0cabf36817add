import { expect, getButton, getText, test } from '../support';
import { capture } from './capture';

test('a draft whose conversation has left the phone', async ({ openApp, organisation }) => {
  const page = await openApp();
  await page.getByRole('tab', { name: /Messages/ }).click();
  await getButton(page, /^Inner West team/).click();
  await page.getByLabel('Write a message').fill('The ramp at the library is closed this week.');
  await getButton(page, 'Attach a photo or file').click();
  await getButton(page, /^Take a photo/).click();
  await expect(getButton(page, /^Remove/)).toBeVisible();
  await getButton(page, 'Back').click();
  await organisation.executeSql('DELETE FROM team_memberships');

  await page.getByRole('tab', { name: 'Today' }).click();
  await getButton(page, /^Synced/).click();
  await getButton(page, 'Sync now').click();
  await expect(getText(page, 'The ramp at the library is closed this week.')).toBeVisible();
  await capture(page, 'sync-drafts');
});
