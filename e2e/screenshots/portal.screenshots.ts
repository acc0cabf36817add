import { expect, getButton, getText, restartApp, setConnected, test } from '../support';
import { fillRescheduleForm, openTab, openVisitIn3Days } from '../support/portal';
import { capture } from './capture';

test('Home and My plan', async ({ openApp }) => {
  const page = await openApp('maggie.chen');
  await capture(page, 'portal-home');
  await capture(page, 'portal-home-end', { isScrolledToEnd: true });
  await openTab(page, 'My plan');
  await capture(page, 'portal-funding');
  await getButton(page, 'Show past funding').click();
  await capture(page, 'portal-funding-end', { isScrolledToEnd: true });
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
  await capture(page, 'portal-request-move-end', { isScrolledToEnd: true });
  await page.getByRole('radio', { name: 'Cancel it' }).click();
  await capture(page, 'portal-request-cancel');
  await getButton(page, 'Send request').click();
  await expect(getButton(page, 'Withdraw request')).toBeVisible();
  await capture(page, 'portal-visit-pending');
  await getButton(page, 'Withdraw request').click();
  await capture(page, 'portal-request-withdraw');
  await getButton(page, 'Go back').click();
  await getButton(page, 'Back').click();
  await getButton(page, /Today.*with Sam/).click();
  await getButton(page, 'Request a change').click();
  await capture(page, 'portal-request-too-soon');
});

test('A nominee and Profile', async ({ openApp }) => {
  const page = await openApp('grace.chen');
  await capture(page, 'portal-nominee-home');
  await getButton(page, 'Switch').click();
  await capture(page, 'portal-nominee-switch');
  await page.getByRole('radio', { name: 'Maggie Chen' }).click();
  await openTab(page, 'My plan');
  await page.getByRole('radio', { name: 'Documents' }).click();
  await getButton(page, /^Care plan/).click();
  await expect(getText(page, /^Page 1/)).toBeVisible();
  await capture(page, 'portal-document');
  await page.getByRole('radio', { name: 'In short' }).click();
  await capture(page, 'portal-document-summary');
  await getButton(page, 'Back').click();
  await openTab(page, 'Profile');
  await capture(page, 'portal-profile');
  await getButton(page, /^Contact details/).click();
  await capture(page, 'portal-contact-details');
  await getButton(page, 'Close').click();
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
  await getButton(page, 'Give feedback').click();
  await setConnected(page, false);
  await getButton(page, 'Send feedback').click();
  await capture(page, 'portal-feedback-offline');
});

test('A late worker, a cancelled visit and a declined request', async ({
  openApp,
  organisation,
}) => {
  const { next, evening } = organisation.shiftIds;
  await organisation.updateShift(next, {
    start_at: new Date(Date.now() - 1_200_000).toISOString(),
  });
  await organisation.executeSql(
    "UPDATE change_requests SET status = 'declined', response_note = 'Sam is away that afternoon.'",
  );
  const page = await openApp('maggie.chen');
  await capture(page, 'portal-home-late');
  await organisation.updateShift(next, { cancelled_at: new Date().toISOString() });
  await organisation.updateShift(evening, { worker_id: null });
  await restartApp(page);
  await expect(getText(page, 'Not going ahead')).toBeVisible();
  await capture(page, 'portal-home-cancelled');
  await openTab(page, 'Visits');
  await getButton(page, /Change declined/).click();
  await capture(page, 'portal-visit-declined');
});

test('A nominee whose access has ended', async ({ openApp, organisation }) => {
  await organisation.executeSql("UPDATE client_links SET end_date = '2020-01-01'");
  await capture(await openApp('grace.chen'), 'portal-nominee-unlinked');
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
