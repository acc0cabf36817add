import type { Page } from '@playwright/test';

import type { DemoUsername } from '../../dev/testing/testOrganisation';
import { expect, getButton, test } from '../support';
import { getRadio } from '../support/notes';
import { openTab } from '../support/portal';
import { signIn } from '../support/signIn';
import { capture } from './capture';

interface OnlineScreen {
  name: string;
  username: DemoUsername;
  /** Runs while the server still answers. */
  prepare(page: Page): Promise<void>;
  open(page: Page): Promise<void>;
}

const openTeam = (page: Page) => openTab(page, 'Team');
const openProfile = (page: Page) => openTab(page, 'Profile');

/** The screens that read from the server, not from the phone. */
const SCREENS: OnlineScreen[] = [
  { name: 'team-review', username: 'dana.wright', prepare: openProfile, open: openTeam },
  {
    name: 'team-day',
    username: 'dana.wright',
    prepare: openTeam,
    open: (page) => getRadio(page, 'Shifts').click(),
  },
  {
    name: 'team-notes',
    username: 'dana.wright',
    prepare: openTeam,
    open: (page) => getRadio(page, 'Notes').click(),
  },
  {
    name: 'team-shift',
    username: 'dana.wright',
    async prepare(page) {
      await openTeam(page);
      await getButton(page, /Asks to fix times/).waitFor();
    },
    open: (page) => getButton(page, /Asks to fix times/).click(),
  },
  {
    name: 'incident-review',
    username: 'dana.wright',
    async prepare(page) {
      await openTeam(page);
      await getButton(page, 'Review incident').waitFor();
    },
    open: (page) => getButton(page, 'Review incident').click(),
  },
  {
    name: 'profile-devices',
    username: 'priya.nair',
    prepare: openProfile,
    open: (page) => getButton(page, 'Signed-in devices').click(),
  },
  {
    name: 'portal-access',
    username: 'maggie.chen',
    prepare: openProfile,
    open: (page) => getButton(page, /^Who can see/).click(),
  },
  {
    name: 'portal-feedback',
    username: 'maggie.chen',
    prepare: openProfile,
    open: (page) => getButton(page, 'Feedback and complaints').click(),
  },
];

/** Leaves every request unanswered until the returned function is called, then answers 500. */
async function holdRequests(page: Page): Promise<() => void> {
  const { promise, resolve } = Promise.withResolvers<void>();
  await page.route(`${process.env.TEST_API_URL}/**`, async (route) => {
    await promise;
    const headers = { 'access-control-allow-origin': '*' };
    await route.fulfill({ status: 500, headers, json: { code: 'internal_error', message: '' } });
  });
  return resolve;
}

for (const { name, username, prepare, open } of SCREENS) {
  test(`${name} while loading and after an error`, async ({ openApp }) => {
    const page = await openApp(username);
    await prepare(page);
    const failRequests = await holdRequests(page);
    await open(page);
    await expect(page.getByRole('progressbar', { name: 'Loading' }).first()).toBeVisible();
    await capture(page, `${name}-loading`);
    failRequests();
    await expect(getButton(page, 'Try again').first()).toBeVisible();
    await capture(page, `${name}-error`);
  });
}

test('the first download', async ({ installApp, organisation }) => {
  const page = await installApp();
  await capture(page, 'sign-in');
  await page.route('**/sync/pull*', () => undefined);
  await signIn(page, organisation.getCredentials('priya.nair'));
  await capture(page, 'today-loading');
});
