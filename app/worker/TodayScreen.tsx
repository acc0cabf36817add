import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { UnfinishedShiftNotice } from '@/components/clockOut/UnfinishedShiftNotice';
import { UnfinishedCaptureNotice } from '@/components/media/UnfinishedCaptureNotice';
import { DraftsSection } from '@/components/notes/DraftsSection';
import { NotificationsButton } from '@/components/notifications/NotificationsButton';
import { RemovedShiftNotice } from '@/components/shifts/RemovedShiftNotice';
import { DownloadGate } from '@/components/sync/DownloadGate';
import { SyncBadge } from '@/components/sync/SyncBadge';
import { SyncNotice } from '@/components/sync/SyncNotice';
import { Agenda } from '@/components/today/Agenda';
import { CurrentShiftCard } from '@/components/today/CurrentShiftCard';
import { TabScreen } from '@/components/ui/Screen';
import { useCurrentPerson, useIsDownloaded } from '@/hooks/useRecords';
import { useUserServices } from '@/hooks/useServices';
import { useClockValue, useTimeFormatter, useToday } from '@/hooks/useTime';
import { getFirstName } from '@/lib/people/names';
import { formatPlainDate } from '@/lib/time/plainDate';

function getPartOfDay(timeOfDay: string): 'morning' | 'afternoon' | 'evening' {
  if (timeOfDay < '12:00') return 'morning';
  return timeOfDay < '17:00' ? 'afternoon' : 'evening';
}

export function TodayScreen(): ReactElement {
  const { t } = useTranslation();
  const { syncEngine } = useUserServices();
  const isDownloaded = useIsDownloaded();
  const formatter = useTimeFormatter();
  const partOfDay = useClockValue((now) => getPartOfDay(formatter.getTimeOfDay(now)));
  const name = getFirstName(useCurrentPerson().displayName);

  return (
    <TabScreen
      overline={formatPlainDate(useToday())}
      title={t(`today.greetings.${partOfDay}`, { name })}
      accessory={<SyncBadge />}
      onRefresh={syncEngine.resume}
    >
      <SyncNotice />
      <DownloadGate skeletonHeights={[250, 64, 76, 76]}>
        <RemovedShiftNotice />
        <CurrentShiftCard />
        <UnfinishedShiftNotice />
        <UnfinishedCaptureNotice />
        <NotificationsButton shownWhen="unread" />
        <DraftsSection />
        <Agenda />
        <NotificationsButton shownWhen="allRead" />
      </DownloadGate>
      {/* Drafts outlive a cleared cache, so they show before the download too. */}
      {!isDownloaded && <DraftsSection />}
    </TabScreen>
  );
}
