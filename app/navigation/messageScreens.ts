import { NewConversationScreen } from '@/app/messages/NewConversationScreen';
import { NotificationsScreen } from '@/app/messages/NotificationsScreen';
import { ThreadScreen } from '@/app/messages/ThreadScreen';
import type { MessageRoutes } from '@/lib/messages/routes';

import type { ScreenMap } from './types';

export const MESSAGE_SCREENS: ScreenMap<MessageRoutes> = {
  Thread: ThreadScreen,
  NewConversation: NewConversationScreen,
  Notifications: NotificationsScreen,
};
