import { expect, getButton, getText, setConnected, test } from '../support';
import { getRadio, openClientRecord } from '../support/notes';
import { capture } from './capture';

test('Client Record and documents', async ({ openApp }) => {
  const page = await openApp();
  await openClientRecord(page);
  await capture(page, 'client-about');
  await getButton(page, /Get directions/).scrollIntoViewIfNeeded();
  await capture(page, 'client-about-end');
  await getRadio(page, 'Notes').click();
  await capture(page, 'client-notes');
  await getRadio(page, 'Plans').click();
  await capture(page, 'client-documents');
  await getButton(page, /Care plan/).click();
  await expect(getText(page, 'Page 1 of 2')).toBeVisible();
  await capture(page, 'document');
  await getRadio(page, 'In short').click();
  await capture(page, 'document-summary');
});

test('Media Capture and uploads', async ({ openApp }) => {
  const page = await openApp();
  await openClientRecord(page);
  await getRadio(page, 'Photos').click();
  await capture(page, 'client-media-empty');
  await getButton(page, 'Add photo').click();
  await page.evaluate(() => window.fakeDevice.mediaPicker.setCameraAllowed(false));
  await getButton(page, /Take a photo/).click();
  await capture(page, 'capture-camera-denied');

  await page.evaluate(() => window.fakeDevice.mediaPicker.setCameraAllowed(true));
  await getButton(page, /Take a photo/).click();
  await page.getByLabel('Caption (optional)').fill('The front garden after we planted it together');
  await capture(page, 'capture-caption');
  await getButton(page, /Take a photo/).click();
  await expect(page.getByLabel('Caption (optional)')).toHaveCount(2);

  let uploadCount = 0;
  // The first upload is refused, and the second never answers.
  await page.route('**/media', async (route) => {
    if (++uploadCount > 1) return;
    const headers = { 'access-control-allow-origin': '*' };
    await route.fulfill({ status: 404, headers, json: { code: 'not_found', message: '' } });
  });
  await getButton(page, 'Save to record').click();
  await getButton(page, /Not sent$/).scrollIntoViewIfNeeded();
  await capture(page, 'client-media');
  await getButton(page, 'See what to do').click();
  await capture(page, 'sync-uploads');
  await getButton(page, 'Photo').click();
  await capture(page, 'photo');
  await getButton(page, 'Back').click();
  await getButton(page, /^Photo: The front garden/).click();
  await capture(page, 'photo-failed');
});

test('Photos in a note', async ({ openApp }) => {
  const page = await openApp();
  await openClientRecord(page);
  await getButton(page, 'Add note').click();
  await getButton(page, 'Add a photo or file').click();
  await capture(page, 'media-sources');
  await getButton(page, /Take a photo/).click();
  await getButton(page, 'Remove photo 1').scrollIntoViewIfNeeded();
  await capture(page, 'attachment-field');
});

test('A document that is not on the phone', async ({ openApp, organisation }) => {
  await organisation.executeSql('UPDATE documents SET size_bytes = 9000000');
  const page = await openApp();
  await setConnected(page, false);
  await openClientRecord(page);
  await getRadio(page, 'Plans').click();
  await getButton(page, /Mealtime plan/).click();
  await expect(getText(page, 'Not on this phone yet')).toBeVisible();
  await capture(page, 'document-not-downloaded');
});
