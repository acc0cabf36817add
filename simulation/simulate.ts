import { deepStrictEqual } from 'node:assert';

import { waitUntil } from '@/__tests__/support/waitUntil';
import type { TestOrganisation } from '@/dev/testing/testOrganisation';
import type { ApiClient } from '@/lib/api/apiClient';
import { StorageError } from '@/lib/storage/encryptedStorage';

import { checkCache, checkPhotoContent, checkRecords } from './checks';
import { startFaultyPhone } from './faultyPhone';
import { createRandom } from './random';
import { createRoster } from './roster';
import { STEPS } from './steps';
import { submitReopenedNotes } from './workerSteps';
import type { World } from './world';

const STEP_COUNT = 40;

/**
 * Runs random steps, ends the faults, and throws if a record was lost or the cache is wrong.
 * The seed fixes the steps; how requests in flight overlap with them depends on timing.
 * Returns the kind of each record that was submitted.
 */
export async function simulate(
  organisation: TestOrganisation,
  seed: number,
  wrapApiClient?: (apiClient: ApiClient) => ApiClient,
): Promise<string[]> {
  const roster = await createRoster(organisation);
  const phone = await startFaultyPhone(
    organisation.apiUrl,
    roster,
    createRandom(`${seed}/network`),
    wrapApiClient,
  );
  const world: World = {
    organisation,
    roster,
    phone,
    random: createRandom(`${seed}`),
    submittedItems: [],
    submittedPhotos: [],
    invalidIds: new Set(),
    replacedIds: new Map(),
  };
  try {
    for (let index = 0; index < STEP_COUNT; index += 1) {
      // A step's choices depend on timing, so they must not shift those of the next step.
      world.random = createRandom(`${seed}/${index}`);
      await runStep(world);
    }
    await recover(world);
    await checkRecords(world);
    await checkCache(world);
    await checkPhotoContent(world);
  } finally {
    await phone.services.dispose();
  }
  return [
    ...world.submittedItems.map(({ entity }) => entity),
    ...world.submittedPhotos.map(() => 'photo'),
  ];
}

async function runStep(world: World): Promise<void> {
  try {
    await world.random.pickItem(STEPS)(world);
  } catch (error) {
    // The app tells the worker that this was not saved.
    if (!(error instanceof StorageError) && !world.phone.isKilled()) throw error;
  }
  if (world.phone.isKilled()) await world.phone.restart();
}

async function recover(world: World): Promise<void> {
  const { phone } = world;
  await phone.relaunch();
  phone.hasNetworkFaults = false;
  phone.scheduleFullDisk(Infinity);
  phone.device.network.setConnected(true);
  phone.services.start();
  await submitReopenedNotes(world);
  await drainQueues(world);
  deepStrictEqual(phone.services.syncStatus.getState().problem, null, 'The last sync failed');
  // The checks then read what storage holds, not what was only in memory.
  await phone.relaunch();
}

/** Repeats until nothing changes, because records and files wait for each other. */
async function drainQueues({ phone }: World): Promise<void> {
  const { media, outbox, syncEngine } = phone.services;
  const describeQueues = (): string =>
    [...outbox.getState().items, ...media.uploads.getState().uploads]
      .map(({ id, state }) => `${id}=${state}`)
      .join();
  let previousQueues: string;
  do {
    previousQueues = describeQueues();
    await syncEngine.sync();
    media.resumeUploads();
    await waitUntil(() => media.uploadProgress.getState().uploadId === null);
  } while (describeQueues() !== previousQueues);
}
