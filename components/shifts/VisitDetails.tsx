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
    <Section title={t('shifts.gettingThere')}>
      <ListGroup>
        <ListRow
          icon="navigation"
          title={t('shifts.directions')}
          subtitle={address}
          onPress={() => void openDirections(address)}
        />
        {client.entryInstructions && !otherAddress ? (
          <DetailRow label={t('shifts.entryInstructions')} value={client.entryInstructions} />
        ) : null}
      </ListGroup>
    </Section>
  );
}

export function KeyNeeds({ client }: { client: Client }): ReactElement | null {
  const { t } = useTranslation();
  if (client.keyNeeds.length === 0) return null;
  return (
    <Section title={t('shifts.keyNeeds')}>
      <ListGroup>
        {client.keyNeeds.map((need, index) => (
          <ListRow key={index} icon="star" title={need} />
        ))}
      </ListGroup>
    </Section>
  );
}
