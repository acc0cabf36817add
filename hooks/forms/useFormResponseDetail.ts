import { useQuery } from '@tanstack/react-query';

import { useFormResponses, useTemplateVersions } from '@/hooks/useForms';
import { useOutboxItems } from '@/hooks/useOutbox';
import { useRecordList, useRecordsById } from '@/hooks/useRecords';
import { useUserServices } from '@/hooks/useServices';
import { findTemplateVersion } from '@/lib/forms/shiftForms';
import type { FormAddendum, FormResponse, FormTemplateVersion } from '@/lib/forms/types';
import { getClientName } from '@/lib/people/names';

export interface FormResponseDetail {
  response: FormResponse;
  templateVersion: FormTemplateVersion;
  /** Oldest first. */
  addenda: FormAddendum[];
  clientName?: string;
  getAuthorName(authorId: string): string | undefined;
}

interface DetailResult {
  /** Undefined while loading, or after `error`. */
  detail?: FormResponseDetail;
  error: unknown;
  retry(): Promise<unknown>;
}

/** Reads a response from the phone, or from the server if the phone does not hold it. */
export function useFormResponseDetail(responseId: string): DetailResult {
  const { apiClient, user } = useUserServices();
  const localResponse = useFormResponses().find(({ id }) => id === responseId);
  const cachedVersions = useTemplateVersions();
  const cachedAddenda = useRecordList('formAddenda');
  const addendumItems = useOutboxItems('form_addendum');
  const people = useRecordsById('people');
  const clients = useRecordsById('clients');

  const responseQuery = useQuery({
    queryKey: ['formResponse', responseId],
    enabled: !localResponse,
    queryFn: () =>
      apiClient.request('get', '/form-responses/{response_id}', {
        path: { response_id: responseId },
      }),
  });
  const remote = responseQuery.data;
  const response = localResponse ?? remote?.response;

  // A response that an earlier release queued does not hold its version, which the cache can lack.
  const { templateId = '', templateVersion: version = 0 } = localResponse ?? {};
  const cachedVersion = findTemplateVersion(cachedVersions, templateId, version);
  const versionQuery = useQuery({
    queryKey: ['formTemplateVersion', templateId, version],
    enabled: Boolean(localResponse) && !cachedVersion,
    queryFn: () =>
      apiClient.request('get', '/form-templates/{template_id}/versions/{version}', {
        path: { template_id: templateId, version },
      }),
  });
  const templateVersion = cachedVersion ?? remote?.templateVersion ?? versionQuery.data;

  const query = localResponse ? versionQuery : responseQuery;
  const result = { error: query.error, retry: query.refetch };
  if (!response || !templateVersion) return result;

  const queuedAddenda = addendumItems.map(({ recordId, payload }) => ({
    ...payload,
    id: recordId,
    authorId: user.id,
  }));
  const addendaById = new Map(
    [...queuedAddenda, ...cachedAddenda, ...(remote?.addenda ?? [])]
      .filter((addendum) => addendum.responseId === responseId)
      .map((addendum) => [addendum.id, addendum]),
  );
  const client = clients[response.clientId];
  return {
    ...result,
    detail: {
      response,
      templateVersion,
      addenda: [...addendaById.values()].sort(
        (first, second) => Date.parse(first.submittedAt) - Date.parse(second.submittedAt),
      ),
      clientName: client ? getClientName(client) : remote?.clientName,
      getAuthorName: (id) => people[id]?.displayName ?? remote?.authorNames[id],
    },
  };
}
