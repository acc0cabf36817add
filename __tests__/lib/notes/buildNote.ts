import type { Note } from '@/lib/notes/thread';

export function buildNote(id: string, submittedAt: string, overrides: Partial<Note> = {}): Note {
  return {
    id,
    clientId: 'maggie',
    shiftId: 'shift',
    authorId: 'sam',
    type: 'progress',
    body: 'A settled day.',
    goals: [],
    parentNoteId: null,
    createdAt: submittedAt,
    submittedAt,
    receivedAt: submittedAt,
    incident: null,
    ...overrides,
  };
}
