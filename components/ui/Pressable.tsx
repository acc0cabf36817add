import type { ReactElement, ReactNode } from 'react';
import {
  Pressable as NativePressable,
  type PressableProps as NativePressableProps,
  type StyleProp,
  type ViewStyle,
} from 'react-native';
import Animated, {
  useAnimatedStyle,
  useReducedMotion,
  useSharedValue,
  withSpring,
} from 'react-native-reanimated';

import { SPRINGS } from '@/constants/theme';

const AnimatedPressable = Animated.createAnimatedComponent(NativePressable);

export interface PressableProps extends Omit<NativePressableProps, 'style' | 'children' | 'role'> {
  role: NonNullable<NativePressableProps['role']>;
  style?: StyleProp<ViewStyle>;
  children: ReactNode;
}

/** Shrinks slightly while pressed, or fades if the user has asked for reduced motion. */
export function Pressable({ style, ...props }: PressableProps): ReactElement {
  const isMotionReduced = useReducedMotion();
  const pressDepth = useSharedValue(0);
  const pressStyle = useAnimatedStyle(() =>
    isMotionReduced
      ? { opacity: 1 - 0.4 * pressDepth.get() }
      : { transform: [{ scale: 1 - 0.03 * pressDepth.get() }] },
  );
  return (
    <AnimatedPressable
      {...props}
      onPressIn={() => pressDepth.set(withSpring(1, SPRINGS.press))}
      onPressOut={() => pressDepth.set(withSpring(0, SPRINGS.press))}
      style={[style, pressStyle]}
    />
  );
}
