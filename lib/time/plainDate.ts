import { addDays, differenceInCalendarDays, format, isValid, parseISO } from 'date-fns';

/** A calendar date without a time zone, as yyyy-MM-dd. */
export type PlainDate = string;

const ISO_PATTERN = 'yyyy-MM-dd';

/** The default gives "Monday 11 January". */
export function formatPlainDate(date: PlainDate, pattern = 'EEEE d MMMM'): string {
  // parseISO reads a date as local midnight, so the phone's time zone cancels out.
  return format(parseISO(date), pattern);
}

/** Gives "1 March 1950". */
export function formatDateWithYear(date: PlainDate): string {
  return formatPlainDate(date, 'd MMMM yyyy');
}

export function addPlainDays(date: PlainDate, dayCount: number): PlainDate {
  return format(addDays(parseISO(date), dayCount), ISO_PATTERN);
}

export function countDaysBetween(start: PlainDate, end: PlainDate): number {
  return differenceInCalendarDays(parseISO(end), parseISO(start));
}

/** Lists the dates from `firstOffset` to `lastOffset` days after `date`, inclusive. */
export function listDays(date: PlainDate, firstOffset: number, lastOffset: number): PlainDate[] {
  return Array.from({ length: lastOffset - firstOffset + 1 }, (_, index) =>
    addPlainDays(date, firstOffset + index),
  );
}

export function isPlainDate(text: string): boolean {
  return /^\d{4}-\d{2}-\d{2}$/.test(text) && isValid(parseISO(text));
}
