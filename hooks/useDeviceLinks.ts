import { useTranslation } from 'react-i18next';

import { formatPhoneNumber, getDialledNumber } from '@/lib/people/phoneNumbers';

import { useFeedback } from './useFeedback';
import { useAppServices } from './useServices';

interface DeviceLinks {
  callPhone(phoneNumber: string): Promise<void>;
  openDirections(address: string): Promise<void>;
  openSettings(): Promise<void>;
}

/** Opens another app on the phone, and tells the user if there is none for the job. */
export function useDeviceLinks(): DeviceLinks {
  const { t } = useTranslation();
  const { device } = useAppServices().adapters;
  const { showError } = useFeedback();
  return {
    callPhone: (phoneNumber) =>
      device
        .callPhone(getDialledNumber(phoneNumber))
        .catch(() => showError(t('common.cannotCall', { number: formatPhoneNumber(phoneNumber) }))),
    openDirections: (address) =>
      device.openDirections(address).catch(() => showError(t('common.cannotOpenMaps'))),
    openSettings: () => device.openSettings().catch(() => showError(t('common.errors.unknown'))),
  };
}
