import { z } from 'zod';

import type { Schemas } from '@/lib/api/types';

export type OutboxEntity = keyof Schemas['PushPayloads'];

const READ_MARK_ENTITIES: readonly OutboxEntity[] = [
  'read_cursor',
  'notification_read',
  'document_read',
];

export const storedOutboxItemSchema = z.object({
  id: z.string(),
  /** Orders items without relying on the phone's clock. */
  sequence: z.number(),
  entity: z.string(),
  op: z.enum(['create', 'update']),
  recordId: z.string(),
  payload: z.looseObject({}),
  /** The record id of an item that the server must accept first. */
  dependsOn: z.string().optional(),
  createdAt: z.string(),
  attempts: z.number(),
  state: z.enum(['pending', 'acknowledged', 'failed']),
  /** The API's error code, while the state is `failed`. */
  lastError: z.string().optional(),
});

type StoredOutboxItem = z.infer<typeof storedOutboxItemSchema>;

export type OutboxItem<Entity extends OutboxEntity = OutboxEntity> = {
  [Name in Entity]: Omit<StoredOutboxItem, 'entity' | 'payload'> & {
    entity: Name;
    payload: Schemas['PushPayloads'][Name];
  };
}[Entity];

export type NewOutboxItem = {
  [Name in OutboxEntity]: Pick<OutboxItem<Name>, 'entity' | 'recordId' | 'payload' | 'dependsOn'>;
}[OutboxEntity];

/** Whether the server has accepted a record that the user made. */
export type SyncState = 'pending' | 'failed' | 'synced';

export function getSyncState(item: Pick<OutboxItem, 'state'> | undefined): SyncState {
  return !item || item.state === 'acknowledged' ? 'synced' : item.state;
}

export function filterByEntity<Entity extends OutboxEntity>(
  items: readonly OutboxItem[],
  entity: Entity,
): OutboxItem<Entity>[] {
  return items.filter((item) => item.entity === entity) as OutboxItem<Entity>[];
}

/** Returns whether the server has yet to accept the record with `recordId`. */
export function isUnsent(items: readonly OutboxItem[], recordId: string): boolean {
  return items.some((item) => item.recordId === recordId && item.state !== 'acknowledged');
}

/** False for a read mark, which users do not think of as unsent work. */
export function isUserRecord(item: Pick<OutboxItem, 'entity'>): boolean {
  return !READ_MARK_ENTITIES.includes(item.entity);
}
