import { QueryClientProvider } from '@tanstack/react-query';
import { useMemo, type ReactElement, type ReactNode } from 'react';

import { NotificationRouter } from '@/components/notifications/NotificationRouter';
import { ConfirmationSheet } from '@/components/ui/ConfirmationSheet';
import { SheetHost } from '@/components/ui/SheetHost';
import { useOrganisation } from '@/hooks/useRecords';
import { useUserServices } from '@/hooks/useServices';
import { TimeFormatterContext } from '@/hooks/useTime';
import { createTimeFormatter } from '@/lib/time/timeFormatter';

import { RootNavigator } from './navigation/RootNavigator';
import { ThemedNavigationContainer } from './navigation/ThemedNavigationContainer';

/** Applies only until the first pull brings the organisation's own. */
const DEFAULT_TIME_ZONE = 'Australia/Sydney';

export function SignedInApp(): ReactElement {
  return (
    <QueryClientProvider client={useUserServices().queryClient}>
      <TimeFormatterProvider>
        <ThemedNavigationContainer>
          <SheetHost>
            <RootNavigator />
            <NotificationRouter />
            <ConfirmationSheet />
          </SheetHost>
        </ThemedNavigationContainer>
      </TimeFormatterProvider>
    </QueryClientProvider>
  );
}

function TimeFormatterProvider({ children }: { children: ReactNode }): ReactElement {
  const { serverClock, t } = useUserServices();
  const timeZone = useOrganisation()?.timezone ?? DEFAULT_TIME_ZONE;
  const formatter = useMemo(
    () => createTimeFormatter(timeZone, serverClock.getNow, t),
    [timeZone, serverClock, t],
  );
  return <TimeFormatterContext value={formatter}>{children}</TimeFormatterContext>;
}
