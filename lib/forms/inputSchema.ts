import type { TFunction } from 'i18next';
import { z } from 'zod';

import { convertInputsToAnswers, getInputName, type FormInputs } from './inputs';
import type { FormDefinition } from './types';
import { evaluateForm, type FormEvaluation } from './validation';
import { describeAnswerError } from './wording';

export function evaluateInputs(definition: FormDefinition, inputs: FormInputs): FormEvaluation {
  return evaluateForm(definition, convertInputsToAnswers(definition, inputs));
}

/** Returns the resolver's schema. It ignores hidden fields, whose inputs a draft keeps. */
export function createInputSchema(
  definition: FormDefinition,
  t: TFunction,
): z.ZodType<FormInputs, FormInputs> {
  return z.record(z.string(), z.unknown()).superRefine((inputs, context) => {
    const { visibleSections, errors } = evaluateInputs(definition, inputs);
    for (const field of visibleSections.flatMap((section) => section.fields)) {
      const error = errors.get(field.id);
      if (!error) continue;
      const message = describeAnswerError(field, error, t);
      context.addIssue({ code: 'custom', path: [getInputName(field.id)], message });
    }
  });
}
