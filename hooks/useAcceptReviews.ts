import { useTranslation } from 'react-i18next';

import type { Schemas } from '@/lib/api/types';

import { useAction } from './useAction';
import { useErrorMessage } from './useErrorMessage';
import { useFeedback } from './useFeedback';
import { useRootNavigation } from './useRootNavigation';
import { useShiftDecisions } from './useTeamShifts';

interface ReviewAcceptance {
  errorMessage: string | null;
  /** Leaves the screen on success. */
  accept(reviews: readonly Schemas['ShiftReview'][]): Promise<boolean>;
}

export function useAcceptReviews(): ReviewAcceptance {
  const { t } = useTranslation();
  const navigation = useRootNavigation();
  const feedback = useFeedback();
  const getErrorMessage = useErrorMessage();
  const { acceptReviews } = useShiftDecisions();
  const messagesByCode = {
    review_changed: t('team.reviews.changed'),
    time_in_future: t('team.reviews.timeInFuture'),
  };
  const { errorMessage, run } = useAction({
    getErrorMessage: (error) => getErrorMessage(error, messagesByCode),
  });

  return {
    errorMessage,
    accept: (reviews) =>
      run(async () => {
        await acceptReviews(reviews);
        feedback.showSuccess(t('team.accept.done', { count: reviews.length }));
        if (navigation.isFocused()) navigation.goBack();
      }),
  };
}
