import { useTranslation } from 'react-i18next';

import { formatPhoneNumber } from '@/lib/people/phoneNumbers';

import { useDeviceLinks } from './useDeviceLinks';
import { useOrganisation } from './useRecords';

/** Returns the label and handler of a button that calls the provider, if it has a number. */
export function useProviderCall(): { label: string; onPress(): Promise<void> } | undefined {
  const { t } = useTranslation();
  const { callPhone } = useDeviceLinks();
  const phoneNumber = useOrganisation()?.onCallPhone;
  if (!phoneNumber) return undefined;
  return {
    label: t('common.callNumber', { number: formatPhoneNumber(phoneNumber) }),
    onPress: () => callPhone(phoneNumber),
  };
}
