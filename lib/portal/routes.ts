export type PortalRoutes = {
  VisitDetail: { shiftId: string };
  EmergencyContacts: { clientId: string };
  AccessList: { clientId: string };
  Feedback: undefined;
  ChangeRequestReview: { changeRequestId: string };
  FeedbackReview: { feedbackId: string };
};
