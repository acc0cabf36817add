import type { Schemas } from '@/lib/api/types';

export type EmergencyContact = Schemas['EmergencyContact'];

export const MAX_EMERGENCY_CONTACT_COUNT = 10;

export function sortContacts(contacts: readonly EmergencyContact[]): EmergencyContact[] {
  return [...contacts].sort((first, second) => first.priority - second.priority);
}

/** Returns the contacts' ids with the one at `index` moved one position earlier. */
export function promoteContact(contacts: readonly EmergencyContact[], index: number): string[] {
  const ids = contacts.map((contact) => contact.id);
  ids.splice(Math.max(0, index - 1), 0, ...ids.splice(index, 1));
  return ids;
}
