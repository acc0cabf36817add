import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/ui/Button';
import { Sheet } from '@/components/ui/Sheet';
import { Text } from '@/components/ui/Text';
import { useTeamThread } from '@/hooks/portal/useTeamThread';
import { useProviderCall } from '@/hooks/useProviderCall';
import type { LinkedClient } from '@/lib/portal/linkedClients';

/** Replaces the request form for a visit that starts within 24 hours. */
export function ContactTeamSheet(props: { client: LinkedClient; onClose(): void }): ReactElement {
  const { client, onClose } = props;
  const { t } = useTranslation();
  const openThread = useTeamThread(client);
  const call = useProviderCall();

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
      {call && <Button variant="secondary" icon="phone" {...call} />}
    </Sheet>
  );
}
