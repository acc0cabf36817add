import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView } from 'react-native';

import { FileViewer } from '@/components/media/FileViewer';
import { Card } from '@/components/ui/Card';
import { Column } from '@/components/ui/Layout';
import { SegmentedControl } from '@/components/ui/SegmentedControl';
import { Text } from '@/components/ui/Text';
import { useDecryptedFile } from '@/hooks/useDecryptedFile';
import { useDocumentReadMark } from '@/hooks/useDocuments';
import { useTimeFormatter } from '@/hooks/useTime';
import type { ClientDocument } from '@/lib/documents/documents';
import { formatDateWithYear } from '@/lib/time/plainDate';

const VIEWS = ['full', 'summary'] as const;

/** A document's PDF, and its plain-language summary for people who cannot read the PDF. */
export function DocumentContent({ document }: { document: ClientDocument }): ReactElement {
  const { t } = useTranslation();
  const date = formatDateWithYear(useTimeFormatter().getDate(document.publishedAt));
  const file = useDecryptedFile({ type: 'document', id: document.id });
  const [view, setView] = useState<(typeof VIEWS)[number]>('full');
  useDocumentReadMark(document.id, file.status === 'ready');

  return (
    <>
      <Column gap="none">
        <Text variant="heading" role="heading" numberOfLines={2}>
          {document.title}
        </Text>
        <Text variant="supporting">{t('documents.published', { date })}</Text>
      </Column>
      {document.summary ? (
        <SegmentedControl
          label={t('documents.views.label')}
          options={VIEWS.map((value) => ({ value, label: t(`documents.views.${value}`) }))}
          value={view}
          onChange={(value) => setView(value)}
        />
      ) : null}
      {view === 'full' ? (
        <FileViewer file={file} label={document.title} />
      ) : (
        <ScrollView>
          <Card>
            <Text selectable>{document.summary}</Text>
          </Card>
        </ScrollView>
      )}
    </>
  );
}
