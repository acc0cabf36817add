import { FlashList, type FlashListProps } from '@shopify/flash-list';
import { useState, type ReactElement } from 'react';
import { RefreshControl, StyleSheet, View } from 'react-native';

import { useListPadding } from '@/components/ui/Screen';
import { SPACING } from '@/constants/theme';
import { useColors } from '@/hooks/useColors';
import { useUserServices } from '@/hooks/useServices';

/** A screen-filling list of cards from the cache, which syncs when pulled down. */
export function CardList<Item>(props: FlashListProps<Item>): ReactElement {
  const { syncEngine } = useUserServices();
  const colors = useColors();
  const padding = useListPadding();
  const [isRefreshing, setIsRefreshing] = useState(false);

  function refresh(): void {
    setIsRefreshing(true);
    void syncEngine.resume().finally(() => setIsRefreshing(false));
  }

  return (
    <FlashList
      contentContainerStyle={padding}
      ItemSeparatorComponent={Separator}
      // New items arrive at the top, where this would keep them out of view.
      maintainVisibleContentPosition={{ disabled: true }}
      refreshControl={
        <RefreshControl refreshing={isRefreshing} onRefresh={refresh} tintColor={colors.text} />
      }
      {...props}
    />
  );
}

function Separator(): ReactElement {
  return <View style={styles.separator} />;
}

const styles = StyleSheet.create({
  separator: { height: SPACING.sm },
});
