import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { ScreenProps } from '@/app/navigation/types';
import { FormHistory } from '@/components/forms/FormHistory';
import { FormDraftRow, NewFormRow } from '@/components/forms/FormRow';
import { DownloadGate } from '@/components/sync/DownloadGate';
import { EmptyState } from '@/components/ui/EmptyState';
import { ListGroup } from '@/components/ui/List';
import { StackScreen } from '@/components/ui/Screen';
import { Section } from '@/components/ui/Section';
import { Text } from '@/components/ui/Text';
import { Input } from '@/components/ui/TextField';
import { useClientRecord } from '@/hooks/useClientRecord';
import { useFormDrafts } from '@/hooks/useForms';
import { useRecordList } from '@/hooks/useRecords';
import { useUserServices } from '@/hooks/useServices';
import { useDefaultShiftId } from '@/hooks/useShifts';
import { isDraftFor } from '@/lib/forms/draft';
import { getClientName } from '@/lib/people/names';

const MIN_SEARCHABLE_COUNT = 8;

export function FormPickerScreen({ route }: ScreenProps<'FormPicker'>): ReactElement {
  const { t } = useTranslation();
  const { syncEngine } = useUserServices();
  const getDefaultShiftId = useDefaultShiftId();
  const { clientId, shiftId = getDefaultShiftId(clientId) } = route.params;
  const client = useClientRecord(clientId).record?.client;
  const drafts = useFormDrafts().filter((draft) => draft.clientId === clientId);

  return (
    <StackScreen title={t('forms.title')} onRefresh={syncEngine.resume}>
      <DownloadGate skeletonHeights={[28, 204, 68]}>
        {client && (
          <Text variant="heading">{t('forms.forClient', { name: getClientName(client) })}</Text>
        )}
        {drafts.length > 0 && (
          <Section title={t('forms.picker.unfinished')}>
            <ListGroup>
              {drafts.map((draft) => (
                <FormDraftRow key={draft.id} draft={draft} />
              ))}
            </ListGroup>
          </Section>
        )}
        <TemplateList clientId={clientId} shiftId={shiftId} />
        <FormHistory clientId={clientId} />
      </DownloadGate>
    </StackScreen>
  );
}

function TemplateList(target: { clientId: string; shiftId?: string }): ReactElement | null {
  const { t } = useTranslation();
  const templates = useRecordList('formTemplates');
  const drafts = useFormDrafts();
  const [search, setSearch] = useState('');
  // A form with a draft is listed above, under Unfinished.
  const unstarted = templates.filter(
    ({ id }) => !drafts.some((draft) => isDraftFor(draft, { ...target, templateId: id })),
  );
  const matches = unstarted
    .filter(({ name }) => name.toLowerCase().includes(search.trim().toLowerCase()))
    .sort((first, second) => first.name.localeCompare(second.name));

  if (templates.length === 0) {
    return (
      <EmptyState
        icon="clipboard"
        title={t('forms.picker.emptyTitle')}
        message={t('forms.picker.emptyMessage')}
      />
    );
  }
  if (unstarted.length === 0) return null;
  return (
    <Section title={t('forms.picker.start')}>
      {templates.length >= MIN_SEARCHABLE_COUNT && (
        <Input
          icon="search"
          label={t('forms.picker.search')}
          placeholder={t('forms.picker.search')}
          autoCorrect={false}
          value={search}
          onChangeText={setSearch}
        />
      )}
      {matches.length === 0 ? (
        <Text variant="supporting">{t('forms.picker.noMatches')}</Text>
      ) : (
        <ListGroup>
          {matches.map(({ id, name, kind }) => (
            <NewFormRow key={id} name={name} kind={kind} target={{ ...target, templateId: id }} />
          ))}
        </ListGroup>
      )}
    </Section>
  );
}
