import { ENGLISH } from '@/locales';

import type { OutboxItem } from './outboxItem';

export type ItemKind = keyof typeof ENGLISH.sync.kinds;
type FailureKey = keyof typeof ENGLISH.sync.failures;

export interface OutboxItemDescription {
  kind: ItemKind;
  clientId?: string;
  shiftId?: string;
  /** What the user wrote. */
  text?: string;
}

export function describeOutboxItem(item: OutboxItem): OutboxItemDescription {
  const payload: Record<string, unknown> = item.payload;
  const getText = (value: unknown): string | undefined =>
    typeof value === 'string' ? value : undefined;
  return {
    kind: getKind(item),
    clientId: getText(payload.clientId),
    shiftId: getText(payload.shiftId),
    text: getText(payload.body) ?? getText(payload.reason),
  };
}

export function getFailureKey(code = ''): FailureKey {
  return code in ENGLISH.sync.failures ? (code as FailureKey) : 'other';
}

export function getKindKey(name: string): ItemKind {
  return name in ENGLISH.sync.kinds ? (name as ItemKind) : 'other';
}

function getKind(item: OutboxItem): ItemKind {
  if (item.entity === 'clock_event') return item.payload.kind;
  if (item.entity === 'note') return item.payload.parentNoteId ? 'addendum' : item.payload.type;
  return getKindKey(item.entity);
}
