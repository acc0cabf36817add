import type { UseFormReturn } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { useAction, type Action } from '@/hooks/useAction';
import { useErrorMessage } from '@/hooks/useErrorMessage';
import { useFeedback } from '@/hooks/useFeedback';
import { useUserServices } from '@/hooks/useServices';
import { getErrorKind } from '@/lib/api/errors';

export interface OnlineForm<Values extends object> {
  form: UseFormReturn<Values>;
  errorMessage: string | null;
  submit(): Promise<unknown>;
}

interface OnlineAction extends Pick<Action, 'errorMessage'> {
  /** Resolves to whether `sendRequest` succeeded, once the screens' data includes its result. */
  run(sendRequest: () => Promise<unknown>, successMessage: string): Promise<boolean>;
}

/** For a write that needs a connection, and changes what the screens show. */
export function useOnlineAction(showFieldErrors?: (error: unknown) => boolean): OnlineAction {
  const { t } = useTranslation();
  const { syncEngine, queryClient } = useUserServices();
  const { showSuccess } = useFeedback();
  const getErrorMessage = useErrorMessage();
  const { errorMessage, run } = useAction({
    showFieldErrors,
    getErrorMessage: (error) => getErrorMessage(error, t('portal.errors', { returnObjects: true })),
  });

  async function refreshData(): Promise<void> {
    await Promise.all([syncEngine.sync(), queryClient.invalidateQueries()]);
  }

  return {
    errorMessage,
    run: (sendRequest, successMessage) =>
      run(async () => {
        try {
          await sendRequest();
        } catch (error) {
          // A refusal usually means that the screen is out of date.
          if (getErrorKind(error) === 'refused') await refreshData();
          throw error;
        }
        await refreshData();
        showSuccess(successMessage);
      }),
  };
}
