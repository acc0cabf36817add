import { createI18n } from '@/lib/i18n';
import { formatReadStatus } from '@/lib/messages/labels';
import { buildThreadRows, type ThreadRow } from '@/lib/messages/threadRows';
import type { Conversation, Message, ReadCursor } from '@/lib/messages/types';
import { countUnread } from '@/lib/messages/unread';

const TIME = '2027-01-11T09:00:00Z';
const CONVERSATION: Conversation = {
  id: 'team',
  kind: 'team',
  title: 'Inner West',
  firstUserId: null,
  secondUserId: null,
  lastSequence: 100,
};

function buildMessage(sequence: number, senderId = 'dana', sentAt = TIME): Message {
  const content = { body: 'Hello', mediaId: null, attachment: null };
  const times = { sentAt, receivedAt: sentAt };
  return { id: `m${sequence}`, conversationId: 'team', sequence, senderId, ...content, ...times };
}

function buildCursor(userId: string, sequence: number): ReadCursor {
  return { id: userId, conversationId: 'team', userId, sequence, readAt: TIME };
}

function buildRows(sources: Partial<Parameters<typeof buildThreadRows>[0]>): ThreadRow[] {
  return buildThreadRows({
    userId: 'priya',
    messages: [],
    outgoingMessages: [],
    cursors: [],
    firstUnreadSequence: null,
    getDate: (instant) => instant.slice(0, 10),
    ...sources,
  });
}

const listMessageRows = (rows: ThreadRow[]) => rows.filter((row) => row.type === 'message');

test('each day starts with a separator', () => {
  const messages = [buildMessage(1), buildMessage(2), buildMessage(3, 'dana', '2027-01-12T09:00Z')];

  const types = buildRows({ messages }).map(({ type }) => type);

  expect(types).toEqual(['day', 'message', 'message', 'day', 'message']);
});

test('a partial history starts with a message, on which the list can anchor', () => {
  const [firstRow] = buildRows({ messages: [buildMessage(71), buildMessage(72)] });

  expect(firstRow?.type).toBe('message');
});

test('the sender is named again after another sender, or a pause of over 5 minutes', () => {
  const messages = [
    buildMessage(1),
    buildMessage(2, 'dana', '2027-01-11T09:05:00Z'),
    buildMessage(3, 'dana', '2027-01-11T09:10:01Z'),
    buildMessage(4, 'sam', '2027-01-11T09:10:02Z'),
  ];

  const rows = listMessageRows(buildRows({ messages }));

  expect(rows.map((row) => row.startsGroup)).toEqual([true, false, true, true]);
});

test('a message that is both queued and stored has one row', () => {
  const message = buildMessage(1, 'priya');
  const outgoingMessage = { ...message, outboxItemId: 'item', state: 'pending' as const };

  const rows = buildRows({ messages: [message], outgoingMessages: [outgoingMessage] });

  expect(rows.map(({ type }) => type)).toEqual(['day', 'message']);
});

test('missing messages are marked with their count', () => {
  const rows = buildRows({ messages: [buildMessage(1), buildMessage(5)] });

  expect(rows[2]).toMatchObject({ type: 'gap', count: 3 });
});

test('the last read message and the last sent message carry a status', () => {
  const messages = [1, 2, 3, 4].map((sequence) => buildMessage(sequence, 'priya'));
  const cursors = [buildCursor('priya', 4), buildCursor('dana', 2), buildCursor('sam', 1)];

  const rows = listMessageRows(buildRows({ messages, cursors }));

  const readerIds = rows.map((row) => row.readers?.map(({ userId }) => userId));
  expect(readerIds).toEqual([undefined, ['dana'], undefined, []]);
});

test.each([
  ['team', [], 'Sent'],
  ['direct', ['Dana'], 'Read 8:20 am'],
  ['client', ['Grace'], 'Read by Grace'],
  ['team', ['Sam', 'Dana'], 'Read by Dana and Sam'],
  ['team', ['Sam', 'Dana', 'Lee'], 'Read by Dana and others'],
] as const)('a %s message read by %j says "%s"', (kind, names, expectedStatus) => {
  const people = Object.fromEntries(
    names.map((id) => [id, { id, displayName: `${id} Smith`, role: 'worker' as const }]),
  );
  const readers = names.map((name) => buildCursor(name, 1));
  const { t } = createI18n();

  const status = formatReadStatus({ ...CONVERSATION, kind }, readers, people, () => '8:20 am', t);

  expect(status).toBe(expectedStatus);
});

test('the unread count includes uncached messages and leaves out the user’s own', () => {
  const cachedMessages = [buildMessage(99), buildMessage(100, 'priya')];

  expect(countUnread(CONVERSATION, cachedMessages, 40, 'priya')).toBe(59);
});
