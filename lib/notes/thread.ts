import type { Schemas } from '@/lib/api/types';
import { getSyncState, type OutboxItem, type SyncState } from '@/lib/sync/outboxItem';

export type Note = Schemas['Note'];
export type NoteType = Note['type'];
export type IncidentDetail = Schemas['IncidentDetail'];
export type LocalNote = Note & { syncState: SyncState };

export interface NoteThread {
  note: LocalNote;
  /** Oldest first. */
  addenda: LocalNote[];
}

export const NOTE_TYPES = ['progress', 'case', 'incident'] as const satisfies NoteType[];

/** Returns the note as the server will send it back. */
export function convertItemToNote(item: OutboxItem<'note'>, authorId: string): LocalNote {
  const { incident, ...payload } = item.payload;
  return {
    shiftId: null,
    parentNoteId: null,
    goals: [],
    ...payload,
    id: item.recordId,
    authorId,
    receivedAt: payload.submittedAt,
    incident: incident
      ? {
          peopleInvolved: '',
          immediateAction: '',
          location: null,
          witnesses: null,
          harm: null,
          handoverSummary: null,
          ...incident,
        }
      : null,
    syncState: getSyncState(item),
  };
}

/** Groups stored and queued notes into threads, newest first. */
export function buildThreads(
  storedNotes: readonly Note[],
  queuedNotes: readonly LocalNote[] = [],
): NoteThread[] {
  const notesById = new Map(storedNotes.map((note) => [note.id, markSynced(note)]));
  for (const note of queuedNotes) {
    // A conflicting note has a stored one's id, and its text exists only on this phone.
    if (note.syncState === 'failed' || !notesById.has(note.id)) notesById.set(note.id, note);
  }
  const notes = [...notesById.values()].sort(
    (first, second) => Date.parse(first.submittedAt) - Date.parse(second.submittedAt),
  );

  const threads = new Map<string, NoteThread>();
  for (const note of notes) {
    if (note.parentNoteId === null) threads.set(note.id, { note, addenda: [] });
  }
  for (const note of notes) {
    if (note.parentNoteId !== null) threads.get(note.parentNoteId)?.addenda.push(note);
  }
  return [...threads.values()].reverse();
}

export function listThreadNotes<Entry>(thread: { note: Entry; addenda: Entry[] }): Entry[] {
  return [thread.note, ...thread.addenda];
}

/** Returns the incident's details as its latest addendum left them. */
export function getCurrentIncident(thread: NoteThread): IncidentDetail | null {
  const details = listThreadNotes(thread).map((note) => note.incident);
  return details.filter((detail) => detail !== null).at(-1) ?? null;
}

/** Returns the state of the thread's least advanced note. */
export function getThreadSyncState(thread: NoteThread): SyncState {
  const states = listThreadNotes(thread).map((note) => note.syncState);
  if (states.includes('failed')) return 'failed';
  return states.includes('pending') ? 'pending' : 'synced';
}

export function convertFetchedThread({ note, addenda }: Schemas['NoteThread']): NoteThread {
  return { note: markSynced(note), addenda: addenda.map(markSynced) };
}

function markSynced(note: Note): LocalNote {
  return { ...note, syncState: 'synced' };
}
