import { createFakeDevice } from '@/dev/standIns';
import { createNetworkError } from '@/dev/standIns/network';
import type { NewOutboxItem } from '@/lib/sync/outboxItem';

import { buildNoteItem } from '../../support/outboxItems';
import {
  createTestOrganisation,
  startPhone,
  type Phone,
  type TestOrganisation,
} from '../../support/phone';
import { buildResponse, holdResponse, interceptUrl } from '../../support/responses';
import { waitUntil } from '../../support/waitUntil';

let organisation: TestOrganisation;
let phone: Phone;

beforeEach(async () => {
  organisation = await createTestOrganisation();
  const device = createFakeDevice();
  // A socket starts a sync whenever it connects, which would change the counts of attempts.
  interceptUrl(device, '/socket-tokens', () => Promise.reject(createNetworkError()));
  phone = await startPhone(organisation, 'priya.nair', device);
});

const buildNote = (body: string): NewOutboxItem => buildNoteItem(organisation, { body });
const getItems = () => phone.services.outbox.getState().items;
const getStates = () => getItems().map((item) => item.state);
const countPushes = () =>
  phone.device.network.requestedUrls.filter((url) => url === '/sync/push').length;

async function enqueue(...items: NewOutboxItem[]): Promise<void> {
  for (const item of items) await phone.services.outbox.getState().enqueue(item);
}

async function enqueueAndSync(...items: NewOutboxItem[]): Promise<void> {
  await enqueue(...items);
  await phone.services.syncEngine.sync();
}

async function listStoredBodies(): Promise<string[]> {
  const rows = await organisation.executeSql<{ body: string }>(
    'SELECT body FROM notes WHERE shift_id = :id ORDER BY body',
    { id: organisation.shiftIds.next },
  );
  return rows.map((row) => row.body);
}

test('a refused note stays as failed with its text, and the others are stored', async () => {
  const refusedNote = buildNoteItem(organisation, { body: 'B', clientId: crypto.randomUUID() });

  await enqueueAndSync(buildNote('A'), refusedNote, buildNote('C'));
  await phone.restart();

  expect(await listStoredBodies()).toEqual(['A', 'C']);
  expect(getItems()).toMatchObject([
    { state: 'failed', lastError: 'not_found', payload: { body: 'B' } },
  ]);
});

test('a note whose response was lost is stored once after a restart', async () => {
  const stopIntercepting = interceptUrl(phone.device, '/sync/push', async (config, send) => {
    await send(config);
    throw createNetworkError();
  });
  await enqueueAndSync(buildNote('A'));
  stopIntercepting();

  await phone.restart();
  await phone.services.syncEngine.sync();

  expect([await listStoredBodies(), getItems()]).toEqual([['A'], []]);
});

test('submitting a record three times queues it once', async () => {
  phone.device.network.setConnected(false);
  const note = buildNote('A');

  await Promise.all([note, note, note].map(phone.services.submit));

  expect(getItems()).toHaveLength(1);
});

test('a note submitted during a push stays pending until its own acknowledgement', async () => {
  const firstPush = holdResponse(phone.device, '/sync/push');
  await phone.services.submit(buildNote('A'));
  await firstPush.answered;
  const secondPush = holdResponse(phone.device, '/sync/push');

  await phone.services.submit(buildNote('B'));
  firstPush.release();
  await secondPush.answered;

  expect(getItems().filter((item) => item.state === 'pending')).toMatchObject([
    { payload: { body: 'B' } },
  ]);
  secondPush.release();
});

test('500 queued notes are sent after one reconnection', async () => {
  phone.device.network.setConnected(false);
  await enqueue(...Array.from({ length: 500 }, (_, index) => buildNote(`Note ${index}`)));

  phone.device.network.setConnected(true);
  await waitUntil(() => getItems().length === 0);

  expect(await listStoredBodies()).toHaveLength(500);
});

