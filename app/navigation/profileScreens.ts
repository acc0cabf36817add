import type { ProfileRoutes } from '@/lib/profile/routes';

import type { ScreenMap } from './types';

export const PROFILE_SCREENS: ScreenMap<ProfileRoutes> = {};
