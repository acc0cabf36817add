import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { DetailRow, ListGroup, ListRow } from '@/components/ui/List';
import { Section } from '@/components/ui/Section';
import { useDeviceLinks } from '@/hooks/useDeviceLinks';
import type { Client } from '@/lib/shifts/shift';

interface DirectionsProps {
  client: Client;
  /** A shift's own address, if it is not at the client's home. */
  otherAddress?: string | null;
}

export function Directions({ client, otherAddress }: DirectionsProps): ReactElement {
  const { t } = useTranslation();
  const { openDirections } = useDeviceLinks();
  const address = otherAddress ?? client.address;
  return (
    <Section title={t('clients.gettingThere')}>
      <ListGroup>
        <ListRow
          icon="navigation"
          title={t('clients.directions')}
          subtitle={address}
          onPress={() => void openDirections(address)}
        />
        {client.entryInstructions && !otherAddress ? (
          <DetailRow label={t('clients.entryInstructions')} value={client.entryInstructions} />
        ) : null}
      </ListGroup>
    </Section>
  );
}
