import { screen, waitFor } from '@testing-library/react-native';
import { useEffect } from 'react';
import { Text } from 'react-native';

import { createFakeDevice, type FakeDevice } from '@/dev/standIns';
import type { PdfViewerProps } from '@/lib/adapters/pdfViewer';

import { ADD_MEDIA_ITEMS_SQL, answerUploadsWith, buildPdfFile } from '../../support/media';
import {
  createTestOrganisation,
  enterText,
  press,
  renderApp,
  restartApp,
  type TestOrganisation,
} from '../../support/renderApp';

let organisation: TestOrganisation;
let device: FakeDevice;

function TwoPageViewer({ uri, pageNumber, onPageChange }: PdfViewerProps) {
  // eslint-disable-next-line react-hooks/exhaustive-deps -- A viewer reports once per file.
  useEffect(() => onPageChange(1, 2), [uri]);
  return <Text>Showing page {pageNumber}</Text>;
}

async function openClientRecord(): Promise<void> {
  await press('Open shift');
  await press(/Margaret Chen/);
}

async function takePhoto(caption: string): Promise<void> {
  await press('Add photo');
  await press(/Take a photo/);
  await enterText('Caption (optional)', caption);
}

const listCaptions = () =>
  organisation.executeSql('SELECT caption FROM media_items WHERE caption IS NOT NULL');

beforeEach(async () => {
  organisation = await createTestOrganisation();
  device = await renderApp(organisation, 'priya.nair', createFakeDevice(undefined, TwoPageViewer));
  await openClientRecord();
});

test('tapping an emergency contact calls them', async () => {
  const callPhone = jest.spyOn(device.device, 'callPhone');

  await press(/^Grace Chen/);

  expect(callPhone).toHaveBeenCalledWith('+61491570159');
});

test('a care plan’s pages can be turned without a gesture', async () => {
  await press(/^Care plan/);

  await press('Next');

  expect(await screen.findByText('Showing page 2')).toBeOnTheScreen();
});

test('the plain copy of a care plan is deleted when its viewer closes', async () => {
  await press(/^Care plan/);
  await screen.findByText('Page 1 of 2');
  expect(device.files.listTemporaryUris()).toHaveLength(1);

  await press('Back');

  await waitFor(() => expect(device.files.listTemporaryUris()).toEqual([]));
});

test('an opened document is no longer marked as new', async () => {
  await press('Plans', 'radio');
  await press(/^Mealtime plan\W*New/);
  await screen.findByText('Page 1 of 2');

  await press('Back');

  expect(await screen.findByRole('button', { name: /^Mealtime plan/ })).not.toHaveTextContent(
    /New/,
  );
});

test('a photo and its caption come back after a restart, and reach the server', async () => {
  await takePhoto('Tomatoes are up');
  await restartApp(organisation, device);
  await openClientRecord();

  await press('Finish adding');
  await press('Save to record');

  await waitFor(async () => expect(await listCaptions()).toEqual([{ caption: 'Tomatoes are up' }]));
});

test('files older than the cached 30 load on request', async () => {
  await organisation.executeSql(ADD_MEDIA_ITEMS_SQL, {
    orgId: organisation.id,
    clientId: organisation.clientIds.maggie,
    userId: organisation.userIds['sam.taylor'],
    itemCount: 31,
  });
  device.network.setConnected(true);
  await press('Photos', 'radio');
  await screen.findByText('Scan 30');
  expect(screen.queryByText('Scan 31')).toBeNull();

  await press('Show older');

  expect(await screen.findByText('Scan 31')).toBeOnTheScreen();
});

test('the record closes when the worker loses access to the client', async () => {
  await organisation.executeSql('UPDATE shifts SET worker_id = NULL');

  device.network.setConnected(true);

  expect(await screen.findByText('This is no longer available to you.')).toBeOnTheScreen();
});

test('a denied camera leads to the file picker', async () => {
  device.mediaPicker.setCameraAllowed(false);
  device.mediaPicker.chosenFiles = [buildPdfFile()];
  await press('Add photo');
  await press(/Take a photo/);
  await screen.findByText(/not allowed to use the camera/);

  await press(/Choose a file/);

  expect(
    await screen.findByRole('button', { name: 'File: Discharge summary.pdf' }),
  ).toBeOnTheScreen();
});

test('a refused upload stays visible and can be retried', async () => {
  const stopRefusing = answerUploadsWith(device, 404, { code: 'not_found', message: '' });
  await takePhoto('Back step');
  await press('Save to record');
  await press('Photo: Back step, Not sent');

  stopRefusing();
  await press('Try again');

  await waitFor(async () => expect(await listCaptions()).toEqual([{ caption: 'Back step' }]));
});
