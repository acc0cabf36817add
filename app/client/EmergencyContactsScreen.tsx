import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { ScreenProps } from '@/app/navigation/types';
import { ActingFor } from '@/components/portal/ActingFor';
import { EmergencyContactCard } from '@/components/portal/EmergencyContactCard';
import { EmergencyContactSheet } from '@/components/portal/EmergencyContactSheet';
import { UnavailableScreen } from '@/components/portal/UnavailableScreen';
import { SyncNotice } from '@/components/sync/SyncNotice';
import { Button } from '@/components/ui/Button';
import { EmptyState } from '@/components/ui/EmptyState';
import { Notice } from '@/components/ui/Notice';
import { StackScreen } from '@/components/ui/Screen';
import { Text } from '@/components/ui/Text';
import { useContactOrder, useEmergencyContacts } from '@/hooks/portal/useContacts';
import { useLinkedClient } from '@/hooks/portal/useLinkedClients';
import { useUserServices } from '@/hooks/useServices';
import { MAX_EMERGENCY_CONTACT_COUNT, type EmergencyContact } from '@/lib/portal/emergencyContacts';
import { hasPermission } from '@/lib/portal/linkedClients';

export function EmergencyContactsScreen({ route }: ScreenProps<'EmergencyContacts'>): ReactElement {
  const { clientId } = route.params;
  const { t } = useTranslation();
  const { syncEngine } = useUserServices();
  const client = useLinkedClient(clientId);
  const contacts = useEmergencyContacts(clientId);
  const { errorMessage, promote } = useContactOrder(clientId);
  const [editor, setEditor] = useState<{ contact?: EmergencyContact } | null>(null);
  if (!client) return <UnavailableScreen title={t('portal.contacts.title')} />;

  const isEditable = hasPermission(client, 'edit_contacts');
  const isFull = contacts.length >= MAX_EMERGENCY_CONTACT_COUNT;
  const footer = isEditable && (
    <>
      {errorMessage && <Notice tone="danger" message={errorMessage} />}
      <Button
        icon="plus"
        label={t('portal.contacts.add')}
        disabledReason={isFull ? t('portal.errors.too_many_contacts') : null}
        onPress={() => setEditor({})}
      />
    </>
  );

  return (
    <ActingFor client={client}>
      <StackScreen title={t('portal.contacts.title')} onRefresh={syncEngine.resume} footer={footer}>
        <SyncNotice />
        {!isEditable && (
          <Notice icon="lock" message={t('portal.contacts.readOnly', { name: client.firstName })} />
        )}
        {contacts.length === 0 ? (
          <EmptyState
            icon="heart"
            title={t('portal.contacts.emptyTitle')}
            message={t('portal.contacts.emptyMessage')}
          />
        ) : (
          <Text variant="supporting">{t('portal.contacts.introduction')}</Text>
        )}
        {contacts.map((contact, index) => (
          <EmergencyContactCard
            key={contact.id}
            contact={contact}
            index={index}
            isEditable={isEditable}
            onEdit={() => setEditor({ contact })}
            onPromote={() => promote(index)}
          />
        ))}
        {editor && (
          <EmergencyContactSheet
            clientId={clientId}
            contact={editor.contact}
            onClose={() => setEditor(null)}
          />
        )}
      </StackScreen>
    </ActingFor>
  );
}
