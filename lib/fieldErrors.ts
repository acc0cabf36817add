import { z } from 'zod';

import { ApiError, getErrorCode } from '@/lib/api/errors';

const detailsSchema = z.object({ json: z.record(z.string(), z.unknown()) });

interface FieldErrorRule<Name> {
  name: Name;
  message: string;
  /** The API's error code. Without one, the rule matches a validation error of the field `name`. */
  code?: string;
}

interface Form<Name> {
  setError(name: Name, error: { message: string }, options: { shouldFocus: boolean }): void;
}

/** Marks the fields that the API refused, focuses the first, and returns whether there were any. */
export function setFieldErrors<Name extends string>(
  form: Form<Name>,
  error: unknown,
  rules: readonly FieldErrorRule<NoInfer<Name>>[],
): boolean {
  const details = error instanceof ApiError ? error.details : undefined;
  const invalidFields = detailsSchema.safeParse(details).data?.json ?? {};
  const matches = rules.filter(({ name, code }) =>
    code ? code === getErrorCode(error) : name in invalidFields,
  );
  matches.forEach(({ name, message }, index) =>
    form.setError(name, { message }, { shouldFocus: index === 0 }),
  );
  return matches.length > 0;
}
