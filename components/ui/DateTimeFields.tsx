import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { useFontScale } from '@/hooks/useFontScale';
import { useTimeFormatter, useToday } from '@/hooks/useTime';
import { formatPlainDate, listDays, type PlainDate } from '@/lib/time/plainDate';
import {
  convertDateToParts,
  convertTimeToParts,
  parseTypedDate,
  parseTypedTime,
  type DateParts,
  type TimeParts,
} from '@/lib/time/typedValues';

import { DaySelector } from './DaySelector';
import { Field, type FieldProps } from './Field';
import { Column, Row } from './Layout';
import { SegmentedControl } from './SegmentedControl';
import { Text } from './Text';
import { Input } from './TextField';

interface TypedFieldProps extends FieldProps {
  /** Read when the field mounts; the field then keeps what is typed. */
  initialValue: string | null;
  /** Receives null while what is typed is empty, incomplete or impossible. */
  onChange(value: string | null): void;
}

interface DigitsProps {
  fieldLabel: string;
  label: string;
  value: string;
  maxLength: number;
  isInvalid: boolean;
  onChange(value: string): void;
}

function Digits({ fieldLabel, label, onChange, ...props }: DigitsProps): ReactElement {
  const fontScale = useFontScale();
  const { flexGrow, flexBasis } = props.maxLength > 2 ? styles.wideDigits : styles.digits;
  return (
    // The width follows the text size, so the row wraps before a label breaks.
    <Column gap="none" style={{ flexGrow, flexBasis: flexBasis * fontScale }}>
      <Text variant="supporting" aria-hidden>
        {label}
      </Text>
      <Input
        {...props}
        label={`${fieldLabel}, ${label}`}
        inputMode="numeric"
        selectTextOnFocus
        onChangeText={(text) => onChange(text.replace(/\D/g, ''))}
      />
    </Column>
  );
}

interface PartsFieldProps<Parts> extends FieldProps {
  value: Parts;
  onChange(parts: Parts): void;
}

/** The inputs of `DateField`, for a caller that keeps an unfinished date. */
export function DatePartsField({
  value: parts,
  onChange,
  ...field
}: PartsFieldProps<DateParts>): ReactElement {
  const { t } = useTranslation();
  const isImpossible =
    parts.day && parts.month && parts.year.length === 4 && !parseTypedDate(parts);
  const error = isImpossible ? t('common.invalidDate') : field.error;

  return (
    <Field {...field} error={error}>
      <Row wrap>
        {(['day', 'month', 'year'] as const).map((name) => (
          <Digits
            key={name}
            fieldLabel={field.label}
            label={t(`common.${name}`)}
            value={parts[name]}
            maxLength={name === 'year' ? 4 : 2}
            isInvalid={Boolean(error)}
            onChange={(value) => onChange({ ...parts, [name]: value })}
          />
        ))}
      </Row>
    </Field>
  );
}

/** A typed day, month and year. Its value is yyyy-MM-dd. */
export function DateField({ initialValue, onChange, ...field }: TypedFieldProps): ReactElement {
  const [parts, setParts] = useState(() => convertDateToParts(initialValue));
  return (
    <DatePartsField
      {...field}
      value={parts}
      onChange={(newParts) => {
        setParts(newParts);
        onChange(parseTypedDate(newParts));
      }}
    />
  );
}

function TimePartsInputs({
  label,
  error,
  value: parts,
  onChange,
}: PartsFieldProps<TimeParts>): ReactElement {
  const { t } = useTranslation();
  // A 24-hour time such as 14:00 overrides the chosen period.
  const period = convertTimeToParts(parseTypedTime(parts)).period ?? parts.period;
  return (
    <Row wrap align="flex-end">
      {(['hour', 'minute'] as const).map((name) => (
        <Digits
          key={name}
          fieldLabel={label}
          label={t(`common.${name}`)}
          value={parts[name]}
          maxLength={2}
          isInvalid={Boolean(error)}
          onChange={(value) => onChange({ ...parts, [name]: value })}
        />
      ))}
      <View style={styles.wideDigits}>
        <SegmentedControl
          label={`${label}, ${t('common.period')}`}
          options={[
            { value: 'am', label: 'am' },
            { value: 'pm', label: 'pm' },
          ]}
          value={period}
          onChange={(value) => onChange({ ...parts, period: value })}
        />
      </View>
    </Row>
  );
}

/** The inputs of `TimeField`, for a caller that keeps an unfinished time. */
export function TimePartsField(props: PartsFieldProps<TimeParts>): ReactElement {
  return (
    <Field {...props}>
      <TimePartsInputs {...props} />
    </Field>
  );
}

function TimeInputs({ initialValue, onChange, ...field }: TypedFieldProps): ReactElement {
  const [parts, setParts] = useState(() => convertTimeToParts(initialValue));
  return (
    <TimePartsInputs
      {...field}
      value={parts}
      onChange={(newParts) => {
        setParts(newParts);
        onChange(parseTypedTime(newParts));
      }}
    />
  );
}

/** A typed 12-hour time. Its value is "HH:mm". */
export function TimeField(props: TypedFieldProps): ReactElement {
  return (
    <Field {...props}>
      <TimeInputs {...props} />
    </Field>
  );
}

interface DateTimeFieldProps extends TypedFieldProps {
  /** The first and last day on offer, in days from today. */
  dayRange: readonly [first: number, last: number];
}

/** A row of days and a typed time, in the organisation's time zone. Its value is ISO 8601. */
export function DateTimeField({
  dayRange,
  initialValue,
  onChange,
  ...field
}: DateTimeFieldProps): ReactElement {
  const formatter = useTimeFormatter();
  const today = useToday();
  const [parts, setParts] = useState<{ day: PlainDate | null; time: string | null }>(() => ({
    day: initialValue && formatter.getDate(initialValue),
    time: initialValue && formatter.getTimeOfDay(initialValue),
  }));

  function update(changes: Partial<typeof parts>): void {
    const { day, time } = { ...parts, ...changes };
    setParts({ day, time });
    onChange(day && time ? formatter.getInstant(day, time) : null);
  }

  return (
    <Field {...field} hint={field.hint ?? (parts.day ? formatPlainDate(parts.day) : undefined)}>
      <DaySelector
        label={field.label}
        days={listDays(today, ...dayRange)}
        value={parts.day}
        initialDay={parts.day ?? today}
        numberVariant="heading"
        onChange={(day) => update({ day })}
      />
      <TimeInputs {...field} initialValue={parts.time} onChange={(time) => update({ time })} />
    </Field>
  );
}

const styles = StyleSheet.create({
  digits: { flexGrow: 1, flexBasis: 66 },
  wideDigits: { flexGrow: 1.5, flexBasis: 112 },
});
