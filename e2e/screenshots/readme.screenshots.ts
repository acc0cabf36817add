import type { Page } from '@playwright/test';

import { expect, getButton, getText, setConnected, test } from '../support';
import { openTab } from '../support/portal';
import { saveSideBySide } from './capture';

const SETTLE_DELAY_MS = 1000;

async function takeScreenshot(page: Page): Promise<Buffer> {
  await page.addStyleTag({ content: '[data-testid="toast-container"] { display: none }' });
  await page.waitForTimeout(SETTLE_DELAY_MS);
  return page.screenshot();
}

// docs/images/screens.png is a copy of screenshots/readme.png.
test('the README’s picture', async ({ openApp, organisation }) => {
  const roundToQuarterHour = (column: string) =>
    `${column} = date_bin('15 minutes', ${column} + interval '5 minutes', '2000-01-01')`;
  await organisation.executeSql(
    `UPDATE shifts SET ${roundToQuarterHour('start_at')}, ${roundToQuarterHour('end_at')}`,
  );
  const home = await takeScreenshot(await openApp('maggie.chen'));

  const coordinator = await openApp('dana.wright');
  await openTab(coordinator, 'Team');
  await expect(getButton(coordinator, 'Accept several')).toBeVisible();
  const team = await takeScreenshot(coordinator);

  const worker = await openApp();
  const today = await takeScreenshot(worker);
  await getButton(worker, 'Open shift').click();
  await getButton(worker, 'Clock in').click();
  await worker.getByRole('checkbox', { name: 'Shower and dress' }).click();
  await worker.getByRole('checkbox', { name: 'Make breakfast together' }).click();
  // A sync would correct the clock that is advanced next.
  await setConnected(worker, false);
  await worker.evaluate(() => window.fakeDevice.clock.advance(72 * 60_000));
  await expect(getText(worker, /^1 h/)).toBeVisible();
  const shift = await takeScreenshot(worker);

  await saveSideBySide(worker, 'readme', [today, shift, team, home]);
});
