import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/ui/Button';
import { ListGroup } from '@/components/ui/List';
import { Notice } from '@/components/ui/Notice';
import { Section } from '@/components/ui/Section';
import { Skeleton } from '@/components/ui/Skeleton';
import { Text } from '@/components/ui/Text';
import { useFormHistory } from '@/hooks/forms/useFormHistory';
import { useFormResponses } from '@/hooks/useForms';
import { getErrorKind } from '@/lib/api/errors';

import { FormResponseRow, type ResponseSummary } from './FormRow';

/** A client's submitted forms: those on the phone at once, and the rest when online. */
export function FormHistory({ clientId }: { clientId: string }): ReactElement {
  const { t } = useTranslation();
  const localResponses = useFormResponses().filter((response) => response.clientId === clientId);
  const history = useFormHistory(clientId);
  const serverResponses = history.data?.pages.flatMap((page) => page.items) ?? [];
  const serverIds = new Set(serverResponses.map(({ id }) => id));
  const responses: ResponseSummary[] = [
    ...localResponses.filter(({ id }) => !serverIds.has(id)),
    ...serverResponses,
  ].sort((first, second) => Date.parse(second.submittedAt) - Date.parse(first.submittedAt));
  const isOffline = getErrorKind(history.error) === 'offline';

  return (
    <Section title={t('forms.picker.submitted')}>
      {responses.length > 0 && (
        <ListGroup>
          {responses.map((response) => (
            <FormResponseRow key={response.id} response={response} />
          ))}
        </ListGroup>
      )}
      {responses.length === 0 && history.isPending && <Skeleton heights={[68]} />}
      {responses.length === 0 && history.isSuccess && (
        <Text variant="supporting">{t('forms.picker.noHistory')}</Text>
      )}
      {history.isError && (
        <Notice
          icon={isOffline ? 'wifi-off' : 'alert-circle'}
          message={t(isOffline ? 'forms.picker.historyOffline' : 'forms.picker.historyFailed')}
          action={{ label: t('common.tryAgain'), onPress: () => history.refetch() }}
        />
      )}
      {history.hasNextPage && !history.isError && (
        <Button
          variant="secondary"
          isCompact
          label={t('common.showMore')}
          onPress={() => history.fetchNextPage()}
        />
      )}
    </Section>
  );
}
