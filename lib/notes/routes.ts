export type NoteRoutes = {
  NoteEditor: {
    /** The draft to reopen; omitted for a new note. */
    noteId?: string;
    clientId: string;
    shiftId?: string;
    type?: 'progress' | 'case' | 'incident';
    parentNoteId?: string;
  };
  NoteDetail: { noteId: string };
  IncidentReview: { noteId: string };
};
