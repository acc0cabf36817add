import type { ReactElement } from 'react';

import { TabScreen } from '@/components/ui/Screen';

export function ConversationsScreen(): ReactElement {
  return <TabScreen title="Conversations">{null}</TabScreen>;
}
