import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Text } from '@/components/ui/Text';
import { FormTextField } from '@/components/ui/TextField';
import { useContactDetailsForm } from '@/hooks/portal/useContacts';
import { useClientWording } from '@/hooks/portal/useLinkedClients';
import { MAX_EMAIL_LENGTH, MAX_PHONE_LENGTH } from '@/lib/portal/formSchemas';
import type { LinkedClient } from '@/lib/portal/linkedClients';

import { FormSheet } from './FormSheet';

interface ContactDetailsSheetProps {
  client: LinkedClient;
  onClose(): void;
}

export function ContactDetailsSheet({ client, onClose }: ContactDetailsSheetProps): ReactElement {
  const { t } = useTranslation();
  const wording = useClientWording(client);
  const onlineForm = useContactDetailsForm(client, onClose);
  const { control } = onlineForm.form;
  // Autofill offers the phone owner's details, which are not a nominee's client's.
  const isOwner = wording.context === undefined;

  return (
    <FormSheet
      title={t('portal.details.title')}
      description={t('portal.details.description', wording)}
      onlineForm={onlineForm}
      submitLabel={t('common.save')}
      onClose={onClose}
    >
      <FormTextField
        control={control}
        name="phone"
        label={t('portal.details.phone')}
        inputMode="tel"
        autoComplete={isOwner ? 'tel' : 'off'}
        maxLength={MAX_PHONE_LENGTH}
      />
      <FormTextField
        control={control}
        name="email"
        label={t('portal.details.email')}
        inputMode="email"
        autoComplete={isOwner ? 'email' : 'off'}
        autoCapitalize="none"
        autoCorrect={false}
        maxLength={MAX_EMAIL_LENGTH}
      />
      <Text variant="supporting">{t('portal.details.address', { address: client.address })}</Text>
    </FormSheet>
  );
}
