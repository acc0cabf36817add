import path from 'node:path';

import type { Page } from '@playwright/test';

import { expect, getButton, getText, restartApp, setConnected, test } from './support';

async function openClientRecord(page: Page): Promise<void> {
  await getButton(page, 'Open shift').click();
  await getButton(page, /Margaret Chen/).click();
}

async function chooseFile(page: Page, fixtureName: string): Promise<void> {
  const fileChooser = page.waitForEvent('filechooser');
  await getButton(page, /Choose a file/).click();
  await (await fileChooser).setFiles(path.join(__dirname, 'fixtures', fixtureName));
}

/** Runs in the page, on the image that the viewer shows. */
async function inspectImage(image: HTMLImageElement) {
  const blob = await (await fetch(image.src)).blob();
  const { width, height } = await createImageBitmap(blob);
  return { width, height, type: blob.type, hasExif: (await blob.text()).includes('Exif\0\0') };
}

for (const { fixtureName, width, height } of [
  { fixtureName: 'rotated-with-gps.jpg', width: 1536, height: 2048 },
  { fixtureName: 'small.png', width: 800, height: 600 },
]) {
  test(`${fixtureName} becomes a ${width}x${height} JPEG without tags`, async ({ openApp }) => {
    const page = await openApp();
    await openClientRecord(page);
    await getButton(page, 'Add photo').click();

    await chooseFile(page, fixtureName);
    await getButton(page, 'Photo').click();

    const image = await page.getByRole('img', { name: 'Photo' }).evaluate(inspectImage);
    expect(image).toEqual({ width, height, type: 'image/jpeg', hasExif: false });
  });
}

test('a care plan opens offline after a restart', async ({ openApp }) => {
  const page = await openApp();
  await openClientRecord(page);
  await expect(getButton(page, /Care plan.*Saved on this phone/)).toBeVisible();
  await setConnected(page, false);
  await restartApp(page);
  await openClientRecord(page);

  await getButton(page, /Care plan/).click();

  await expect(page.getByRole('img', { name: /Walk to the library each week/ })).toBeVisible();
  await expect(getText(page, 'Page 1 of 2')).toBeVisible();
});
