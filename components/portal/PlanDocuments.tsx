import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { DocumentRow } from '@/components/documents/DocumentRow';
import { EmptyState } from '@/components/ui/EmptyState';
import { ListGroup, ListRow } from '@/components/ui/List';
import { Section } from '@/components/ui/Section';
import { Text } from '@/components/ui/Text';
import { useRecordList } from '@/hooks/useRecords';
import type { Schemas } from '@/lib/api/types';

type Document = Schemas['Document'];

const KINDS = ['care_plan', 'service_agreement', 'statement', 'other'] as const;
const PAGE_SIZE = 6;

/** Returns the client's documents, newest first. */
function useClientDocuments(clientId: string): Document[] {
  return useRecordList('documents')
    .filter((document) => document.clientId === clientId)
    .sort((first, second) => Date.parse(second.publishedAt) - Date.parse(first.publishedAt));
}

export function PlanDocuments({ clientId }: { clientId: string }): ReactElement {
  const { t } = useTranslation();
  const documents = useClientDocuments(clientId);
  if (documents.length === 0) {
    return (
      <EmptyState
        icon="file-text"
        title={t('portal.plan.noDocumentsTitle')}
        message={t('portal.plan.noDocumentsMessage')}
      />
    );
  }
  const kinds = KINDS.filter((kind) => documents.some((document) => document.kind === kind));
  return (
    <>
      {kinds.map((kind) => (
        <Section key={kind} title={t(`portal.plan.kinds.${kind}`)}>
          <DocumentGroup documents={documents.filter((document) => document.kind === kind)} />
        </Section>
      ))}
    </>
  );
}

export function Statements({ clientId }: { clientId: string }): ReactElement {
  const { t } = useTranslation();
  const statements = useClientDocuments(clientId).filter(({ kind }) => kind === 'statement');
  return (
    <Section title={t('portal.plan.kinds.statement')}>
      {statements.length > 0 ? (
        <DocumentGroup documents={statements} />
      ) : (
        <Text variant="supporting">{t('portal.funding.noStatements')}</Text>
      )}
    </Section>
  );
}

function DocumentGroup({ documents }: { documents: readonly Document[] }): ReactElement {
  const { t } = useTranslation();
  const [visibleCount, setVisibleCount] = useState(PAGE_SIZE);
  return (
    <ListGroup>
      {documents.slice(0, visibleCount).map((document) => (
        <DocumentRow key={document.id} document={document} />
      ))}
      {documents.length > visibleCount && (
        <ListRow
          title={t('common.showMore')}
          trailing={null}
          onPress={() => setVisibleCount(visibleCount + PAGE_SIZE)}
        />
      )}
    </ListGroup>
  );
}
