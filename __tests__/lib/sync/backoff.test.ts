import { getRetryDelayMs } from '@/lib/sync/backoff';

test('the delay doubles from 5 seconds to 5 minutes', () => {
  const delays = [1, 2, 3, 6, 7, 2000].map((failureCount) => getRetryDelayMs(failureCount, 0));

  expect(delays).toEqual([5_000, 10_000, 20_000, 160_000, 300_000, 300_000]);
});

test('jitter shortens the delay by up to a fifth', () => {
  expect(getRetryDelayMs(1, 1)).toBe(4_000);
});
