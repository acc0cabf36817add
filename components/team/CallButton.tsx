import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/ui/Button';
import { useDeviceLinks } from '@/hooks/useDeviceLinks';
import type { Schemas } from '@/lib/api/types';
import { getFirstName } from '@/lib/people/names';

export function CallButton({ worker }: { worker: Schemas['StaffContact'] }): ReactElement | null {
  const { t } = useTranslation();
  const { callPhone } = useDeviceLinks();
  const { phone } = worker;
  if (!phone) return null;
  return (
    <Button
      isCompact
      variant="secondary"
      icon="phone"
      label={t('team.call', { name: getFirstName(worker.displayName) })}
      onPress={() => callPhone(phone)}
    />
  );
}
