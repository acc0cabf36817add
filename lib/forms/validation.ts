// Validates answers exactly as server/verandah/forms/validation.py does.
// test-cases/form-validation.json holds the cases that both must pass.

import { countCodePoints } from '@/lib/text';

import { hasValidFormat, isEmpty } from './answerFormats';
import { getFieldRange } from './limits';
import type {
  AnswerError,
  Answers,
  FormCondition,
  FormDefinition,
  FormField,
  FormSection,
} from './types';

export interface FormEvaluation {
  /** The sections that have a visible field, each with only its visible fields. */
  visibleSections: FormSection[];
  /** The non-empty, valid answers of visible fields: what a response holds. */
  validAnswers: Map<string, unknown>;
  errors: Map<string, AnswerError>;
}

export function evaluateForm(definition: FormDefinition, answers: Answers): FormEvaluation {
  // Maps, because a field id can be the name of an inherited property such as `constructor`.
  const givenAnswers = new Map(Object.entries(answers).filter(([, value]) => !isEmpty(value)));
  const errors = new Map<string, AnswerError>();
  givenAnswers.forEach((_, fieldId) => errors.set(fieldId, 'unexpected'));
  const validAnswers = new Map<string, unknown>();
  const visibleSections: FormSection[] = [];

  // A condition names only earlier fields, so one pass in template order is enough.
  for (const section of definition.sections) {
    if (!isVisible(section, validAnswers)) continue;
    const fields: FormField[] = [];
    for (const field of section.fields) {
      if (!isVisible(field, validAnswers)) continue;
      fields.push(field);
      const value = givenAnswers.get(field.id);
      const error = findFieldError(field, value);
      errors.delete(field.id);
      if (error) errors.set(field.id, error);
      else if (value !== undefined) validAnswers.set(field.id, value);
    }
    if (fields.length > 0) visibleSections.push({ ...section, fields });
  }
  return { visibleSections, validAnswers, errors };
}

function findFieldError(field: FormField, value: unknown): AnswerError | null {
  if (value === undefined) return field.required ? 'required' : null;
  if (!hasValidFormat(field, value)) return 'invalid';

  const { minimum, maximum } = getFieldRange(field);
  const measure = measureAnswer(field, value);
  if (minimum !== undefined && measure < minimum) return 'below_minimum';
  if (maximum !== undefined && measure > maximum) return 'above_maximum';
  return null;
}

/** Returns what a range applies to. `value` must have the field's format. */
function measureAnswer(field: FormField, value: unknown): number | string {
  if (Array.isArray(value)) return value.length;
  if (field.type === 'text' || field.type === 'long_text') return countCodePoints(String(value));
  return typeof value === 'string' ? value : Number(value);
}

function isVisible({ showIf }: FormSection | FormField, answers: Map<string, unknown>): boolean {
  if (!showIf) return true;
  const isTrue = (condition: FormCondition) =>
    evaluateCondition(condition, answers.get(condition.field));
  return showIf.match === 'any' ? showIf.conditions.some(isTrue) : showIf.conditions.every(isTrue);
}

function evaluateCondition({ operator, value }: FormCondition, answer: unknown): boolean {
  if (answer === undefined) return false;
  switch (operator) {
    case 'answered':
      return true;
    case 'equals':
      return answer === value;
    case 'not_equals':
      return answer !== value;
    case 'includes':
      return Array.isArray(answer) && answer.includes(value);
    case 'greater_than':
      return isLessThan(value, answer);
    case 'less_than':
      return isLessThan(answer, value);
  }
}

function isLessThan(left: unknown, right: unknown): boolean {
  if (typeof left === 'number' && typeof right === 'number') return left < right;
  return typeof left === 'string' && typeof right === 'string' && left < right;
}
