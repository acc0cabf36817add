import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/ui/Button';
import { CardList } from '@/components/ui/CardList';
import { ErrorState } from '@/components/ui/EmptyState';
import { Column } from '@/components/ui/Layout';
import { Notice } from '@/components/ui/Notice';
import { Skeleton } from '@/components/ui/Skeleton';
import { Text } from '@/components/ui/Text';
import { useErrorMessage } from '@/hooks/useErrorMessage';
import type { NotePagesQuery } from '@/hooks/useNotes';
import { useTimeFormatter } from '@/hooks/useTime';

import { NoteCard, type NoteCardProps } from './NoteCard';

interface NoteListProps {
  rows: readonly NoteCardProps[];
  /** The source of further rows. */
  query: NotePagesQuery;
  header?: ReactElement;
  /** Shown once the server has confirmed that there are no rows. */
  emptyState: ReactElement;
  onRefresh(): Promise<unknown>;
}

/** A scrolling list of notes that loads older ones at its end. */
export function NoteList({
  rows,
  query,
  header,
  emptyState,
  onRefresh,
}: NoteListProps): ReactElement {
  const isComplete = query.isSuccess && !query.hasNextPage;
  const isSearchPaused = Boolean(query.data?.pages.at(-1)?.searchedUntil);

  function renderFooter(): ReactElement {
    if (rows.length === 0 && isComplete) return emptyState;
    if (rows.length === 0 && query.isLoadingError) {
      return <ErrorState error={query.error} onRetry={query.refetch} />;
    }
    return <NoteListFooter query={query} />;
  }

  return (
    <CardList
      data={rows}
      keyExtractor={(row) => row.thread.note.id}
      renderItem={({ item }) => <NoteCard {...item} />}
      ListHeaderComponent={header}
      ListFooterComponent={renderFooter()}
      onRefresh={onRefresh}
      onEndReached={() => {
        if (query.hasNextPage && !query.isFetching && !query.isError && !isSearchPaused) {
          void query.fetchNextPage();
        }
      }}
    />
  );
}

/** The state of the next page: loading, failed, or a button that loads it. */
export function NoteListFooter({ query }: { query: NotePagesQuery }): ReactElement | null {
  const { t } = useTranslation();
  const formatter = useTimeFormatter();
  const getErrorMessage = useErrorMessage();
  const searchedUntil = query.data?.pages.at(-1)?.searchedUntil;

  if (query.isPending || query.isFetchingNextPage) return <Skeleton heights={[132, 132]} />;
  if (query.isError) {
    return (
      <Notice
        icon="cloud-off"
        title={t('notes.list.notLoaded')}
        message={getErrorMessage(query.error)}
        action={{
          label: t('common.tryAgain'),
          onPress: () => (query.isFetchNextPageError ? query.fetchNextPage() : query.refetch()),
        }}
      />
    );
  }
  if (!query.hasNextPage) return null;
  return (
    <Column>
      {searchedUntil && (
        <Text variant="supporting" isCentered>
          {t('notes.team.searchedUntil', { day: formatter.formatDay(searchedUntil) })}
        </Text>
      )}
      <Button
        variant="secondary"
        label={t(searchedUntil ? 'notes.team.searchOlder' : 'notes.list.showOlder')}
        onPress={() => query.fetchNextPage()}
      />
    </Column>
  );
}
