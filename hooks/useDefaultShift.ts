import { getClockInWindow, type Shift } from '@/lib/shifts/shift';

import { useCurrentShift } from './useShifts';
import { useClockValue } from './useTime';

/** Returns the shift that a new record most likely belongs to, which is never one hours away. */
export function useDefaultShift(): Shift | undefined {
  const shift = useCurrentShift();
  const isDue = useClockValue((now) => !!shift && getClockInWindow(shift, now) !== 'early');
  return isDue ? shift : undefined;
}
