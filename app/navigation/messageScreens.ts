import type { MessageRoutes } from '@/lib/messages/routes';

import type { ScreenMap } from './types';

export const MESSAGE_SCREENS: ScreenMap<MessageRoutes> = {};
