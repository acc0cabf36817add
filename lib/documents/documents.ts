import type { Schemas } from '@/lib/api/types';

export type ClientDocument = Schemas['Document'];

/** Covers a mealtime or seizure plan without spending a worker's data on a large scan. */
const MAX_OTHER_PREFETCH_BYTES = 2 * 1024 * 1024;

const KIND_ORDER: ClientDocument['kind'][] = [
  'care_plan',
  'other',
  'service_agreement',
  'statement',
];

/** Returns whether `document` is downloaded before anyone opens it. */
export function isNeededOffline({ kind, sizeBytes }: ClientDocument): boolean {
  return kind === 'care_plan' || (kind === 'other' && sizeBytes <= MAX_OTHER_PREFETCH_BYTES);
}

/** Care plans come first, and the newest first within a kind. */
export function sortDocuments(documents: readonly ClientDocument[]): ClientDocument[] {
  return [...documents].sort(
    (first, second) =>
      KIND_ORDER.indexOf(first.kind) - KIND_ORDER.indexOf(second.kind) ||
      Date.parse(second.publishedAt) - Date.parse(first.publishedAt),
  );
}
