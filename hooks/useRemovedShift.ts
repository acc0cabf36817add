import { useTranslation } from 'react-i18next';

import { REMOVED_SHIFT_DRAFT_KIND, removedShiftSchema } from '@/lib/shifts/removedShift';

import { useAction } from './useAction';
import { useDrafts } from './useDrafts';
import { useFeedback } from './useFeedback';
import { useUserServices } from './useServices';

interface RemovedShiftControls {
  clockInAt: string;
  errorMessage: string | null;
  clockOut(): Promise<boolean>;
  dismiss(): Promise<boolean>;
}

/** Returns the latest shift that left the roster while the worker was clocked in, if any. */
export function useRemovedShift(): RemovedShiftControls | undefined {
  const { t } = useTranslation();
  const { drafts, shifts } = useUserServices();
  const feedback = useFeedback();
  const { errorMessage, run } = useAction();
  const [draft] = useDrafts(REMOVED_SHIFT_DRAFT_KIND, removedShiftSchema);
  if (!draft) return undefined;

  return {
    clockInAt: draft.data.clockInAt,
    errorMessage,
    clockOut: () =>
      run(async () => {
        await shifts.clockOutOfRemovedShift(draft);
        feedback.showSuccess(t('shifts.recorded.clock_out'));
      }),
    dismiss: () => run(() => drafts.getState().remove(draft.id)),
  };
}
