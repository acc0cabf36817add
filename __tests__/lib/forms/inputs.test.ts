import * as fc from 'fast-check';

import { isSignature } from '@/lib/forms/answerFormats';
import { convertAnswersToInputs, convertInputsToAnswers, getInputName } from '@/lib/forms/inputs';
import { evaluateInputs } from '@/lib/forms/inputSchema';
import { extendStroke, scalePoint, startStroke } from '@/lib/forms/signature';
import type { FieldType, FormDefinition } from '@/lib/forms/types';

function buildDefinition(type: FieldType): FormDefinition {
  return { sections: [{ id: 'main', title: 'Main', fields: [{ id: 'q', type, label: 'Q' }] }] };
}

function evaluateInput(type: FieldType, input: unknown): { answer: unknown; error?: string } {
  const evaluation = evaluateInputs(buildDefinition(type), { [getInputName('q')]: input });
  return { answer: evaluation.validAnswers.get('q'), error: evaluation.errors.get('q') };
}

test.each([
  ['12', 12],
  [' 4.5 ', 4.5],
  ['.5', 0.5],
  ['7.', 7],
  ['−3', -3],
  ['84,250', 84_250],
])('the typed number "%s" is %d', (text, expectedAnswer) => {
  expect(evaluateInput('number', text)).toEqual({ answer: expectedAnswer });
});

test.each(['4,5', '0,500', '1e3', '0x10', '-', '12 km'])('"%s" is not a number', (text) => {
  expect(evaluateInput('number', text)).toEqual({ error: 'invalid' });
});

test('a half-typed optional date is an error, and is not dropped', () => {
  expect(evaluateInput('date', { day: '3', month: '4', year: '' })).toEqual({ error: 'invalid' });
});

test('a time without am or pm is an error', () => {
  const parts = { hour: '9', minute: '30', period: null };

  expect(evaluateInput('time', parts)).toEqual({ error: 'invalid' });
});

test('a cleared date is unanswered', () => {
  expect(evaluateInput('date', { day: '', month: '', year: '' })).toEqual({});
});

const instants = fc
  .date({ min: new Date('1900-01-01'), max: new Date('2999-12-31'), noInvalidDate: true })
  .map((date) => date.toISOString());

test.each<[FieldType, fc.Arbitrary<unknown>]>([
  ['date', instants.map((instant) => instant.slice(0, 10))],
  ['time', instants.map((instant) => instant.slice(11, 16))],
  ['number', fc.integer().map((cents) => cents / 100)],
])('any %s answer survives being reopened as a draft', (type, answers) => {
  const definition = buildDefinition(type);

  fc.assert(
    fc.property(answers, (answer) => {
      const inputs = convertAnswersToInputs(definition, { q: answer });

      expect(convertInputsToAnswers(definition, inputs)).toEqual({ q: answer });
    }),
  );
});

test('any stroke, even one that leaves the pad, is a valid signature', () => {
  const coordinates = fc.double({ min: -2000, max: 2000, noNaN: true });
  const points = fc
    .record({ x: coordinates, y: coordinates })
    .map((point) => scalePoint(point, 350));

  fc.assert(
    fc.property(points, fc.array(points), (firstPoint, otherPoints) => {
      const path = otherPoints.reduce(extendStroke, startStroke('', firstPoint));

      expect(isSignature({ path })).toBe(true);
    }),
  );
});

test('a signature stops growing at its length limit', () => {
  const points = Array.from({ length: 5000 }, (_, index) => ({ x: index % 600, y: 100 }));

  const path = points.reduce(extendStroke, startStroke('', { x: 0, y: 0 }));

  expect(isSignature({ path })).toBe(true);
});
