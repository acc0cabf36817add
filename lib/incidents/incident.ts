import type { Tone } from '@/constants/theme';
import type { Schemas } from '@/lib/api/types';

export type Severity = Schemas['IncidentDetail']['severity'];

/** The limit of a scheme's name and of a regulator's reference. */
export const MAX_NAME_LENGTH = 200;

export const SEVERITIES = ['low', 'medium', 'high', 'critical'] as const satisfies Severity[];

export const SEVERITY_TONES: Record<Severity, Tone> = {
  low: 'neutral',
  medium: 'info',
  high: 'warning',
  critical: 'danger',
};

export const INCIDENT_CATEGORIES = [
  'fall',
  'injury',
  'illness',
  'medication',
  'behaviour',
  'abuse_or_neglect',
  'restrictive_practice',
  'missing_person',
  'property',
  'near_miss',
  'death',
  'other',
] as const;

export type IncidentCategory = (typeof INCIDENT_CATEGORIES)[number];

/** The server stores any text, so a category can come from a newer app. */
export function isKnownCategory(category: string): category is IncidentCategory {
  return INCIDENT_CATEGORIES.some((knownCategory) => knownCategory === category);
}
