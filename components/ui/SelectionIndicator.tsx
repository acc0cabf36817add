import type { ReactElement } from 'react';
import { StyleSheet, type LayoutRectangle } from 'react-native';
import Animated, { useAnimatedStyle, withSpring } from 'react-native-reanimated';

import { SPRINGS } from '@/constants/theme';

interface SelectionIndicatorProps {
  /** The selected sibling's layout. */
  frame: LayoutRectangle;
  color: string;
  borderRadius: number;
}

/** The background that slides to the selected tab or segment. */
export function SelectionIndicator({
  frame: { x, y, width, height },
  color,
  borderRadius,
}: SelectionIndicatorProps): ReactElement {
  const slideStyle = useAnimatedStyle(() => ({
    left: withSpring(x, SPRINGS.selection),
    top: withSpring(y, SPRINGS.selection),
    width: withSpring(width, SPRINGS.selection),
  }));
  return (
    <Animated.View
      style={[styles.indicator, { height, borderRadius, backgroundColor: color }, slideStyle]}
    />
  );
}

const styles = StyleSheet.create({ indicator: { position: 'absolute' } });
