import type { Adapters } from '@/lib/adapters';
import type { Unsubscribe } from '@/lib/adapters/clock';

const BACKGROUND_TIMEOUT_MS = 5 * 60_000;
/** A smaller step backwards comes from the phone's own time service. */
const MAX_CLOCK_CORRECTION_MS = 2000;

/**
 * Calls `onTimeout` when the app returns after the timeout. The device clock can be set backwards
 * and the monotonic clock stops during sleep, so both are checked.
 */
export function watchBackgroundTimeout(
  { appState, clock }: Pick<Adapters, 'appState' | 'clock'>,
  onTimeout: () => void,
): Unsubscribe {
  let leftAt: { deviceTime: number; monotonicTime: number } | null = null;

  // Face ID and permission dialogs make the app `inactive`, which is not timed.
  return appState.subscribe((state) => {
    if (state === 'background') {
      leftAt ??= { deviceTime: clock.getDeviceTime(), monotonicTime: clock.getMonotonicTime() };
    } else if (state === 'active' && leftAt) {
      const deviceElapsedMs = clock.getDeviceTime() - leftAt.deviceTime;
      const monotonicElapsedMs = clock.getMonotonicTime() - leftAt.monotonicTime;
      const wasClockSetBack = deviceElapsedMs < monotonicElapsedMs - MAX_CLOCK_CORRECTION_MS;
      leftAt = null;
      if (deviceElapsedMs >= BACKGROUND_TIMEOUT_MS || wasClockSetBack) onTimeout();
    }
  });
}
