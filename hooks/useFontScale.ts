import { createContext, useContext } from 'react';
import { useWindowDimensions } from 'react-native';

const MIN_LARGE_FONT_SCALE = 1.4;

/** An entry point provides this where the window does not report the font scale. */
export const FontScaleContext = createContext<number | null>(null);

export function useFontScale(): number {
  const { fontScale } = useWindowDimensions();
  return useContext(FontScaleContext) ?? fontScale;
}

/** True when the text needs the width that icons and avatars otherwise take. */
export function useIsTextLarge(): boolean {
  return useFontScale() >= MIN_LARGE_FONT_SCALE;
}
