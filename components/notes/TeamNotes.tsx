import { useMemo, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { EmptyState } from '@/components/ui/EmptyState';
import { Column } from '@/components/ui/Layout';
import { Input } from '@/components/ui/TextField';
import { SPACING } from '@/constants/theme';
import { useDebouncedValue } from '@/hooks/useDebouncedValue';
import { useNotePages } from '@/hooks/useNotes';
import type { NoteFilters } from '@/lib/notes/filters';
import { convertFetchedThread } from '@/lib/notes/thread';

import { NoteFilterBar } from './NoteFilterBar';
import { NoteList } from './NoteList';

const SEARCH_DELAY_MS = 300;
const MAX_SEARCH_LENGTH = 100;

/** The notes of a coordinator's teams, with filters and text search. */
export function TeamNotes(): ReactElement {
  const { t } = useTranslation();
  const [filters, setFilters] = useState<NoteFilters>({});
  const [searchText, setSearchText] = useState('');
  const search = useDebouncedValue(searchText.trim(), SEARCH_DELAY_MS) || undefined;
  const query = useNotePages({ ...filters, search });
  const rows = useMemo(
    () =>
      (query.data?.pages ?? [])
        .flatMap((page) => page.items)
        .map((item) => ({
          thread: convertFetchedThread(item),
          authors: item.authors,
          clientName: item.clientName,
        })),
    [query.data],
  );

  function clearFilters(): void {
    setFilters({});
    setSearchText('');
  }

  const header = (
    <Column style={styles.header}>
      <Input
        icon="search"
        label={t('notes.team.search')}
        placeholder={t('notes.team.search')}
        returnKeyType="search"
        autoCapitalize="none"
        maxLength={MAX_SEARCH_LENGTH}
        value={searchText}
        onChangeText={setSearchText}
      />
      <NoteFilterBar
        filters={filters}
        onChange={(changes) => setFilters({ ...filters, ...changes })}
      />
    </Column>
  );
  const emptyState =
    search || Object.values(filters).some(Boolean) ? (
      <EmptyState
        icon="search"
        title={t('notes.team.noMatchTitle')}
        message={t('notes.team.noMatchMessage')}
        action={{ label: t('notes.team.clear'), onPress: clearFilters }}
      />
    ) : (
      <EmptyState
        icon="file-text"
        title={t('notes.list.emptyTitle')}
        message={t('notes.team.emptyMessage')}
      />
    );

  return (
    <NoteList
      rows={rows}
      query={query}
      header={header}
      emptyState={emptyState}
      onRefresh={query.refetch}
    />
  );
}

const styles = StyleSheet.create({ header: { paddingBottom: SPACING.md } });
