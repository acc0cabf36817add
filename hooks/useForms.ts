import { useMemo } from 'react';
import { useStore } from 'zustand';
import { useShallow } from 'zustand/react/shallow';

import { FORM_DRAFT_KIND, listFormDrafts, type FormDraft } from '@/lib/forms/draft';
import {
  findTemplateVersion,
  listShiftForms,
  type NamedResponse,
  type ShiftForm,
} from '@/lib/forms/shiftForms';
import type { FormTemplateVersion } from '@/lib/forms/types';

import { useOutboxItems } from './useOutbox';
import { useRecordList, useRecordsById } from './useRecords';
import { useUserServices } from './useServices';

/**
 * Returns the unfinished forms, newest first. It updates only when one is added or removed, so
 * that typing does not re-render the screens below the runner; `inputs` can therefore be stale.
 */
export function useFormDrafts(): FormDraft[] {
  const store = useUserServices().drafts;
  const draftIds = useStore(
    store,
    useShallow(({ drafts }) =>
      Object.values(drafts)
        .filter((draft) => draft.kind === FORM_DRAFT_KIND)
        .map((draft) => draft.id),
    ),
  );
  const items = useOutboxItems('form_response');
  return useMemo(() => {
    // A submitted form is in the outbox for a moment before its draft is deleted.
    const submittedIds = new Set(items.map((item) => item.recordId));
    const storedDrafts = draftIds.flatMap((id) => store.getState().drafts[id] ?? []);
    return listFormDrafts(storedDrafts).filter(({ id }) => !submittedIds.has(id));
  }, [draftIds, items, store]);
}

/** Returns the cached versions, and those that only an unsent response still holds. */
export function useTemplateVersions(): FormTemplateVersion[] {
  const cachedVersions = useRecordList('formTemplateVersions');
  const items = useOutboxItems('form_response');
  return useMemo(
    () => [...cachedVersions, ...items.flatMap((item) => item.templateVersion ?? [])],
    [cachedVersions, items],
  );
}

/** Returns the user's cached and queued responses, newest first. */
export function useFormResponses(): NamedResponse[] {
  const { user } = useUserServices();
  const cachedResponses = useRecordsById('formResponses');
  const templates = useRecordsById('formTemplates');
  const versions = useTemplateVersions();
  const items = useOutboxItems('form_response');
  return useMemo(() => {
    const queuedResponses = items
      .filter((item) => !cachedResponses[item.recordId])
      .map(({ recordId, payload }) => ({
        ...payload,
        id: recordId,
        shiftId: payload.shiftId ?? null,
        authorId: user.id,
      }));
    return [...Object.values(cachedResponses), ...queuedResponses]
      .map((response) => {
        const version = findTemplateVersion(
          versions,
          response.templateId,
          response.templateVersion,
        );
        return { ...response, name: (version ?? templates[response.templateId])?.name };
      })
      .sort((first, second) => Date.parse(second.submittedAt) - Date.parse(first.submittedAt));
  }, [cachedResponses, items, templates, user.id, versions]);
}

export function useShiftForms(shift: { id: string; formTemplateIds: string[] }): ShiftForm[] {
  return listShiftForms(shift, {
    templates: useRecordsById('formTemplates'),
    drafts: useFormDrafts(),
    responses: useFormResponses(),
  });
}
