import type { Page } from '@playwright/test';

import { getButton } from '.';

export async function openTab(page: Page, name: string): Promise<void> {
  await page.getByRole('tab', { name }).click();
}

/** Opens the demo's "maggie+3", which is her first visit from Priya after tomorrow. */
export async function openVisitIn3Days(page: Page): Promise<void> {
  await openTab(page, 'Visits');
  await getButton(page, /(?<!To)day \d+ \w+.*with Priya/)
    .first()
    .click();
}

/** Fills in a request to move the open visit, without sending it. */
export async function fillRescheduleForm(
  page: Page,
  time: Record<'hour' | 'minute' | 'period', string>,
): Promise<void> {
  await getButton(page, 'Request a change').click();
  await page.getByRole('radio', { name: 'Move it' }).click();
  await page.getByRole('textbox', { name: 'Hour' }).fill(time.hour);
  await page.getByRole('textbox', { name: 'Minute' }).fill(time.minute);
  await page.getByRole('radio', { name: time.period, exact: true }).click();
  await page.getByRole('textbox', { name: 'Reason' }).fill('I have a hearing test.');
}
