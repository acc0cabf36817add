import type { TFunction } from 'i18next';

import { getFirstName } from '@/lib/people/names';
import type { TimeFormatter } from '@/lib/time/timeFormatter';

import type { OutgoingMessage } from './outgoing';
import type { Conversation, Message, Participant, ParticipantsById, ReadCursor } from './types';

/** Gives "Priya: On my way", or the kind of attachment for a message without text. */
export function formatPreview(
  message: Message | OutgoingMessage,
  userId: string,
  people: ParticipantsById,
  t: TFunction,
): string {
  const stored = 'senderId' in message ? message : undefined;
  const sender =
    stored && stored.senderId !== userId
      ? getFirstName(people[stored.senderId]?.displayName ?? t('messages.someone'))
      : t('messages.you');
  const text =
    message.body.replace(/\s+/g, ' ').trim() ||
    t(`messages.attachmentKinds.${stored?.attachment?.kind ?? 'unknown'}`);
  return t('messages.list.preview', { sender, text });
}

/** Gives "8:20 am" for an instant on `date`, and otherwise "Yesterday, 8:20 am". */
export function formatTimeOnDate(instant: string, date: string, formatter: TimeFormatter): string {
  return formatter.getDate(instant) === date
    ? formatter.formatTime(instant)
    : formatter.formatDayAndTime(instant);
}

/** Names the readers in a group, so that a nominee's reading never passes for the team's. */
export function formatReadStatus(
  conversation: Conversation,
  readers: readonly ReadCursor[],
  people: ParticipantsById,
  formatReadTime: (instant: string) => string,
  t: TFunction,
): string {
  const [firstReader] = readers;
  if (!firstReader) return t('messages.status.sent');
  if (conversation.kind === 'direct') {
    return t('messages.status.readAt', { time: formatReadTime(firstReader.readAt) });
  }
  const [first = '', second = ''] = readers
    .map(({ userId }) => getFirstName(people[userId]?.displayName ?? t('messages.someone')))
    .sort();
  if (readers.length === 1) return t('messages.status.readByOne', { first });
  if (readers.length === 2) return t('messages.status.readByTwo', { first, second });
  return t('messages.status.readByMany', { first });
}

/** Gives "Dana Wright, coordinator". A worker or client is shown by name alone. */
export function formatSender(sender: Participant | undefined, t: TFunction): string {
  if (!sender) return t('messages.someone');
  if (sender.role === 'worker' || sender.role === 'client') return sender.displayName;
  const role = t(`messages.roles.${sender.role}`).toLowerCase();
  return t('messages.thread.sender', { name: sender.displayName, role });
}
