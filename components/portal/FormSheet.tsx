import type { ReactElement, ReactNode } from 'react';
import { useFormState } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/ui/Button';
import { Notice } from '@/components/ui/Notice';
import { Sheet } from '@/components/ui/Sheet';
import type { OnlineForm } from '@/hooks/portal/useOnlineAction';
import { useFeedback } from '@/hooks/useFeedback';

interface FormSheetProps<Values extends object> {
  title: string;
  description?: string;
  onlineForm: OnlineForm<Values>;
  submitLabel: string;
  /** Shown below the submit button. */
  footer?: ReactNode;
  onClose(): void;
  children: ReactNode;
}

/** An open sheet with a form, which asks before it discards what was entered. */
export function FormSheet<Values extends object>({
  onlineForm: { form, errorMessage, submit },
  submitLabel,
  footer,
  onClose,
  children,
  ...heading
}: FormSheetProps<Values>): ReactElement {
  const { t } = useTranslation();
  const { confirm } = useFeedback();
  const { isDirty } = useFormState({ control: form.control });

  async function close(): Promise<void> {
    const isConfirmed =
      !isDirty ||
      (await confirm({
        title: t('portal.discardTitle'),
        body: t('portal.discardBody'),
        confirmLabel: t('portal.discardConfirm'),
        cancelLabel: t('portal.keepEditing'),
        isDestructive: true,
      }));
    if (isConfirmed) onClose();
  }

  return (
    <Sheet {...heading} isOpen isPersistent onClose={() => void close()}>
      {children}
      {errorMessage && <Notice tone="danger" message={errorMessage} />}
      <Button label={submitLabel} onPress={submit} />
      {footer}
    </Sheet>
  );
}
