import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Badge, type BadgeProps } from '@/components/ui/Badge';
import { Pressable } from '@/components/ui/Pressable';
import { SIZES } from '@/constants/theme';
import { useRootNavigation } from '@/hooks/useRootNavigation';
import { useSyncSummary } from '@/hooks/useSyncSummary';
import { useTimeFormatter, useToday } from '@/hooks/useTime';
import { formatPlainDate } from '@/lib/time/plainDate';

/** The state of sync in a few words. It opens the Sync screen. */
export function SyncBadge(): ReactElement {
  const { t } = useTranslation();
  const navigation = useRootNavigation();
  const formatter = useTimeFormatter();
  const today = useToday();
  const { pendingCount, failedCount, lastSyncAt, problem } = useSyncSummary();

  function getBadge(): BadgeProps {
    if (failedCount > 0) {
      return {
        tone: 'danger',
        icon: 'alert-circle',
        label: t('sync.failedCount', { count: failedCount }),
      };
    }
    if (problem === 'offline') return { icon: 'wifi-off', label: t('sync.offline') };
    if (pendingCount > 0) {
      return {
        tone: 'warning',
        icon: 'clock',
        label: t('sync.pendingCount', { count: pendingCount }),
      };
    }
    if (problem) return { tone: 'warning', icon: 'alert-triangle', label: t('sync.notSynced') };
    if (lastSyncAt === undefined) return { icon: 'refresh-cw', label: t('sync.syncing') };
    const date = formatter.getDate(lastSyncAt);
    const time = date === today ? formatter.formatTime(lastSyncAt) : formatPlainDate(date, 'd MMM');
    return { tone: 'success', icon: 'check', label: t('sync.syncedAt', { time }) };
  }

  return (
    <Pressable
      role="button"
      accessibilityHint={t('sync.openHint')}
      onPress={() => navigation.navigate('Sync')}
      style={styles.target}
    >
      <Badge {...getBadge()} />
    </Pressable>
  );
}

const styles = StyleSheet.create({
  target: { minHeight: SIZES.target, maxWidth: '100%', justifyContent: 'center' },
});
