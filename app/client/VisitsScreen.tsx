import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { VisitList } from '@/components/portal/VisitList';
import { TabScreen } from '@/components/ui/Screen';
import { useActiveClient } from '@/hooks/portal/useLinkedClients';

/** The tab exists only once a link grants it, which is after the first pull. */
export function VisitsScreen(): ReactElement {
  const { t } = useTranslation();
  const client = useActiveClient();
  return (
    <TabScreen title={t('common.tabs.Visits')} isScrollable={false}>
      {client && <VisitList key={client.id} clientId={client.id} />}
    </TabScreen>
  );
}
