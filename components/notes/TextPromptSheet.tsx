import { zodResolver } from '@hookform/resolvers/zod';
import type { ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';

import { Button } from '@/components/ui/Button';
import { Notice } from '@/components/ui/Notice';
import { Sheet } from '@/components/ui/Sheet';
import { FormTextField } from '@/components/ui/TextField';
import { MAX_DETAIL_LENGTH } from '@/lib/notes/noteForm';

interface TextPromptSheetProps {
  isOpen: boolean;
  onClose(): void;
  title: string;
  description: string;
  label: string;
  initialText?: string;
  requiredMessage: string;
  confirmLabel: string;
  isDestructive?: boolean;
  errorMessage: string | null;
  onConfirm(text: string): Promise<unknown>;
}

/** Asks for one required text, which it keeps while the sheet is closed. */
export function TextPromptSheet(props: TextPromptSheetProps): ReactElement {
  const { t } = useTranslation();
  const { isOpen, onClose, title, description, errorMessage } = props;
  const text = z
    .string()
    .trim()
    .min(1, props.requiredMessage)
    .max(MAX_DETAIL_LENGTH, t('notes.errors.limit', { count: MAX_DETAIL_LENGTH }));
  const { control, handleSubmit } = useForm({
    defaultValues: { text: props.initialText ?? '' },
    resolver: zodResolver(z.object({ text })),
  });

  return (
    <Sheet isPersistent isOpen={isOpen} onClose={onClose} title={title} description={description}>
      <FormTextField control={control} name="text" label={props.label} multiline />
      {errorMessage && <Notice tone="danger" message={errorMessage} />}
      <Button
        variant={props.isDestructive ? 'danger' : 'primary'}
        label={props.confirmLabel}
        onPress={handleSubmit((values) => props.onConfirm(values.text))}
      />
    </Sheet>
  );
}
