import type { TFunction } from 'i18next';
import { z } from 'zod';

import type { Schemas } from '@/lib/api/types';

export const MAX_NAME_LENGTH = 200;
export const MAX_PHONE_LENGTH = 40;
export const MAX_EMAIL_LENGTH = 254;
export const MAX_FEEDBACK_LENGTH = 4_000;

export const CHANGE_REQUEST_KINDS = ['reschedule', 'cancel', 'other'] as const;
export const FEEDBACK_KINDS = ['compliment', 'suggestion', 'complaint'] as const;

type FormSchema<Values> = z.ZodType<Values, Values>;

export interface ChangeRequestValues {
  kind: Schemas['NewChangeRequest']['kind'];
  proposedStart: string | null;
  reason: string;
}

export interface ContactDetailsValues {
  phone: string;
  email: string;
}

export type FeedbackValues = Pick<Schemas['NewFeedback'], 'kind' | 'body'>;

export function createChangeRequestSchema(
  t: TFunction,
  visitStart: string,
  getNow: () => number,
): FormSchema<ChangeRequestValues> {
  function findTimeError(proposedStart: string | null): string | undefined {
    if (proposedStart === null) return t('portal.request.timeRequired');
    const time = Date.parse(proposedStart);
    if (time <= getNow()) return t('portal.errors.proposed_time_passed');
    return time === Date.parse(visitStart) ? t('portal.errors.proposed_time_unchanged') : undefined;
  }

  return z
    .object({
      kind: z.enum(CHANGE_REQUEST_KINDS, t('portal.request.kindRequired')),
      proposedStart: z.string().nullable(),
      reason: z.string().trim().min(1, t('portal.request.reasonRequired')),
    })
    .superRefine(({ kind, proposedStart }, context) => {
      const message = kind === 'reschedule' && findTimeError(proposedStart);
      if (message) context.addIssue({ code: 'custom', path: ['proposedStart'], message });
    });
}

/** The server decides which phone numbers are valid. */
export function createEmergencyContactSchema(
  t: TFunction,
): FormSchema<Schemas['EmergencyContactValues']> {
  return z.object({
    name: z.string().trim().min(1, t('portal.contacts.nameRequired')),
    relationship: z.string().trim().min(1, t('portal.contacts.relationshipRequired')),
    phone: z.string().trim().min(1, t('portal.contacts.phoneRequired')),
  });
}

export function createFeedbackSchema(t: TFunction): FormSchema<FeedbackValues> {
  return z.object({
    kind: z.enum(FEEDBACK_KINDS, t('portal.feedback.kindRequired')),
    body: z.string().trim().min(1, t('portal.feedback.bodyRequired')),
  });
}
