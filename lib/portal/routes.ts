export type PortalRoutes = {
  VisitDetail: { shiftId: string };
  ChangeRequestReview: { changeRequestId: string };
  FeedbackReview: { feedbackId: string };
};
