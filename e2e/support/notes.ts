import type { Locator, Page } from '@playwright/test';

import { getButton } from '.';

export function getRadio(page: Page, name: string): Locator {
  return page.getByRole('radio', { name, exact: true });
}

export function fillField(page: Page, name: RegExp | string, text: string): Promise<void> {
  return page.getByRole('textbox', { name }).fill(text);
}

/** Answers the required questions of the open incident editor. */
export async function fillIncident(page: Page, severity: string): Promise<void> {
  await fillField(
    page,
    /^What happened/,
    'Maggie slipped on the back step at 8:40 am and grazed her left knee. She stood up with my help.',
  );
  await getRadio(page, severity).click();
  await getButton(page, /^Category/).click();
  await getRadio(page, 'Fall').click();
  await fillField(page, 'What did you do straight away?', 'Cleaned and covered the graze.');
  await getRadio(page, 'No').click();
}

export async function submitNote(page: Page): Promise<void> {
  await getButton(page, 'Review and submit').click();
  await getButton(page, 'Submit').click();
}

export async function openClientRecord(page: Page): Promise<void> {
  await getButton(page, 'Open shift').click();
  await getButton(page, /Margaret Chen/).click();
}
