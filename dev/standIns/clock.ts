import type { ClockAdapter } from '@/lib/adapters/clock';

export interface FakeClockAdapter extends ClockAdapter {
  /** Lets `durationMs` pass at once, and fires the timers that become due. */
  advance(durationMs: number): void;
  /** Changes the time in the phone's settings; the monotonic clock is unaffected. */
  changeDeviceTime(differenceMs: number): void;
}

interface Timer {
  dueAt: number;
  fire(): void;
}

/** Follows real time, plus whatever a test adds. */
export function createFakeClockAdapter(): FakeClockAdapter {
  const timers = new Set<Timer>();
  let advancedMs = 0;
  let settingErrorMs = 0;
  const getMonotonicTime = (): number => performance.now() + advancedMs;

  return {
    getDeviceTime: () => Date.now() + advancedMs + settingErrorMs,
    getMonotonicTime,
    setTimer(callback, delayMs) {
      const timer = { dueAt: getMonotonicTime() + delayMs, fire };
      const timeout = setTimeout(fire, delayMs);
      function cancel(): void {
        clearTimeout(timeout);
        timers.delete(timer);
      }
      function fire(): void {
        cancel();
        callback();
      }
      timers.add(timer);
      return cancel;
    },
    advance(durationMs) {
      advancedMs += durationMs;
      for (const timer of [...timers]) {
        if (timers.has(timer) && timer.dueAt <= getMonotonicTime()) timer.fire();
      }
    },
    changeDeviceTime(differenceMs) {
      settingErrorMs += differenceMs;
    },
  };
}
