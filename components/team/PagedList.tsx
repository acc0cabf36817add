import { FlashList } from '@shopify/flash-list';
import type { InfiniteData, UseInfiniteQueryResult } from '@tanstack/react-query';
import { useState, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { RefreshControl, StyleSheet, View } from 'react-native';

import { Button } from '@/components/ui/Button';
import { ErrorState } from '@/components/ui/EmptyState';
import { Column } from '@/components/ui/Layout';
import { Notice } from '@/components/ui/Notice';
import { useListPadding } from '@/components/ui/Screen';
import { Skeleton } from '@/components/ui/Skeleton';
import { SPACING } from '@/constants/theme';
import { useColors } from '@/hooks/useColors';
import { useUserServices } from '@/hooks/useServices';

interface PagedListProps<Item> {
  query: UseInfiniteQueryResult<InfiniteData<{ items: Item[] }>>;
  header: ReactNode;
  /** Content below the list. So that it can be reached, further pages then load on request. */
  footer?: ReactElement;
  emptyState: ReactElement | null;
  renderItem(item: Item): ReactElement;
}

/** A list of shifts that loads its next page as it scrolls, with every loading state. */
export function PagedList<Item extends { shift: { id: string } }>({
  query,
  header,
  footer,
  emptyState,
  renderItem,
}: PagedListProps<Item>): ReactElement {
  const { t } = useTranslation();
  const colors = useColors();
  const { syncEngine } = useUserServices();
  const [isRefreshing, setIsRefreshing] = useState(false);

  function refresh(): void {
    setIsRefreshing(true);
    void Promise.all([syncEngine.resume(), query.refetch()]).finally(() => setIsRefreshing(false));
  }

  function renderEmptyList(): ReactElement | null {
    if (query.data) return emptyState;
    if (query.isError) return <ErrorState error={query.error} onRetry={query.refetch} />;
    return <Skeleton heights={[96, 96, 96]} />;
  }

  function renderNextPage(): ReactElement | null {
    if (query.isFetchingNextPage) return <Skeleton heights={[96]} />;
    if (!query.isFetchNextPageError) {
      if (!footer || !query.hasNextPage) return null;
      return (
        <Button
          variant="secondary"
          label={t('common.showMore')}
          onPress={() => query.fetchNextPage()}
        />
      );
    }
    const action = { label: t('common.tryAgain'), onPress: () => query.fetchNextPage() };
    return <Notice tone="warning" message={t('team.loadMoreFailed')} action={action} />;
  }

  return (
    <FlashList
      data={query.data?.pages.flatMap((page) => page.items)}
      keyExtractor={(item) => item.shift.id}
      renderItem={({ item }) => <View style={styles.item}>{renderItem(item)}</View>}
      ListHeaderComponent={
        <Column gap="md" style={styles.header}>
          {header}
        </Column>
      }
      ListEmptyComponent={renderEmptyList()}
      ListFooterComponent={
        <Column gap="md">
          {renderNextPage()}
          {footer}
        </Column>
      }
      onEndReached={() => {
        if (!footer && query.hasNextPage && !query.isFetchNextPageError) {
          void query.fetchNextPage({ cancelRefetch: false });
        }
      }}
      // Otherwise a section that loads into the header is pushed out of view.
      maintainVisibleContentPosition={{ disabled: true }}
      refreshControl={
        <RefreshControl refreshing={isRefreshing} onRefresh={refresh} tintColor={colors.text} />
      }
      contentContainerStyle={useListPadding()}
    />
  );
}

const styles = StyleSheet.create({
  header: { paddingBottom: SPACING.sm },
  item: { paddingBottom: SPACING.sm },
});
