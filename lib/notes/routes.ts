import type { NoteType } from './thread';

export type NoteRoutes = {
  NoteEditor: {
    /** The draft to reopen; omitted for a new note. */
    noteId?: string;
    /** Omitted when the editor should ask. */
    clientId?: string;
    shiftId?: string;
    type?: NoteType;
    parentNoteId?: string;
  };
  NoteDetail: { noteId: string };
  ClientNotes: { clientId: string };
  IncidentReview: { noteId: string };
};
