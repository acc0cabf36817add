import { auth } from './en/auth';
import { clients } from './en/clients';
import { clockOut } from './en/clockOut';
import { common } from './en/common';
import { documents } from './en/documents';
import { forms } from './en/forms';
import { incidents } from './en/incidents';
import { media } from './en/media';
import { messages } from './en/messages';
import { notes } from './en/notes';
import { notifications } from './en/notifications';
import { portal } from './en/portal';
import { profile } from './en/profile';
import { shifts } from './en/shifts';
import { sync } from './en/sync';
import { team } from './en/team';
import { today } from './en/today';

export const ENGLISH = {
  auth,
  clients,
  clockOut,
  common,
  documents,
  forms,
  incidents,
  media,
  messages,
  notes,
  notifications,
  portal,
  profile,
  shifts,
  sync,
  team,
  today,
} as const;
