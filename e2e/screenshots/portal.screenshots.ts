import { expect, getButton, getText, setConnected, test } from '../support';
import { fillRescheduleForm, openTab, openVisitIn3Days } from '../support/portal';
import { capture } from './capture';

test('Home and My plan', async ({ openApp }) => {
  const page = await openApp('maggie.chen');
  await capture(page, 'portal-home');
  await getText(page, 'Coming up').scrollIntoViewIfNeeded();
  await capture(page, 'portal-home-funding');
  await openTab(page, 'My plan');
  await capture(page, 'portal-funding');
  await page.getByRole('radio', { name: 'Documents' }).click();
  await capture(page, 'portal-documents');
});

test('Visits and change requests', async ({ openApp }) => {
  const page = await openApp('maggie.chen');
  await openTab(page, 'Visits');
  await capture(page, 'portal-visits');
  await openVisitIn3Days(page);
  await capture(page, 'portal-visit');
  await fillRescheduleForm(page, { hour: '2', minute: '00', period: 'pm' });
  await capture(page, 'portal-request-move');
  await page.getByRole('radio', { name: 'Cancel it' }).click();
  await capture(page, 'portal-request-cancel');
  await getButton(page, 'Send request').click();
  await expect(getButton(page, 'Withdraw request')).toBeVisible();
  await capture(page, 'portal-visit-pending');
  await getButton(page, 'Back').click();
  await getButton(page, /Today.*with Sam/).click();
  await getButton(page, 'Request a change').click();
  await capture(page, 'portal-request-too-soon');
});

test('A nominee and Profile', async ({ openApp }) => {
  const page = await openApp('grace.chen');
  await capture(page, 'portal-nominee-home');
  await getButton(page, 'Switch').click();
  await page.getByRole('radio', { name: 'Maggie Chen' }).click();
  await openTab(page, 'Profile');
  await capture(page, 'portal-profile');
  await getButton(page, /^Emergency contacts/).click();
  await capture(page, 'portal-contacts');
  await getButton(page, 'Edit Bev Morris').click();
  await capture(page, 'portal-contact-editor');
  await getButton(page, 'Close').click();
  await getButton(page, 'Back').click();
  await getButton(page, /^Who can see/).click();
  await capture(page, 'portal-access');
  await getButton(page, 'Back').click();
  await getButton(page, 'Feedback and complaints').click();
  await capture(page, 'portal-feedback');
});

test('Empty and offline', async ({ openApp, organisation }) => {
  await organisation.executeSql(
    "UPDATE shifts SET cancelled_at = now(), status = 'cancelled' WHERE end_at > now()",
  );
  await organisation.executeSql('DELETE FROM funding_categories');
  const page = await openApp('maggie.chen');
  await setConnected(page, false);
  await capture(page, 'portal-home-offline');
  await openTab(page, 'Visits');
  await page.getByRole('radio', { name: 'Past' }).click();
  await capture(page, 'portal-past-offline');
  await openTab(page, 'My plan');
  await capture(page, 'portal-funding-empty');
});

test('A coordinator’s decisions', async ({ openApp, organisation }) => {
  await organisation.executeSql(
    `UPDATE shifts SET start_at = proposed_start, end_at = proposed_end
     FROM change_requests WHERE shifts.id = :id`,
    { id: organisation.shiftIds['henry+5'] },
  );
  const page = await openApp('dana.wright');
  await openTab(page, 'Team');
  await getButton(page, /Margaret Chen.*Move/).click();
  await capture(page, 'portal-review-request');
  await getButton(page, 'Approve').click();
  await capture(page, 'portal-review-approve');
  await getButton(page, 'Close').click();
  await getButton(page, 'Back').click();
  await getButton(page, /Grace Chen.*Compliment/).click();
  await capture(page, 'portal-review-feedback');
});
