export type MessageRoutes = {
  Thread: { conversationId: string };
  Notifications: undefined;
};
