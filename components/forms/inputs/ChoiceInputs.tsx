import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/ui/Button';
import { CheckboxRow, RadioList } from '@/components/ui/Choices';
import { Field } from '@/components/ui/Field';
import { Row } from '@/components/ui/Layout';
import { ListGroup } from '@/components/ui/List';
import { SegmentedControl } from '@/components/ui/SegmentedControl';
import { Text } from '@/components/ui/Text';
import { isEmpty, isUniqueStringList } from '@/lib/forms/answerFormats';

import type { AnswerInputProps } from './types';

/** A radio button cannot be unchecked, so an optional answer gets a button that clears it. */
function RadioField({
  field,
  texts,
  value,
  onChange,
  children,
}: AnswerInputProps & { children: ReactNode }): ReactElement {
  const { t } = useTranslation();
  return (
    <Field {...texts}>
      {children}
      {!field.required && !isEmpty(value) && (
        <Button
          variant="link"
          label={t('forms.inputs.clear')}
          accessibilityLabel={t('forms.inputs.clearField', { label: field.label })}
          onPress={() => onChange(null)}
        />
      )}
    </Field>
  );
}

export function YesNoInput(props: AnswerInputProps): ReactElement {
  const { t } = useTranslation();
  return (
    <RadioField {...props}>
      <SegmentedControl
        label={props.texts.label}
        options={[
          { value: 'true', label: t('common.yes') },
          { value: 'false', label: t('common.no') },
        ]}
        value={String(props.value)}
        onChange={(value) => props.onChange(value === 'true')}
      />
    </RadioField>
  );
}

export function SingleChoiceInput(props: AnswerInputProps): ReactElement {
  return (
    <RadioField {...props}>
      <RadioList
        label={props.texts.label}
        options={props.field.options ?? []}
        value={typeof props.value === 'string' ? props.value : null}
        onChange={props.onChange}
      />
    </RadioField>
  );
}

export function ScaleInput(props: AnswerInputProps): ReactElement {
  const { t } = useTranslation();
  const { min = 0, max = 0, minLabel, maxLabel } = props.field;
  const points = Array.from({ length: max - min + 1 }, (_, index) => String(min + index));
  const describeEnd = (point: number, label: string | undefined): string =>
    label ? t('forms.inputs.scaleEnd', { point, label }) : '';
  return (
    <RadioField {...props}>
      <SegmentedControl
        label={props.texts.label}
        options={points.map((point) => ({ value: point, label: point }))}
        value={String(props.value)}
        onChange={(point) => props.onChange(Number(point))}
      />
      {minLabel || maxLabel ? (
        <Row spread>
          <Text variant="supporting">{describeEnd(min, minLabel)}</Text>
          <Text variant="supporting">{describeEnd(max, maxLabel)}</Text>
        </Row>
      ) : null}
    </RadioField>
  );
}

export function MultipleChoiceInput({
  field,
  texts,
  value,
  onChange,
}: AnswerInputProps): ReactElement {
  const { t } = useTranslation();
  const checkedValues = isUniqueStringList(value) ? value : [];
  return (
    <Field {...texts} hint={texts.hint ?? t('forms.inputs.chooseAny')}>
      <ListGroup role="group" aria-label={texts.label}>
        {field.options?.map((option) => (
          <CheckboxRow
            key={option.value}
            title={option.label}
            isChecked={checkedValues.includes(option.value)}
            onChange={(isChecked) =>
              onChange(
                isChecked
                  ? [...checkedValues, option.value]
                  : checkedValues.filter((checkedValue) => checkedValue !== option.value),
              )
            }
          />
        ))}
      </ListGroup>
    </Field>
  );
}
