import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/ui/Button';
import { TabScreen } from '@/components/ui/Screen';
import { useFeedback } from '@/hooks/useFeedback';
import { useCurrentPerson } from '@/hooks/useRecords';
import { useAppServices } from '@/hooks/useServices';
import { useSyncSummary } from '@/hooks/useSyncSummary';

export function ProfileScreen(): ReactElement {
  const { t } = useTranslation();
  const { session } = useAppServices();
  const { confirm } = useFeedback();
  const { pendingCount, failedCount } = useSyncSummary();

  async function signOut(): Promise<void> {
    const count = pendingCount + failedCount;
    const isConfirmed =
      count === 0 ||
      (await confirm({
        title: t('profile.unsentTitle', { count }),
        confirmLabel: t('profile.deleteAndSignOut'),
        isDestructive: true,
      }));
    if (isConfirmed) await session.getState().signOut();
  }

  return (
    <TabScreen overline={useCurrentPerson().displayName} title={t('common.tabs.Profile')}>
      <Button variant="secondary" label={t('profile.signOut')} onPress={signOut} />
    </TabScreen>
  );
}
