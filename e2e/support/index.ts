import { test as baseTest, expect, type Locator, type Page } from '@playwright/test';

import type { LocationScenario } from '../../dev/standIns/location';
import {
  createTestOrganisation,
  type DemoUsername,
  type TestOrganisation,
} from '../../dev/testing/testOrganisation';
import { signIn } from './signIn';

export { expect } from '@playwright/test';
export { restartApp } from './signIn';

interface Fixtures {
  organisation: TestOrganisation;
  /** Opens a fresh install in a browser of its own. */
  installApp(): Promise<Page>;
  /** Opens a fresh install, signs in and waits for the first pull. */
  openApp(username?: DemoUsername): Promise<Page>;
}

export const test = baseTest.extend<Fixtures>({
  // Playwright requires a destructuring pattern here.
  // eslint-disable-next-line no-empty-pattern
  organisation: async ({}, provide) => provide(await createTestOrganisation()),

  async installApp({ browser }, provide) {
    const pages: Page[] = [];
    const uncaughtErrors: Error[] = [];
    await provide(async () => {
      const page = await (await browser.newContext()).newPage();
      pages.push(page);
      page.on('pageerror', (error) => uncaughtErrors.push(error));
      await page.goto(process.env.TEST_PREVIEW_URL ?? '');
      return page;
    });
    await Promise.all(pages.map((page) => page.context().close()));
    expect(uncaughtErrors).toEqual([]);
  },

  openApp: ({ installApp, organisation }, provide) =>
    provide(async (username = 'priya.nair') => {
      const page = await installApp();
      await signIn(page, organisation.getCredentials(username));
      await page.waitForFunction(() =>
        Object.keys(localStorage).some((key) => /cursor$/.test(key)),
      );
      return page;
    }),
});

/** A string matches the whole name. */
export function getButton(page: Page, name: string | RegExp): Locator {
  return page.getByRole('button', { name, exact: true });
}

/** Finds text on the current screen, leaving out the screens and sheets below it. */
export function getText(page: Page, text: string | RegExp): Locator {
  return page.getByText(text).and(page.locator(':not([aria-hidden="true"] *)'));
}

export function setConnected(page: Page, isConnected: boolean): Promise<void> {
  return page.evaluate((value) => window.fakeDevice.network.setConnected(value), isConnected);
}

export function setLocation(page: Page, scenario: LocationScenario): Promise<void> {
  return page.evaluate((value) => window.fakeDevice.location.setScenario(value), scenario);
}
