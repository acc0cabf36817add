import { zodResolver } from '@hookform/resolvers/zod';
import { useState } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { useFeedback } from '@/hooks/useFeedback';
import { useRecordList } from '@/hooks/useRecords';
import { useUserServices } from '@/hooks/useServices';
import type { Schemas } from '@/lib/api/types';
import { setFieldErrors } from '@/lib/fieldErrors';
import { formatPhoneNumber } from '@/lib/people/phoneNumbers';
import {
  promoteContact,
  sortContacts,
  type EmergencyContact,
} from '@/lib/portal/emergencyContacts';
import { createEmergencyContactSchema, type ContactDetailsValues } from '@/lib/portal/formSchemas';
import type { LinkedClient } from '@/lib/portal/linkedClients';

import { useOnlineAction, type OnlineForm } from './useOnlineAction';

const CONTACT_PATH = '/clients/{client_id}/emergency-contacts/{contact_id}';

type ContactValues = Schemas['EmergencyContactValues'];

export function useEmergencyContacts(clientId: string): EmergencyContact[] {
  const contacts = useRecordList('emergencyContacts');
  return sortContacts(contacts.filter((contact) => contact.clientId === clientId));
}

export function useContactOrder(clientId: string): {
  errorMessage: string | null;
  promote(index: number): Promise<boolean>;
} {
  const { t } = useTranslation();
  const { apiClient } = useUserServices();
  const contacts = useEmergencyContacts(clientId);
  const { errorMessage, run } = useOnlineAction();
  const sendOrder = (contactIds: string[]) =>
    apiClient.request('put', '/clients/{client_id}/emergency-contact-order', {
      path: { client_id: clientId },
      body: { contactIds },
    });
  return {
    errorMessage,
    promote: (index) =>
      run(() => sendOrder(promoteContact(contacts, index)), t('portal.contacts.reordered')),
  };
}

/** Edits `contact`, or adds one if it is undefined. */
export function useEmergencyContactForm(
  clientId: string,
  contact: EmergencyContact | undefined,
  onDone: () => void,
): OnlineForm<ContactValues> & { deleteContact(): Promise<void> } {
  const { t } = useTranslation();
  const { adapters, apiClient } = useUserServices();
  const { confirm } = useFeedback();
  const [contactId] = useState(() => contact?.id ?? adapters.crypto.createUuid());
  const { name = '', relationship = '', phone = '' } = contact ?? {};
  const form = useForm<ContactValues>({
    resolver: zodResolver(createEmergencyContactSchema(t)),
    defaultValues: { name, relationship, phone: formatPhoneNumber(phone) },
  });
  const { errorMessage, run } = useOnlineAction((error) =>
    setFieldErrors(form, error, [{ name: 'phone', message: t('common.invalidPhone') }]),
  );
  const path = { client_id: clientId, contact_id: contactId };

  async function save(body: ContactValues): Promise<void> {
    const sendRequest = () => apiClient.request('put', CONTACT_PATH, { path, body });
    if (await run(sendRequest, t('portal.contacts.saved'))) onDone();
  }

  async function deleteContact(): Promise<void> {
    const isConfirmed = await confirm({
      title: t('portal.contacts.deleteTitle', { name }),
      body: t('portal.contacts.deleteBody'),
      confirmLabel: t('common.delete'),
      isDestructive: true,
    });
    const sendRequest = () => apiClient.request('delete', CONTACT_PATH, { path });
    if (isConfirmed && (await run(sendRequest, t('portal.contacts.deleted')))) onDone();
  }

  return {
    form,
    errorMessage,
    submit: form.handleSubmit(save),
    deleteContact,
  };
}

export function useContactDetailsForm(
  client: LinkedClient,
  onSaved: () => void,
): OnlineForm<ContactDetailsValues> {
  const { t } = useTranslation();
  const { apiClient } = useUserServices();
  const form = useForm<ContactDetailsValues>({
    defaultValues: { phone: formatPhoneNumber(client.phone ?? ''), email: client.email ?? '' },
  });
  const { errorMessage, run } = useOnlineAction((error) =>
    setFieldErrors(form, error, [
      { name: 'phone', message: t('common.invalidPhone') },
      { name: 'email', message: t('common.invalidEmail') },
    ]),
  );

  async function save({ phone, email }: ContactDetailsValues): Promise<void> {
    const sendRequest = () =>
      apiClient.request('patch', '/clients/{client_id}/contact-details', {
        path: { client_id: client.id },
        body: { phone: phone.trim() || null, email: email.trim() || null },
      });
    if (await run(sendRequest, t('portal.details.saved'))) onSaved();
  }

  return { form, errorMessage, submit: form.handleSubmit(save) };
}
