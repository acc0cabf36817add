import { expect, type Page } from '@playwright/test';

type Credentials = { orgCode: string; username: string; password: string };

export async function submitCredentials(page: Page, credentials: Credentials): Promise<void> {
  await page.getByRole('textbox', { name: 'Organisation code' }).fill(credentials.orgCode);
  await page.getByRole('textbox', { name: 'Username' }).fill(credentials.username);
  await page.getByLabel('Password', { exact: true }).fill(credentials.password);
  await page.getByRole('button', { name: 'Sign in', exact: true }).click();
}

/** Takes a fresh install to its first tab. */
export async function signIn(page: Page, credentials: Credentials): Promise<void> {
  await submitCredentials(page, credentials);
  await expect(page.getByRole('tablist')).toBeVisible();
}

/** Ends the app, launches it again and returns to its first tab. */
export async function restartApp(page: Page): Promise<void> {
  await page.reload();
  await expect(page.getByRole('tablist')).toBeVisible();
}
