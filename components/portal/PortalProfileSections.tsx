import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ListGroup, ListRow } from '@/components/ui/List';
import { Section } from '@/components/ui/Section';
import { useEmergencyContacts } from '@/hooks/portal/useContacts';
import { useActiveClient, useClientWording } from '@/hooks/portal/useLinkedClients';
import { useRootNavigation } from '@/hooks/useRootNavigation';
import { formatPhoneNumber } from '@/lib/people/phoneNumbers';
import { hasPermission, type LinkedClient } from '@/lib/portal/linkedClients';

import { ContactDetailsSheet } from './ContactDetailsSheet';

export function PortalProfileSections(): ReactElement | null {
  const client = useActiveClient();
  return client ? <CareSection key={client.id} client={client} /> : null;
}

function CareSection({ client }: { client: LinkedClient }): ReactElement {
  const { t } = useTranslation();
  const navigation = useRootNavigation();
  const wording = useClientWording(client);
  const contactCount = useEmergencyContacts(client.id).length;
  const [isEditing, setIsEditing] = useState(false);
  const details = [client.phone && formatPhoneNumber(client.phone), client.email].filter(Boolean);
  const summary = details.join('\n') || t('portal.details.none');
  const isEditable = hasPermission(client, 'edit_contacts');

  return (
    <Section title={t('portal.profile.section', wording)}>
      <ListGroup>
        <ListRow
          icon="phone"
          title={t('portal.details.title')}
          subtitle={isEditable ? summary : `${summary}\n${t('portal.details.readOnly')}`}
          onPress={isEditable ? () => setIsEditing(true) : undefined}
        />
        <ListRow
          icon="heart"
          title={t('portal.contacts.title')}
          subtitle={t('portal.contacts.count', { count: contactCount })}
          onPress={() => navigation.navigate('EmergencyContacts', { clientId: client.id })}
        />
        <ListRow
          icon="eye"
          title={t('portal.access.row', wording)}
          onPress={() => navigation.navigate('AccessList', { clientId: client.id })}
        />
        <ListRow
          icon="message-square"
          title={t('portal.feedback.row')}
          onPress={() => navigation.navigate('Feedback', { clientId: client.id })}
        />
      </ListGroup>
      {isEditing && <ContactDetailsSheet client={client} onClose={() => setIsEditing(false)} />}
    </Section>
  );
}
