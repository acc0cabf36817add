import type { TestOrganisation } from '@/dev/testing/testOrganisation';
import type { Schemas } from '@/lib/api/types';
import type { NewOutboxItem } from '@/lib/sync/outboxItem';

import type { Phone } from './phone';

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

/** Builds a clock event at the site of the demo worker's next shift. */
export function buildClockEventItem(
  organisation: TestOrganisation,
  phone: Phone,
  kind: Schemas['ClockEventPayload']['kind'] = 'clock_in',
): NewOutboxItem {
  return {
    entity: 'clock_event',
    recordId: crypto.randomUUID(),
    payload: {
      shiftId: organisation.shiftIds.next,
      kind,
      lat: -33.9111,
      lng: 151.1549,
      ...phone.services.serverClock.getEventTime(),
    },
  };
}
