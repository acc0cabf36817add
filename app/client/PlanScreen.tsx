import type { BottomTabNavigationProp } from '@react-navigation/bottom-tabs';
import { useNavigation, useRoute, type RouteProp } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { FundingOverview } from '@/components/funding/FundingOverview';
import { PlanDocuments } from '@/components/portal/PlanDocuments';
import { SyncNotice } from '@/components/sync/SyncNotice';
import { TabScreen } from '@/components/ui/Screen';
import { SegmentedControl } from '@/components/ui/SegmentedControl';
import { useActiveClient } from '@/hooks/portal/useLinkedClients';
import { useUserServices } from '@/hooks/useServices';
import type { TabRoutes } from '@/lib/navigation/routes';
import { listPlanSections } from '@/lib/portal/linkedClients';

export function PlanScreen(): ReactElement {
  const { t } = useTranslation();
  const { syncEngine } = useUserServices();
  const navigation = useNavigation<BottomTabNavigationProp<TabRoutes, 'Plan'>>();
  const { params } = useRoute<RouteProp<TabRoutes, 'Plan'>>();
  const client = useActiveClient();
  const sections = listPlanSections(client);
  const section = sections.find((name) => name === params?.section) ?? sections[0];

  return (
    <TabScreen title={t('common.tabs.Plan')} onRefresh={syncEngine.resume}>
      <SyncNotice />
      {sections.length > 1 && (
        <SegmentedControl
          label={t('common.tabs.Plan')}
          options={sections.map((value) => ({ value, label: t(`portal.plan.${value}`) }))}
          value={section}
          onChange={(value) => navigation.setParams({ section: value })}
        />
      )}
      {client && section === 'funding' && <FundingOverview key={client.id} client={client} />}
      {client && section === 'documents' && <PlanDocuments key={client.id} clientId={client.id} />}
    </TabScreen>
  );
}
