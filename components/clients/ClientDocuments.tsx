import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { DocumentRow } from '@/components/documents/DocumentRow';
import { EmptyState } from '@/components/ui/EmptyState';
import { ListGroup } from '@/components/ui/List';
import type { ClientDocument } from '@/lib/documents/documents';

export function ClientDocuments({ documents }: { documents: ClientDocument[] }): ReactElement {
  const { t } = useTranslation();
  if (documents.length === 0) {
    return (
      <EmptyState
        icon="file-text"
        title={t('clients.noDocumentsTitle')}
        message={t('clients.noDocumentsMessage')}
      />
    );
  }
  return (
    <ListGroup>
      {documents.map((document) => (
        <DocumentRow key={document.id} document={document} />
      ))}
    </ListGroup>
  );
}
