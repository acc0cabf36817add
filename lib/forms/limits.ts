import type { FieldType, FormField } from './types';

// server/verandah/forms enforces the same limits.
export const MAX_NUMBER_MAGNITUDE = 1_000_000_000_000;
export const MAX_SIGNATURE_PATH_LENGTH = 20_000;
export const MAX_SIGNATURE_NAME_LENGTH = 200;
export const MAX_ADDENDUM_LENGTH = 20_000;

const MAX_SIZE_BY_TYPE: Partial<Record<FieldType, number>> = {
  text: 500,
  long_text: 20_000,
  multiple_choice: 100,
  photo: 10,
};

/** Returns the inclusive bounds of a field's value, or of its size for text and lists. */
export function getFieldRange(field: FormField): {
  minimum?: number | string;
  maximum?: number | string;
} {
  return {
    minimum: field.earliest ?? field.min,
    maximum: field.latest ?? field.max ?? MAX_SIZE_BY_TYPE[field.type],
  };
}
