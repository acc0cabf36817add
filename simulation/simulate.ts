import { deepStrictEqual, ok } from 'node:assert';

import type { TestOrganisation } from '@/dev/testing/testOrganisation';
import type { ApiClient } from '@/lib/api/apiClient';
import type { NewOutboxItem, OutboxItem } from '@/lib/sync/outboxItem';
import { applyPull, type CachedRecords } from '@/lib/sync/records';

import { startFaultyPhone } from './faultyPhone';
import { createRandom } from './random';
import { createRoster } from './roster';
import { STEPS, type World } from './steps';

const STEP_COUNT = 40;

/**
 * Runs random steps, ends the faults, and throws if a record was lost or the cache is wrong.
 * The seed fixes the steps; how requests in flight overlap with them depends on timing.
 * Returns the number of records that were submitted.
 */
export async function simulate(
  organisation: TestOrganisation,
  seed: number,
  wrapApiClient?: (apiClient: ApiClient) => ApiClient,
): Promise<number> {
  const roster = await createRoster(organisation);
  const phone = await startFaultyPhone(
    organisation.apiUrl,
    roster,
    createRandom(-seed),
    wrapApiClient,
  );
  const random = createRandom(seed);
  const world: World = { organisation, roster, phone, random, submittedItems: [] };
  try {
    for (let stepIndex = 0; stepIndex < STEP_COUNT; stepIndex += 1) {
      await random.pickItem(STEPS)(world);
      if (phone.isKilled()) await phone.restart();
    }
    await recover(world);
    await checkRecords(world);
    await checkCache(world);
  } finally {
    await phone.services.dispose();
  }
  return world.submittedItems.length;
}

async function recover({ phone }: World): Promise<void> {
  await phone.restart();
  phone.hasNetworkFaults = false;
  phone.device.storage.isFull = false;
  phone.device.network.setConnected(true);
  await phone.services.syncEngine.sync();
  deepStrictEqual(phone.services.syncStatus.getState().problem, null, 'The last sync failed');
  // The checks then read what storage holds, not what was only in memory.
  await phone.restart();
}

async function checkRecords({ organisation, roster, phone, submittedItems }: World): Promise<void> {
  const rows = await organisation.executeSql<{ id: string; text: string }>(
    `SELECT id, body AS text FROM notes WHERE author_id = :id
     UNION ALL SELECT id, reason FROM clock_events WHERE author_id = :id`,
    { id: roster.workerId },
  );
  const outboxItems = phone.services.outbox.getState().items;
  for (const item of submittedItems) {
    const storedIds = rows.filter((row) => row.text === getText(item)).map((row) => row.id);
    const outboxItem = outboxItems.find(({ recordId }) => recordId === item.recordId);
    if (outboxItem) {
      ok(isFailedOrBlocked(outboxItem, outboxItems), `Never sent: recordId=${item.recordId}`);
      deepStrictEqual(getText(outboxItem), getText(item));
    } else {
      deepStrictEqual(storedIds, [item.recordId], `Not stored once: recordId=${item.recordId}`);
    }
  }
}

async function checkCache({ phone }: World): Promise<void> {
  const { apiClient, records } = phone.services;
  const freshRecords = applyPull({}, await apiClient.request('get', '/sync/pull', {}));
  deepStrictEqual(normaliseRecords(records.getState().records), normaliseRecords(freshRecords));
}

/** Each record's text is unique, so a copy under another id would be noticed. */
function getText(item: NewOutboxItem): unknown {
  return 'body' in item.payload
    ? item.payload.body
    : 'reason' in item.payload && item.payload.reason;
}

function isFailedOrBlocked(item: OutboxItem, items: readonly OutboxItem[]): boolean {
  const dependency = items.find(({ recordId }) => recordId === item.dependsOn);
  return item.state === 'failed' || (!!dependency && isFailedOrBlocked(dependency, items));
}

function normaliseRecords(records: CachedRecords): unknown {
  const entries = Object.entries(records).filter(([, byId]) => Object.keys(byId).length > 0);
  return JSON.parse(JSON.stringify(Object.fromEntries(entries)));
}
