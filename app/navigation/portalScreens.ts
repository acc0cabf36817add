import { AccessListScreen } from '@/app/client/AccessListScreen';
import { EmergencyContactsScreen } from '@/app/client/EmergencyContactsScreen';
import { FeedbackScreen } from '@/app/client/FeedbackScreen';
import { VisitDetailScreen } from '@/app/client/VisitDetailScreen';
import { ChangeRequestReviewScreen } from '@/app/team/ChangeRequestReviewScreen';
import { FeedbackReviewScreen } from '@/app/team/FeedbackReviewScreen';
import type { PortalRoutes } from '@/lib/portal/routes';

import type { ScreenMap } from './types';

export const PORTAL_SCREENS: ScreenMap<PortalRoutes> = {
  VisitDetail: VisitDetailScreen,
  EmergencyContacts: EmergencyContactsScreen,
  AccessList: AccessListScreen,
  Feedback: FeedbackScreen,
  ChangeRequestReview: ChangeRequestReviewScreen,
  FeedbackReview: FeedbackReviewScreen,
};
