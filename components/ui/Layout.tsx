import type { ReactElement } from 'react';
import { StyleSheet, View, type ViewProps } from 'react-native';

import { SPACING } from '@/constants/theme';
import { useColors } from '@/hooks/useColors';

interface ColumnProps extends ViewProps {
  gap?: keyof typeof SPACING | 'none';
  /** Takes the free width of the enclosing row. */
  fill?: boolean;
}

interface RowProps extends ColumnProps {
  align?: 'center' | 'flex-start' | 'flex-end' | 'baseline' | 'stretch';
  /** Pushes the children apart, and wraps them when large text leaves no room. */
  spread?: boolean;
  wrap?: boolean;
}

const getGap = (gap: NonNullable<ColumnProps['gap']>): number =>
  gap === 'none' ? 0 : SPACING[gap];

export function Column({ gap = 'sm', fill, style, ...props }: ColumnProps): ReactElement {
  return <View {...props} style={[{ gap: getGap(gap) }, fill && styles.fill, style]} />;
}

export function Row({ align = 'center', spread, wrap, style, ...props }: RowProps): ReactElement {
  return (
    <Column
      {...props}
      style={[
        styles.row,
        { alignItems: align },
        spread && styles.spread,
        (wrap || spread) && styles.wrap,
        style,
      ]}
    />
  );
}

export function Divider(): ReactElement {
  return <View style={[styles.divider, { backgroundColor: useColors().border }]} />;
}

const styles = StyleSheet.create({
  fill: { flex: 1, minWidth: 0 },
  row: { flexDirection: 'row' },
  spread: { justifyContent: 'space-between' },
  wrap: { flexWrap: 'wrap', rowGap: SPACING.xs },
  divider: { height: 1 },
});
