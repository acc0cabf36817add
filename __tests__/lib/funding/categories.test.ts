import {
  findMainCategory,
  getSpentFraction,
  groupByPeriod,
  isOverspent,
  type FundingCategory,
} from '@/lib/funding/categories';
import { formatMoney } from '@/lib/funding/money';

function buildCategory(overrides: Partial<FundingCategory> = {}): FundingCategory {
  return {
    id: 'category',
    clientId: 'client',
    name: 'Daily life',
    periodStart: '2027-01-01',
    periodEnd: '2027-03-31',
    allocatedCents: 795_000,
    spentCents: 79_500,
    updatedAt: '2027-01-08T00:00:00Z',
    ...overrides,
  };
}

test.each([
  [0, '$0.00'],
  [5, '$0.05'],
  [125_000, '$1,250.00'],
  [-25_000, '−$250.00'],
  [123_456_789, '$1,234,567.89'],
])('%i cents is formatted as %s', (cents, expected) => {
  expect(formatMoney(cents)).toBe(expected);
});

test('a category that is exactly spent is not overspent', () => {
  expect(isOverspent({ allocatedCents: 100, spentCents: 100 })).toBe(false);
});

test.each([
  [1000, 250, 0.25],
  [1000, 1025, 1],
  [1000, -50, 0],
  [0, 0, 0],
  [0, 10, 1],
])('allocated %i and spent %i fill %d of the bar', (allocatedCents, spentCents, expected) => {
  expect(getSpentFraction({ allocatedCents, spentCents })).toBe(expected);
});

test.each([
  ['2026-12-31', 'future'],
  ['2027-01-01', 'current'],
  ['2027-03-31', 'current'],
  ['2027-04-01', 'past'],
] as const)('on %s the March quarter is %s', (today, period) => {
  expect(groupByPeriod([buildCategory()], today)[period]).toHaveLength(1);
});

test('the main category is the one with the most left', () => {
  const overspent = buildCategory({ allocatedCents: 1_000_000, spentCents: 1_025_000 });
  const inCredit = buildCategory();

  expect(findMainCategory([overspent, inCredit])).toBe(inCredit);
});
