import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { REMOVED_SHIFT_DRAFT_KIND, removedShiftSchema } from '@/lib/shifts/removedShift';

import { useDrafts } from './useDrafts';
import { useErrorMessage } from './useErrorMessage';
import { useFeedback } from './useFeedback';
import { useUserServices } from './useServices';

interface RemovedShiftControls {
  clockInAt: string;
  errorMessage: string | null;
  clockOut(): Promise<void>;
  dismiss(): Promise<void>;
}

/** Returns the latest shift that left the roster while the worker was clocked in, if any. */
export function useRemovedShift(): RemovedShiftControls | undefined {
  const { t } = useTranslation();
  const { drafts, shifts } = useUserServices();
  const feedback = useFeedback();
  const getErrorMessage = useErrorMessage();
  const [draft] = useDrafts(REMOVED_SHIFT_DRAFT_KIND, removedShiftSchema);
  const [errorMessage, setErrorMessage] = useState<string | null>(null);
  if (!draft) return undefined;

  const showError = (error: unknown): void => setErrorMessage(getErrorMessage(error));
  return {
    clockInAt: draft.data.clockInAt,
    errorMessage,
    clockOut: () =>
      shifts.clockOutOfRemovedShift(draft).then(() => {
        setErrorMessage(null);
        feedback.showSuccess(t('shifts.recorded.clock_out'));
      }, showError),
    dismiss: () => drafts.getState().remove(draft.id).catch(showError),
  };
}
