import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/ui/Button';
import { Sheet } from '@/components/ui/Sheet';
import { Text } from '@/components/ui/Text';
import { useTeamThread } from '@/hooks/portal/useTeamThread';
import { useDeviceLinks } from '@/hooks/useDeviceLinks';
import { useOrganisation } from '@/hooks/useRecords';
import { formatPhoneNumber } from '@/lib/people/phoneNumbers';
import type { LinkedClient } from '@/lib/portal/linkedClients';

/** Replaces the request form for a visit that starts within 24 hours. */
export function ContactTeamSheet(props: { client: LinkedClient; onClose(): void }): ReactElement {
  const { client, onClose } = props;
  const { t } = useTranslation();
  const { callPhone } = useDeviceLinks();
  const openThread = useTeamThread(client);
  const phone = useOrganisation()?.onCallPhone;

  return (
    <Sheet isOpen title={t('portal.request.tooSoonTitle')} onClose={onClose}>
      <Text>
        {t(openThread ? 'portal.request.tooSoon' : 'portal.request.tooSoonWithoutMessages')}
      </Text>
      {openThread && (
        <Button
          icon="message-circle"
          label={t('portal.messageTeam')}
          onPress={() => {
            onClose();
            openThread();
          }}
        />
      )}
      {phone && (
        <Button
          variant="secondary"
          icon="phone"
          label={t('portal.callNumber', { number: formatPhoneNumber(phone) })}
          onPress={() => callPhone(phone)}
        />
      )}
    </Sheet>
  );
}
