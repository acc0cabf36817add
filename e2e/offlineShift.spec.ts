import type { Page } from '@playwright/test';

import { expect, getButton, getText, restartApp, setConnected, test } from './support';
import { chooseOption, drawSignature } from './support/forms';
import { fillField, fillIncident, getRadio, submitNote } from './support/notes';

const SELECT_SHIFT_RECORDS = `
  SELECT
    (SELECT status FROM shifts WHERE id = :id) AS status,
    (SELECT count(*) FROM clock_events WHERE shift_id = :id) AS clock_event_count,
    (SELECT count(*) FROM task_outcomes WHERE shift_id = :id AND is_done) AS done_task_count,
    (SELECT reason FROM task_outcomes WHERE shift_id = :id AND NOT is_done) AS task_reason,
    (SELECT array_agg(type ORDER BY type) FROM notes WHERE shift_id = :id) AS note_types,
    (SELECT count(*) FROM media_items WHERE caption = 'Library books') AS photo_count,
    (SELECT count(*) FROM form_responses WHERE shift_id = :id) AS form_count,
    (SELECT method || ', ' || travel_with_client_km FROM shift_confirmations WHERE shift_id = :id)
      AS confirmation`;

async function restartAndOpenShift(page: Page): Promise<void> {
  await restartApp(page);
  await getButton(page, /Maggie Chen/).click();
}

test('a whole shift works offline with a restart after each step, then syncs', async ({
  openApp,
  organisation,
}) => {
  test.slow();
  const page = await openApp();
  const getTask = (name: string) => page.getByRole('checkbox', { name });
  const selectRecords = () =>
    organisation.executeSql(SELECT_SHIFT_RECORDS, { id: organisation.shiftIds.next });
  await setConnected(page, false);

  await test.step('handover', async () => {
    await restartAndOpenShift(page);
    await expect(page.getByRole('heading', { name: 'Handover' })).toBeVisible();
    await expect(getButton(page, /Sam Taylor/).first()).toBeVisible();
  });

  await test.step('clock-in', async () => {
    await getButton(page, 'Clock in').click();
    await expect(getButton(page, 'Clock out')).toBeVisible();
    await restartAndOpenShift(page);
    await expect(getText(page, 'In progress')).toBeVisible();
  });

  await test.step('tasks', async () => {
    for (const name of ['Shower and dress', 'Make breakfast together', 'Walk to the library']) {
      await getTask(name).click();
    }
    await expect(getText(page, '3 of 4')).toBeVisible();
    await restartAndOpenShift(page);
    await expect(getTask('Walk to the library')).toBeChecked();
  });

  await test.step('note', async () => {
    await getButton(page, 'Note').click();
    await fillField(page, /^How did it go/, 'We borrowed three books.');
    await submitNote(page);
    await expect(getButton(page, 'Clock out')).toBeVisible();
    await restartAndOpenShift(page);
    await expect(getButton(page, /We borrowed three books/)).toContainText('Pending');
  });

  await test.step('photo', async () => {
    await getButton(page, 'Add a photo or file').click();
    await getButton(page, /Take a photo/).click();
    await fillField(page, 'Caption (optional)', 'Library books');
    await getButton(page, 'Save to record').click();
    await expect(getButton(page, 'Clock out')).toBeVisible();
    await restartAndOpenShift(page);
    await expect(getText(page, /6 pending/)).toBeVisible();
  });

  await test.step('form', async () => {
    await getButton(page, /^Home safety check/).click();
    await chooseOption(page, 'Are paths', 'Yes');
    await chooseOption(page, 'Do the hallway', 'Yes');
    await getButton(page, 'Next').click();
    await chooseOption(page, 'Does the smoke alarm', 'Yes, it sounded');
    await getButton(page, 'Review').click();
    await getButton(page, 'Submit form').click();
    await expect(getButton(page, 'Clock out')).toBeVisible();
    await restartAndOpenShift(page);
    await expect(getButton(page, /^Home safety check/)).toContainText('Pending');
  });

  await test.step('incident', async () => {
    await getButton(page, 'Report an incident').click();
    await fillIncident(page, 'Low');
    await submitNote(page);
    await expect(getButton(page, 'Add addendum')).toBeVisible();
    await restartAndOpenShift(page);
    await expect(getButton(page, /slipped on the back step/)).toContainText('Pending');
  });

  await test.step('clock-out', async () => {
    await getButton(page, 'Clock out').click();
    await getButton(page, 'Yes, clock out').click();
    await expect(getRadio(page, 'Yes, I gave the support')).toBeVisible();
    await restartAndOpenShift(page);
    await expect(getText(page, 'Completed')).toBeVisible();
  });

  await test.step('confirmation', async () => {
    await getButton(page, 'Finish this shift').click();
    await fillField(page, 'Reason for not doing: Laundry', 'The machine is broken');
    await getButton(page, 'Next').click();
    await fillField(page, 'Kilometres with Maggie', '4.5');
    await getButton(page, 'Next').click();
    await drawSignature(page);
    await getButton(page, 'Finish shift').click();
    await expect(getText(page, 'Signed by Margaret Chen')).toBeVisible();
    await restartApp(page);
    await expect(getText(page, /11 pending/)).toBeVisible();
  });
  expect(await selectRecords()).toMatchObject([{ clock_event_count: 0, note_types: null }]);

  await setConnected(page, true);

  await expect(getButton(page, /^Synced/)).toBeVisible({ timeout: 60_000 });
  expect(await selectRecords()).toEqual([
    {
      status: 'completed',
      clock_event_count: 2,
      done_task_count: 3,
      task_reason: 'The machine is broken',
      note_types: ['incident', 'progress'],
      photo_count: 1,
      form_count: 1,
      confirmation: 'signature, 4.5',
    },
  ]);
});
