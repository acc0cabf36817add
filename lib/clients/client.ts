import { differenceInYears, parseISO } from 'date-fns';

import type { PlainDate } from '@/lib/time/plainDate';

export function getAge(dob: PlainDate, today: PlainDate): number {
  return differenceInYears(parseISO(today), parseISO(dob));
}

/** Gives "430 000 101". */
export function formatNdisNumber(ndisNumber: string): string {
  return ndisNumber.replace(/^(\d{3})(\d{3})(\d{3})$/, '$1 $2 $3');
}
