import path from 'node:path';

import type { Page } from '@playwright/test';

import { expect, getButton, getText, restartApp, setConnected, test } from './support';
import { openClientRecord } from './support/notes';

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

test('a note and photo submitted offline are pending, then sync on reconnection', async ({
  openApp,
  organisation,
}) => {
  const page = await openApp();
  await getButton(page, 'Open shift').click();
  await getButton(page, 'Clock in').click();
  await expect(getButton(page, 'Clock out')).toBeVisible();
  await setConnected(page, false);

  await getButton(page, 'Note').click();
  await page.getByLabel('How did it go with Maggie?').fill('We planted the front garden.');
  await getButton(page, 'Add a photo or file').click();
  await getButton(page, /Take a photo/).click();
  await expect(getButton(page, 'Remove photo 1')).toBeVisible();
  await getButton(page, 'Review and submit').click();
  await getButton(page, 'Submit').click();
  await expect(getButton(page, 'Clock out')).toBeVisible();
  await restartApp(page);
  await openClientRecord(page);
  await page.getByRole('radio', { name: 'Notes' }).click();
  await getButton(page, /Pending.*We planted the front garden/).click();
  await expect(getButton(page, 'Photo, Pending')).toBeVisible();

  await setConnected(page, true);

  await expect(getButton(page, 'Photo')).toBeVisible({ timeout: 60_000 });
  await restartApp(page);
  await expect(getButton(page, /^Synced/)).toBeVisible();
  expect(
    await organisation.executeSql(
      "SELECT mime FROM media_items JOIN notes ON notes.id = note_id WHERE body LIKE 'We planted%'",
    ),
  ).toEqual([{ mime: 'image/jpeg' }]);
});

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