test('200 notes take one push request', async () => {
  await enqueueAndSync(...Array.from({ length: 200 }, (_, index) => buildNote(`Note ${index}`)));

  expect(countPushes()).toBe(1);
});

test.each([
  ['a 200 that omits the item', 200, '{"results":[]}'],
  ['a 200 with other JSON', 200, '{"login":true}'],
  ['a Wi-Fi login page', 200, '<html>Sign in</html>'],
  ['a redirect', 302, ''],
  ['a 401 from a proxy', 401, '<html>Sign in</html>'],
  ['a 403 from a proxy', 403, '<html>Blocked</html>'],
  ['a 408', 408, ''],
  ['a 503', 503, '{"code":"service_unavailable","message":"retry"}'],
])('%s leaves the item pending', async (_name, status, body) => {
  interceptUrl(phone.device, '/sync/push', async (config) => buildResponse(config, status, body));

  await enqueueAndSync(buildNote('A'));

  expect(getStates()).toEqual(['pending']);
});

test('after a 429 nothing is sent until Retry-After has passed', async () => {
  const stopIntercepting = interceptUrl(phone.device, '/sync/push', async (config) =>
    buildResponse(config, 429, '', { 'retry-after': '30' }),
  );
  await enqueueAndSync(buildNote('A'));
  stopIntercepting();

  phone.device.clock.advance(20_000);
  await phone.services.syncEngine.resume();
  expect([countPushes(), getStates()]).toEqual([1, ['pending']]);

  phone.device.clock.advance(10_000);
  await waitUntil(() => getItems().length === 0);
});

test('a failed push is retried within 5 seconds', async () => {
  const stopIntercepting = interceptUrl(phone.device, '/sync/push', () =>
    Promise.reject(createNetworkError()),
  );
  await enqueueAndSync(buildNote('A'));
  stopIntercepting();

  phone.device.clock.advance(5_000);
  await Promise.resolve();

  expect(phone.services.syncStatus.getState().isSyncing).toBe(true);
});

test('a batch that is too large is halved until it fits', async () => {
  interceptUrl(phone.device, '/sync/push', async (config, send) =>
    JSON.parse(config.data).items.length > 1 ? buildResponse(config, 413, '') : send(config),
  );

  await enqueueAndSync(buildNote('A'), buildNote('B'), buildNote('C'));

  expect(await listStoredBodies()).toEqual(['A', 'B', 'C']);
});

test('a note that a proxy finds too large stays pending, and the next one is stored', async () => {
  interceptUrl(phone.device, '/sync/push', async (config, send) =>
    config.data.includes('Very long') ? buildResponse(config, 413, '') : send(config),
  );

  await enqueueAndSync(buildNote('Very long'), buildNote('B'));

  expect([await listStoredBodies(), getStates()]).toEqual([['B'], ['pending']]);
});

test('a record that failed and was deleted can be submitted again', async () => {
  const note = buildNoteItem(organisation, { body: ' ' });
  await enqueueAndSync(note);
  await phone.services.outbox.getState().remove(getItems().map(({ id }) => id));

  await enqueueAndSync({ ...note, payload: { ...note.payload, body: 'A' } });

  expect(await listStoredBodies()).toEqual(['A']);
});

test('a push without progress for 15 seconds times out and stays pending', async () => {
  interceptUrl(phone.device, '/sync/push', (config) => {
    const aborted = new Promise<never>((_resolve, reject) => {
      config.signal?.addEventListener?.('abort', reject);
    });
    phone.device.clock.advance(15_000);
    return aborted;
  });

  await enqueueAndSync(buildNote('A'));

  expect([phone.services.syncStatus.getState().problem, getStates()]).toEqual([
    'offline',
    ['pending'],
  ]);
});

