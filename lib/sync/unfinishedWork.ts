import { z } from 'zod';

import { FORM_DRAFT_KIND } from '@/lib/forms/draft';
import { isCaptureDraft, type Upload } from '@/lib/media/upload';
import { NOTE_DRAFT_KIND } from '@/lib/notes/draft';

import { getKindKey, type ItemKind } from './describeOutboxItem';

/** These open without their client or shift, so the list of drafts leads to their editors. */
const SELF_CONTAINED_KINDS: readonly string[] = [NOTE_DRAFT_KIND, FORM_DRAFT_KIND];

const typedTextSchema = z.object({
  body: z.string().optional(),
  answers: z
    .object({
      absenceDetails: z.string(),
      taskReasons: z.record(z.string(), z.string()),
      confirmerName: z.string(),
      unconfirmedReason: z.string(),
    })
    .partial()
    .optional(),
});

/** A draft that only the screen of its conversation, form or shift can open. */
export interface UnfinishedWork {
  draftId: string;
  kind: ItemKind;
  updatedAt: string;
  /** What the user wrote. */
  text: string;
  files: Upload[];
}

/** Lists those drafts, and any files whose draft is gone, newest first. */
export function listUnfinishedWork(
  drafts: readonly { id: string; kind: string; updatedAt: string; data: unknown }[],
  stagedUploads: readonly Upload[],
): UnfinishedWork[] {
  const listFiles = (id: string): Upload[] => stagedUploads.filter(({ draftId }) => draftId === id);
  const work = drafts
    .filter(({ kind }) => !SELF_CONTAINED_KINDS.includes(kind))
    .map(({ id, kind, updatedAt, data }): UnfinishedWork => ({
      draftId: id,
      kind: getKindKey(kind),
      updatedAt,
      text: getText(data),
      files: listFiles(id),
    }));

  const listedIds = new Set(drafts.map(({ id }) => id));
  for (const upload of stagedUploads) {
    const { draftId, createdAt: updatedAt } = upload;
    if (listedIds.has(draftId) || isCaptureDraft(upload)) continue;
    listedIds.add(draftId);
    work.push({ draftId, kind: 'files', updatedAt, text: '', files: listFiles(draftId) });
  }
  return work.sort((first, second) => second.updatedAt.localeCompare(first.updatedAt));
}

function getText(data: unknown): string {
  const { body, answers = {} } = typedTextSchema.safeParse(data).data ?? {};
  const { taskReasons = {}, ...otherAnswers } = answers;
  return [body, ...Object.values(taskReasons), ...Object.values(otherAnswers)]
    .filter((text) => text?.trim())
    .join('\n');
}
