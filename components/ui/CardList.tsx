import { FlashList, type FlashListProps } from '@shopify/flash-list';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { SPACING } from '@/constants/theme';

import { useListPadding } from './Screen';
import { useRefreshControl } from './useRefreshControl';

interface CardListProps<Item> extends Omit<FlashListProps<Item>, 'onRefresh'> {
  onRefresh(): Promise<unknown>;
}

/** A list of cards that fills a screen with `isScrollable={false}`. */
export function CardList<Item>({
  onRefresh,
  renderItem,
  ...props
}: CardListProps<Item>): ReactElement {
  return (
    <FlashList
      renderItem={(info) => <View style={styles.item}>{renderItem?.(info)}</View>}
      contentContainerStyle={useListPadding()}
      refreshControl={useRefreshControl(onRefresh)}
      // New items arrive at the top, where this would keep them out of view.
      maintainVisibleContentPosition={{ disabled: true }}
      keyboardShouldPersistTaps="handled"
      keyboardDismissMode="on-drag"
      {...props}
    />
  );
}

const styles = StyleSheet.create({ item: { paddingBottom: SPACING.sm } });
