import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Platform, type KeyboardTypeOptions } from 'react-native';

import { Button } from '@/components/ui/Button';
import { DatePartsField, TimePartsField } from '@/components/ui/DateTimeFields';
import { TextField } from '@/components/ui/TextField';
import { useUserServices } from '@/hooks/useServices';
import { useTimeFormatter } from '@/hooks/useTime';
import { datePartsSchema, timePartsSchema } from '@/lib/forms/inputs';
import type { FormField } from '@/lib/forms/types';
import { convertDateToParts, convertTimeToParts } from '@/lib/time/typedValues';

import type { AnswerInputProps } from './types';

function getKeyboardType({ type, min, integer }: FormField): KeyboardTypeOptions {
  if (type !== 'number') return 'default';
  if (min !== undefined && min >= 0) return integer ? 'number-pad' : 'decimal-pad';
  // No iOS number pad has a minus sign.
  return Platform.OS === 'ios' ? 'numbers-and-punctuation' : 'numeric';
}

export function TextAnswerInput({ field, texts, value, onChange }: AnswerInputProps): ReactElement {
  return (
    <TextField
      {...texts}
      multiline={field.type === 'long_text'}
      keyboardType={getKeyboardType(field)}
      autoComplete="off"
      value={typeof value === 'string' ? value : ''}
      onChangeText={onChange}
    />
  );
}

export function DateInput({ texts, value, onChange }: AnswerInputProps): ReactElement {
  const { t } = useTranslation();
  const { serverClock } = useUserServices();
  const { getDate } = useTimeFormatter();
  return (
    <>
      <DatePartsField {...texts} value={datePartsSchema.parse(value)} onChange={onChange} />
      <Button
        variant="link"
        label={t('forms.inputs.useToday')}
        onPress={() => onChange(convertDateToParts(getDate(serverClock.getNow())))}
      />
    </>
  );
}

export function TimeInput({ texts, value, onChange }: AnswerInputProps): ReactElement {
  const { t } = useTranslation();
  const { serverClock } = useUserServices();
  const { getTimeOfDay } = useTimeFormatter();
  return (
    <>
      <TimePartsField {...texts} value={timePartsSchema.parse(value)} onChange={onChange} />
      <Button
        variant="link"
        label={t('forms.inputs.useNow')}
        onPress={() => onChange(convertTimeToParts(getTimeOfDay(serverClock.getNow())))}
      />
    </>
  );
}
