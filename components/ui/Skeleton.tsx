import { useEffect, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withRepeat,
  withTiming,
} from 'react-native-reanimated';

import { RADII } from '@/constants/theme';
import { useColors } from '@/hooks/useColors';

import { Column } from './Layout';

/** Pulsing blocks in the shape of the content that is loading. */
export function Skeleton({ heights }: { heights: readonly number[] }): ReactElement {
  const { t } = useTranslation();
  const backgroundColor = useColors().inset;
  const opacity = useSharedValue(1);
  const pulseStyle = useAnimatedStyle(() => ({ opacity: opacity.get() }));
  useEffect(() => opacity.set(withRepeat(withTiming(0.5, { duration: 800 }), -1, true)), [opacity]);

  return (
    <Column role="progressbar" aria-label={t('common.loading')} accessible>
      {heights.map((height, index) => (
        <Animated.View
          key={index}
          style={[{ height, backgroundColor, borderRadius: RADII.card }, pulseStyle]}
        />
      ))}
    </Column>
  );
}
