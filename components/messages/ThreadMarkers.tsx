import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Button } from '@/components/ui/Button';
import { Column, Row } from '@/components/ui/Layout';
import { Notice } from '@/components/ui/Notice';
import { Skeleton } from '@/components/ui/Skeleton';
import { Text } from '@/components/ui/Text';
import { SPACING } from '@/constants/theme';
import { useColors } from '@/hooks/useColors';
import { useErrorMessage } from '@/hooks/useErrorMessage';
import type { Thread } from '@/hooks/useThread';
import { useClockValue, useTimeFormatter } from '@/hooks/useTime';
import { getErrorKind } from '@/lib/api/errors';

export function DayMarker({ instant }: { instant: string }): ReactElement {
  const { formatDay } = useTimeFormatter();
  // "Today" becomes "Yesterday" at midnight.
  const day = useClockValue(() => formatDay(instant));
  return (
    <Text variant="section" role="heading" isCentered style={styles.marker}>
      {day}
    </Text>
  );
}

export function UnreadMarker(): ReactElement {
  const { t } = useTranslation();
  const line = <View style={[styles.line, { backgroundColor: useColors().warning }]} />;
  return (
    <Row style={styles.marker}>
      {line}
      <Text variant="badge" color="warning">
        {t('messages.thread.newMessages')}
      </Text>
      {line}
    </Row>
  );
}

export function GapMarker({ count, thread }: { count: number; thread: Thread }): ReactElement {
  const { t } = useTranslation();
  const retry = { label: t('common.tryAgain'), onPress: thread.loadGaps };
  return (
    <Column style={styles.marker}>
      <Notice
        icon="download-cloud"
        message={t('messages.thread.gap', { count })}
        action={thread.error ? retry : undefined}
      />
    </Column>
  );
}

export function EarlierMessages({ thread }: { thread: Thread }): ReactElement {
  const { t } = useTranslation();
  const getErrorMessage = useErrorMessage();
  const { error, isLoading, loadOlder } = thread;
  const isOffline = getErrorKind(error) === 'offline';
  return (
    <Column style={styles.marker}>
      {error ? (
        <Notice
          icon={isOffline ? 'wifi-off' : 'alert-circle'}
          message={isOffline ? t('messages.thread.earlierOffline') : getErrorMessage(error)}
          action={{ label: t('common.tryAgain'), onPress: loadOlder }}
        />
      ) : isLoading ? (
        <Skeleton heights={[48]} />
      ) : (
        <Button
          isCompact
          variant="secondary"
          label={t('messages.thread.showEarlier')}
          onPress={loadOlder}
        />
      )}
    </Column>
  );
}

const styles = StyleSheet.create({
  marker: { paddingTop: SPACING.lg },
  line: { flex: 1, height: 1 },
});
