import type { Page } from '@playwright/test';

import { getButton } from '.';

export async function chooseOption(page: Page, question: string, name: string): Promise<void> {
  const group = page.getByRole('radiogroup', { name: question });
  await group.getByRole('radio', { name, exact: true }).click();
}

export async function drawSignature(page: Page): Promise<void> {
  const pad = page.getByRole('img', { name: /not signed$/ });
  await pad.scrollIntoViewIfNeeded();
  const { x = 0, y = 0 } = (await pad.boundingBox()) ?? {};
  await page.mouse.move(x + 40, y + 70);
  await page.mouse.down();
  for (let step = 0; step < 40; step += 1) {
    await page.mouse.move(
      x + 40 + step * 5 + 18 * Math.sin(step),
      y + 70 - 30 * Math.sin(step / 1.4),
    );
  }
  await page.mouse.up();
}

/** Opens a form that is not attached to the open shift. */
export async function startOtherForm(page: Page, name: string): Promise<void> {
  await getButton(page, 'Fill in another form').click();
  await getButton(page, new RegExp(`^${name}`)).click();
}

export async function addPhoto(page: Page): Promise<void> {
  await getButton(page, 'Add a photo').click();
  await getButton(page, /^Take a photo/).click();
  await getButton(page, /^Remove/).waitFor();
}
