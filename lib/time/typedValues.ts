import { isPlainDate, type PlainDate } from './plainDate';

export type Period = 'am' | 'pm';

export function parseTypedDate(parts: Record<'day' | 'month' | 'year', string>): PlainDate | null {
  const date = `${parts.year}-${parts.month.padStart(2, '0')}-${parts.day.padStart(2, '0')}`;
  return isPlainDate(date) ? date : null;
}

/** Returns "HH:mm". An hour that only a 24-hour clock has needs no period. */
export function parseTypedTime(parts: {
  hour: string;
  minute: string;
  period: Period | null;
}): string | null {
  const typedHour = Number(parts.hour);
  const minute = Number(parts.minute);
  const is24Hour = typedHour === 0 || typedHour > 12;
  if (parts.hour === '' || typedHour > 23 || minute > 59 || (!is24Hour && !parts.period)) {
    return null;
  }
  const hour = is24Hour ? typedHour : (typedHour % 12) + (parts.period === 'pm' ? 12 : 0);
  return `${String(hour).padStart(2, '0')}:${String(minute).padStart(2, '0')}`;
}
