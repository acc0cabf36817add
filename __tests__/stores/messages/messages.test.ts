import { SAMPLE_PHOTO } from '@/dev/standIns/mediaPicker';
import { createNetworkError } from '@/dev/standIns/network';
import type { ThreadStore } from '@/stores/messages/thread';

import { addCleanup } from '../../support/cleanups';
import {
  countSockets,
  DEMO_TEAM_MESSAGE_COUNT,
  getTeamConversationId,
  insertMessages,
  listCachedBodies,
  sendMessages,
} from '../../support/conversations';
import { buildNoteItem } from '../../support/outboxItems';
import {
  createTestOrganisation,
  startPhone,
  type Phone,
  type TestOrganisation,
} from '../../support/phone';
import { waitUntil } from '../../support/waitUntil';

let organisation: TestOrganisation;
let teamId: string;
let worker: Phone;
let coordinator: Phone;

beforeEach(async () => {
  organisation = await createTestOrganisation();
  [teamId, worker, coordinator] = await Promise.all([
    getTeamConversationId(organisation),
    startPhone(organisation, 'priya.nair'),
    startPhone(organisation, 'dana.wright'),
  ]);
  await waitForSocketCount(worker, 1);
  await waitForSocketCount(coordinator, 1);
  // A socket that connects starts a pull.
  await Promise.all([worker, coordinator].map((phone) => phone.services.syncEngine.sync()));
});

function waitForSocketCount(phone: Phone, expectedCount: number): Promise<void> {
  const userId = phone.services.user.id;
  return waitUntil(async () => (await countSockets(organisation, userId)) === expectedCount);
}

function openThread(phone: Phone): ThreadStore {
  const thread = phone.services.messages.createThread(teamId);
  addCleanup(thread.getState().watch());
  return thread;
}

function listNewBodies(thread: ThreadStore): string[] {
  return thread
    .getState()
    .messages.slice(DEMO_TEAM_MESSAGE_COUNT)
    .map(({ body }) => body);
}

function findShown(phone: Phone, kind: string) {
  return phone.device.push.getShown().find(({ target }) => target.kind === kind);
}

describe('a thread', () => {
  test('shows a live message without waiting for a pull', async () => {
    const thread = openThread(worker);
    worker.device.network.intercept = () => Promise.reject(createNetworkError());

    await sendMessages(coordinator, teamId, ['Hello']);

    await waitUntil(() => listNewBodies(thread).length > 0);
    expect(listNewBodies(thread)).toEqual(['Hello']);
  });

  test('holds one copy of a message that the socket and the pull both carry', async () => {
    const thread = openThread(worker);

    await sendMessages(worker, teamId, ['Hello']);
    await worker.services.syncEngine.sync();

    expect(listNewBodies(thread)).toEqual(['Hello']);
  });

  test('receives messages that were sent offline in their order, after a restart', async () => {
    const thread = openThread(coordinator);
    worker.device.network.setConnected(false);
    await sendMessages(worker, teamId, ['1', '2', '3']);
    await worker.restart();
    await sendMessages(coordinator, teamId, ['Sent later, stored first']);

    worker.device.network.setConnected(true);

    await waitUntil(() => listNewBodies(thread).length === 4);
    expect(listNewBodies(thread)).toEqual(['Sent later, stored first', '1', '2', '3']);
  });

  test('shows 120 missed messages and the live one that follows them', async () => {
    const thread = openThread(worker);
    await insertMessages(organisation, teamId, 120);

    await sendMessages(coordinator, teamId, ['Live']);

    await waitUntil(() => listNewBodies(thread).length >= 121);
    const missedBodies = Array.from({ length: 120 }, (_, index) => `Message ${index + 6}`);
    expect(listNewBodies(thread)).toEqual([...missedBodies, 'Live']);
  });

  test('loads older history a page at a time', async () => {
    await insertMessages(organisation, teamId, 195);
    await worker.services.syncEngine.sync();
    const thread = openThread(worker);

    await thread.getState().loadOlder();

    expect(thread.getState().messages[0]?.sequence).toBe(121);
  });

  test('receives a message with its photo, which was queued offline', async () => {
    const thread = openThread(coordinator);
    const { media, messages } = worker.services;
    const id = crypto.randomUUID();
    worker.device.network.setConnected(false);
    const { name: fileName, mime, bytes } = SAMPLE_PHOTO;
    const draft = { draftId: id, target: { conversationId: teamId } };
    await media.uploads.getState().stage(draft, { kind: 'photo', fileName, mime, bytes });
    const mediaId = media.uploads.getState().uploads[0]?.id;
    await messages.sendMessage({ id, conversationId: teamId, body: 'Photo', mediaId });
    await sendMessages(worker, teamId, ['Text']);

    worker.device.network.setConnected(true);

    await waitUntil(() => listNewBodies(thread).length === 2);
    expect(thread.getState().messages.slice(-2)).toMatchObject([
      { body: 'Photo', attachment: { id: mediaId, kind: 'photo' } },
      { body: 'Text' },
    ]);
  });
});

