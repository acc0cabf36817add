import type { NoteRoutes } from '@/lib/notes/routes';

import type { ScreenMap } from './types';

export const NOTE_SCREENS: ScreenMap<NoteRoutes> = {};
