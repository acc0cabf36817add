import type { ReactElement } from 'react';

import { TabScreen } from '@/components/ui/Screen';

export function TeamScreen(): ReactElement {
  return <TabScreen title="Team">{null}</TabScreen>;
}
