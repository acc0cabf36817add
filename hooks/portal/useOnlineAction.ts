import { useState } from 'react';
import type { UseFormReturn } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { useErrorMessage } from '@/hooks/useErrorMessage';
import { useFeedback } from '@/hooks/useFeedback';
import { useUserServices } from '@/hooks/useServices';
import { getErrorKind } from '@/lib/api/errors';

export interface OnlineForm<Values extends object> {
  form: UseFormReturn<Values>;
  errorMessage: string | null;
  submit(): Promise<unknown>;
}

interface OnlineAction {
  errorMessage: string | null;
  /** Resolves to whether `sendRequest` succeeded, once the screens' data includes its result. */
  run(sendRequest: () => Promise<unknown>, successMessage: string): Promise<boolean>;
}

/** For a write that needs a connection. `showFieldError` returns true if it showed the error. */
export function useOnlineAction(showFieldError?: (error: unknown) => boolean): OnlineAction {
  const { t } = useTranslation();
  const { syncEngine, queryClient } = useUserServices();
  const { showSuccess } = useFeedback();
  const getErrorMessage = useErrorMessage();
  const [errorMessage, setErrorMessage] = useState<string | null>(null);

  async function refreshData(): Promise<void> {
    await Promise.all([syncEngine.sync(), queryClient.invalidateQueries()]);
  }

  return {
    errorMessage,
    async run(sendRequest, successMessage) {
      setErrorMessage(null);
      try {
        await sendRequest();
      } catch (error) {
        if (showFieldError?.(error)) return false;
        setErrorMessage(getErrorMessage(error, t('portal.errors', { returnObjects: true })));
        // A refusal usually means that the screen is out of date.
        if (getErrorKind(error) === 'refused') await refreshData();
        return false;
      }
      await refreshData();
      showSuccess(successMessage);
      return true;
    },
  };
}
