import { addPlainDays, type PlainDate } from '@/lib/time/plainDate';

import type { NoteType } from './thread';

export interface DateRange {
  fromDate?: PlainDate;
  toDate?: PlainDate;
}

export interface NoteFilters extends DateRange {
  clientId?: string;
  shiftId?: string;
  authorId?: string;
  type?: NoteType;
  search?: string;
}

const PERIOD_DAY_COUNTS = { today: 1, week: 7, month: 30 };

export const DATE_PERIODS = ['any', 'today', 'week', 'month', 'custom'] as const;

export type DatePeriod = (typeof DATE_PERIODS)[number];

export function getDateRange(period: Exclude<DatePeriod, 'custom'>, today: PlainDate): DateRange {
  const fromDate =
    period === 'any' ? undefined : addPlainDays(today, 1 - PERIOD_DAY_COUNTS[period]);
  return { fromDate, toDate: undefined };
}

export function getDatePeriod(range: DateRange, today: PlainDate): DatePeriod {
  if (range.toDate) return 'custom';
  const matchingPeriod = DATE_PERIODS.find(
    (period) => period !== 'custom' && getDateRange(period, today).fromDate === range.fromDate,
  );
  return matchingPeriod ?? 'custom';
}
