import { ClientNotesScreen } from '@/app/notes/ClientNotesScreen';
import { NoteDetailScreen } from '@/app/notes/NoteDetailScreen';
import { NoteEditorScreen } from '@/app/notes/NoteEditorScreen';
import { IncidentReviewScreen } from '@/app/team/IncidentReviewScreen';
import type { NoteRoutes } from '@/lib/notes/routes';

import type { ScreenMap } from './types';

export const NOTE_SCREENS: ScreenMap<NoteRoutes> = {
  NoteEditor: NoteEditorScreen,
  NoteDetail: NoteDetailScreen,
  ClientNotes: ClientNotesScreen,
  IncidentReview: IncidentReviewScreen,
};
