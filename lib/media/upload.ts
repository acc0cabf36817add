import { z } from 'zod';

import type { Schemas } from '@/lib/api/types';
import type { SyncState } from '@/lib/sync/outboxItem';

const uploadTargetSchema = z.object({
  clientId: z.string().optional(),
  noteId: z.string().optional(),
  formResponseId: z.string().optional(),
  conversationId: z.string().optional(),
});

export const uploadDraftSchema = z.object({
  /** The id that the draft's record will have. Submitting that record queues its files. */
  draftId: z.string(),
  /** Separates the photo fields of one form. */
  fieldId: z.string().optional(),
  target: uploadTargetSchema,
});

export const uploadSchema = uploadDraftSchema.extend({
  /** Also the id of the media item on the server. */
  id: z.string(),
  /** Orders uploads without relying on the phone's clock. */
  sequence: z.number(),
  kind: z.enum(['photo', 'document']),
  fileName: z.string(),
  mime: z.string(),
  sizeBytes: z.number(),
  caption: z.string(),
  createdAt: z.string(),
  /** `staged` belongs to a draft. `done` lasts until a pull has had the chance to list it. */
  state: z.enum(['staged', 'queued', 'failed', 'done']),
  /** An error code, while the state is `failed`. */
  lastError: z.string().optional(),
});

export type UploadDraft = z.infer<typeof uploadDraftSchema>;
export type Upload = z.infer<typeof uploadSchema>;
export type MediaItem = Schemas['MediaItem'];

/** Returns the id of the record that the server must hold before it accepts `upload`. */
export function getParentRecordId({ target }: Upload): string | undefined {
  return target.noteId ?? target.formResponseId;
}

/** A staged file has no state to show, because it has not been submitted. */
export function getUploadSyncState(upload: Upload | undefined): SyncState {
  if (upload?.state === 'queued') return 'pending';
  return upload?.state === 'failed' ? 'failed' : 'synced';
}

export function isStagedIn(upload: Upload, { draftId, fieldId }: UploadDraft): boolean {
  return upload.state === 'staged' && upload.draftId === draftId && upload.fieldId === fieldId;
}

const CAPTURE_DRAFT_PREFIX = 'capture/';

/** Returns the draft of the Media Capture screen, which has no record of its own. */
export function getCaptureDraft(clientId: string, noteId?: string): UploadDraft {
  return { draftId: CAPTURE_DRAFT_PREFIX + (noteId ?? clientId), target: { clientId, noteId } };
}

export function isCaptureDraft({ draftId }: UploadDraft): boolean {
  return draftId.startsWith(CAPTURE_DRAFT_PREFIX);
}

/** Returns the item that the server will list once `upload` has arrived. */
export function convertToMediaItem(upload: Upload, uploaderId: string): MediaItem {
  const { id, kind, fileName, mime, sizeBytes, createdAt, target } = upload;
  return {
    id,
    kind,
    fileName,
    mime,
    sizeBytes,
    createdAt,
    uploaderId,
    caption: upload.caption.trim() || null,
    clientId: target.clientId ?? null,
    noteId: target.noteId ?? null,
    formResponseId: target.formResponseId ?? null,
    conversationId: target.conversationId ?? null,
  };
}