test('a message with a photo waits for the messages before it', async () => {
  const { media, messages, syncEngine } = worker.services;
  async function sendPhoto(body: string, bytes: Uint8Array): Promise<void> {
    const id = crypto.randomUUID();
    const draft = { draftId: id, target: { conversationId: teamId } };
    const file = { kind: 'photo', fileName: 'photo.jpg', mime: 'image/jpeg', bytes } as const;
    await media.uploads.getState().stage(draft, file);
    const mediaId = media.uploads.getState().uploads.at(-1)?.id;
    await messages.sendMessage({ id, conversationId: teamId, body, mediaId });
  }

  await sendPhoto('Damaged', SAMPLE_PHOTO.bytes.slice(0, 40));
  await sendPhoto('Whole', SAMPLE_PHOTO.bytes);
  await waitUntil(() =>
    media.uploads.getState().uploads.every(({ state }) => ['done', 'failed'].includes(state)),
  );
  await syncEngine.sync();

  expect(listCachedBodies(worker)).not.toContain('Whole');
});

describe('the socket', () => {
  test('reconnects after its backoff, and the phone fetches what it missed', async () => {
    const { network, clock } = worker.device;
    network.setConnected(false);
    await waitForSocketCount(worker, 0);
    await sendMessages(coordinator, teamId, ['Missed']);
    // The network returns without a report, as it does behind a Wi-Fi login page.
    network.isConnected = () => true;

    clock.advance(5_000);

    await waitForSocketCount(worker, 1);
    await waitUntil(() => listCachedBodies(worker).includes('Missed'));
    expect(listCachedBodies(worker)).toContain('Missed');
  });

  test('closing for a revoked sign-in signs the phone out', async () => {
    await worker.services.apiClient.request('post', '/auth/logout', {});

    await waitUntil(() => worker.app.session.getState().session.status === 'signedOut');
    expect(worker.app.session.getState().session).toMatchObject({ reason: 'session_revoked' });
  });
});

describe('a notification', () => {
  test('for a high-severity incident reaches the coordinator and names no client', async () => {
    const incident = {
      category: 'fall',
      severity: 'high',
      occurredAt: new Date().toISOString(),
      reportable: false,
    } as const;
    const item = buildNoteItem(organisation, { type: 'incident', incident });
    const findAlert = () =>
      coordinator.device.push.getShown().find(({ target }) => target.recordId === item.recordId);

    await worker.services.submit(item);

    await waitUntil(findAlert);
    expect(findAlert()).toMatchObject({
      title: 'Incident needs review',
      body: 'It is serious or reportable.',
    });
  });

  test('for a message leaves the tray when the conversation is read', async () => {
    await sendMessages(coordinator, teamId, ['Hello']);
    await waitUntil(() => findShown(worker, 'message'));

    await worker.services.messages.markConversationRead(teamId, DEMO_TEAM_MESSAGE_COUNT + 1);

    expect(findShown(worker, 'message')).toBeUndefined();
  });

  test('is not shown for the conversation on screen', async () => {
    worker.services.messages.setVisibleConversation(teamId);

    await sendMessages(coordinator, teamId, ['Hello']);

    await waitUntil(() => listCachedBodies(worker).includes('Hello'));
    expect(findShown(worker, 'message')).toBeUndefined();
  });

  test('is not shown for the user’s own message', async () => {
    await sendMessages(worker, teamId, ['Hello']);

    expect(findShown(worker, 'message')).toBeUndefined();
  });

  test('leaves the tray on sign-out', async () => {
    worker.device.push.emitTestNotification();

    await worker.app.session.getState().signOut();

    expect(worker.device.push.getShown()).toEqual([]);
  });
});