test('an addendum waits while its note is failed', async () => {
  const note = buildNoteItem(organisation, { body: ' ' });
  const addendum = buildNoteItem(organisation, { parentNoteId: note.recordId });

  await enqueueAndSync(note, { ...addendum, dependsOn: note.recordId });

  expect(getStates()).toEqual(['failed', 'pending']);
});

test('a refused read mark is deleted at the next launch', async () => {
  const payload = { conversationId: crypto.randomUUID(), sequence: -1 };
  await enqueueAndSync({ entity: 'read_cursor', recordId: crypto.randomUUID(), payload });
  expect(getStates()).toEqual(['failed']);

  await phone.restart();

  const keys = await phone.device.storage.listKeys();
  expect([getItems(), keys.filter((key) => key.includes('/outbox/'))]).toEqual([[], []]);
});

test('a form response keeps its template version after a restart', async () => {
  const [templateVersion] = Object.values(
    phone.services.records.getState().records.formTemplateVersions!,
  );
  const now = new Date().toISOString();
  const payload = {
    templateId: templateVersion!.templateId,
    templateVersion: templateVersion!.version,
    clientId: organisation.clientIds.maggie,
    answers: {},
    createdAt: now,
    submittedAt: now,
  };
  phone.device.network.setConnected(false);
  await enqueue({
    entity: 'form_response',
    recordId: crypto.randomUUID(),
    payload,
    templateVersion,
  });

  await phone.restart();

  expect(getItems()).toMatchObject([{ templateVersion }]);
});

test('an acknowledged note stays in the outbox until a pull has been stored', async () => {
  interceptUrl(phone.device, '/sync/pull', () => Promise.reject(createNetworkError()));

  await enqueueAndSync(buildNote('A'));

  expect(getStates()).toEqual(['acknowledged']);
});

test('a note that cannot be saved is not shown as pending', async () => {
  phone.device.storage.isFull = true;

  await expect(phone.services.submit(buildNote('A'))).rejects.toThrow('Storage write failed');

  expect(getItems()).toEqual([]);
});

test('Vietnamese, Arabic and emoji survive encryption and sync', async () => {
  const body = 'Bà Nguyễn ăn hết · أكل جيداً · 👩🏽‍🦽';
  await enqueue(buildNote(body));

  await phone.restart();
  await phone.services.syncEngine.sync();

  expect(await listStoredBodies()).toEqual([body]);
});

describe('with an expired access token', () => {
  const EXPIRED_BODY = '{"code":"token_expired","message":"token has expired"}';

  function expireAccessToken(): void {
    let expiredHeader: unknown;
    interceptUrl(phone.device, '/sync/push', async (config, send) => {
      expiredHeader ??= config.headers.Authorization;
      return config.headers.Authorization === expiredHeader
        ? buildResponse(config, 401, EXPIRED_BODY)
        : send(config);
    });
  }

  test('the note syncs after a refresh', async () => {
    expireAccessToken();

    await enqueueAndSync(buildNote('A'));

    expect(await listStoredBodies()).toEqual(['A']);
  });

  test('a lost refresh response signs nobody out', async () => {
    expireAccessToken();
    const stopIntercepting = interceptUrl(phone.device, '/auth/refresh', async (config, send) => {
      await send(config);
      throw createNetworkError();
    });
    await enqueueAndSync(buildNote('A'));
    stopIntercepting();

    await phone.services.syncEngine.sync();

    expect(await listStoredBodies()).toEqual(['A']);
  });

  test('with an expired refresh token too, the note syncs after signing in again', async () => {
    expireAccessToken();
    interceptUrl(phone.device, '/auth/refresh', async (config) =>
      buildResponse(config, 401, EXPIRED_BODY),
    );
    await enqueueAndSync(buildNote('A'));
    expect(phone.services.syncStatus.getState().problem).toBe('signInRequired');

    await phone.app.session.getState().requireSignIn('sign_in_expired');
    await startPhone(organisation, 'priya.nair', phone.device);

    expect(await listStoredBodies()).toEqual(['A']);
  });
});
