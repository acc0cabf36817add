import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button, type ButtonProps } from '@/components/ui/Button';
import { useDeviceLinks } from '@/hooks/useDeviceLinks';
import type { Schemas } from '@/lib/api/types';
import { getFirstName } from '@/lib/people/names';

interface CallButtonProps extends Pick<ButtonProps, 'style'> {
  worker: Pick<Schemas['StaffContact'], 'displayName' | 'phone'>;
}

export function CallButton({ worker, style }: CallButtonProps): ReactElement | null {
  const { t } = useTranslation();
  const { callPhone } = useDeviceLinks();
  const { phone } = worker;
  if (!phone) return null;
  return (
    <Button
      isCompact
      variant="secondary"
      icon="phone"
      style={style}
      label={t('team.call', { name: getFirstName(worker.displayName) })}
      onPress={() => callPhone(phone)}
    />
  );
}
