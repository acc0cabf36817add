const INITIAL_DELAY_MS = 5_000;
const MAX_DELAY_MS = 300_000;
const MAX_JITTER = 0.2;

/** Returns the wait after `failureCount` failures in a row. Jitter spreads out many phones. */
export function getRetryDelayMs(failureCount: number, random: number = Math.random()): number {
  const delayMs = Math.min(INITIAL_DELAY_MS * 2 ** (failureCount - 1), MAX_DELAY_MS);
  return delayMs * (1 - MAX_JITTER * random);
}
