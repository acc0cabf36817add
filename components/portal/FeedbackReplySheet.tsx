import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { FormTextField } from '@/components/ui/TextField';
import { useFeedbackReplyForm } from '@/hooks/portal/useProviderFeedback';
import type { Schemas } from '@/lib/api/types';
import { MAX_FEEDBACK_LENGTH } from '@/lib/portal/formSchemas';

import { FormSheet } from './FormSheet';

interface FeedbackReplySheetProps {
  feedback: Schemas['Feedback'];
  onClose(): void;
}

export function FeedbackReplySheet({ feedback, onClose }: FeedbackReplySheetProps): ReactElement {
  const { t } = useTranslation();
  const onlineForm = useFeedbackReplyForm(feedback.id, onClose);
  return (
    <FormSheet
      title={t('portal.review.acknowledge')}
      onlineForm={onlineForm}
      submitLabel={t('portal.review.acknowledgeConfirm')}
      onClose={onClose}
    >
      <FormTextField
        control={onlineForm.form.control}
        name="reply"
        label={t('portal.review.reply')}
        hint={t('portal.review.replyHint', { name: feedback.authorName })}
        multiline
        maxLength={MAX_FEEDBACK_LENGTH}
      />
    </FormSheet>
  );
}
