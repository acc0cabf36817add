// An input is what a field's control holds. It differs from the answer only for typed numbers,
// dates and times, which can be unfinished.

import { z } from 'zod';

import {
  convertDateToParts,
  convertTimeToParts,
  parseTypedDate,
  parseTypedTime,
} from '@/lib/time/typedValues';

import { isEmpty } from './answerFormats';
import type { Answers, FormDefinition, FormField } from './types';

/** Inputs by `getInputName`. */
export type FormInputs = Record<string, unknown>;

const NUMBER_PATTERN = /^-?(\d+\.?\d*|\.\d+|[1-9]\d{0,2}(,\d{3})+(\.\d*)?)$/;

export const datePartsSchema = z
  .object({ day: z.string(), month: z.string(), year: z.string() })
  .catch(convertDateToParts(null));

export const timePartsSchema = z
  .object({ hour: z.string(), minute: z.string(), period: z.enum(['am', 'pm']).nullable() })
  .catch(convertTimeToParts(null));

/** The prefix keeps a field id such as `root` or `type` from colliding with react-hook-form's. */
export function getInputName(fieldId: string): string {
  return `field_${fieldId}`;
}

export function listFields(definition: FormDefinition): FormField[] {
  return definition.sections.flatMap((section) => section.fields);
}

export function convertInputsToAnswers(definition: FormDefinition, inputs: FormInputs): Answers {
  const answers: Answers = {};
  for (const field of listFields(definition)) {
    const input = inputs[getInputName(field.id)];
    const answer = isEmpty(input) ? null : convertInputToAnswer(field, input);
    if (!isEmpty(answer)) answers[field.id] = answer;
  }
  return answers;
}

export function convertAnswersToInputs(definition: FormDefinition, answers: Answers): FormInputs {
  return Object.fromEntries(
    listFields(definition)
      .filter((field) => Object.hasOwn(answers, field.id))
      .map((field) => [getInputName(field.id), convertAnswerToInput(field, answers[field.id])]),
  );
}

/** An unfinished input is returned unchanged, so that validation reports it as invalid. */
function convertInputToAnswer(field: FormField, input: unknown): unknown {
  switch (field.type) {
    case 'text':
    case 'long_text':
      return String(input).trim();
    case 'number': {
      const text = String(input).trim().replace('−', '-');
      return NUMBER_PATTERN.test(text) ? Number(text.replaceAll(',', '')) : input;
    }
    case 'date': {
      const parts = datePartsSchema.parse(input);
      return parts.day || parts.month || parts.year ? (parseTypedDate(parts) ?? input) : null;
    }
    case 'time': {
      const parts = timePartsSchema.parse(input);
      return parts.hour || parts.minute ? (parseTypedTime(parts) ?? input) : null;
    }
    default:
      return input;
  }
}

function convertAnswerToInput(field: FormField, answer: unknown): unknown {
  switch (field.type) {
    case 'number':
      return String(answer);
    case 'date':
      return convertDateToParts(String(answer));
    case 'time':
      return convertTimeToParts(String(answer));
    default:
      return answer;
  }
}
