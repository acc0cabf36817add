import { expect, getButton, getText, restartApp, setConnected, test } from './support';
import { fillField, fillIncident, getRadio, submitNote } from './support/notes';

const SELECT_NOTES =
  'SELECT id, body, parent_note_id FROM notes WHERE body = ANY(:bodies) ORDER BY submitted_at';
const INSERT_OLD_NOTES = `
  INSERT INTO notes (org_id, id, client_id, author_id, thread_author_id, type, body, goals,
                     payload_hash, created_at, submitted_at, received_at)
  SELECT org_id, gen_random_uuid(), client_id, author_id, author_id, 'progress', 'Old note ' || age,
         '{}', 'test', created_at, now() - (age + 10) * interval '1 day', received_at
  FROM (SELECT * FROM notes WHERE client_id = :clientId LIMIT 1) AS note,
       generate_series(1, 60) AS age`;

test('a note written offline is pending, survives a restart and syncs on reconnection', async ({
  openApp,
  organisation,
}) => {
  const body = 'Bà Nguyễn ăn hết · أكل جيداً · 👩🏽‍🦽';
  const page = await openApp();
  await getButton(page, 'Open shift').click();
  await getButton(page, 'Clock in').click();
  await expect(getButton(page, 'Clock out')).toBeVisible();
  await setConnected(page, false);

  await getButton(page, 'Note').click();
  await fillField(page, /^How did it go/, body);
  await submitNote(page);
  await expect(getButton(page, /Bà Nguyễn/)).toContainText('Pending');
  await restartApp(page);
  await getButton(page, 'Open shift').click();
  await expect(getButton(page, /Bà Nguyễn/)).toContainText('Pending');
  await getButton(page, 'Back').click();
  await setConnected(page, true);

  await expect(getButton(page, /^Synced/)).toBeVisible({ timeout: 60_000 });
  await expect
    .poll(() => organisation.executeSql(SELECT_NOTES, { bodies: [body] }))
    .toMatchObject([{ body }]);
});

test('a submitted note cannot be edited, and an addendum is linked to it', async ({
  openApp,
  organisation,
}) => {
  const bodies = ['We left at ten.', 'It was half past ten.'] as const;
  const page = await openApp();
  await getButton(page, 'Open shift').click();
  await getButton(page, 'Write a note').click();
  await fillField(page, /^How did it go/, bodies[0]);
  await submitNote(page);

  await getButton(page, /We left at ten/).click();
  await expect(getText(page, 'Locked')).toBeVisible();
  await expect(page.getByRole('textbox').or(getButton(page, /Edit/))).toHaveCount(0);
  await getButton(page, 'Add addendum').click();
  await fillField(page, /^What do you need to add/, bodies[1]);
  await submitNote(page);

  await expect(getButton(page, 'Add addendum')).toBeVisible();
  await expect(getText(page, bodies[1])).toBeVisible();
  await expect.poll(() => organisation.executeSql(SELECT_NOTES, { bodies })).toHaveLength(2);
  const [note, addendum] = await organisation.executeSql(SELECT_NOTES, { bodies });
  expect(addendum?.parent_note_id).toBe(note?.id);
});

test('older notes load as the worker scrolls, and open in full', async ({
  openApp,
  organisation,
}) => {
  await organisation.executeSql(INSERT_OLD_NOTES, { clientId: organisation.clientIds.maggie });
  const page = await openApp();
  await getButton(page, 'Open shift').click();
  await getButton(page, /Margaret Chen/).click();
  await getRadio(page, 'Notes').click();
  await getButton(page, 'See all notes').click();

  await getButton(page, /^Progress note/)
    .first()
    .hover();
  await expect(async () => {
    await page.mouse.wheel(0, 3000);
    await expect(getButton(page, /Old note 60$/)).toBeVisible({ timeout: 250 });
  }).toPass();
  await getButton(page, /Old note 60$/).click();

  await expect(getButton(page, 'Add addendum')).toBeVisible();
});

test('a high-severity incident alerts the coordinator, and its author sees the acknowledgement', async ({
  openApp,
  organisation,
}) => {
  const [worker, coordinator] = await Promise.all([openApp('priya.nair'), openApp('dana.wright')]);
  const findAlert = () =>
    coordinator.evaluate(() =>
      window.fakeDevice.push.getShown().find(({ target }) => target.kind === 'incident_reported'),
    );
  await setConnected(worker, false);
  await getButton(worker, 'Add').click();
  await getButton(worker, /^Incident/).click();
  await fillIncident(worker, 'High');
  await submitNote(worker);
  await expect(getText(worker, /^Nobody has been told yet/)).toBeVisible();

  await setConnected(worker, true);

  await expect.poll(findAlert).toMatchObject({ title: 'Incident needs review' });
  await expect.poll(() => organisation.listEmails('dana.wright')).toHaveLength(1);
  await coordinator.evaluate((alert) => window.fakeDevice.push.tap(alert!), await findAlert());
  await expect(getText(coordinator, /slipped on the back step/)).toBeVisible();
  await getButton(coordinator, 'Acknowledge').click();
  await expect(getText(worker, 'Acknowledged by Dana Wright.')).toBeVisible();
});
