import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import {
  COUNT_BADGE_COLORS,
  getTint,
  getToneColor,
  RADII,
  SPACING,
  type Tone,
} from '@/constants/theme';
import { useColors } from '@/hooks/useColors';

import { Icon, type IconName } from './Icon';
import { Text } from './Text';

export interface BadgeProps {
  label: string;
  tone?: Tone;
  icon?: IconName;
}

export function Badge({ label, tone = 'neutral', icon }: BadgeProps): ReactElement {
  const color = tone === 'neutral' ? 'secondary' : tone;
  return (
    <View style={[styles.badge, { backgroundColor: getTint(getToneColor(useColors(), tone)) }]}>
      {icon && <Icon name={icon} size={14} color={color} />}
      <Text variant="badge" color={color}>
        {label}
      </Text>
    </View>
  );
}

/** Decorative: the label of the control that holds it must state the count. */
export function CountBadge({ count }: { count: number }): ReactElement | null {
  if (count === 0) return null;
  return (
    <View style={styles.count} aria-hidden>
      <Text variant="tab" maxFontSizeMultiplier={1.3} style={styles.countText}>
        {count > 99 ? '99+' : count}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  badge: {
    maxWidth: '100%',
    flexDirection: 'row',
    alignItems: 'center',
    gap: 6,
    paddingHorizontal: SPACING.sm,
    paddingVertical: 5,
    borderRadius: RADII.badge,
  },
  count: {
    minWidth: 20,
    minHeight: 20,
    paddingHorizontal: 5,
    borderRadius: RADII.round,
    alignItems: 'center',
    justifyContent: 'center',
    backgroundColor: COUNT_BADGE_COLORS.background,
  },
  countText: { color: COUNT_BADGE_COLORS.text, flexShrink: 0 },
});
