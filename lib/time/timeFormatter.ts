import { TZDate } from '@date-fns/tz';
import { format } from 'date-fns';
import type { TFunction } from 'i18next';

import { MINUTE_MS } from '@/constants/durations';

import { countDaysBetween, formatDateWithYear, formatPlainDate, type PlainDate } from './plainDate';

/** An ISO 8601 timestamp, or milliseconds since the epoch. */
export type Instant = string | number;

const MAX_CACHE_SIZE = 5_000;

/** Shows instants in the organisation's time zone, wherever the phone is. */
export interface TimeFormatter {
  getDate(instant: Instant): PlainDate;
  /** Gives "09:30". */
  getTimeOfDay(instant: Instant): string;
  /** Converts a local date and "HH:mm" to ISO 8601. */
  getInstant(date: PlainDate, timeOfDay: string): string;
  /** Gives "9:30 am", or "9 am" on the hour. */
  formatTime(instant: Instant): string;
  /** Gives { digits: "9:00", period: "am" }. */
  splitTime(instant: Instant): { digits: string; period: string };
  /** Gives "9 am to 11:30 am". */
  formatSpan(start: Instant, end: Instant): string;
  /** Gives "Today", "Tomorrow", "Yesterday", "Monday 11 January" or "3 March 2024". */
  formatDay(instant: Instant): string;
  /** Gives "Today, 9:30 am". */
  formatDayAndTime(instant: Instant): string;
  /** Gives "1 h 12 min". */
  formatDuration(durationMs: number): string;
}

export function createTimeFormatter(
  timeZone: string,
  getNow: () => number,
  t: TFunction,
): TimeFormatter {
  // A time zone lookup goes through the Intl polyfill, which is too slow to repeat for each row.
  const localTimes = new Map<number, string>();

  function getLocalTime(instant: Instant): string {
    const minute = Math.floor(new Date(instant).getTime() / MINUTE_MS);
    let localTime = localTimes.get(minute);
    if (localTime === undefined) {
      if (localTimes.size >= MAX_CACHE_SIZE) localTimes.clear();
      localTime = format(new TZDate(minute * MINUTE_MS, timeZone), 'yyyy-MM-dd HH:mm');
      localTimes.set(minute, localTime);
    }
    return localTime;
  }

  const getDate = (instant: Instant): PlainDate => getLocalTime(instant).slice(0, 10);
  const getTimeOfDay = (instant: Instant): string => getLocalTime(instant).slice(11);
  const formatTime = (instant: Instant): string => formatTimeOfDay(getTimeOfDay(instant));

  function formatDay(instant: Instant): string {
    const date = getDate(instant);
    const dayOffset = countDaysBetween(getDate(getNow()), date);
    if (dayOffset === 0) return t('common.today');
    if (dayOffset === 1) return t('common.tomorrow');
    if (dayOffset === -1) return t('common.yesterday');
    return Math.abs(dayOffset) > 180 ? formatDateWithYear(date) : formatPlainDate(date);
  }

  return {
    getDate,
    getTimeOfDay,
    formatTime,
    formatDay,
    getInstant(date, timeOfDay) {
      const [year = 0, month = 1, day = 1] = date.split('-').map(Number);
      const [hour = 0, minute = 0] = timeOfDay.split(':').map(Number);
      const localTime = new TZDate(year, month - 1, day, hour, minute, timeZone);
      return new Date(localTime.getTime()).toISOString();
    },
    splitTime: (instant) => splitTimeOfDay(getTimeOfDay(instant)),
    formatSpan: (start, end) =>
      t('common.span', { start: formatTime(start), end: formatTime(end) }),
    formatDayAndTime: (instant) => `${formatDay(instant)}, ${formatTime(instant)}`,
    formatDuration(durationMs) {
      const totalMinutes = Math.max(0, Math.floor(durationMs / MINUTE_MS));
      const values = { hours: Math.floor(totalMinutes / 60), minutes: totalMinutes % 60 };
      if (values.hours === 0) return t('common.minutes', values);
      return t(values.minutes === 0 ? 'common.hours' : 'common.hoursAndMinutes', values);
    },
  };
}

/** Converts "21:05" to { digits: "9:05", period: "pm" }. */
export function splitTimeOfDay(timeOfDay: string): { digits: string; period: 'am' | 'pm' } {
  const hour = Number(timeOfDay.slice(0, 2));
  return { digits: `${hour % 12 || 12}${timeOfDay.slice(2)}`, period: hour < 12 ? 'am' : 'pm' };
}

/** Converts "21:05" to "9:05 pm", and "09:00" to "9 am". */
export function formatTimeOfDay(timeOfDay: string): string {
  const { digits, period } = splitTimeOfDay(timeOfDay);
  return `${digits.replace(':00', '')} ${period}`;
}
