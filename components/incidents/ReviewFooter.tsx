import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { TextPromptSheet } from '@/components/notes/TextPromptSheet';
import { Button } from '@/components/ui/Button';
import { Notice } from '@/components/ui/Notice';
import { useReviewAction } from '@/hooks/useIncidents';
import type { Schemas } from '@/lib/api/types';

interface ReviewFooterProps {
  review: Schemas['IncidentReview'];
}

/** The review's next step: acknowledge, close or reopen. */
export function ReviewFooter({ review }: ReviewFooterProps): ReactElement {
  const { t } = useTranslation();
  const { run, errorMessage } = useReviewAction(review.id);
  if (review.acknowledgedAt && !review.closedAt) return <CloseIncidentButton review={review} />;

  return (
    <>
      {errorMessage && <Notice tone="danger" message={errorMessage} />}
      {review.closedAt ? (
        <Button
          variant="secondary"
          label={t('incidents.review.reopen')}
          onPress={() =>
            run((request, path) => request('delete', '/incidents/{note_id}/closure', { path }))
          }
        />
      ) : (
        <Button
          icon="check"
          label={t('incidents.review.acknowledge')}
          onPress={() =>
            run((request, path) => request('put', '/incidents/{note_id}/acknowledgement', { path }))
          }
        />
      )}
    </>
  );
}

function CloseIncidentButton({ review }: ReviewFooterProps): ReactElement {
  const { t } = useTranslation();
  const { run, errorMessage } = useReviewAction(review.id);
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const hasOutstandingNotice = review.deadlines.some(({ notifiedAt }) => !notifiedAt);
  const needsExplanation = review.reportable && review.classifications.length === 0;

  return (
    <>
      <Button
        label={t('incidents.review.close')}
        disabledReason={hasOutstandingNotice ? t('incidents.errors.notice_outstanding') : null}
        onPress={() => setIsSheetOpen(true)}
      />
      <TextPromptSheet
        isOpen={isSheetOpen}
        onClose={() => setIsSheetOpen(false)}
        title={t('incidents.review.closeQuestion')}
        description={t(`incidents.review.${needsExplanation ? 'closeUnclassified' : 'closeHint'}`)}
        label={t('incidents.review.outcome')}
        initialText={review.outcome ?? undefined}
        requiredMessage={t('incidents.review.outcomeRequired')}
        confirmLabel={t('incidents.review.closeConfirm')}
        errorMessage={errorMessage}
        onConfirm={(outcome) =>
          run((request, path) =>
            request('put', '/incidents/{note_id}/closure', { path, body: { outcome } }),
          )
        }
      />
    </>
  );
}
