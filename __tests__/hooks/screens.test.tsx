import { screen, waitFor } from '@testing-library/react-native';

import * as textModule from '@/components/ui/Text';
import { MINUTE_MS } from '@/constants/durations';
import type { FakeDevice } from '@/dev/standIns';

import {
  createTestOrganisation,
  press,
  renderApp,
  restartApp,
  type TestOrganisation,
} from '../support/renderApp';
import { holdResponse } from '../support/responses';
import { waitUntil } from '../support/waitUntil';

const renderText = jest.spyOn(textModule, 'Text');

let organisation: TestOrganisation;
let device: FakeDevice;

beforeEach(async () => {
  organisation = await createTestOrganisation();
  device = await renderApp(organisation);
});

/** Returns the content of each text that has rendered since the spy was cleared. */
const listRenderedTexts = () => renderText.mock.calls.map(([props]) => props.children);

async function clockIn(): Promise<void> {
  await press('Open shift');
  await press('Clock in');
  await screen.findByRole('button', { name: 'Clock out' });
}

/** Starts a sync, and resolves once its pull has been stored. */
async function runSync(): Promise<void> {
  const pull = holdResponse(device, '/sync/pull');
  let isStored = false;
  device.appState.setState('active');
  await pull.answered;
  device.storage.onWrite = (key) => (isStored ||= key.endsWith('/syncTime'));
  pull.release();
  await waitUntil(() => isStored);
}

test('Today, a shift and its client open while no request is answered', async () => {
  device.network.intercept = (config) =>
    new Promise((_resolve, reject) => config.signal?.addEventListener?.('abort', reject));

  await restartApp(organisation, device);
  await press('Open shift');
  await press(/Margaret Chen/);

  expect(await screen.findByText('Emergency contacts')).toBeOnTheScreen();
});

describe('the rows of Today', () => {
  // This client has a shift in the list, and is not on the card above it.
  const ROW_TITLE = 'Tom Okafor';

  beforeEach(async () => {
    await runSync();
    renderText.mockClear();
  });

  test('do not re-render after a pull with no change', async () => {
    await runSync();

    expect(listRenderedTexts()).not.toContain(ROW_TITLE);
  });

  test('re-render after a pull that changes their shifts', async () => {
    await organisation.updateShift(organisation.shiftIds.finished, { address: '1 Park Street' });

    await runSync();

    expect(listRenderedTexts()).toContain(ROW_TITLE);
  });
});

test('a timer tick re-renders only the time worked', async () => {
  device.network.setConnected(false);
  await clockIn();
  await restartApp(organisation, device);
  await screen.findByText('0 min');
  renderText.mockClear();

  device.clock.advance(MINUTE_MS);
  // React renders a store's change in a microtask, before any unrelated timer can fire.
  await Promise.resolve();

  expect(listRenderedTexts()).toEqual(['1 min']);
});

test('a worker can clock out of a shift that is reassigned while they are on it', async () => {
  await clockIn();
  await organisation.updateShift(organisation.shiftIds.next, { worker_id: null });
  await runSync();
  await screen.findByText('This shift is no longer on your roster');

  await press('Clock out');

  await waitFor(async () =>
    expect(
      await organisation.executeSql('SELECT kind FROM clock_events WHERE shift_id = :id', {
        id: organisation.shiftIds.next,
      }),
    ).toContainEqual({ kind: 'clock_out' }),
  );
});

test('a photo for a blank note is still attached after the app is killed behind the camera', async () => {
  await clockIn();
  await press('Note');
  await screen.findByText(/^Photos and files/);
  device.mediaPicker.isKilledBehindCamera = true;
  await press('Add a photo or file');
  void press(/^Take a photo/);
  await waitFor(() => expect(device.files.listTemporaryUris()).toHaveLength(1));
  // A killed app runs no cleanup.
  jest.spyOn(device.files, 'deleteAllTemporaryFiles').mockResolvedValueOnce();

  await restartApp(organisation, device);
  await press(/Progress note/);

  expect(await screen.findByRole('button', { name: /^Remove/ })).toBeOnTheScreen();
});
