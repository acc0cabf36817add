import { z } from 'zod';

import { countCodePoints } from '@/lib/text';

import {
  MAX_NUMBER_MAGNITUDE,
  MAX_SIGNATURE_NAME_LENGTH,
  MAX_SIGNATURE_PATH_LENGTH,
} from './limits';
import type { FormField, SignatureAnswer } from './types';

// The characters are listed because JavaScript and Python define white space differently.
const BLANK_PATTERN = /^[ \t\r\n\u00a0]*$/;
const TIME_PATTERN = /^([01]\d|2[0-3]):[0-5]\d$/;
const UUID_PATTERN = /^[0-9a-f]{8}(-[0-9a-f]{4}){3}-[0-9a-f]{12}$/;
const PATH_PATTERN = /^M\d{1,3} \d{1,3}([ML]\d{1,3} \d{1,3})+$/;

const dateSchema = z.iso.date().regex(/^(19|2\d)/);
const signatureSchema = z.union([
  z.strictObject({ path: z.string().max(MAX_SIGNATURE_PATH_LENGTH).regex(PATH_PATTERN) }),
  z.strictObject({
    name: z
      .string()
      .refine((name) => !isEmpty(name) && countCodePoints(name) <= MAX_SIGNATURE_NAME_LENGTH),
  }),
]);

export function isEmpty(value: unknown): boolean {
  if (typeof value === 'string') return BLANK_PATTERN.test(value);
  return value === undefined || value === null || (Array.isArray(value) && value.length === 0);
}

/** Returns whether `value` has the format that the field's type requires, whatever its range. */
export function hasValidFormat(field: FormField, value: unknown): boolean {
  switch (field.type) {
    case 'text':
    case 'long_text':
      return typeof value === 'string';
    case 'number':
      return isNumber(value) && (!field.integer || Number.isInteger(value));
    case 'scale':
      return isNumber(value) && Number.isInteger(value);
    case 'date':
      return dateSchema.safeParse(value).success;
    case 'time':
      return typeof value === 'string' && TIME_PATTERN.test(value);
    case 'yes_no':
      return typeof value === 'boolean';
    case 'single_choice':
      return isOptionValue(field, value);
    case 'multiple_choice':
      return isUniqueStringList(value) && value.every((item) => isOptionValue(field, item));
    case 'photo':
      return isUniqueStringList(value) && value.every((item) => UUID_PATTERN.test(item));
    case 'signature':
      return isSignature(value);
    case 'instructions':
      return false;
  }
}

export function isSignature(value: unknown): value is SignatureAnswer {
  return signatureSchema.safeParse(value).success;
}

export function isUniqueStringList(value: unknown): value is string[] {
  return (
    Array.isArray(value) &&
    value.every((item) => typeof item === 'string') &&
    new Set(value).size === value.length
  );
}

function isNumber(value: unknown): value is number {
  return typeof value === 'number' && Math.abs(value) <= MAX_NUMBER_MAGNITUDE;
}

function isOptionValue(field: FormField, value: unknown): boolean {
  return (field.options ?? []).some((option) => option.value === value);
}
