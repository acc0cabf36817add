import * as fc from 'fast-check';

import type { Answers, FormDefinition } from '@/lib/forms/types';
import { listFields } from '@/lib/forms/inputs';
import { evaluateForm } from '@/lib/forms/validation';
import sharedCases from '@/test-cases/form-validation.json';

interface CaseGroup {
  name: string;
  schema: FormDefinition;
  cases: { name: string; answers: Answers; errors: Record<string, string> }[];
}

const groups = sharedCases as unknown as CaseGroup[];

describe.each(groups)('$name', ({ schema, cases }) => {
  test.each(cases)('$name', ({ answers, errors }) => {
    expect(evaluateForm(schema, answers).errors).toEqual(new Map(Object.entries(errors)));
  });
});

const answerValues = fc.oneof(
  fc.constantFrom(
    ...groups.flatMap(({ cases }) => cases.flatMap(({ answers }) => Object.values(answers))),
  ),
  fc.jsonValue({ maxDepth: 2 }),
);
const filledForms = fc.constantFrom(...groups).chain(({ schema }) =>
  fc.record({
    schema: fc.constant(schema),
    answers: fc.dictionary(
      fc.constantFrom(...listFields(schema).map(({ id }) => id)),
      answerValues,
    ),
  }),
);

test('the valid answers of any form can fail only for being incomplete', () => {
  fc.assert(
    fc.property(filledForms, ({ schema, answers }) => {
      const { validAnswers } = evaluateForm(schema, answers);

      const { errors } = evaluateForm(schema, Object.fromEntries(validAnswers));

      expect([...errors.values()].filter((error) => error !== 'required')).toEqual([]);
    }),
    { numRuns: 500 },
  );
});

test('a submitted form shows the same fields as its draft did', () => {
  fc.assert(
    fc.property(filledForms, ({ schema, answers }) => {
      const draft = evaluateForm(schema, answers);

      const response = evaluateForm(schema, Object.fromEntries(draft.validAnswers));

      expect(response.visibleSections).toEqual(draft.visibleSections);
    }),
    { numRuns: 500 },
  );
});

test.each([
  ['text', 500],
  ['long_text', 20_000],
] as const)('%s without a maximum is limited to %i characters', (type, limit) => {
  const fields = ['at', 'over'].map((id) => ({ id, type, label: id }));

  const { errors } = evaluateForm(
    { sections: [{ id: 'main', title: 'Main', fields }] },
    { at: 'a'.repeat(limit), over: 'a'.repeat(limit + 1) },
  );

  expect(Object.fromEntries(errors)).toEqual({ over: 'above_maximum' });
});
