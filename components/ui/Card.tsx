import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';

import { HERO_COLORS, RADII, SPACING } from '@/constants/theme';
import { ColorsContext, useColors } from '@/hooks/useColors';

import { Pressable } from './Pressable';

interface CardProps {
  children: ReactNode;
  /** Makes the whole card a button, so it must then hold no other control. */
  onPress?(): void;
  accessibilityLabel?: string;
  style?: StyleProp<ViewStyle>;
}

export function Card({ children, onPress, accessibilityLabel, style }: CardProps): ReactElement {
  const colors = useColors();
  const cardStyle = [
    styles.card,
    { backgroundColor: colors.card, borderColor: colors.border },
    style,
  ];
  if (!onPress) return <View style={cardStyle}>{children}</View>;
  return (
    <Pressable role="button" aria-label={accessibilityLabel} onPress={onPress} style={cardStyle}>
      {children}
    </Pressable>
  );
}

/** The one dark card, for what is happening now. Its children take the hero colours. */
export function HeroCard({ children }: { children: ReactNode }): ReactElement {
  return (
    <ColorsContext value={HERO_COLORS}>
      <View style={styles.hero}>{children}</View>
    </ColorsContext>
  );
}

const styles = StyleSheet.create({
  card: { gap: SPACING.sm, padding: SPACING.lg, borderRadius: RADII.card, borderWidth: 1 },
  hero: {
    gap: SPACING.md,
    padding: SPACING.gutter,
    borderRadius: RADII.hero,
    backgroundColor: HERO_COLORS.card,
  },
});
