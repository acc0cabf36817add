import type { InfiniteData, UseInfiniteQueryResult } from '@tanstack/react-query';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Button } from '@/components/ui/Button';
import { CardList } from '@/components/ui/CardList';
import { ErrorState } from '@/components/ui/EmptyState';
import { Column } from '@/components/ui/Layout';
import { Notice } from '@/components/ui/Notice';
import { Skeleton } from '@/components/ui/Skeleton';
import { SPACING } from '@/constants/theme';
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
  const { syncEngine } = useUserServices();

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
    <CardList
      data={query.data?.pages.flatMap((page) => page.items)}
      keyExtractor={(item) => item.shift.id}
      renderItem={({ item }) => renderItem(item)}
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
      onRefresh={() => Promise.all([syncEngine.resume(), query.refetch()])}
    />
  );
}

const styles = StyleSheet.create({
  header: { paddingBottom: SPACING.sm },
});
