import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Badge } from '@/components/ui/Badge';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { Column, Divider, Row } from '@/components/ui/Layout';
import { Notice } from '@/components/ui/Notice';
import { Text } from '@/components/ui/Text';
import { TextField } from '@/components/ui/TextField';
import { useFeedback } from '@/hooks/useFeedback';
import { useReviewAction } from '@/hooks/useIncidents';
import { useTimeFormatter } from '@/hooks/useTime';
import type { Schemas } from '@/lib/api/types';
import { MAX_NAME_LENGTH } from '@/lib/incidents/incident';

import { DeadlineBadge } from './DeadlineCountdown';
import { PastTimeSheet } from './PastTimeSheet';

interface ClassificationCardProps {
  review: Schemas['IncidentReview'];
  classification: Schemas['IncidentClassification'];
}

/** One scheme, with each notice that it requires. */
export function ClassificationCard({
  review,
  classification,
}: ClassificationCardProps): ReactElement {
  const { t } = useTranslation();
  const feedback = useFeedback();
  const action = useReviewAction(review.id);
  const { id, scheme, schemeName, reportableType, causedHarm, priority } = classification;
  const deadlines = review.deadlines.filter(({ classificationId }) => classificationId === id);
  const details = [
    reportableType && t(`incidents.classification.types.${reportableType}`),
    causedHarm !== null && t(`incidents.classification.${causedHarm ? 'harm' : 'noHarm'}`),
    priority && t('incidents.classification.priority', { priority }),
  ].filter(Boolean);

  async function remove(): Promise<void> {
    const isConfirmed = await feedback.confirm({
      title: t('incidents.classification.removeTitle'),
      body: t('incidents.classification.removeMessage'),
      confirmLabel: t('incidents.classification.removeConfirm'),
      isDestructive: true,
    });
    if (!isConfirmed) return;
    await action.run((request, path) =>
      request('delete', '/incidents/{note_id}/classifications/{classification_id}', {
        path: { ...path, classification_id: id },
      }),
    );
  }

  return (
    <Card>
      <Row>
        <Column gap="none" fill>
          <Text variant="heading" role="heading">
            {schemeName ?? t(`incidents.classification.schemes.${scheme}`)}
          </Text>
          {details.length > 0 && <Text variant="supporting">{details.join(' · ')}</Text>}
        </Column>
        {!review.closedAt && deadlines.every(({ notifiedAt }) => !notifiedAt) && (
          <Button variant="link" label={t('incidents.classification.remove')} onPress={remove} />
        )}
      </Row>
      {action.errorMessage && <Notice tone="danger" message={action.errorMessage} />}
      {deadlines.map((deadline) => (
        <DeadlineDetails key={deadline.id} review={review} deadline={deadline} />
      ))}
    </Card>
  );
}

interface DeadlineDetailsProps {
  review: Schemas['IncidentReview'];
  deadline: Schemas['IncidentDeadline'];
}

function DeadlineDetails({ review, deadline }: DeadlineDetailsProps): ReactElement {
  const { t } = useTranslation();
  const formatter = useTimeFormatter();
  const action = useReviewAction(review.id);
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const [reference, setReference] = useState(deadline.reference ?? '');
  const { dueAt, notifiedAt } = deadline;
  const kindName = t(`incidents.deadline.kinds.${deadline.kind}`);
  const actionLabel = t(notifiedAt ? 'incidents.deadline.change' : 'incidents.deadline.record');

  async function saveNotice(time: string): Promise<void> {
    const isSaved = await action.run((request, path) =>
      request('put', '/incidents/{note_id}/deadlines/{deadline_id}/notice', {
        path: { ...path, deadline_id: deadline.id },
        body: { notifiedAt: time, reference: reference.trim() || null },
      }),
    );
    if (isSaved) setIsSheetOpen(false);
  }

  return (
    <>
      <Divider />
      <Column gap="none">
        <Row spread>
          <Text variant="rowTitle">{kindName}</Text>
          {notifiedAt ? (
            <Badge tone="success" icon="check" label={t('incidents.deadline.notified')} />
          ) : (
            <DeadlineBadge dueAt={dueAt} />
          )}
        </Row>
        <Text variant="supporting">
          {t('incidents.deadline.due', { time: formatter.formatDayAndTime(dueAt) })}
        </Text>
        {notifiedAt && (
          <Text variant="supporting">
            {t('incidents.deadline.sent', { time: formatter.formatDayAndTime(notifiedAt) })}
          </Text>
        )}
        {deadline.reference && (
          <Text variant="supporting" selectable>
            {t('incidents.deadline.reference', { reference: deadline.reference })}
          </Text>
        )}
      </Column>
      {!review.closedAt && (
        <Button
          isCompact
          variant={notifiedAt ? 'link' : 'secondary'}
          label={actionLabel}
          accessibilityLabel={`${actionLabel}: ${kindName}`}
          onPress={() => setIsSheetOpen(true)}
        />
      )}
      {isSheetOpen && (
        <PastTimeSheet
          title={t('incidents.deadline.question')}
          initialTime={notifiedAt}
          errorMessage={action.errorMessage}
          onSave={saveNotice}
          onClose={() => setIsSheetOpen(false)}
        >
          <TextField
            label={t('incidents.deadline.referenceLabel')}
            maxLength={MAX_NAME_LENGTH}
            autoCapitalize="characters"
            autoCorrect={false}
            value={reference}
            onChangeText={setReference}
          />
        </PastTimeSheet>
      )}
    </>
  );
}
