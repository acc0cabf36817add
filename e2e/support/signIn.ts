import { expect, type Page } from '@playwright/test';

import { TEST_PASSCODE } from '../../dev/testing/passcode';

type Credentials = { orgCode: string; username: string; password: string };

export async function submitCredentials(page: Page, credentials: Credentials): Promise<void> {
  await page.getByRole('textbox', { name: 'Organisation code' }).fill(credentials.orgCode);
  await page.getByRole('textbox', { name: 'Username' }).fill(credentials.username);
  await page.getByLabel('Password', { exact: true }).fill(credentials.password);
  await page.getByRole('button', { name: 'Sign in', exact: true }).click();
}

export async function enterPasscode(page: Page, passcode = TEST_PASSCODE): Promise<void> {
  await expect(page.getByRole('img', { name: '0 of 6 digits entered' })).toBeVisible();
  for (const digit of passcode) {
    // A click would wait for each key's press animation.
    await page.getByRole('button', { name: digit, exact: true }).dispatchEvent('click');
  }
}

export async function choosePasscode(page: Page): Promise<void> {
  await enterPasscode(page);
  await expect(page.getByRole('heading', { name: 'Enter it again' })).toBeVisible();
  await enterPasscode(page);
}

/** Takes a fresh install to its first tab. */
export async function signIn(page: Page, credentials: Credentials): Promise<void> {
  await submitCredentials(page, credentials);
  await choosePasscode(page);
  await expect(page.getByRole('tablist')).toBeVisible();
}

/** Ends the app, launches it again and returns to its first tab. */
export async function restartApp(page: Page): Promise<void> {
  await page.reload();
  await enterPasscode(page);
  await expect(page.getByRole('tablist')).toBeVisible();
}
