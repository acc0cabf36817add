import { screen, waitFor } from '@testing-library/react-native';

import type { FakeDevice } from '@/dev/standIns';

import {
  DEMO_TEAM_MESSAGE_COUNT,
  getTeamConversationId,
  insertMessages,
  sendMessages,
} from '../../support/conversations';
import { startPhone } from '../../support/phone';
import {
  createTestOrganisation,
  enterText,
  press,
  renderApp,
  restartApp,
  type TestOrganisation,
} from '../../support/renderApp';
import { enterPasscode } from '../../support/signInScreens';
import { waitUntil } from '../../support/waitUntil';

const LOCK_DELAY_MS = 300_000;

let organisation: TestOrganisation;
let teamId: string;

beforeEach(async () => {
  organisation = await createTestOrganisation();
  teamId = await getTeamConversationId(organisation);
});

async function openTeamThread(): Promise<void> {
  await press(/Messages/, 'tab');
  await press(/^Inner West team/);
}

async function sendThreeMessages(): Promise<void> {
  await sendMessages(await startPhone(organisation, 'sam.taylor'), teamId, ['One', 'Two', 'Three']);
}

async function getReadSequence(): Promise<number | undefined> {
  const [cursor] = await organisation.executeSql<{ sequence: number }>(
    'SELECT sequence FROM read_cursors WHERE conversation_id = :teamId AND user_id = :userId',
    { teamId, userId: organisation.userIds['priya.nair'] },
  );
  return cursor?.sequence;
}

async function lockApp({ appState, clock }: FakeDevice): Promise<void> {
  appState.setState('background');
  clock.advance(LOCK_DELAY_MS + 1_000);
  appState.setState('active');
  await screen.findByLabelText('0 of 6 digits entered');
}

test('messages that arrive in an open thread are read', async () => {
  await renderApp(organisation);
  await openTeamThread();

  await sendThreeMessages();

  await screen.findByText('Three');
  await waitFor(async () => expect(await getReadSequence()).toBe(DEMO_TEAM_MESSAGE_COUNT + 3));
});

test('messages that arrive behind the lock screen stay unread', async () => {
  const device = await renderApp(organisation);
  await openTeamThread();
  await lockApp(device);

  await sendThreeMessages();

  await screen.findByText('3 unread', { includeHiddenElements: true });
  expect(await getReadSequence()).toBeLessThanOrEqual(DEMO_TEAM_MESSAGE_COUNT);
});

test('a notification tapped while locked opens its thread after unlock', async () => {
  const device = await renderApp(organisation);
  await lockApp(device);
  await sendThreeMessages();
  const listShown = () => device.push.getShown().filter(({ title }) => title === 'New message');
  await waitUntil(() => listShown().length > 0);

  listShown().forEach(device.push.tap);
  await enterPasscode();

  expect(await screen.findByText('Three')).toBeOnTheScreen();
});

test('a thread of 5,000 messages opens offline and mounts only its latest rows', async () => {
  await insertMessages(organisation, teamId, 5000 - DEMO_TEAM_MESSAGE_COUNT);
  const device = await renderApp(organisation);
  device.network.setConnected(false);

  await openTeamThread();

  await screen.findByText('Message 5000');
  expect(screen.getAllByText(/^Message \d+$/).length).toBeLessThan(25);
});

test('unsent text is back after a restart', async () => {
  const device = await renderApp(organisation);
  await openTeamThread();
  await enterText('Write a message', 'Running ten minutes');
  await waitUntil(async () => (await device.storage.listKeys()).join().includes('drafts/'));

  await restartApp(organisation, device);
  await openTeamThread();

  expect(await screen.findByLabelText('Write a message')).toHaveDisplayValue('Running ten minutes');
});

test('a message that cannot be stored stays in the composer', async () => {
  const device = await renderApp(organisation);
  await openTeamThread();
  device.storage.isFull = true;

  await enterText('Write a message', 'On my way');
  await press('Send');

  await screen.findByText(/^Not saved/);
  expect(screen.getByLabelText('Write a message')).toHaveDisplayValue('On my way');
});

test('a message over 4,000 characters says by how much', async () => {
  await renderApp(organisation);
  await openTeamThread();

  await enterText('Write a message', '😀'.repeat(4002));

  expect(await screen.findByText(/^This is 2 characters too long/)).toBeOnTheScreen();
});

test('a coordinator who starts a thread with a client is told who can read it', async () => {
  await renderApp(organisation, 'dana.wright');
  await press(/Messages/, 'tab');

  await press('New message');
  await press(/Thomas Okafor/);

  expect(await screen.findByRole('button', { name: 'Client can read this' })).toBeOnTheScreen();
});

test('marking all notifications as read reaches the server', async () => {
  const unreadSql = 'SELECT id FROM notifications WHERE user_id = :userId AND read_at IS NULL';
  const parameters = { userId: organisation.userIds['priya.nair'] };
  await organisation.executeSql(
    `INSERT INTO notifications (org_id, id, user_id, kind, created_at)
     SELECT org_id, gen_random_uuid(), id, 'roster_changed', now() FROM users WHERE id = :userId`,
    parameters,
  );
  await renderApp(organisation);
  await press(/^Notifications/);

  await press('Mark all as read');

  await waitFor(async () =>
    expect(await organisation.executeSql(unreadSql, parameters)).toEqual([]),
  );
});
