import type { TestOrganisation } from '@/dev/testing/testOrganisation';
import { getCollection } from '@/lib/sync/records';

import type { Phone } from './phone';

/** The demo team's conversation starts with this many messages. */
export const DEMO_TEAM_MESSAGE_COUNT = 5;

export async function getTeamConversationId(organisation: TestOrganisation): Promise<string> {
  const [team] = await organisation.executeSql<{ id: string }>('SELECT id FROM teams');
  return team?.id ?? '';
}

/** Queues the messages in order, and waits for one attempt to sync them. */
export async function sendMessages(
  phone: Phone,
  conversationId: string,
  bodies: readonly string[],
): Promise<void> {
  for (const body of bodies) {
    await phone.services.messages.sendMessage({ id: crypto.randomUUID(), conversationId, body });
  }
  await phone.services.syncEngine.sync();
}

/** Adds messages named "Message <sequence>" from Sam, without any socket event. */
export async function insertMessages(
  organisation: TestOrganisation,
  conversationId: string,
  count: number,
): Promise<void> {
  await organisation.executeSql(
    `WITH conversation AS (
       UPDATE conversations SET last_sequence = last_sequence + :count WHERE id = :id RETURNING *
     )
     INSERT INTO messages
       (org_id, id, conversation_id, sequence, body, author_id, payload_hash, sent_at, received_at)
     SELECT org_id, gen_random_uuid(), id, sequence, 'Message ' || sequence, :senderId, '', now(), now()
     FROM conversation, generate_series(last_sequence - :count + 1, last_sequence) AS sequence`,
    { id: conversationId, count, senderId: organisation.userIds['sam.taylor'] },
  );
}

export async function countSockets(
  organisation: TestOrganisation,
  userId: string,
): Promise<number> {
  const sql = 'SELECT id FROM socket_connections WHERE user_id = :userId';
  return (await organisation.executeSql(sql, { userId })).length;
}

export function listCachedBodies(phone: Phone): string[] {
  const messages = getCollection(phone.services.records.getState().records, 'messages');
  return Object.values(messages).map(({ body }) => body);
}
