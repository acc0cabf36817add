import type { Page } from '@playwright/test';

/** Draws one stroke on the screen's empty signature pad. */
export async function drawSignature(page: Page): Promise<void> {
  const pad = page.getByRole('img', { name: /^Signature/ });
  await pad.hover();
  const { x, y, width, height } = (await pad.boundingBox())!;
  await page.mouse.move(x + width * 0.15, y + height * 0.6);
  await page.mouse.down();
  for (let step = 1; step <= 24; step++) {
    await page.mouse.move(
      x + width * (0.15 + step * 0.028),
      y + height * (0.5 + 0.2 * Math.sin(step * 0.9)),
    );
  }
  await page.mouse.up();
}
