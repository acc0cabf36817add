import { z } from 'zod';

import type { Schemas } from '@/lib/api/types';

import type { ShiftTask } from './tasks';

const MAX_TRAVEL_KM = 2_000;
export const MAX_CONFIRMER_NAME_LENGTH = 200;

/** The clock-out questions as typed, valid or not. */
export const answersSchema = z.object({
  outcome: z.enum(['delivered', 'client_absent']),
  absenceDetails: z.string(),
  /** Why each task was not done, by `ShiftTask.key`. */
  taskReasons: z.record(z.string(), z.string()),
  travelToClientKm: z.string(),
  travelWithClientKm: z.string(),
  method: z.enum(['signature', 'typed_name', 'not_confirmed']),
  confirmerRole: z.enum(['client', 'representative']),
  confirmerName: z.string(),
  signature: z.string(),
  unconfirmedReason: z.string(),
});

export type Answers = z.infer<typeof answersSchema>;
export type ClockOutStep = 'support' | 'travel' | 'confirmation';
/** A field that is missing or invalid. Each has one message. */
export type AnswerProblem = Exclude<keyof Answers, 'outcome' | 'method' | 'confirmerRole'>;

export const INITIAL_ANSWERS: Answers = {
  outcome: 'delivered',
  absenceDetails: '',
  taskReasons: {},
  travelToClientKm: '',
  travelWithClientKm: '',
  method: 'signature',
  confirmerRole: 'client',
  confirmerName: '',
  signature: '',
  unconfirmedReason: '',
};

const isBlank = (text: string | undefined): boolean => !text?.trim();

export function listSteps(outcome: Answers['outcome']): ClockOutStep[] {
  return outcome === 'delivered' ? ['support', 'travel', 'confirmation'] : ['support', 'travel'];
}

/** Reads "12.5", "12,5" or a blank as kilometres to one decimal place; otherwise gives null. */
export function parseKilometres(text: string): number | null {
  if (isBlank(text)) return 0;
  // "1,200" could mean 1.2 or 1200.
  if (!/^(\d+\.?|\d*\.\d+|\d*,\d{1,2})$/.test(text.trim())) return null;
  const kilometres = Math.round(Number(text.replace(',', '.')) * 10) / 10;
  return kilometres <= MAX_TRAVEL_KM ? kilometres : null;
}

export function isReasonMissing(task: ShiftTask, taskReasons: Answers['taskReasons']): boolean {
  return !task.isDone && isBlank(taskReasons[task.key]);
}

/** A client who signs is named by the record; anyone else types a name. */
export function isNameRequired(answers: Pick<Answers, 'method' | 'confirmerRole'>): boolean {
  if (answers.method === 'signature') return answers.confirmerRole === 'representative';
  return answers.method === 'typed_name';
}

export function findProblems(
  step: ClockOutStep,
  answers: Answers,
  tasks: readonly ShiftTask[],
): AnswerProblem[] {
  const isDelivered = answers.outcome === 'delivered';
  const checks: Record<ClockOutStep, [problem: AnswerProblem, isPresent: boolean][]> = {
    support: [
      ['absenceDetails', !isDelivered && isBlank(answers.absenceDetails)],
      [
        'taskReasons',
        isDelivered && tasks.some((task) => isReasonMissing(task, answers.taskReasons)),
      ],
    ],
    travel: [
      ['travelToClientKm', parseKilometres(answers.travelToClientKm) === null],
      ['travelWithClientKm', isDelivered && parseKilometres(answers.travelWithClientKm) === null],
    ],
    confirmation: [
      ['confirmerName', isNameRequired(answers) && isBlank(answers.confirmerName)],
      ['signature', answers.method === 'signature' && isBlank(answers.signature)],
      [
        'unconfirmedReason',
        answers.method === 'not_confirmed' && isBlank(answers.unconfirmedReason),
      ],
    ],
  };
  return checks[step].filter(([, isPresent]) => isPresent).map(([problem]) => problem);
}

/** Keeps only the answers that apply, so a discarded signature or name is never sent. */
export function buildConfirmation(
  answers: Answers,
  clientName: string,
): Omit<Schemas['ShiftConfirmationPayload'], 'shiftId' | 'recordedAt'> {
  const { outcome, method } = answers;
  const travelToClientKm = parseKilometres(answers.travelToClientKm) ?? 0;
  if (outcome === 'client_absent') {
    const reason = answers.absenceDetails.trim();
    return { outcome, travelToClientKm, travelWithClientKm: 0, method: 'not_confirmed', reason };
  }
  const travelWithClientKm = parseKilometres(answers.travelWithClientKm) ?? 0;
  const delivery = { outcome, travelToClientKm, travelWithClientKm, method };
  if (method === 'not_confirmed') return { ...delivery, reason: answers.unconfirmedReason.trim() };
  return {
    ...delivery,
    confirmerRole: answers.confirmerRole,
    confirmerName: isNameRequired(answers)
      ? answers.confirmerName.trim()
      : clientName.slice(0, MAX_CONFIRMER_NAME_LENGTH),
    signature: method === 'signature' ? answers.signature : null,
  };
}
