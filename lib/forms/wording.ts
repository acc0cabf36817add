import type { TFunction } from 'i18next';

import { formatDateWithYear } from '@/lib/time/plainDate';
import { formatTimeOfDay } from '@/lib/time/timeFormatter';

import { getFieldRange } from './limits';
import type { AnswerError, FieldType, FormField } from './types';

const RANGE_MESSAGES: Partial<Record<FieldType, 'text' | 'moment' | 'choices' | 'photos'>> = {
  text: 'text',
  long_text: 'text',
  date: 'moment',
  time: 'moment',
  multiple_choice: 'choices',
  photo: 'photos',
};

export function describeAnswerError(field: FormField, error: AnswerError, t: TFunction): string {
  if (error === 'below_minimum' || error === 'above_maximum') {
    const { minimum, maximum } = getFieldRange(field);
    const limit = error === 'below_minimum' ? minimum : maximum;
    return t(`forms.errors.${error}.${RANGE_MESSAGES[field.type] ?? 'number'}`, {
      count: typeof limit === 'number' ? limit : 1,
      limit: formatValue(field, limit),
    });
  }
  if (field.type === 'signature') return t('forms.errors.requiredSignature');
  if (error === 'required') {
    return t(field.type === 'photo' ? 'forms.errors.requiredPhoto' : 'forms.errors.required');
  }
  if (field.type === 'number') {
    return t(field.integer ? 'forms.errors.invalidInteger' : 'forms.errors.invalidNumber');
  }
  if (field.type === 'date') return t('forms.errors.invalidDate');
  return t(field.type === 'time' ? 'forms.errors.invalidTime' : 'forms.errors.invalid');
}

/** Puts any valid answer but a photo or a signature into words. */
export function describeAnswer(field: FormField, answer: unknown, t: TFunction): string {
  switch (field.type) {
    case 'yes_no':
      return t(answer ? 'common.yes' : 'common.no');
    case 'single_choice':
    case 'multiple_choice':
      return (field.options ?? [])
        .filter((option) => [answer].flat().includes(option.value))
        .map((option) => option.label)
        .join('\n');
    case 'scale': {
      const { min = 0, max = 0, minLabel, maxLabel } = field;
      const scale = { value: Number(answer), min, max };
      return minLabel && maxLabel
        ? t('forms.response.scaleAnswerWithLabels', { ...scale, minLabel, maxLabel })
        : t('forms.response.scaleAnswer', scale);
    }
    default:
      return formatValue(field, answer);
  }
}

function formatValue(field: FormField, value: unknown): string {
  const text = String(value);
  if (field.type === 'date') return formatDateWithYear(text);
  if (field.type === 'time') return formatTimeOfDay(text);
  return field.unit ? `${text} ${field.unit}` : text;
}
