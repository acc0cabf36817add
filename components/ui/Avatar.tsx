import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { FONTS, RADII } from '@/constants/theme';
import { useColors } from '@/hooks/useColors';
import { useIsTextLarge } from '@/hooks/useFontScale';
import { getInitials } from '@/lib/people/names';

import { Text } from './Text';

/** Decorative, so it is left out when the text is large. */
export function Avatar({ name, size = 44 }: { name: string; size?: number }): ReactElement | null {
  const backgroundColor = useColors().inset;
  if (useIsTextLarge()) return null;
  return (
    <View aria-hidden style={[styles.avatar, { width: size, height: size, backgroundColor }]}>
      <Text
        allowFontScaling={false}
        style={{ fontFamily: FONTS.bold, fontSize: size * 0.36, lineHeight: size * 0.5 }}
      >
        {getInitials(name)}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  avatar: { borderRadius: RADII.round, alignItems: 'center', justifyContent: 'center' },
});
