import type { OutgoingMessage } from './outgoing';
import type { Message, ReadCursor } from './types';

/** A longer pause repeats the sender's name and the time. */
const MAX_GROUP_PAUSE_MS = 300_000;

export type ThreadRow = { key: string } & (
  | { type: 'day'; instant: string }
  | { type: 'unreadMarker' }
  | { type: 'gap'; count: number }
  | {
      type: 'message';
      message: Message;
      startsGroup: boolean;
      /** Set on the user's newest message that has been read, and on their newest of all. */
      readers?: readonly ReadCursor[];
    }
  | { type: 'outgoing'; message: OutgoingMessage }
);

interface ThreadSources {
  userId: string;
  /** Sorted by sequence. */
  messages: readonly Message[];
  outgoingMessages: readonly OutgoingMessage[];
  cursors: readonly ReadCursor[];
  /** The first message that was unread when the thread opened. */
  firstUnreadSequence: number | null;
  getDate(instant: string): string;
}

export function buildThreadRows(sources: ThreadSources): ThreadRow[] {
  const { messages, getDate } = sources;
  const readersById = findReaders(sources);
  const rows: ThreadRow[] = [];
  // The list keeps its first visible row in place when older messages load. A separator would
  // stay first and make it jump, so the header shows the day until the history is complete.
  const [oldest] = messages;
  let lastDate = oldest && oldest.sequence > 1 ? getDate(oldest.receivedAt) : '';

  function addDayRow(instant: string): void {
    const date = getDate(instant);
    if (date <= lastDate) return;
    lastDate = date;
    rows.push({ type: 'day', key: `day:${date}`, instant });
  }

  messages.forEach((message, index) => {
    const missingCount = message.sequence - (messages[index - 1] ?? message).sequence - 1;
    if (missingCount > 0) rows.push({ type: 'gap', key: `gap:${message.id}`, count: missingCount });
    addDayRow(message.receivedAt);
    if (message.sequence === sources.firstUnreadSequence) {
      rows.push({ type: 'unreadMarker', key: 'unreadMarker' });
    }
    const startsGroup = !continuesGroup(rows.at(-1), message);
    const readers = readersById.get(message.id);
    rows.push({ type: 'message', key: message.id, message, startsGroup, readers });
  });

  const storedIds = new Set(messages.map((message) => message.id));
  for (const message of sources.outgoingMessages) {
    if (storedIds.has(message.id)) continue;
    addDayRow(message.sentAt);
    rows.push({ type: 'outgoing', key: message.id, message });
  }
  return rows;
}

function continuesGroup(previousRow: ThreadRow | undefined, message: Message): boolean {
  if (previousRow?.type !== 'message') return false;
  const pauseMs = Date.parse(message.sentAt) - Date.parse(previousRow.message.sentAt);
  return previousRow.message.senderId === message.senderId && pauseMs <= MAX_GROUP_PAUSE_MS;
}

function findReaders({ userId, messages, cursors }: ThreadSources): Map<string, ReadCursor[]> {
  const otherCursors = cursors.filter((cursor) => cursor.userId !== userId);
  const furthestSequence = Math.max(0, ...otherCursors.map((cursor) => cursor.sequence));
  const ownMessages = messages.filter((message) => message.senderId === userId);
  const lastRead = ownMessages.filter((message) => message.sequence <= furthestSequence).at(-1);
  return new Map(
    [lastRead, ownMessages.at(-1)]
      .filter((message) => message !== undefined)
      .map(({ id, sequence }) => [
        id,
        otherCursors.filter((cursor) => cursor.sequence >= sequence),
      ]),
  );
}
