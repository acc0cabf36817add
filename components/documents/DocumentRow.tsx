import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Badge } from '@/components/ui/Badge';
import type { IconName } from '@/components/ui/Icon';
import { ListRow } from '@/components/ui/List';
import { useIsDocumentSaved, useIsDocumentUnread } from '@/hooks/useDocuments';
import { useCurrentPerson } from '@/hooks/useRecords';
import { useRootNavigation } from '@/hooks/useRootNavigation';
import { useSyncProblem } from '@/hooks/useSyncSummary';
import { useTimeFormatter } from '@/hooks/useTime';
import type { ClientDocument } from '@/lib/documents/documents';
import { formatFileSize } from '@/lib/media/fileTypes';
import { isStaff } from '@/lib/people/roles';
import { formatDateWithYear } from '@/lib/time/plainDate';

const ICONS: Record<ClientDocument['kind'], IconName> = {
  care_plan: 'heart',
  service_agreement: 'edit-3',
  statement: 'dollar-sign',
  other: 'file-text',
};

export function DocumentRow({ document }: { document: ClientDocument }): ReactElement {
  const { t } = useTranslation();
  const navigation = useRootNavigation();
  const date = formatDateWithYear(useTimeFormatter().getDate(document.publishedAt));
  const availability = useIsDocumentSaved(document.id)
    ? t('documents.isSaved')
    : t('documents.needsInternet', { size: formatFileSize(document.sizeBytes) });
  // Staff check before they drive out of signal. Anyone else needs to know only once offline.
  const isOffline = useSyncProblem() === 'offline';
  const isAvailabilityShown = isStaff(useCurrentPerson()) || isOffline;
  return (
    <ListRow
      icon={ICONS[document.kind]}
      title={document.title}
      subtitle={isAvailabilityShown ? `${date}\n${availability}` : date}
      value={useIsDocumentUnread(document.id) && <Badge tone="info" label={t('documents.isNew')} />}
      onPress={() => navigation.navigate('DocumentViewer', { documentId: document.id })}
    />
  );
}
