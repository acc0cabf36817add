import type { TestOrganisation } from '@/dev/testing/testOrganisation';
import type { Schemas } from '@/lib/api/types';
import type { NewOutboxItem } from '@/lib/sync/outboxItem';

/** Builds a note on the demo worker's next shift. */
export function buildNoteItem(
  organisation: TestOrganisation,
  overrides: Partial<Schemas['NotePayload']> = {},
): Extract<NewOutboxItem, { entity: 'note' }> {
  const now = new Date().toISOString();
  return {
    entity: 'note',
    recordId: crypto.randomUUID(),
    payload: {
      clientId: organisation.clientIds.maggie,
      shiftId: organisation.shiftIds.next,
      type: 'progress',
      body: 'Walked to the library.',
      createdAt: now,
      submittedAt: now,
      ...overrides,
    },
  };
}
