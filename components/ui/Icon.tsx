import Feather from '@expo/vector-icons/Feather';
import type { ComponentProps, ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import type { Colors } from '@/constants/theme';
import { useColors } from '@/hooks/useColors';
import { useIsTextLarge } from '@/hooks/useFontScale';

export type IconName = ComponentProps<typeof Feather>['name'];

interface IconProps {
  name: IconName;
  size?: number;
  color?: keyof Colors;
}

/** Decorative: the control or text beside it carries the meaning. */
export function Icon({ name, size = 20, color = 'text' }: IconProps): ReactElement {
  return <Feather name={name} size={size} color={useColors()[color]} aria-hidden />;
}

/** An icon on a small tile, at the start of a row. It is left out when the text is large. */
export function IconTile({ name, color }: Omit<IconProps, 'size'>): ReactElement | null {
  const backgroundColor = useColors().inset;
  if (useIsTextLarge()) return null;
  return (
    <View style={[styles.tile, { backgroundColor }]}>
      <Icon name={name} size={18} color={color} />
    </View>
  );
}

const styles = StyleSheet.create({
  tile: { width: 36, height: 36, borderRadius: 10, alignItems: 'center', justifyContent: 'center' },
});
