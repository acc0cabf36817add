import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/ui/Button';
import { FormTextField } from '@/components/ui/TextField';
import { useEmergencyContactForm } from '@/hooks/portal/useContacts';
import type { EmergencyContact } from '@/lib/portal/emergencyContacts';
import { MAX_NAME_LENGTH, MAX_PHONE_LENGTH } from '@/lib/portal/formSchemas';

import { FormSheet } from './FormSheet';

interface EmergencyContactSheetProps {
  clientId: string;
  /** Undefined for a new contact. */
  contact: EmergencyContact | undefined;
  onClose(): void;
}

export function EmergencyContactSheet({
  clientId,
  contact,
  onClose,
}: EmergencyContactSheetProps): ReactElement {
  const { t } = useTranslation();
  const { deleteContact, ...onlineForm } = useEmergencyContactForm(clientId, contact, onClose);
  const { control } = onlineForm.form;

  return (
    <FormSheet
      title={t(contact ? 'portal.contacts.edit' : 'portal.contacts.add')}
      onlineForm={onlineForm}
      submitLabel={t('common.save')}
      footer={
        contact && (
          <Button variant="danger" label={t('portal.contacts.delete')} onPress={deleteContact} />
        )
      }
      onClose={onClose}
    >
      <FormTextField
        control={control}
        name="name"
        label={t('portal.contacts.name')}
        autoCapitalize="words"
        autoCorrect={false}
        maxLength={MAX_NAME_LENGTH}
      />
      <FormTextField
        control={control}
        name="relationship"
        label={t('portal.contacts.relationship')}
        hint={t('portal.contacts.relationshipHint')}
        maxLength={MAX_NAME_LENGTH}
      />
      <FormTextField
        control={control}
        name="phone"
        label={t('portal.contacts.phone')}
        inputMode="tel"
        maxLength={MAX_PHONE_LENGTH}
      />
    </FormSheet>
  );
}
