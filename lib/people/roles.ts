import type { Schemas } from '@/lib/api/types';

export function isStaff({ role }: Pick<Schemas['Participant'], 'role'>): boolean {
  return role === 'worker' || role === 'coordinator';
}
