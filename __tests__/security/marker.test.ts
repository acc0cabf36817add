import { mkdtempSync, readFileSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';

import { createFakeDevice } from '@/dev/standIns';
import { createDeviceMemory, type DeviceMemory } from '@/dev/standIns/memory';
import { TEST_PASSCODE } from '@/dev/testing/passcode';
import type { DemoUsername } from '@/dev/testing/testOrganisation';
import { startTestServer, type TestServer } from '@/dev/testing/testServer';
import { reportError } from '@/lib/crashes/reportError';

import { buildNoteItem } from '../support/outboxItems';
import { createTestOrganisation, startPhone, type Phone } from '../support/phone';
import { waitUntil } from '../support/waitUntil';
import { answerClient, correctShift, reviewIncident, searchForMarker } from './coordinatorWrites';
import {
  buildMarkedItems,
  MARKER,
  sendMarkedAttachment,
  stageMarkedFile,
  writeAsClient,
} from './markerWrites';
import {
  API_KEY_SECRET,
  createProviderApi,
  downloadExports,
  importClients,
  publishDocument,
  sendBatches,
} from './providerWrites';

type InspectedPhone = { phone: Phone; memory: DeviceMemory };

const SENSITIVE_TEXT = new RegExp(`${MARKER}|Margaret|Wattle Street|wattle-street`, 'i');

let server: TestServer;
let logDirectory: string;
const found = {
  offlineDevice: '',
  syncedDevices: [] as string[],
  decryptedCaches: [] as string[],
  signedOutKeys: [] as string[][],
  signedOutNotificationCount: 0,
  exportedFiles: [] as string[],
  serverLog: '',
};

/** Returns everything on the device, with each value also decoded from base64. */
function dumpDevice({ phone: { device }, memory }: InspectedPhone): string {
  const entries = memory.listKeys().map((key) => {
    const value = memory.getItem(key) ?? '';
    return `${key} ${value} ${Buffer.from(value, 'base64').toString('latin1')}`;
  });
  return [
    ...entries,
    ...device.crashReporter.reports,
    JSON.stringify(device.push.getShown()),
  ].join();
}

beforeAll(async () => {
  logDirectory = mkdtempSync(path.join(tmpdir(), 'verandah-'));
  const logFilePath = path.join(logDirectory, 'server.log');
  server = await startTestServer({ hasCeleryWorker: true, apiWorkerCount: 1, logFilePath });
  const organisation = await createTestOrganisation(server.apiUrl);
  async function startInspectedPhone(username: DemoUsername): Promise<InspectedPhone> {
    const memory = createDeviceMemory();
    return { memory, phone: await startPhone(organisation, username, createFakeDevice(memory)) };
  }
  const worker = await startInspectedPhone('priya.nair');
  const coordinator = await startInspectedPhone('dana.wright');
  const client = await startInspectedPhone('maggie.chen');
  const phones = [worker, coordinator, client];
  const { device, services, app } = worker.phone;
  const { maggie, tom } = organisation.clientIds;
  const items = await buildMarkedItems(organisation);
  const refusedItem = buildNoteItem(organisation, { clientId: crypto.randomUUID(), body: MARKER });

  device.network.setConnected(false);
  for (const item of [...items, refusedItem]) await services.submit(item);
  await services.drafts.getState().save({ id: 'draft', kind: 'note', updatedAt: '', data: MARKER });
  await stageMarkedFile(worker.phone, { draftId: tom, target: { clientId: tom } });
  const fileId = await stageMarkedFile(worker.phone, {
    draftId: maggie,
    target: { clientId: maggie },
  });
  await services.media.uploads.getState().queueDrafts([maggie]);
  const attachmentId = await sendMarkedAttachment(organisation, worker.phone);
  reportError(device.crashReporter, new Error(MARKER));
  await services.syncEngine.sync();
  await waitUntil(() => device.files.listTemporaryUris().length === 0);
  found.offlineDevice = dumpDevice(worker);

  device.network.setConnected(true);
  await services.syncEngine.sync();
  const listUnsentItems = () =>
    services.outbox.getState().items.filter(({ state }) => state !== 'acknowledged');
  // The message with an attachment is sent only after its upload.
  await waitUntil(() => listUnsentItems().length === 1);
  expect(listUnsentItems()).toMatchObject([{ recordId: refusedItem.recordId }]);
  await waitUntil(() => services.records.getState().records.mediaItems?.[fileId]);
  for (const id of [fileId, attachmentId]) {
    await coordinator.phone.services.media.readFile({ type: 'media', id });
  }
  await searchForMarker(coordinator.phone);
  await correctShift(organisation, coordinator.phone);
  await reviewIncident(coordinator.phone, items.find(({ entity }) => entity === 'note')!.recordId);
  await answerClient(coordinator.phone, await writeAsClient(organisation, client.phone));

  const providerApi = createProviderApi(organisation);
  await importClients(providerApi);
  await sendBatches(organisation, providerApi);
  const documentId = await publishDocument(providerApi);
  await services.media.readFile({ type: 'document', id: documentId });
  found.exportedFiles = await downloadExports(providerApi);

  const wrongLogin = { orgCode: organisation.code, username: MARKER, password: MARKER };
  await expect(app.session.getState().signIn(wrongLogin)).rejects.toThrow();
  await app.httpClient.request('post', '/auth/password-codes', { body: wrongLogin });

  for (const inspected of phones) {
    await inspected.phone.services.syncEngine.sync();
    found.syncedDevices.push(dumpDevice(inspected));
    found.decryptedCaches.push(JSON.stringify(inspected.phone.services.records.getState().records));
  }

  device.network.setConnected(false);
  for (const { phone, memory } of phones) {
    await phone.app.session.getState().signOut();
    if (phone.device.network.isConnected()) {
      await waitUntil(() => phone.device.secureStorage.listKeys().length === 0);
    }
    found.signedOutKeys.push(
      memory
        .listKeys()
        .filter((key) => !key.startsWith('network:'))
        .sort(),
    );
    found.signedOutNotificationCount += phone.device.push.getShown().length;
  }
  found.serverLog = readFileSync(logFilePath, 'utf8');
}, 240_000);

afterAll(async () => {
  await server.stop();
  rmSync(logDirectory, { recursive: true });
});

test('the marker reaches the cache of every role', () => {
  expect(found.decryptedCaches.map((cache) => cache.includes(MARKER))).toEqual([true, true, true]);
});

test('the marker reaches every export', () => {
  expect(found.exportedFiles).not.toEqual([]);
  expect(found.exportedFiles.filter((text) => !text.includes(MARKER))).toEqual([]);
});

test('unsent records, drafts, files and crash reports hold no plain text', () => {
  expect(found.offlineDevice).toContain('/outbox/');
  expect(found.offlineDevice.match(SENSITIVE_TEXT)?.[0]).toBeUndefined();
});

test('synced records, downloads and notifications hold no plain text', () => {
  expect(found.syncedDevices.join().match(SENSITIVE_TEXT)?.[0]).toBeUndefined();
});

test('the passcode is not stored', () => {
  expect(found.offlineDevice.includes(`"${TEST_PASSCODE}"`)).toBe(false);
});

test('the server logs requests without their text or tokens', () => {
  expect(found.serverLog).toContain('POST /sync/push status=200');
  expect(found.serverLog).not.toMatch(SENSITIVE_TEXT);
  expect(found.serverLog).not.toMatch(/priya|eyJ/i);
});

test("the server's log holds no API key", () => {
  expect(found.serverLog).toContain('POST /provider/shifts status=200');
  expect(found.serverLog).not.toContain(API_KEY_SECRET);
});

test('sign-out leaves nothing of the user but, offline, the revocation token', () => {
  expect(found.signedOutKeys).toEqual([
    ['secure:revocations', 'storage:settings/hasSignedIn'],
    ['storage:settings/hasSignedIn'],
    ['storage:settings/hasSignedIn'],
  ]);
  expect(found.signedOutNotificationCount).toBe(0);
});
