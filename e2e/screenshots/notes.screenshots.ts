import { expect, getButton, getText, setConnected, test } from '../support';
import { fillField, fillIncident, getRadio, submitNote } from '../support/notes';
import { capture } from './capture';

test('writing and reading a progress note', async ({ openApp }) => {
  const page = await openApp();
  await getButton(page, 'Add').click();
  await capture(page, 'add-sheet');
  await getButton(page, /^Note/).click();
  await fillField(page, /^How did it go/, 'Maggie walked to the library and chose two books.');
  await page.getByRole('checkbox', { name: /Walk to the library/ }).click();
  await capture(page, 'note-editor');
  await getButton(page, 'Back').click();
  await getButton(page, /^Progress note/).scrollIntoViewIfNeeded();
  await capture(page, 'note-drafts');
  await getButton(page, /^Progress note/).click();
  await submitNote(page);

  await getButton(page, 'Open shift').click();
  await getText(page, /^After an incident/).scrollIntoViewIfNeeded();
  await capture(page, 'handover');
  await getButton(page, /chose two books/).click();
  await getButton(page, 'Add addendum').click();
  await setConnected(page, false);
  await fillField(page, /^What do you need to add/, 'It was three books. They are due on Friday.');
  await submitNote(page);
  await capture(page, 'note-thread');
  await getButton(page, 'Back').click();
  await getButton(page, /Margaret Chen/).click();
  await getRadio(page, 'Notes').click();
  await getButton(page, 'See all notes').click();
  await capture(page, 'client-notes-all');
});

test('reporting an incident', async ({ openApp, organisation }) => {
  const page = await openApp();
  await getButton(page, 'Add').click();
  await getButton(page, /^Incident/).click();
  await getButton(page, 'Review and submit').click();
  await capture(page, 'incident-errors');
  await fillIncident(page, 'Medium');
  await capture(page, 'incident-editor-lower');
  await getButton(page, /^When/).click();
  await capture(page, 'incident-time');
  await getButton(page, 'Save').click();
  await getRadio(page, 'Progress').scrollIntoViewIfNeeded();
  await capture(page, 'incident-editor');
  await setConnected(page, false);
  await getButton(page, 'Review and submit').click();
  await capture(page, 'incident-review-step');
  await getButton(page, 'Submit').click();
  await capture(page, 'incident-pending');
  await organisation.executeSql("UPDATE users SET role = 'nominee' WHERE username = 'priya.nair'");
  await setConnected(page, true);
  await getButton(page, 'Edit as a new draft').scrollIntoViewIfNeeded();
  await capture(page, 'incident-failed');
});

test('an incident with no shift due', async ({ openApp }) => {
  const page = await openApp('dana.wright');
  await getButton(page, 'Add').click();
  await capture(page, 'add-sheet-no-client');
  await getButton(page, /^Incident/).click();
  await getButton(page, 'Review and submit').click();
  await capture(page, 'incident-no-client');
});

test('reviewing an incident', async ({ openApp }) => {
  const page = await openApp('dana.wright');
  await page.getByRole('tab', { name: /^Team/ }).click();
  await getButton(page, 'Review incident').click();
  await expect(getButton(page, 'Call Sam')).toBeVisible();
  await capture(page, 'incident-review');
  await getText(page, /^Verandah never notifies/).scrollIntoViewIfNeeded();
  await capture(page, 'incident-deadlines');
  await getButton(page, /^Classify/).click();
  await getRadio(page, 'Aged care (SIRS)').click();
  await capture(page, 'incident-classification');
  await getButton(page, 'Close').click();
  for (let index = 0; index < 2; index += 1) {
    await getButton(page, /^Record notice/)
      .first()
      .click();
    await fillField(page, /reference/, 'RI-20418');
    if (index === 0) await capture(page, 'incident-notice');
    await getButton(page, 'Save').click();
  }
  await getButton(page, 'Close incident').click();
  await fillField(page, 'Outcome', 'Luca’s seizure plan was reviewed with his neurologist.');
  await getButton(page, 'Save and close').click();
  await getButton(page, 'Call Sam').scrollIntoViewIfNeeded();
  await capture(page, 'incident-closed');
});

test('the team’s notes', async ({ openApp }) => {
  const page = await openApp('dana.wright');
  await page.getByRole('tab', { name: /^Team/ }).click();
  await getRadio(page, 'Notes').click();
  await expect(getButton(page, /seizure/)).toBeVisible();
  await capture(page, 'team-notes');
  await getButton(page, 'Client').click();
  await getRadio(page, 'Henry Chen').click();
  await getButton(page, /chilli/)
    .first()
    .click();
  await getButton(page, 'Retract this note').click();
  await capture(page, 'note-retraction');
  await getButton(page, 'Close').click();
  await getButton(page, 'Back').click();
  await fillField(page, 'Search notes', 'hydrotherapy');
  await expect(getText(page, 'No notes match')).toBeVisible();
  await capture(page, 'team-notes-no-match');
  await setConnected(page, false);
  await fillField(page, 'Search notes', 'lunch');
  await expect(getButton(page, 'Try again')).toBeVisible();
  await capture(page, 'team-notes-offline');
});
