import { createContext, useCallback, useContext, useSyncExternalStore } from 'react';

import type { PlainDate } from '@/lib/time/plainDate';
import type { TimeFormatter } from '@/lib/time/timeFormatter';

import { useUserServices } from './useServices';

const TICK_INTERVAL_MS = 1_000;

export const TimeFormatterContext = createContext<TimeFormatter | null>(null);

export function useTimeFormatter(): TimeFormatter {
  const formatter = useContext(TimeFormatterContext);
  if (!formatter) throw new Error('useTimeFormatter was called while signed out');
  return formatter;
}

/** Derives a value from the current time, and re-renders only when that value changes. */
export function useClockValue<Value extends string | number | boolean | null | undefined>(
  select: (now: number) => Value,
): Value {
  const { serverClock, adapters } = useUserServices();
  const subscribe = useCallback(
    (onTick: () => void) => {
      let cancelTimer = adapters.clock.setTimer(function tick() {
        cancelTimer = adapters.clock.setTimer(tick, TICK_INTERVAL_MS);
        onTick();
      }, TICK_INTERVAL_MS);
      return () => cancelTimer();
    },
    [adapters],
  );
  return useSyncExternalStore(subscribe, () => select(serverClock.getNow()));
}

export function useToday(): PlainDate {
  return useClockValue(useTimeFormatter().getDate);
}
