import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { SwitchRow } from '@/components/ui/Choices';
import { ListGroup, ListRow } from '@/components/ui/List';
import { Notice } from '@/components/ui/Notice';
import { Section } from '@/components/ui/Section';
import { useDeviceLinks } from '@/hooks/useDeviceLinks';
import { useBiometricKind, useLock } from '@/hooks/useLock';
import { useRootNavigation } from '@/hooks/useRootNavigation';

export function SecuritySection(): ReactElement {
  const { t } = useTranslation();
  const navigation = useRootNavigation();
  const { openSettings } = useDeviceLinks();
  const { isBiometricsEnabled, enableBiometrics, disableBiometrics } = useLock();
  const kind = useBiometricKind();
  const [isUnavailable, setIsUnavailable] = useState(false);

  async function changeBiometrics(isEnabled: boolean): Promise<void> {
    const change = isEnabled ? enableBiometrics() : disableBiometrics();
    setIsUnavailable((await change.catch(() => 'unavailable')) === 'unavailable');
  }

  return (
    <Section title={t('profile.sections.security')}>
      <ListGroup>
        <SwitchRow
          icon="unlock"
          title={t('profile.biometrics', {
            name: t(`auth.biometrics.names.${kind ?? 'biometrics'}`),
          })}
          subtitle={kind ? null : t('profile.biometricsNotEnrolled')}
          isChecked={isBiometricsEnabled}
          isDisabled={!kind && !isBiometricsEnabled}
          onChange={(isEnabled) => void changeBiometrics(isEnabled)}
        />
        <ListRow
          icon="grid"
          title={t('profile.passcode.title')}
          onPress={() => navigation.navigate('ChangePasscode')}
        />
        <ListRow
          icon="key"
          title={t('profile.password.title')}
          onPress={() => navigation.navigate('ChangePassword')}
        />
        <ListRow
          icon="smartphone"
          title={t('profile.devices.title')}
          onPress={() => navigation.navigate('Devices')}
        />
      </ListGroup>
      {isUnavailable && (
        <Notice
          tone="warning"
          message={t('auth.biometrics.unavailable')}
          action={{ label: t('common.openSettings'), onPress: openSettings }}
        />
      )}
    </Section>
  );
}
