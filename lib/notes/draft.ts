import { z } from 'zod';

import type { Schemas } from '@/lib/api/types';

import {
  createNoteValues,
  getIncidentValues,
  hasIncidentDetails,
  noteValuesSchema,
  type NoteValues,
} from './noteForm';

export const NOTE_DRAFT_KIND = 'note';

export const noteDraftSchema = z.object({
  /** Null, with an empty name, until a client is chosen. */
  clientId: z.string().nullable(),
  /** Kept here because a roster change can remove the client from the phone. */
  clientName: z.string(),
  parentNoteId: z.string().nullable(),
  createdAt: z.string(),
  values: noteValuesSchema,
});

export type NoteDraft = z.infer<typeof noteDraftSchema>;
type NotePayload = Schemas['NotePayload'];

/** `draft.values` must have passed the submission schema. */
export function buildNotePayload(draft: NoteDraft, submittedAt: string): NotePayload {
  const { clientId, parentNoteId, createdAt, values } = draft;
  if (clientId === null) throw new Error('A note requires clientId');
  return {
    clientId,
    parentNoteId,
    createdAt,
    submittedAt,
    shiftId: values.shiftId,
    type: values.type,
    body: values.body.trim(),
    goals: values.type === 'progress' ? values.goals : [],
    incident: hasIncidentDetails(values, parentNoteId !== null) ? buildIncident(values) : null,
  };
}

/** Turns a note that the server refused back into a draft. */
export function convertPayloadToDraft(payload: NotePayload, clientName: string): NoteDraft {
  const parentNoteId = payload.parentNoteId ?? null;
  return {
    clientId: payload.clientId,
    clientName,
    parentNoteId,
    createdAt: payload.createdAt,
    values: {
      ...createNoteValues(payload.type, payload.shiftId ?? null, payload.createdAt),
      ...(payload.incident && getIncidentValues(payload.incident)),
      body: payload.body,
      goals: payload.goals ?? [],
      revisesIncident: parentNoteId !== null && Boolean(payload.incident),
    },
  };
}

function buildIncident(values: NoteValues): Schemas['IncidentPayload'] {
  const { category, severity, reportable } = values;
  if (category === null || severity === null || reportable === null) {
    throw new Error('An incident requires category, severity and reportable');
  }
  return {
    category,
    severity,
    reportable,
    occurredAt: values.occurredAt,
    immediateAction: values.immediateAction.trim(),
    peopleInvolved: values.peopleInvolved.trim(),
    location: values.location.trim() || null,
    witnesses: values.witnesses.trim() || null,
    harm: values.harm.trim() || null,
    handoverSummary: values.handoverSummary.trim() || null,
  };
}
