import type { ReactElement } from 'react';
import { useWatch, type Control } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { Column } from '@/components/ui/Layout';
import { Text } from '@/components/ui/Text';
import { FormTextField } from '@/components/ui/TextField';
import type { Answers } from '@/lib/clockOut/answers';

interface TravelStepProps {
  control: Control<Answers>;
  clientName: string;
}

export function TravelStep({ control, clientName: name }: TravelStepProps): ReactElement {
  const { t } = useTranslation();
  const isDelivered = useWatch({ control, name: 'outcome' }) === 'delivered';
  const inputProps = { control, inputMode: 'decimal', placeholder: '0', maxLength: 8 } as const;
  return (
    <>
      <Column gap="xs">
        <Text variant="heading" role="heading">
          {t('clockOut.travel.question')}
        </Text>
        <Text variant="supporting">{t('clockOut.travel.hint')}</Text>
      </Column>
      <FormTextField
        {...inputProps}
        name="travelToClientKm"
        icon="navigation"
        label={t('clockOut.travel.toClient', { name })}
      />
      {isDelivered && (
        <FormTextField
          {...inputProps}
          name="travelWithClientKm"
          icon="users"
          label={t('clockOut.travel.withClient', { name })}
        />
      )}
    </>
  );
}
