import { useRootNavigation } from '@/hooks/useRootNavigation';
import { hasPermission, type LinkedClient } from '@/lib/portal/linkedClients';

/** Returns a function that opens the client's conversation, unless the user may not message. */
export function useTeamThread(client: LinkedClient): (() => void) | undefined {
  const navigation = useRootNavigation();
  if (!hasPermission(client, 'send_messages')) return undefined;
  // A client's conversation has the client's id.
  return () => navigation.navigate('Thread', { conversationId: client.id });
}
