import { useQuery } from '@tanstack/react-query';
import { useEffect } from 'react';
import { useStore } from 'zustand';

import { sortDocuments, type ClientDocument } from '@/lib/documents/documents';
import { getCacheName } from '@/stores/media/fileCache';

import { useOutboxItems } from './useOutbox';
import { useRecord, useRecordList } from './useRecords';
import { useUserServices } from './useServices';

interface DocumentResult {
  document: ClientDocument | undefined;
  error: unknown;
  refetch(): Promise<unknown>;
}

export function useCachedDocuments(clientId: string | undefined): ClientDocument[] {
  return sortDocuments(useRecordList('documents').filter((item) => item.clientId === clientId));
}

function useReadDocumentIds(): Set<string> {
  const payloads = useOutboxItems('document_read').map(({ payload }) => payload);
  const reads = [...useRecordList('documentReads'), ...payloads];
  return new Set(reads.map(({ documentId }) => documentId));
}

export function useUnreadDocuments(clientId: string | undefined): ClientDocument[] {
  const readIds = useReadDocumentIds();
  return useCachedDocuments(clientId).filter(({ id }) => !readIds.has(id));
}

/** The phone knows the opened marks of cached documents only. */
export function useIsDocumentUnread(documentId: string): boolean {
  const isCached = useRecord('documents', documentId) !== undefined;
  return !useReadDocumentIds().has(documentId) && isCached;
}

export function useIsDocumentSaved(documentId: string): boolean {
  return useStore(useUserServices().media.fileCache, ({ names }) =>
    names.has(getCacheName({ type: 'document', id: documentId })),
  );
}

/** Reads the cache, or the server for a coordinator's client who is not on their own roster. */
export function useDocument(documentId: string): DocumentResult {
  const { apiClient } = useUserServices();
  const cachedDocument = useRecord('documents', documentId);
  const { data, error, refetch } = useQuery({
    queryKey: ['document', documentId],
    enabled: !cachedDocument,
    queryFn: () =>
      apiClient.request('get', '/documents/{document_id}', { path: { document_id: documentId } }),
  });

  return { document: cachedDocument ?? data, error, refetch };
}

/** Records that the user has opened the document, once `isOpen` is true. */
export function useDocumentReadMark(documentId: string, isOpen: boolean): void {
  const { submit, adapters, serverClock } = useUserServices();
  const isUnread = useIsDocumentUnread(documentId);
  useEffect(() => {
    if (!isOpen || !isUnread) return;
    submit({
      entity: 'document_read',
      recordId: adapters.crypto.createUuid(),
      payload: { documentId, readAt: serverClock.getIsoNow() },
      // On a full phone the document only stays marked as new.
    }).catch(() => undefined);
  }, [submit, adapters, serverClock, documentId, isOpen, isUnread]);
}
