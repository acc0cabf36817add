import type { Page } from '@playwright/test';

import { expect, getButton, getText, restartApp, setConnected, test } from './support';
import { addPhoto, chooseOption, drawSignature, startOtherForm } from './support/forms';

const MIN_SIGNATURE_LENGTH = 150;

/** Drafts are encrypted, so only their size shows that an answer has been stored. */
function getStoredDraftSize(page: Page): Promise<number> {
  return page.evaluate(
    () =>
      Object.entries(localStorage)
        .filter(([key]) => key.includes('drafts/'))
        .join().length,
  );
}

test('a signed assessment survives a restart offline, and syncs with its addendum', async ({
  openApp,
  organisation,
}) => {
  const page = await openApp();
  await setConnected(page, false);
  await getButton(page, 'Open shift').click();
  await startOtherForm(page, 'Support needs review');
  for (const [part, digits] of Object.entries({ Day: '3', Month: '4', Year: '2026' })) {
    await page.getByLabel(`Date of the conversation, ${part}`).fill(digits);
  }
  await getButton(page, 'Next').click();
  await page.getByRole('checkbox', { name: 'Getting out and about' }).click();
  await page.getByLabel('How many outings').fill('3');
  await chooseOption(page, 'How happy', '5');
  await getButton(page, 'Next').click();
  await chooseOption(page, 'Can the person', 'Yes');
  const unsignedSize = await getStoredDraftSize(page);
  await drawSignature(page);
  await expect
    .poll(() => getStoredDraftSize(page))
    .toBeGreaterThan(unsignedSize + MIN_SIGNATURE_LENGTH);

  await restartApp(page);
  await getButton(page, 'Open shift').click();
  await getButton(page, /^Support needs review/).click();
  await getButton(page, 'Review').click();
  await getButton(page, 'Submit form').click();
  await getButton(page, /^Support needs review.*Pending/).click();
  await getButton(page, 'Add addendum').click();
  await page.getByLabel('What do you want to correct').fill('Grace joined by phone.');
  await getButton(page, 'Submit addendum').click();
  await expect(getText(page, 'This form has an addendum')).toBeVisible();
  await setConnected(page, true);

  await expect
    .poll(() =>
      organisation.executeSql(
        'SELECT answers, body FROM form_responses JOIN form_addenda ON response_id = form_responses.id',
      ),
    )
    .toEqual([
      {
        answers: {
          review_date: '2026-04-03',
          support_areas: ['transport'],
          outings_per_week: 3,
          satisfaction: 5,
          can_sign: true,
          signature: { path: expect.stringMatching(/^M\d+ \d+(L\d+ \d+){20,}$/) },
        },
        body: 'Grace joined by phone.',
      },
    ]);
});

test('a photo answer uploads after its response', async ({ openApp, organisation }) => {
  const page = await openApp();
  await getButton(page, 'Open shift').click();
  await getButton(page, /^Home safety check/).click();
  await chooseOption(page, 'Are paths', 'Yes');
  await chooseOption(page, 'Do the hallway', 'No');
  await getButton(page, 'Next').click();
  await chooseOption(page, 'Does the smoke alarm', 'Yes, it sounded');
  await getButton(page, 'Next').click();
  await page.getByLabel('What did you do about it?').fill('Changed the bulb.');
  await addPhoto(page);

  await getButton(page, 'Review').click();
  await getButton(page, 'Submit form').click();

  await expect
    .poll(() =>
      organisation.executeSql(
        `SELECT answers -> 'hazard_photos' = jsonb_build_array(media_items.id) AS is_linked
         FROM form_responses JOIN media_items ON form_response_id = form_responses.id`,
      ),
    )
    .toEqual([{ is_linked: true }]);
});
