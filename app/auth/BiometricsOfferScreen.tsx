import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { BiometricIcon } from '@/components/auth/BiometricIcon';
import { MessageScreen } from '@/components/auth/MessageScreen';
import { Button } from '@/components/ui/Button';
import { Notice } from '@/components/ui/Notice';
import { useLock } from '@/hooks/useLock';

export function BiometricsOfferScreen(): ReactElement {
  const { t } = useTranslation();
  const { biometricKind, enableBiometrics, finishSetup } = useLock();
  const [isUnavailable, setIsUnavailable] = useState(false);
  const kind = biometricKind ?? 'biometrics';
  const name = t(`auth.biometrics.names.${kind}`);

  async function acceptOffer(): Promise<void> {
    const result = await enableBiometrics().catch(() => 'unavailable');
    if (result === 'success') finishSetup();
    else setIsUnavailable(result === 'unavailable');
  }

  return (
    <MessageScreen
      icon={<BiometricIcon kind={kind} size={52} />}
      title={t('auth.biometrics.offerTitle', { name })}
      message={t('auth.biometrics.offerMessage')}
      footer={
        <>
          {isUnavailable && <Notice tone="warning" message={t('auth.biometrics.unavailable')} />}
          <Button label={t('auth.biometrics.use', { name })} onPress={acceptOffer} />
          <Button variant="secondary" label={t('auth.biometrics.notNow')} onPress={finishSetup} />
        </>
      }
    />
  );
}
