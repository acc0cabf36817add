import type { Schemas } from '@/lib/api/types';

export type ClassificationValues = Partial<Schemas['ClassificationRequest']>;

export const SCHEMES = ['ndis', 'sirs', 'cims', 'other'] as const;

/** Lists the questions that the answers so far call for. The server requires the same ones. */
export function listQuestions(values: ClassificationValues): (keyof ClassificationValues)[] {
  switch (values.scheme) {
    case 'ndis':
      return values.reportableType === 'unauthorised_restrictive_practice'
        ? ['scheme', 'reportableType', 'causedHarm']
        : ['scheme', 'reportableType'];
    case 'sirs':
      return ['scheme', 'reportableType', 'priority'];
    case 'other':
      return ['scheme', 'schemeName', 'dueDate'];
    default:
      return ['scheme'];
  }
}

export function isComplete(
  values: ClassificationValues,
): values is Schemas['ClassificationRequest'] {
  return listQuestions(values).every((name) => String(values[name] ?? '').trim() !== '');
}
