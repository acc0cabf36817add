import type { ClockAdapter } from '@/lib/adapters/clock';

export function createNativeClockAdapter(): ClockAdapter {
  return {
    getDeviceTime: () => Date.now(),
    getMonotonicTime: () => performance.now(),
    setTimer(callback, delayMs) {
      const timer = setTimeout(callback, delayMs);
      return () => clearTimeout(timer);
    },
  };
}
