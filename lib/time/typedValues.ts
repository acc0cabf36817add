import { isPlainDate, type PlainDate } from './plainDate';
import { splitTimeOfDay } from './timeFormatter';

export type Period = 'am' | 'pm';
export type DateParts = Record<'day' | 'month' | 'year', string>;

export interface TimeParts {
  hour: string;
  minute: string;
  period: Period | null;
}

export function convertDateToParts(date: PlainDate | null): DateParts {
  const [year = '', month = '', day = ''] = date?.split('-') ?? [];
  return { day, month, year };
}

/** Splits "HH:mm" into the parts of a 12-hour time. */
export function convertTimeToParts(timeOfDay: string | null): TimeParts {
  if (!timeOfDay) return { hour: '', minute: '', period: null };
  const { digits, period } = splitTimeOfDay(timeOfDay);
  const [hour = '', minute = ''] = digits.split(':');
  return { hour, minute, period };
}

export function parseTypedDate(parts: DateParts): PlainDate | null {
  const date = `${parts.year}-${parts.month.padStart(2, '0')}-${parts.day.padStart(2, '0')}`;
  return isPlainDate(date) ? date : null;
}

/** Returns "HH:mm". An hour that only a 24-hour clock has needs no period. */
export function parseTypedTime(parts: TimeParts): string | null {
  const typedHour = Number(parts.hour);
  const minute = Number(parts.minute);
  const is24Hour = typedHour === 0 || typedHour > 12;
  if (parts.hour === '' || typedHour > 23 || minute > 59 || (!is24Hour && !parts.period)) {
    return null;
  }
  const hour = is24Hour ? typedHour : (typedHour % 12) + (parts.period === 'pm' ? 12 : 0);
  return `${String(hour).padStart(2, '0')}:${String(minute).padStart(2, '0')}`;
}
