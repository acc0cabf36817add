import { ShiftDetailScreen } from '@/app/worker/ShiftDetailScreen';
import type { ShiftRoutes } from '@/lib/shifts/routes';

import type { ScreenMap } from './types';

export const SHIFT_SCREENS: ScreenMap<ShiftRoutes> = { ShiftDetail: ShiftDetailScreen };
