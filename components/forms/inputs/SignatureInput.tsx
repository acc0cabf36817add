import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';

import { SignatureBox } from '@/components/forms/SignaturePad';
import { Field } from '@/components/ui/Field';
import { SegmentedControl } from '@/components/ui/SegmentedControl';
import { Input } from '@/components/ui/TextField';
import { MAX_SIGNATURE_NAME_LENGTH } from '@/lib/forms/limits';

import type { AnswerInputProps } from './types';

const inputSchema = z
  .object({ path: z.string().optional(), name: z.string().optional() })
  .catch({});

/** A drawn signature, or a typed name for someone who cannot draw one. */
export function SignatureInput({ texts, value, onChange }: AnswerInputProps): ReactElement {
  const { t } = useTranslation();
  const { path = '', name = '' } = inputSchema.parse(value);
  const [method, setMethod] = useState(name ? 'type' : 'draw');

  return (
    <Field {...texts}>
      <SegmentedControl
        label={t('forms.signature.method', { label: texts.label })}
        options={[
          { value: 'draw', label: t('forms.signature.draw') },
          { value: 'type', label: t('forms.signature.type') },
        ]}
        value={method}
        onChange={setMethod}
      />
      {method === 'draw' ? (
        <SignatureBox
          {...texts}
          value={path}
          onChange={(newPath) => onChange(newPath ? { path: newPath } : null)}
        />
      ) : (
        <Input
          label={`${texts.label}, ${t('forms.signature.fullName')}`}
          placeholder={t('forms.signature.fullName')}
          autoCapitalize="words"
          autoComplete="off"
          autoCorrect={false}
          maxLength={MAX_SIGNATURE_NAME_LENGTH}
          isInvalid={Boolean(texts.error)}
          value={name}
          onChangeText={(newName) => onChange(newName.trim() ? { name: newName } : null)}
        />
      )}
    </Field>
  );
}
