export type MessageRoutes = {
  Thread: { conversationId: string };
  NewConversation: undefined;
  Notifications: undefined;
};
