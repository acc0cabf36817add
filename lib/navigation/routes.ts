import type { NavigatorScreenParams } from '@react-navigation/native';

import type { FormRoutes } from '@/lib/forms/routes';
import type { MediaRoutes } from '@/lib/media/routes';
import type { MessageRoutes } from '@/lib/messages/routes';
import type { NoteRoutes } from '@/lib/notes/routes';
import type { PortalRoutes } from '@/lib/portal/routes';
import type { ProfileRoutes } from '@/lib/profile/routes';
import type { ShiftRoutes } from '@/lib/shifts/routes';

export type TabRoutes = {
  Today: undefined;
  Team: undefined;
  Messages: undefined;
  Profile: undefined;
  Home: undefined;
  Visits: undefined;
  Plan: { section?: 'funding' | 'documents' } | undefined;
};

export type RootRoutes = {
  Tabs: NavigatorScreenParams<TabRoutes> | undefined;
  Sync: undefined;
} & ShiftRoutes &
  NoteRoutes &
  FormRoutes &
  MediaRoutes &
  MessageRoutes &
  ProfileRoutes &
  PortalRoutes;
