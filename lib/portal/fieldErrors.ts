import { z } from 'zod';

import { ApiError } from '@/lib/api/errors';

const detailsSchema = z.object({ json: z.record(z.string(), z.unknown()) });

/** Returns whether the API refused the request body's field `name`. */
export function hasFieldError(error: unknown, name: string): boolean {
  const details = error instanceof ApiError ? detailsSchema.safeParse(error.details).data : null;
  return details ? name in details.json : false;
}
