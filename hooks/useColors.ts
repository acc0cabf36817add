import { createContext, useContext } from 'react';

import { LIGHT_COLORS, type Colors } from '@/constants/theme';

export const ColorsContext = createContext<Colors>(LIGHT_COLORS);

/** Returns the colours of the surface that the component is on: light, dark or hero. */
export function useColors(): Colors {
  return useContext(ColorsContext);
}
