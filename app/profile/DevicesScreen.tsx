import { type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Card } from '@/components/ui/Card';
import { ErrorState } from '@/components/ui/EmptyState';
import { IconTile } from '@/components/ui/Icon';
import { Column, Row } from '@/components/ui/Layout';
import { Notice } from '@/components/ui/Notice';
import { StackScreen } from '@/components/ui/Screen';
import { Section } from '@/components/ui/Section';
import { Skeleton } from '@/components/ui/Skeleton';
import { SubmitButton } from '@/components/ui/SubmitButton';
import { Text } from '@/components/ui/Text';
import { useAction } from '@/hooks/useAction';
import { useFeedback } from '@/hooks/useFeedback';
import { useAuthSessions, useProfileActions } from '@/hooks/useProfile';
import { useTimeFormatter } from '@/hooks/useTime';
import type { Schemas } from '@/lib/api/types';

export function DevicesScreen(): ReactElement {
  const { t } = useTranslation();
  const { data, error, refetch } = useAuthSessions();
  const currentDevice = data?.items.find(({ id }) => id === data.currentId);
  const otherDevices = data?.items.filter((device) => device !== currentDevice) ?? [];

  return (
    <StackScreen title={t('profile.devices.title')} onRefresh={refetch}>
      <Text color="secondary">{t('profile.devices.intro')}</Text>
      {error && <ErrorState error={error} onRetry={refetch} />}
      {!error && !data && <Skeleton heights={[96, 150]} />}
      {!error && currentDevice && (
        <>
          <Section title={t('profile.devices.current')}>
            <DeviceCard device={currentDevice} />
          </Section>
          <Section title={t('profile.devices.others')}>
            {otherDevices.map((device) => (
              <DeviceCard key={device.id} device={device} onRevoked={refetch} />
            ))}
            {otherDevices.length === 0 && (
              <Notice icon="check-circle" message={t('profile.devices.noOthers')} />
            )}
          </Section>
        </>
      )}
    </StackScreen>
  );
}

interface DeviceCardProps {
  device: Schemas['AuthSession'];
  /** Absent for the device in the user's hand, which signs out from Profile. */
  onRevoked?(): Promise<unknown>;
}

function DeviceCard({ device, onRevoked }: DeviceCardProps): ReactElement {
  const { t } = useTranslation();
  const { revokeAuthSession } = useProfileActions();
  const { confirm, showSuccess } = useFeedback();
  const { formatDayAndTime } = useTimeFormatter();
  const action = useAction();
  const name = device.deviceName ?? t('profile.devices.unnamed');

  async function revokeDevice(): Promise<void> {
    const isConfirmed = await confirm({
      title: t('profile.devices.revokeTitle', { name }),
      body: t('profile.devices.revokeBody'),
      confirmLabel: t('profile.devices.revokeConfirm'),
      isDestructive: true,
    });
    if (!isConfirmed || !(await action.run(() => revokeAuthSession(device.id)))) return;
    showSuccess(t('profile.devices.revoked', { name }));
    await onRevoked?.();
  }

  return (
    <Card>
      <Row gap="md" align="flex-start">
        <IconTile name="smartphone" />
        <Column gap="none" fill>
          <Text variant="rowTitle">{name}</Text>
          <Text variant="supporting">
            {t('profile.devices.signedIn', { time: formatDayAndTime(device.createdAt) })}
          </Text>
          {onRevoked && device.lastSyncAt && (
            <Text variant="supporting">
              {t('profile.devices.lastUsed', { time: formatDayAndTime(device.lastSyncAt) })}
            </Text>
          )}
        </Column>
      </Row>
      {onRevoked && (
        <SubmitButton
          action={action}
          variant="danger"
          isCompact
          label={t('profile.signOut.label')}
          accessibilityLabel={t('profile.devices.revoke', { name })}
          onPress={revokeDevice}
        />
      )}
    </Card>
  );
}
