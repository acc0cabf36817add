import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { DetailRow, ListGroup, ListRow } from '@/components/ui/List';
import { Section } from '@/components/ui/Section';
import { useDeviceLinks } from '@/hooks/useDeviceLinks';
import { getAddress, type Client, type Shift } from '@/lib/shifts/shift';

export function Directions({ shift, client }: { shift: Shift; client: Client }): ReactElement {
  const { t } = useTranslation();
  const { openDirections } = useDeviceLinks();
  const address = getAddress(shift, client);
  return (
    <Section title={t('shifts.gettingThere')}>
      <ListGroup>
        <ListRow
          icon="navigation"
          title={t('shifts.directions')}
          subtitle={address}
          onPress={() => void openDirections(address)}
        />
        {client.entryInstructions && !shift.address ? (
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
          <ListRow key={index} title={need} />
        ))}
      </ListGroup>
    </Section>
  );
}
