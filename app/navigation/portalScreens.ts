import type { PortalRoutes } from '@/lib/portal/routes';

import type { ScreenMap } from './types';

export const PORTAL_SCREENS: ScreenMap<PortalRoutes> = {};
