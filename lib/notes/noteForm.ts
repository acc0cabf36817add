import type { TFunction } from 'i18next';
import { z } from 'zod';

import { MAX_NOTE_LENGTH } from '@/constants/limits';
import type { Schemas } from '@/lib/api/types';
import { SEVERITIES } from '@/lib/incidents/incident';
import { countCodePoints } from '@/lib/text';

import { NOTE_TYPES, type NoteType } from './thread';

export const MAX_DETAIL_LENGTH = 4_000;
/** A sync can move the corrected clock back after the editor has filled in the current time. */
const FUTURE_TOLERANCE_MS = 5 * 60_000;

/** The editor's fields. Incident fields keep their values while another type is selected. */
export const noteValuesSchema = z.object({
  type: z.enum(NOTE_TYPES),
  body: z.string(),
  goals: z.array(z.string()),
  shiftId: z.string().nullable(),
  /** For an addendum: whether it replaces the incident's details. */
  revisesIncident: z.boolean(),
  category: z.string().nullable(),
  severity: z.enum(SEVERITIES).nullable(),
  occurredAt: z.string(),
  reportable: z.boolean().nullable(),
  immediateAction: z.string(),
  peopleInvolved: z.string(),
  location: z.string(),
  witnesses: z.string(),
  harm: z.string(),
  handoverSummary: z.string(),
});

export type NoteValues = z.infer<typeof noteValuesSchema>;

export const INCIDENT_TEXT_FIELDS = [
  'immediateAction',
  'harm',
  'location',
  'peopleInvolved',
  'witnesses',
  'handoverSummary',
] as const satisfies (keyof NoteValues)[];

export type IncidentTextField = (typeof INCIDENT_TEXT_FIELDS)[number];

export function createNoteValues(type: NoteType, shiftId: string | null, now: string): NoteValues {
  return {
    type,
    body: '',
    goals: [],
    shiftId,
    revisesIncident: false,
    category: null,
    severity: null,
    occurredAt: now,
    reportable: null,
    immediateAction: '',
    peopleInvolved: '',
    location: '',
    witnesses: '',
    harm: '',
    handoverSummary: '',
  };
}

export function getIncidentValues(incident: Schemas['IncidentPayload']): Partial<NoteValues> {
  const { category, severity, occurredAt, reportable } = incident;
  const textValues = INCIDENT_TEXT_FIELDS.map((name) => [name, incident[name] ?? '']);
  return { category, severity, occurredAt, reportable, ...Object.fromEntries(textValues) };
}

export function hasIncidentDetails(
  values: Pick<NoteValues, 'type' | 'revisesIncident'>,
  isAddendum: boolean,
): boolean {
  return values.type === 'incident' && (!isAddendum || values.revisesIncident);
}

/** Returns whether the user has yet to enter anything that is worth a draft. */
export function isBlank(values: NoteValues, isAddendum: boolean): boolean {
  if (values.body.trim() !== '') return false;
  if (isAddendum) return !values.revisesIncident;
  const hasText = INCIDENT_TEXT_FIELDS.some((name) => values[name].trim() !== '');
  return !hasText && values.category === null && values.severity === null;
}

/** The rules for submitting. A draft needs to meet none of them. */
export function createSubmissionSchema(
  t: TFunction,
  isAddendum: boolean,
  getNow: () => number,
): z.ZodType<NoteValues, NoteValues> {
  return noteValuesSchema.superRefine((values, context) => {
    const addError = (name: keyof NoteValues, message: string): void =>
      context.addIssue({ code: 'custom', path: [name], message });
    const checkLength = (name: 'body' | IncidentTextField, maxLength: number): void => {
      const count = countCodePoints(values[name].trim()) - maxLength;
      if (count > 0) addError(name, t('notes.errors.tooLong', { count }));
    };

    if (values.body.trim() === '') addError('body', t('notes.errors.body'));
    checkLength('body', MAX_NOTE_LENGTH);
    if (!hasIncidentDetails(values, isAddendum)) return;

    for (const name of ['severity', 'category', 'reportable'] as const) {
      if (values[name] === null) addError(name, t(`notes.errors.${name}`));
    }
    if (values.immediateAction.trim() === '') {
      addError('immediateAction', t('notes.errors.immediateAction'));
    }
    if (Date.parse(values.occurredAt) > getNow() + FUTURE_TOLERANCE_MS) {
      addError('occurredAt', t('notes.errors.occurredAt'));
    }
    for (const name of INCIDENT_TEXT_FIELDS) checkLength(name, MAX_DETAIL_LENGTH);
  });
}
