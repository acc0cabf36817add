import { z } from 'zod';

import type { FormTemplateVersion } from './types';

export const FORM_DRAFT_KIND = 'form';
export const ADDENDUM_DRAFT_KIND = 'form_addendum';

const formDraftSchema = z.object({
  /** A copy, because the cache drops a version as soon as it is replaced. */
  templateVersion: z.custom<FormTemplateVersion>(
    (value) => typeof value === 'object' && value !== null && 'schema' in value,
  ),
  clientId: z.string(),
  shiftId: z.string().optional(),
  createdAt: z.string(),
  /** The open section; null on the review step. Omitted for the first section. */
  sectionId: z.string().nullish(),
  inputs: z.record(z.string(), z.unknown()),
});

export const addendumDraftSchema = z.object({ responseId: z.string(), body: z.string() });

export type FormDraftData = z.infer<typeof formDraftSchema>;

export interface FormDraft extends FormDraftData {
  /** The id that the response will have. */
  id: string;
}

export interface FormTarget {
  templateId: string;
  clientId: string;
  shiftId?: string;
}

/** Returns the form drafts among the stored drafts of every kind, newest first. */
export function listFormDrafts(
  storedDrafts: readonly { id: string; kind: string; data: unknown }[],
): FormDraft[] {
  return storedDrafts
    .filter(({ kind }) => kind === FORM_DRAFT_KIND)
    .flatMap(({ id, data }) => {
      const result = formDraftSchema.safeParse(data);
      return result.success ? [{ id, ...result.data }] : [];
    })
    .sort((first, second) => second.createdAt.localeCompare(first.createdAt));
}

export function isDraftFor(draft: FormDraft, target: FormTarget): boolean {
  return (
    draft.templateVersion.templateId === target.templateId &&
    draft.clientId === target.clientId &&
    draft.shiftId === target.shiftId
  );
}
