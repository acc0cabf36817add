import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { FormSheet } from '@/components/portal/FormSheet';
import { FormTextField } from '@/components/ui/TextField';
import { MAX_REASON_LENGTH } from '@/constants/limits';
import { useDecisionForm, type Decision } from '@/hooks/portal/useRequestReviews';
import type { Schemas } from '@/lib/api/types';

import { ApprovalWarnings } from './ApprovalWarnings';

interface DecisionSheetProps {
  review: Schemas['ChangeRequestReview'];
  decision: Decision;
  onClose(): void;
}

export function DecisionSheet({ review, decision, onClose }: DecisionSheetProps): ReactElement {
  const { t } = useTranslation();
  const onlineForm = useDecisionForm(review, decision, onClose);
  const acceptsClash = decision === 'approve' && review.clashes.length > 0;
  return (
    <FormSheet
      title={t(`portal.review.${decision}.title`)}
      onlineForm={onlineForm}
      submitLabel={t(
        acceptsClash ? 'portal.review.approveWithClash' : `portal.review.${decision}.confirm`,
      )}
      onClose={onClose}
    >
      {decision === 'approve' && <ApprovalWarnings review={review} />}
      <FormTextField
        control={onlineForm.form.control}
        name="note"
        label={t(`portal.review.${decision}.note`)}
        hint={t('portal.review.noteHint')}
        multiline
        maxLength={MAX_REASON_LENGTH}
      />
    </FormSheet>
  );
}
