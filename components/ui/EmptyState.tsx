import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { RADII, SPACING } from '@/constants/theme';
import { getErrorKind } from '@/lib/api/errors';
import { useColors } from '@/hooks/useColors';
import { useErrorMessage } from '@/hooks/useErrorMessage';

import { Button } from './Button';
import { Icon, type IconName } from './Icon';
import { Column } from './Layout';
import { Text } from './Text';

interface EmptyStateProps {
  icon: IconName;
  title: string;
  /** Says what will appear here, or what to do next. */
  message: string;
  action?: { label: string; onPress(): unknown };
}

export function EmptyState({ icon, title, message, action }: EmptyStateProps): ReactElement {
  return (
    <Column style={styles.container}>
      <View style={[styles.circle, { backgroundColor: useColors().inset }]}>
        <Icon name={icon} size={26} />
      </View>
      <Text variant="heading" role="heading" isCentered>
        {title}
      </Text>
      <Text variant="supporting" isCentered style={styles.message}>
        {message}
      </Text>
      {action && <Button variant="secondary" isCompact style={styles.action} {...action} />}
    </Column>
  );
}

/** Stands in for content that could not be read from the server. */
export function ErrorState({
  error,
  onRetry,
}: {
  error: unknown;
  onRetry(): unknown;
}): ReactElement {
  const { t } = useTranslation();
  const isOffline = getErrorKind(error) === 'offline';
  return (
    <EmptyState
      icon={isOffline ? 'wifi-off' : 'alert-circle'}
      title={t(isOffline ? 'common.offlineTitle' : 'common.loadFailedTitle')}
      message={useErrorMessage()(error)}
      action={{ label: t('common.tryAgain'), onPress: onRetry }}
    />
  );
}

const styles = StyleSheet.create({
  container: { alignItems: 'center', paddingVertical: SPACING.xl },
  circle: {
    width: 64,
    height: 64,
    marginBottom: SPACING.xs,
    borderRadius: RADII.round,
    alignItems: 'center',
    justifyContent: 'center',
  },
  message: { paddingHorizontal: SPACING.lg },
  action: { marginTop: SPACING.sm },
});
