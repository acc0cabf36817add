import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { IconName } from '@/components/ui/Icon';
import { Notice } from '@/components/ui/Notice';
import { useDeviceLinks } from '@/hooks/useDeviceLinks';
import { useOrganisation } from '@/hooks/useRecords';
import { formatPhoneNumber } from '@/lib/people/phoneNumbers';

/** A warning with a link that calls the provider's on-call number, if it has one. */
export function OnCallNotice(props: { icon?: IconName; message: string }): ReactElement {
  const { t } = useTranslation();
  const { callPhone } = useDeviceLinks();
  const onCallPhone = useOrganisation()?.onCallPhone;
  const action = onCallPhone
    ? {
        label: t('incidents.callOnCall', { number: formatPhoneNumber(onCallPhone) }),
        onPress: () => callPhone(onCallPhone),
      }
    : undefined;
  return <Notice tone="warning" {...props} action={action} />;
}
