import { useEffect, useState } from 'react';

import { useAppServices } from './useServices';

/** Returns `value` once it has stayed the same for `delayMs`. */
export function useDebouncedValue(value: string, delayMs: number): string {
  const { clock } = useAppServices().adapters;
  const [debouncedValue, setDebouncedValue] = useState(value);
  useEffect(() => clock.setTimer(() => setDebouncedValue(value), delayMs), [clock, delayMs, value]);
  return debouncedValue;
}
