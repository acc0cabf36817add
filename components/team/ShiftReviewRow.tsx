import { memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import type { IconName } from '@/components/ui/Icon';
import { Column } from '@/components/ui/Layout';
import { ListGroup, ListRow } from '@/components/ui/List';
import { Text } from '@/components/ui/Text';
import { SPACING } from '@/constants/theme';
import { useLastSyncText, useReviewText } from '@/hooks/useReviewText';
import { useRootNavigation } from '@/hooks/useRootNavigation';
import type { Schemas } from '@/lib/api/types';
import { getFirstName } from '@/lib/people/names';
import {
  isAwaitingWorker,
  type ReviewReason,
  type ShiftReviewSummary,
} from '@/lib/team/shiftReviews';

import { CallButton } from './CallButton';

export const REASON_ICONS: Record<ReviewReason, IconName> = {
  missed: 'alert-circle',
  client_absent: 'user-x',
  no_clock_out: 'clock',
  time_correction: 'edit-3',
  shift_changed: 'repeat',
  outside_site: 'map-pin',
  location_unavailable: 'map-pin',
  outside_window: 'clock',
  implausible_time: 'clock',
};

export const ShiftReviewRow = memo(function ShiftReviewRow({
  item,
}: {
  item: ShiftReviewSummary;
}): ReactElement {
  const navigation = useRootNavigation();
  const [mainReason] = item.review.pendingReasons;
  return (
    <ListGroup>
      <ListRow
        {...useReviewText(item)}
        icon={mainReason && REASON_ICONS[mainReason]}
        onPress={() => navigation.navigate('TeamShift', { shiftId: item.shift.id })}
      />
      {item.worker && isAwaitingWorker(item.review) && <OfflineHint worker={item.worker} />}
    </ListGroup>
  );
});

function OfflineHint({ worker }: { worker: Schemas['StaffContact'] }): ReactElement {
  const { t } = useTranslation();
  const lastSync = useLastSyncText(worker);
  const hint =
    worker.lastSyncAt && t('team.reviews.mayBeOffline', { name: getFirstName(worker.displayName) });
  return (
    <Column style={styles.hint}>
      <Text variant="supporting">{[hint, lastSync].filter(Boolean).join(' ')}</Text>
      <CallButton worker={worker} />
    </Column>
  );
}

const styles = StyleSheet.create({
  hint: { paddingHorizontal: SPACING.lg, paddingVertical: SPACING.md },
});
