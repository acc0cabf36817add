import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { DocumentRow } from '@/components/documents/DocumentRow';
import { EmptyState } from '@/components/ui/EmptyState';
import { ListGroup, ListRow } from '@/components/ui/List';
import { Section } from '@/components/ui/Section';
import { Text } from '@/components/ui/Text';
import { useCachedDocuments } from '@/hooks/useDocuments';
import type { ClientDocument } from '@/lib/documents/documents';

const KINDS = ['care_plan', 'service_agreement', 'statement', 'other'] as const;
const PAGE_SIZE = 6;

export function PlanDocuments({ clientId }: { clientId: string }): ReactElement {
  const { t } = useTranslation();
  const documents = useCachedDocuments(clientId);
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
  const statements = useCachedDocuments(clientId).filter(({ kind }) => kind === 'statement');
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

function DocumentGroup({ documents }: { documents: readonly ClientDocument[] }): ReactElement {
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
