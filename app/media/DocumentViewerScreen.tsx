import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { ScreenProps } from '@/app/navigation/types';
import { DocumentContent } from '@/components/documents/DocumentContent';
import { ViewerScreen } from '@/components/media/ViewerScreen';
import { ActingFor } from '@/components/portal/ActingFor';
import { ErrorState } from '@/components/ui/EmptyState';
import { Skeleton } from '@/components/ui/Skeleton';
import { useLinkedClient } from '@/hooks/portal/useLinkedClients';
import { useDocument } from '@/hooks/useDocuments';

export function DocumentViewerScreen({ route }: ScreenProps<'DocumentViewer'>): ReactElement {
  const { t } = useTranslation();
  const { document, error, refetch } = useDocument(route.params.documentId);
  const client = useLinkedClient(document?.clientId);
  return (
    <ActingFor client={client}>
      <ViewerScreen title={t('documents.title')}>
        {document && <DocumentContent key={document.id} document={document} />}
        {!document &&
          (error ? (
            <ErrorState error={error} onRetry={refetch} />
          ) : (
            <Skeleton heights={[52, 420]} />
          ))}
      </ViewerScreen>
    </ActingFor>
  );
}
