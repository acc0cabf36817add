import type { ReactElement } from 'react';
import { useController, type Control } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { SignaturePad } from '@/components/forms/SignaturePad';
import { Card } from '@/components/ui/Card';
import { Field } from '@/components/ui/Field';
import { SegmentedControl } from '@/components/ui/SegmentedControl';
import { Text } from '@/components/ui/Text';
import { FormTextField } from '@/components/ui/TextField';
import { MAX_REASON_LENGTH } from '@/constants/limits';
import { useCurrentPerson } from '@/hooks/useRecords';
import { useTimeFormatter } from '@/hooks/useTime';
import { useWorkedTimesText } from '@/hooks/useWorkedTimesText';
import {
  answersSchema,
  isNameRequired,
  MAX_CONFIRMER_NAME_LENGTH,
  type Answers,
} from '@/lib/clockOut/answers';
import type { WorkedTimes } from '@/lib/clockOut/workedTimes';

interface ConfirmationStepProps {
  control: Control<Answers>;
  clientName: string;
  times: WorkedTimes;
}

/** The client sees this step, so it shows no alert, note or task reason. */
export function ConfirmationStep({
  control,
  clientName: name,
  times,
}: ConfirmationStepProps): ReactElement {
  const { t } = useTranslation();
  const formatter = useTimeFormatter();
  const describeTimes = useWorkedTimesText();
  const worker = useCurrentPerson().displayName;
  const { field: method } = useController({ control, name: 'method' });
  const { field: role } = useController({ control, name: 'confirmerRole' });
  const signature = useController({ control, name: 'signature' });
  return (
    <>
      <Text variant="heading" role="heading">
        {t('clockOut.confirmation.question', { name })}
      </Text>
      <Card>
        <Text variant="rowTitle">{`${formatter.formatDay(times.clockInAt)}, ${describeTimes(times)}`}</Text>
        <Text variant="supporting">{t('clockOut.confirmation.statement', { worker, name })}</Text>
      </Card>
      <Field label={t('clockOut.confirmation.method')}>
        <SegmentedControl
          label={t('clockOut.confirmation.method')}
          options={answersSchema.shape.method.options.map((value) => ({
            value,
            label: t(`clockOut.confirmation.methods.${value}`),
          }))}
          value={method.value}
          onChange={method.onChange}
        />
      </Field>
      {method.value === 'not_confirmed' ? (
        <FormTextField
          control={control}
          name="unconfirmedReason"
          label={t('clockOut.confirmation.reason')}
          hint={t('clockOut.confirmation.reasonHint', { name })}
          multiline
          maxLength={MAX_REASON_LENGTH}
        />
      ) : (
        <Field label={t('clockOut.confirmation.confirmer')}>
          <SegmentedControl
            label={t('clockOut.confirmation.confirmer')}
            options={[
              { value: 'client', label: name },
              { value: 'representative', label: t('clockOut.confirmation.representative') },
            ]}
            value={role.value}
            onChange={(value) => {
              // One person's signature must not be sent under another's name.
              if (value !== role.value) signature.field.onChange('');
              role.onChange(value);
            }}
          />
        </Field>
      )}
      {isNameRequired({ method: method.value, confirmerRole: role.value }) && (
        <FormTextField
          control={control}
          name="confirmerName"
          label={t('clockOut.confirmation.name')}
          autoCapitalize="words"
          autoComplete="off"
          autoCorrect={false}
          maxLength={MAX_CONFIRMER_NAME_LENGTH}
        />
      )}
      {method.value === 'signature' && (
        <SignaturePad
          label={t('clockOut.confirmation.signature')}
          value={signature.field.value}
          onChange={signature.field.onChange}
          error={signature.fieldState.error?.message}
        />
      )}
    </>
  );
}
