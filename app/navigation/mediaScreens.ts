import type { MediaRoutes } from '@/lib/media/routes';

import type { ScreenMap } from './types';

export const MEDIA_SCREENS: ScreenMap<MediaRoutes> = {};
