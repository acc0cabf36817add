import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Column } from '@/components/ui/Layout';
import { SPACING } from '@/constants/theme';
import { useIsTextLarge } from '@/hooks/useFontScale';

interface MediaGridProps<Item> {
  items: readonly Item[];
  /** Large text takes one column fewer. */
  columnCount: number;
  renderItem(item: Item, index: number): ReactNode;
}

export function MediaGrid<Item extends { id: string }>({
  items,
  columnCount,
  renderItem,
}: MediaGridProps<Item>): ReactElement {
  const isTextLarge = useIsTextLarge();
  const width = `${100 / (isTextLarge ? columnCount - 1 : columnCount)}%` as const;
  return (
    <View style={styles.grid}>
      {items.map((item, index) => (
        <Column key={item.id} gap="xs" style={[styles.cell, { width }]}>
          {renderItem(item, index)}
        </Column>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  grid: { flexDirection: 'row', flexWrap: 'wrap', margin: -SPACING.xs },
  cell: { padding: SPACING.xs },
});
