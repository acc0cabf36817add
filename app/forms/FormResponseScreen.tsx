import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { ScreenProps } from '@/app/navigation/types';
import { SubmittedForm } from '@/components/forms/SubmittedForm';
import { Button } from '@/components/ui/Button';
import { ErrorState } from '@/components/ui/EmptyState';
import { StackScreen } from '@/components/ui/Screen';
import { Skeleton } from '@/components/ui/Skeleton';
import {
  useFormResponseDetail,
  type FormResponseDetail,
} from '@/hooks/forms/useFormResponseDetail';
import { useReopenResponse } from '@/hooks/forms/useReopenResponse';
import { useDrafts } from '@/hooks/useDrafts';
import { useSyncState } from '@/hooks/useOutbox';
import { useRootNavigation } from '@/hooks/useRootNavigation';
import { useUserServices } from '@/hooks/useServices';
import { ADDENDUM_DRAFT_KIND, addendumDraftSchema } from '@/lib/forms/draft';

export function FormResponseScreen({ route }: ScreenProps<'FormResponse'>): ReactElement {
  const { t } = useTranslation();
  const { syncEngine } = useUserServices();
  const { detail, error, retry } = useFormResponseDetail(route.params.responseId);

  if (!detail) {
    return (
      <StackScreen title={t('forms.form')}>
        {error ? (
          <ErrorState error={error} onRetry={retry} />
        ) : (
          <Skeleton heights={[160, 140, 140]} />
        )}
      </StackScreen>
    );
  }
  return (
    <StackScreen
      title={t(`forms.kinds.${detail.templateVersion.kind}`)}
      onRefresh={syncEngine.resume}
      footer={<ResponseAction detail={detail} />}
    >
      <SubmittedForm detail={detail} />
    </StackScreen>
  );
}

function ResponseAction({ detail }: { detail: FormResponseDetail }): ReactElement {
  const { t } = useTranslation();
  const navigation = useRootNavigation();
  const { id: responseId, clientId } = detail.response;
  const reopenResponse = useReopenResponse(detail);
  const isFailed = useSyncState(responseId) === 'failed';
  const hasAddendumDraft = useDrafts(ADDENDUM_DRAFT_KIND, addendumDraftSchema).some(
    ({ data }) => data.responseId === responseId,
  );

  if (isFailed) return <Button label={t('forms.response.editAsDraft')} onPress={reopenResponse} />;
  return (
    <Button
      variant="secondary"
      icon="corner-down-right"
      label={t(hasAddendumDraft ? 'forms.addendum.continue' : 'forms.addendum.add')}
      onPress={() => navigation.navigate('FormAddendum', { responseId, clientId })}
    />
  );
}
