import { useWindowDimensions } from 'react-native';

const MIN_REGULAR_WIDTH = 340;

/** True when a small screen or large text leaves no room for decoration beside the words. */
export function useIsNarrowLayout(): boolean {
  const { width, fontScale } = useWindowDimensions();
  return width / fontScale < MIN_REGULAR_WIDTH;
}
