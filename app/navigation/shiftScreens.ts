import { AcceptShiftReviewsScreen } from '@/app/team/AcceptShiftReviewsScreen';
import { TeamShiftScreen } from '@/app/team/TeamShiftScreen';
import { ClockOutScreen } from '@/app/worker/ClockOutScreen';
import { ShiftDetailScreen } from '@/app/worker/ShiftDetailScreen';
import type { ShiftRoutes } from '@/lib/shifts/routes';

import type { ScreenMap } from './types';

export const SHIFT_SCREENS: ScreenMap<ShiftRoutes> = {
  ShiftDetail: ShiftDetailScreen,
  ClockOut: ClockOutScreen,
  TeamShift: TeamShiftScreen,
  AcceptShiftReviews: AcceptShiftReviewsScreen,
};
