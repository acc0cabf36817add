import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { SyncStateBadge } from '@/components/sync/SyncStateBadge';
import { Badge } from '@/components/ui/Badge';
import { Card, HeroCard } from '@/components/ui/Card';
import { Column, Row } from '@/components/ui/Layout';
import { Notice } from '@/components/ui/Notice';
import { Section } from '@/components/ui/Section';
import { Text } from '@/components/ui/Text';
import type { FormResponseDetail } from '@/hooks/forms/useFormResponseDetail';
import { useOutboxItems, useSyncState } from '@/hooks/useOutbox';
import { useTimeFormatter } from '@/hooks/useTime';
import type { FormAddendum } from '@/lib/forms/types';
import { evaluateForm } from '@/lib/forms/validation';
import { getFailureKey } from '@/lib/sync/describeOutboxItem';

import { AnswerList } from './AnswerList';

/** A response's answers, in the wording of the version that it pins, and its addenda. */
export function SubmittedForm({ detail }: { detail: FormResponseDetail }): ReactElement {
  const { t } = useTranslation();
  const formatter = useTimeFormatter();
  const { response, templateVersion, addenda, clientName, getAuthorName } = detail;
  const syncState = useSyncState(response.id);
  const item = useOutboxItems('form_response').find(({ recordId }) => recordId === response.id);
  const getByline = (record: { authorId: string; submittedAt: string }): string =>
    [getAuthorName(record.authorId), formatter.formatDayAndTime(record.submittedAt)]
      .filter(Boolean)
      .join(' · ');

  return (
    <>
      <HeroCard>
        <Row spread>
          {syncState === 'synced' ? (
            <Badge tone="success" icon="lock" label={t('forms.status.submitted')} />
          ) : (
            <SyncStateBadge state={syncState} />
          )}
          <Text variant="supporting">
            {t('forms.response.version', { version: templateVersion.version })}
          </Text>
        </Row>
        <Column gap="xs">
          <Text variant="heading" role="heading">
            {templateVersion.name}
          </Text>
          {clientName ? <Text>{t('forms.forClient', { name: clientName })}</Text> : null}
          <Text variant="supporting">{getByline(response)}</Text>
        </Column>
      </HeroCard>
      {syncState === 'failed' && (
        <Notice
          tone="danger"
          title={t('forms.response.failedTitle')}
          message={t(`sync.failures.${getFailureKey(item?.lastError)}`)}
        />
      )}
      {addenda.length > 0 && (
        <Notice tone="info" message={t('forms.addendum.count', { count: addenda.length })} />
      )}
      <AnswerList evaluation={evaluateForm(templateVersion.schema, response.answers)} />
      {addenda.length > 0 && (
        <Section title={t('forms.addendum.heading')}>
          {addenda.map((addendum) => (
            <AddendumCard key={addendum.id} addendum={addendum} byline={getByline(addendum)} />
          ))}
        </Section>
      )}
      {syncState !== 'failed' && <Text variant="supporting">{t('forms.response.locked')}</Text>}
    </>
  );
}

function AddendumCard(props: { addendum: FormAddendum; byline: string }): ReactElement {
  return (
    <Card>
      <Row spread>
        <Text variant="supporting">{props.byline}</Text>
        <SyncStateBadge state={useSyncState(props.addendum.id)} />
      </Row>
      <Text selectable>{props.addendum.body}</Text>
    </Card>
  );
}
