import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ListGroup, ListRow } from '@/components/ui/List';
import { Section } from '@/components/ui/Section';
import { Text } from '@/components/ui/Text';
import { useReviewAction } from '@/hooks/useIncidents';
import { useTimeFormatter } from '@/hooks/useTime';
import type { Schemas } from '@/lib/api/types';

import { ClassificationCard } from './ClassificationCard';
import { ClassificationSheet } from './ClassificationSheet';
import { PastTimeSheet } from './PastTimeSheet';

/** The schemes that apply with their deadlines, and when the provider became aware. */
export function ReportingSection({ review }: { review: Schemas['IncidentReview'] }): ReactElement {
  const { t } = useTranslation();
  const formatter = useTimeFormatter();
  const action = useReviewAction(review.id);
  const [openSheet, setOpenSheet] = useState<'awareness' | 'classification' | null>(null);
  const closeSheet = (): void => setOpenSheet(null);
  const isOpen = review.closedAt === null;

  async function saveAwareness(awareAt: string): Promise<void> {
    const isSaved = await action.run((request, path) =>
      request('put', '/incidents/{note_id}/awareness', { path, body: { awareAt } }),
    );
    if (isSaved) closeSheet();
  }

  return (
    <Section title={t('incidents.review.reporting')}>
      {review.classifications.map((classification) => (
        <ClassificationCard
          key={classification.id}
          review={review}
          classification={classification}
        />
      ))}
      <ListGroup>
        <ListRow
          icon="eye"
          title={t('incidents.review.awareness')}
          subtitle={
            review.awareAt
              ? formatter.formatDayAndTime(review.awareAt)
              : t('incidents.review.awarenessUnset')
          }
          onPress={isOpen ? () => setOpenSheet('awareness') : undefined}
        />
        {isOpen && (
          <ListRow
            icon="plus"
            title={t('incidents.classification.add')}
            subtitle={t('incidents.classification.addHint')}
            onPress={() => setOpenSheet('classification')}
          />
        )}
      </ListGroup>
      <Text variant="supporting">{t('incidents.review.disclaimer')}</Text>
      {openSheet === 'awareness' && (
        <PastTimeSheet
          title={t('incidents.review.awarenessQuestion')}
          description={t('incidents.review.awarenessHint')}
          initialTime={review.awareAt ?? review.submittedAt}
          errorMessage={action.errorMessage}
          onSave={saveAwareness}
          onClose={closeSheet}
        />
      )}
      {openSheet === 'classification' && (
        <ClassificationSheet review={review} onClose={closeSheet} />
      )}
    </Section>
  );
}
