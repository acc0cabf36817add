import { useInfiniteQuery } from '@tanstack/react-query';
import { useState } from 'react';

import { CURSOR_PAGING } from '@/lib/api/paging';
import { convertToMediaItem, type MediaItem } from '@/lib/media/upload';

import { useRecordList } from './useRecords';
import { useUserServices } from './useServices';
import { useUploads } from './useUploads';

export interface MediaFilter {
  clientId: string;
  noteId?: string;
  formResponseId?: string;
}

interface ClientMedia {
  /** Newest first. */
  items: MediaItem[];
  isLoading: boolean;
  error: unknown;
  hasMore: boolean;
  loadMore(): Promise<unknown>;
}

const PAGE_SIZE = 60;
/** A pull holds each client's latest 30, so a shorter cached list is complete. */
const CACHED_ITEM_COUNT = 30;

/** Merges queued uploads, cached items and, where the cache may be incomplete, server pages. */
export function useClientMedia({ clientId, noteId, formResponseId }: MediaFilter): ClientMedia {
  const { apiClient, user } = useUserServices();
  const [isOlderRequested, setIsOlderRequested] = useState(false);
  const isClientCached = useRecordList('clients').some(({ id }) => id === clientId);
  const cachedItems = useRecordList('mediaItems').filter((item) => item.clientId === clientId);
  const uploads = useUploads(
    ({ state, target }) => state !== 'staged' && target.clientId === clientId,
  );
  const isCacheComplete = isClientCached && cachedItems.length < CACHED_ITEM_COUNT;
  const hasParent = Boolean(noteId ?? formResponseId);
  const isServerNeeded = !isCacheComplete && (!isClientCached || hasParent || isOlderRequested);

  const query = useInfiniteQuery({
    queryKey: ['clientMedia', clientId, noteId, formResponseId],
    enabled: isServerNeeded,
    queryFn: ({ pageParam: cursor }) =>
      apiClient.request('get', '/clients/{client_id}/media', {
        path: { client_id: clientId },
        query: { noteId, formResponseId, cursor, limit: PAGE_SIZE },
      }),
    ...CURSOR_PAGING,
  });

  const allItems = [
    ...uploads.map((upload) => convertToMediaItem(upload, user.id)),
    ...cachedItems,
    ...((isServerNeeded && query.data?.pages.flatMap((page) => page.items)) || []),
  ];
  const items = [...new Map(allItems.map((item) => [item.id, item])).values()]
    .filter((item) => !noteId || item.noteId === noteId)
    .filter((item) => !formResponseId || item.formResponseId === formResponseId)
    .sort((first, second) => Date.parse(second.createdAt) - Date.parse(first.createdAt));

  return {
    items,
    isLoading: query.isLoading,
    error: isServerNeeded ? query.error : null,
    hasMore: !isCacheComplete && (!isServerNeeded || !query.data || query.hasNextPage),
    loadMore() {
      setIsOlderRequested(true);
      return query.hasNextPage ? query.fetchNextPage() : query.refetch();
    },
  };
}
