import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { DocumentRow } from '@/components/documents/DocumentRow';
import { Icon } from '@/components/ui/Icon';
import { Row } from '@/components/ui/Layout';
import { DetailRow, ListGroup, ListRow } from '@/components/ui/List';
import { Notice } from '@/components/ui/Notice';
import { Section } from '@/components/ui/Section';
import { Text } from '@/components/ui/Text';
import type { ClientRecord } from '@/hooks/useClientRecord';
import { useDeviceLinks } from '@/hooks/useDeviceLinks';
import { formatNdisNumber } from '@/lib/clients/client';
import { getClientFirstName } from '@/lib/people/names';
import { formatPhoneNumber } from '@/lib/people/phoneNumbers';
import { formatDateWithYear } from '@/lib/time/plainDate';

import { Directions } from './Directions';
import { KeyNeeds } from './KeyNeeds';

/** What a worker needs to know, most urgent first. */
export function ClientOverview({ client, contacts, documents }: ClientRecord): ReactElement {
  const { t } = useTranslation();
  const carePlan = documents.find(({ kind }) => kind === 'care_plan');
  return (
    <>
      <KeyNeeds client={client} />
      <Section title={t('clients.emergencyContacts')}>
        {contacts.length === 0 ? (
          <Notice message={t('clients.noEmergencyContacts')} />
        ) : (
          <ListGroup>
            {contacts.map(({ id, name, relationship, phone }) => (
              <CallRow key={id} name={name} description={relationship} phone={phone} />
            ))}
          </ListGroup>
        )}
      </Section>
      {client.carePlanSummary || carePlan ? (
        <Section title={t('clients.carePlan')}>
          <ListGroup>
            {client.carePlanSummary ? (
              <DetailRow label={t('documents.views.summary')} value={client.carePlanSummary} />
            ) : null}
            {carePlan && <DocumentRow document={carePlan} />}
          </ListGroup>
        </Section>
      ) : null}
      {client.goals.length > 0 && (
        <Section title={t('clients.goals')}>
          <ListGroup>
            {client.goals.map((goal, index) => (
              <ListRow key={index} icon="target" title={goal} />
            ))}
          </ListGroup>
        </Section>
      )}
      <Directions client={client} />
      <Section title={t('clients.details')}>
        <ListGroup>
          {client.phone ? <CallRow name={getClientFirstName(client)} phone={client.phone} /> : null}
          <DetailRow label={t('clients.dateOfBirth')} value={formatDateWithYear(client.dob)} />
          {client.ndisNumber ? (
            <DetailRow
              label={t('clients.ndisNumber')}
              value={formatNdisNumber(client.ndisNumber)}
            />
          ) : null}
          {client.email ? <DetailRow label={t('clients.email')} value={client.email} /> : null}
        </ListGroup>
      </Section>
    </>
  );
}

interface CallRowProps {
  name: string;
  description?: string;
  phone: string;
}

function CallRow({ name, description, phone }: CallRowProps): ReactElement {
  const { t } = useTranslation();
  const { callPhone } = useDeviceLinks();
  const details = [description, formatPhoneNumber(phone)].filter(Boolean).join(' · ');
  return (
    <ListRow
      title={name}
      subtitle={details}
      onPress={() => void callPhone(phone)}
      trailing={
        <Row gap="xs">
          <Icon name="phone" size={18} color="success" />
          <Text variant="rowTitle" color="success">
            {t('clients.call')}
          </Text>
        </Row>
      }
    />
  );
}
