import type { Schemas } from '@/lib/api/types';
import type { PlainDate } from '@/lib/time/plainDate';

export type FundingCategory = Schemas['FundingCategory'];

type Amounts = Pick<FundingCategory, 'allocatedCents' | 'spentCents'>;

export type FundingPeriods = Record<'current' | 'future' | 'past', FundingCategory[]>;

export function getRemainingCents({ allocatedCents, spentCents }: Amounts): number {
  return allocatedCents - spentCents;
}

export function isOverspent(category: Amounts): boolean {
  return getRemainingCents(category) < 0;
}

/** Returns a value from 0 to 1. */
export function getSpentFraction({ allocatedCents, spentCents }: Amounts): number {
  if (spentCents <= 0) return 0;
  return spentCents >= allocatedCents ? 1 : spentCents / allocatedCents;
}

/** Current and future periods that end first come first; past ones are latest first. */
export function groupByPeriod(
  categories: readonly FundingCategory[],
  today: PlainDate,
): FundingPeriods {
  const periods: FundingPeriods = { current: [], future: [], past: [] };
  const sortedCategories = [...categories].sort(
    (first, second) =>
      first.periodEnd.localeCompare(second.periodEnd) || first.name.localeCompare(second.name),
  );
  for (const category of sortedCategories) {
    if (category.periodEnd < today) periods.past.unshift(category);
    else if (category.periodStart > today) periods.future.push(category);
    else periods.current.push(category);
  }
  return periods;
}

/**
 * Returns the category that Home shows: the one with the most left. Categories are never added
 * together, because money often cannot move between them.
 */
export function findMainCategory(
  categories: readonly FundingCategory[],
): FundingCategory | undefined {
  return [...categories].sort(
    (first, second) => getRemainingCents(second) - getRemainingCents(first),
  )[0];
}
