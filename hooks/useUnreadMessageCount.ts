import { useConversationSummaries } from './useConversations';

export function useUnreadMessageCount(): number {
  return useConversationSummaries().reduce((total, { unreadCount }) => total + unreadCount, 0);
}
