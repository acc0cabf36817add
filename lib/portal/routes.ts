export type PortalRoutes = {
  VisitDetail: { shiftId: string };
  EmergencyContacts: { clientId: string };
  AccessList: { clientId: string };
  Feedback: { clientId: string };
  ChangeRequestReview: { changeRequestId: string };
  FeedbackReview: { feedbackId: string };
};
