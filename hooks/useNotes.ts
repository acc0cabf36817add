import {
  skipToken,
  useInfiniteQuery,
  useMutation,
  useQuery,
  type InfiniteData,
  type UseInfiniteQueryResult,
  type UseMutationResult,
} from '@tanstack/react-query';
import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';

import { CURSOR_PAGING } from '@/lib/api/paging';
import type { Schemas } from '@/lib/api/types';
import { NOTE_DRAFT_KIND, noteDraftSchema, type NoteDraft } from '@/lib/notes/draft';
import type { NoteFilters } from '@/lib/notes/filters';
import {
  buildThreads,
  convertItemToNote,
  listThreadNotes,
  type LocalNote,
  type Note,
  type NoteThread,
} from '@/lib/notes/thread';
import { getClientName } from '@/lib/people/names';
import type { Draft } from '@/stores/drafts';

import { useDrafts } from './useDrafts';
import { useOutboxItems } from './useOutbox';
import { useCurrentPerson, useRecord, useRecordList, useRecordsById } from './useRecords';
import { useUserServices } from './useServices';

const NOTES_QUERY_KEY = 'notes';

const NO_NOTES: readonly Note[] = [];

function useQueuedNotes(): LocalNote[] {
  const items = useOutboxItems('note');
  const userId = useUserServices().user.id;
  return useMemo(() => items.map((item) => convertItemToNote(item, userId)), [items, userId]);
}

export function useNoteDrafts(): Draft<NoteDraft>[] {
  return useDrafts(NOTE_DRAFT_KIND, noteDraftSchema);
}

/** Returns a client's cached and queued threads, and those in `fetchedNotes`, newest first. */
export function useClientThreads(clientId: string, fetchedNotes = NO_NOTES): NoteThread[] {
  const cachedNotes = useRecordList('notes');
  const queuedNotes = useQueuedNotes();
  return useMemo(() => {
    const isForClient = (note: Note): boolean => note.clientId === clientId;
    return buildThreads(
      [...fetchedNotes, ...cachedNotes.filter(isForClient)],
      queuedNotes.filter(isForClient),
    );
  }, [cachedNotes, clientId, fetchedNotes, queuedNotes]);
}

/** Returns whether the user has submitted a progress note for the shift. */
export function useHasShiftNote(shiftId: string): boolean {
  const userId = useUserServices().user.id;
  return [...useRecordList('notes'), ...useQueuedNotes()].some(
    (note) => note.shiftId === shiftId && note.authorId === userId && note.type === 'progress',
  );
}

interface NoteThreadResult {
  thread: NoteThread | undefined;
  clientName: string | undefined;
  /** The names that came with a thread from the server. */
  authors: Schemas['Name'][] | undefined;
  error: unknown;
  refetch(): Promise<unknown>;
}

/** Finds the thread that holds `noteId` on the phone, or else on the server. */
export function useNoteThread(noteId: string | undefined): NoteThreadResult {
  const { apiClient } = useUserServices();
  const cachedNotes = useRecordList('notes');
  const queuedNotes = useQueuedNotes();
  const localNotes = [...cachedNotes, ...queuedNotes];
  const originalId = localNotes.find(({ id }) => id === noteId)?.parentNoteId ?? noteId;
  const isLocal = localNotes.some(({ id }) => id === originalId);
  const query = useQuery({
    queryKey: [NOTES_QUERY_KEY, 'thread', originalId],
    queryFn:
      originalId && !isLocal
        ? () => apiClient.request('get', '/notes/{note_id}', { path: { note_id: originalId } })
        : skipToken,
  });

  const fetched = query.data;
  const threadId = fetched?.note.id ?? originalId;
  const isInThread = (note: Note): boolean => (note.parentNoteId ?? note.id) === threadId;
  const [storedThread] = buildThreads(
    [...(fetched ? listThreadNotes(fetched) : []), ...cachedNotes.filter(isInThread)],
    queuedNotes.filter(isInThread),
  );
  // An unsent addendum stays readable when its original is not.
  const queuedNote = queuedNotes.find(({ id }) => id === noteId);
  const thread = storedThread ?? (queuedNote && { note: queuedNote, addenda: [] });
  const client = useRecord('clients', thread?.note.clientId);
  return {
    thread,
    clientName: client ? getClientName(client) : fetched?.clientName,
    authors: fetched?.authors,
    error: query.error,
    refetch: query.refetch,
  };
}

export type NotePagesQuery = UseInfiniteQueryResult<InfiniteData<Schemas['NoteThreadPage']>>;

export function useNotePages(filters: NoteFilters, isEnabled = true): NotePagesQuery {
  const { apiClient } = useUserServices();
  return useInfiniteQuery({
    queryKey: [NOTES_QUERY_KEY, 'pages', filters],
    queryFn: ({ pageParam: cursor }) =>
      apiClient.request('get', '/notes', { query: { ...filters, cursor } }),
    enabled: isEnabled,
    ...CURSOR_PAGING,
  });
}

interface ClientNoteHistory {
  threads: NoteThread[];
  /** The names that came with the server's pages. */
  authors: Schemas['Name'][];
  query: NotePagesQuery;
}

/** Returns a client's threads on the phone at once, and adds the server's pages if `isFetched`. */
export function useClientNoteHistory(clientId: string, isFetched = true): ClientNoteHistory {
  const query = useNotePages({ clientId }, isFetched);
  const { notes, authors } = useMemo(() => {
    // A disabled query keeps its last pages, which can hold a note that was since retracted.
    const items = (isFetched && query.data?.pages.flatMap((page) => page.items)) || [];
    return {
      notes: items.flatMap((item) => listThreadNotes(item)),
      authors: items.flatMap((item) => item.authors),
    };
  }, [isFetched, query.data]);
  return { threads: useClientThreads(clientId, notes), authors, query };
}

export function useNoteFilterOptions(): Schemas['NoteFilterOptions'] | undefined {
  const { apiClient } = useUserServices();
  return useQuery({
    queryKey: [NOTES_QUERY_KEY, 'filterOptions'],
    queryFn: () => apiClient.request('get', '/notes/filter-options', {}),
    enabled: useCurrentPerson().role === 'coordinator',
  }).data;
}

/** The mutation takes the reason. */
export function useNoteRetraction(noteId: string): UseMutationResult<void, Error, string> {
  const { apiClient, syncEngine } = useUserServices();
  return useMutation({
    mutationFn: (reason: string) =>
      apiClient.request('put', '/notes/{note_id}/retraction', {
        path: { note_id: noteId },
        body: { reason },
      }),
    onSuccess: () => void syncEngine.sync(),
  });
}

/** Returns a function that names a note's author, from the cache or else from `authors`. */
export function useAuthorName(authors?: readonly Schemas['Name'][]): (userId: string) => string {
  const { t } = useTranslation();
  const { user } = useUserServices();
  const people = useRecordsById('people');
  return (userId) => {
    if (userId === user.id) return t('notes.you');
    const fetchedName = authors?.find(({ id }) => id === userId)?.name;
    return people[userId]?.displayName ?? fetchedName ?? t('notes.unknownAuthor');
  };
}
