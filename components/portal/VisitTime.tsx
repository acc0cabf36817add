import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Column } from '@/components/ui/Layout';
import { Text } from '@/components/ui/Text';
import { LARGE_TEXT_DISPLAY_SIZE } from '@/constants/theme';
import { useClientWording } from '@/hooks/portal/useLinkedClients';
import { useIsTextLarge } from '@/hooks/useFontScale';
import { useClockValue, useTimeFormatter } from '@/hooks/useTime';
import type { LinkedClient } from '@/lib/portal/linkedClients';
import type { Visit } from '@/lib/portal/visits';

import { CardTitle } from './CardTitle';

export function VisitTime({ client, visit }: { client: LinkedClient; visit: Visit }): ReactElement {
  const { t } = useTranslation();
  const { formatDay, formatTime } = useTimeFormatter();
  const isTextLarge = useIsTextLarge();
  const wording = useClientWording(client);
  const day = useClockValue(() => formatDay(visit.startAt));
  return (
    <Column gap="none">
      <CardTitle>{day}</CardTitle>
      <Text variant="figure" style={isTextLarge && LARGE_TEXT_DISPLAY_SIZE}>
        {formatTime(visit.startAt)}
      </Text>
      <Text variant="supporting">
        {t('portal.visits.until', {
          time: formatTime(visit.endAt),
          location: visit.address ?? t('portal.visits.home', wording),
        })}
      </Text>
    </Column>
  );
}
