import { useMutation, useQuery, type UseQueryResult } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';

import type { ApiRequest, Schemas } from '@/lib/api/types';
import { isKnownCategory } from '@/lib/incidents/incident';

import { useErrorMessage } from './useErrorMessage';
import { useCurrentPerson } from './useRecords';
import { useUserServices } from './useServices';

type IncidentReview = Schemas['IncidentReview'];

const OPEN_INCIDENTS_KEY = ['incidents', 'open'];
const getReviewKey = (noteId: string): string[] => ['incidents', 'review', noteId];

export function useOpenIncidents(): UseQueryResult<Schemas['OpenIncidents']> {
  const { apiClient } = useUserServices();
  return useQuery({
    queryKey: OPEN_INCIDENTS_KEY,
    queryFn: () => apiClient.request('get', '/incidents/open', {}),
    enabled: useCurrentPerson().role === 'coordinator',
  });
}

export function useIncidentReviewCount(): number {
  return useOpenIncidents().data?.totalCount ?? 0;
}

export function useIncidentReview(noteId: string): UseQueryResult<IncidentReview> {
  const { apiClient } = useUserServices();
  return useQuery({
    queryKey: getReviewKey(noteId),
    queryFn: () => apiClient.request('get', '/incidents/{note_id}', { path: { note_id: noteId } }),
  });
}

type SendAction = (request: ApiRequest, path: { note_id: string }) => Promise<IncidentReview>;

interface ReviewAction {
  /** Resolves to whether the server accepted the action. */
  run(send: SendAction): Promise<boolean>;
  errorMessage: string | null;
}

/** Sends a coordinator's action, and shows the review that the server answers with. */
export function useReviewAction(noteId: string): ReviewAction {
  const { t } = useTranslation();
  const { apiClient, queryClient } = useUserServices();
  const getErrorMessage = useErrorMessage();
  const { mutateAsync, error } = useMutation({
    mutationFn: (send: SendAction) => send(apiClient.request, { note_id: noteId }),
    async onSuccess(review) {
      // A read that started before the action would put the old state back.
      await queryClient.cancelQueries({ queryKey: getReviewKey(noteId) });
      queryClient.setQueryData(getReviewKey(noteId), review);
      void queryClient.invalidateQueries({ queryKey: OPEN_INCIDENTS_KEY });
    },
  });
  return {
    run: (send) =>
      mutateAsync(send).then(
        () => true,
        () => false,
      ),
    errorMessage: error && getErrorMessage(error, t('incidents.errors', { returnObjects: true })),
  };
}

export function useCategoryName(): (category: string) => string {
  const { t } = useTranslation();
  return (category) =>
    isKnownCategory(category) ? t(`incidents.categories.${category}`) : category;
}
