import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { RADII, type Colors } from '@/constants/theme';
import { useColors } from '@/hooks/useColors';

interface ProgressBarProps {
  label: string;
  /** Clamped to the range 0 to 1. */
  fraction: number;
  color?: keyof Colors;
}

export function ProgressBar({ label, fraction, color = 'action' }: ProgressBarProps): ReactElement {
  const colors = useColors();
  const percent = Math.round(Math.min(1, Math.max(0, fraction)) * 100);
  return (
    <View
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={percent}
      style={[styles.bar, { backgroundColor: colors.inset }]}
    >
      <View style={[styles.bar, { width: `${percent}%`, backgroundColor: colors[color] }]} />
    </View>
  );
}

const styles = StyleSheet.create({ bar: { height: 10, borderRadius: RADII.round } });
