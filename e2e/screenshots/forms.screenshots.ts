import { expect, getButton, getText, setConnected, test } from '../support';
import { addPhoto, chooseOption, drawSignature, startOtherForm } from '../support/forms';
import { capture } from './capture';

test('a checklist, from its shift to its addendum', async ({ openApp }) => {
  const page = await openApp();
  await getButton(page, 'Open shift').click();
  await getButton(page, /^Home safety check/).click();
  await chooseOption(page, 'Are paths', 'No');
  await page.getByRole('checkbox', { name: 'Power cords' }).click();
  await capture(page, 'form-first-section');
  await chooseOption(page, 'Do the hallway', 'Yes');
  await getButton(page, 'Next').click();
  await page.getByLabel('Fridge temperature').fill('40');
  await getButton(page, 'Next').click();
  await capture(page, 'form-errors');
  await chooseOption(page, 'Does the smoke alarm', 'Yes, it sounded');
  await page.getByLabel('Fridge temperature').fill('4');
  await getButton(page, 'Next').click();
  await page.getByLabel('What did you do').fill('Moved the heater cord behind the couch.');
  await addPhoto(page);
  await capture(page, 'form-photo');
  await getButton(page, 'Review').click();
  await capture(page, 'form-review');

  await setConnected(page, false);
  await getButton(page, 'Submit form').click();
  await getButton(page, /^Home safety check.*Pending/).click();
  await capture(page, 'form-response-pending');
  await getButton(page, 'Add addendum').click();
  await page.getByLabel('What do you want').fill('The cord belongs to the lamp, not the heater.');
  await capture(page, 'form-addendum');
  await getButton(page, 'Submit addendum').click();
  await setConnected(page, true);
  await getText(page, 'Submitted forms cannot be changed').scrollIntoViewIfNeeded();
  await capture(page, 'form-response-addenda');
});

test('an assessment, a workflow and the list of forms', async ({ openApp }) => {
  const page = await openApp();
  await getButton(page, 'Open shift').click();
  await startOtherForm(page, 'Support needs review');
  await getButton(page, 'Use today’s date').click();
  await capture(page, 'form-date');
  await getButton(page, 'Next').click();
  await page.getByRole('checkbox', { name: 'Meals' }).click();
  await chooseOption(page, 'How happy', '4');
  await capture(page, 'form-scale');
  await getButton(page, 'Next').click();
  await chooseOption(page, 'Can the person', 'Yes');
  await drawSignature(page);
  await capture(page, 'form-signature');
  await getButton(page, 'Back').click();
  await getButton(page, /^Community outing/).click();
  await getButton(page, 'Use the time now').click();
  await capture(page, 'form-time');
  await getButton(page, 'Back').click();
  await capture(page, 'form-picker');
  await getButton(page, 'Back').click();
  await getButton(page, 'Fill in another form').scrollIntoViewIfNeeded();
  await capture(page, 'form-shift-section');
});

test('the list of forms, empty and offline', async ({ openApp, organisation }) => {
  await organisation.executeSql('UPDATE form_templates SET is_archived = true');
  const page = await openApp();
  await setConnected(page, false);
  await getButton(page, 'Open shift').click();
  await getButton(page, 'Fill in a form').click();
  await expect(getText(page, 'Older forms need the internet.')).toBeVisible();
  await capture(page, 'form-picker-empty-offline');
});

test('a worker’s response, read by a coordinator', async ({ openApp }) => {
  const page = await openApp('dana.wright');
  await getButton(page, 'Open shift').click();
  await getButton(page, 'Fill in another form').click();
  await getButton(page, /Sam Taylor/).waitFor();
  await capture(page, 'form-picker-history');
  await setConnected(page, false);
  await getButton(page, /Sam Taylor/).click();
  await expect(getText(page, 'You are offline')).toBeVisible();
  await capture(page, 'form-response-offline');
});

test('a refused response with a long name', async ({ openApp, organisation }) => {
  await organisation.executeSql(
    "UPDATE clients SET preferred_name = 'Wilhelmina-Alexandrina' WHERE external_id = 'maggie'",
  );
  const page = await openApp();
  await page.route('**/sync/push', (route) =>
    route.continue({ postData: route.request().postData()?.replace('"works"', '"unknown"') }),
  );
  await getButton(page, 'Open shift').click();
  await getButton(page, /^Home safety check/).click();
  await chooseOption(page, 'Are paths', 'Yes');
  await chooseOption(page, 'Do the hallway', 'Yes');
  await getButton(page, 'Next').click();
  await chooseOption(page, 'Does the smoke alarm', 'Yes, it sounded');
  await getButton(page, 'Review').click();
  await getButton(page, 'Submit form').click();
  await getButton(page, /^Home safety check.*Not sent/).click();
  await capture(page, 'form-response-failed');
});
