import type { ReactElement, ReactNode } from 'react';
import { useFormState } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/ui/Button';
import { Notice } from '@/components/ui/Notice';
import { Sheet } from '@/components/ui/Sheet';
import type { OnlineForm } from '@/hooks/portal/useOnlineAction';
import { useDiscardPrompt } from '@/hooks/useDiscardPrompt';
import { useSyncProblem } from '@/hooks/useSyncSummary';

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
  const confirmDiscard = useDiscardPrompt();
  const isOffline = useSyncProblem() === 'offline';
  const { isDirty } = useFormState({ control: form.control });

  async function close(): Promise<void> {
    if (!isDirty || (await confirmDiscard())) onClose();
  }

  return (
    <Sheet {...heading} isOpen isPersistent onClose={() => void close()}>
      {isOffline && <Notice icon="wifi-off" message={t('portal.needsInternet')} />}
      {children}
      {errorMessage && <Notice tone="danger" message={errorMessage} />}
      <Button label={submitLabel} onPress={submit} />
      {footer}
    </Sheet>
  );
}
