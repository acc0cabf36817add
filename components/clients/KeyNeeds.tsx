import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ListGroup, ListRow } from '@/components/ui/List';
import { Section } from '@/components/ui/Section';
import type { Client } from '@/lib/shifts/shift';

export function KeyNeeds({ client }: { client: Client }): ReactElement | null {
  const { t } = useTranslation();
  if (client.keyNeeds.length === 0) return null;
  return (
    <Section title={t('clients.keyNeeds')}>
      <ListGroup>
        {client.keyNeeds.map((need, index) => (
          <ListRow key={index} icon="star" title={need} />
        ))}
      </ListGroup>
    </Section>
  );
}
